import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from deckhand.auth.models import Account
from deckhand.billing.schemas import EntitlementStatus, ProPlan, Store
from deckhand.database import Base


class Subscription(Base):
    """A store purchase as last verified. The primary key binds it to a single account."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(Text, primary_key=True)
    purchase_id: Mapped[str] = mapped_column(primary_key=True)
    account_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), index=True
    )
    plan: Mapped[ProPlan] = mapped_column(Text)
    status: Mapped[EntitlementStatus] = mapped_column(Text)
    expires_at: Mapped[datetime]
    will_renew: Mapped[bool]
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
