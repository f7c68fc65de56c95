from datetime import datetime

from sqlalchemy import CheckConstraint, Index, SmallInteger, Text, func
from sqlalchemy.orm import Mapped, mapped_column

from deckhand.database import Base


class MetaBattle(Base):
    """One player's side of a ladder, ranked or classic battle. Read it with `corpus.py`."""

    __tablename__ = "meta_battles"
    # Rows are appended in import order, so a block range index is enough for pruning.
    __table_args__ = (Index("ix_meta_battles_imported_at", "imported_at", postgresql_using="brin"),)

    battle_time: Mapped[datetime] = mapped_column(primary_key=True)
    imported_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # An index into `META_MODES`.
    mode: Mapped[int] = mapped_column(SmallInteger)
    # True on every ladder row, and on one of the two rows of a ranked or classic battle.
    is_primary: Mapped[bool]
    player_tag: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # Fixed-width records; see `side_records.py`.
    player: Mapped[bytes]
    opponent: Mapped[bytes]


class CorpusSource(Base):
    """Whether this database holds real or simulated battles. The first import adds the one row."""

    __tablename__ = "corpus_source"
    __table_args__ = (CheckConstraint("is_singleton", name="is_singleton"),)

    is_singleton: Mapped[bool] = mapped_column(primary_key=True, default=True)
    source: Mapped[str]
