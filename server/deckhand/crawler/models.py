from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from deckhand.database import Base


class QueuedPlayer(Base):
    __tablename__ = "crawl_queue"

    tag: Mapped[str] = mapped_column(primary_key=True)
    # One of `cohorts.COHORTS`.
    cohort: Mapped[str]
    # When to fetch the log next. A claim moves it forward by the length of the lease.
    due_at: Mapped[datetime] = mapped_column(index=True)
