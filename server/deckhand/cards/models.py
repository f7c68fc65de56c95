from datetime import datetime
from typing import Any

from sqlalchemy import CheckConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from deckhand.database import Base


class StoredGameCatalog(Base):
    """The game API's newest card list. The table has at most one row."""

    __tablename__ = "game_catalog"
    __table_args__ = (CheckConstraint("is_singleton", name="is_singleton"),)

    is_singleton: Mapped[bool] = mapped_column(primary_key=True, default=True)
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    fetched_at: Mapped[datetime]


class ObservedCardForm(Base):
    """A form played in a battle. The game API's card list can lag behind these by days."""

    __tablename__ = "observed_card_forms"

    card_id: Mapped[int] = mapped_column(primary_key=True)
    # `EVOLUTION_BIT` or `HERO_BIT`.
    form: Mapped[int] = mapped_column(primary_key=True)
