import uuid
from datetime import date, datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from deckhand.auth.models import Owner
from deckhand.database import Base


class StoredReport(Base):
    __tablename__ = "coach_reports"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Owner.id, ondelete="CASCADE"), index=True
    )
    session_id: Mapped[uuid.UUID]
    player_tag: Mapped[str]
    name: Mapped[str | None]
    created_at: Mapped[datetime]
    # The next report reviews this one's plan on the battles after this time.
    last_battle_at: Mapped[datetime]
    # `CoachNotes` and `CoachFindings` as JSON. No query reads inside them.
    notes: Mapped[str]
    findings: Mapped[str]


class FreeReportUse(Base):
    """Separate from the report, so that deleting a report does not refund the quota."""

    __tablename__ = "coach_free_report_uses"

    owner_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Owner.id, ondelete="CASCADE"), primary_key=True
    )
    # The UTC day of the owner's latest free report.
    used_on: Mapped[date]
