from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from deckhand.database import Base


class StoredSnapshot(Base):
    """A refresh replaces the row in one transaction, so readers see exactly one or none."""

    __tablename__ = "meta_snapshots"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    format_version: Mapped[str]
    created_at: Mapped[datetime]
    period_start: Mapped[date]
    period_end: Mapped[date]
    min_battles: Mapped[int]
    is_sample_data: Mapped[bool]
    card_list: Mapped[dict[str, Any]] = mapped_column(JSONB)


class StoredSnapshotPart(Base):
    """The win model or one rollup of one mode, as a NumPy `.npz` archive."""

    __tablename__ = "meta_snapshot_parts"

    snapshot_id: Mapped[UUID] = mapped_column(
        ForeignKey(StoredSnapshot.id, ondelete="CASCADE"), primary_key=True
    )
    name: Mapped[str] = mapped_column(primary_key=True)
    content: Mapped[bytes]
