from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from deckhand.database import Base


class RecordedPlayer(Base):
    """A player whose battles are stored."""

    __tablename__ = "recorded_players"

    tag: Mapped[str] = mapped_column(primary_key=True)
    # When the newest stored log left the game API.
    fetched_at: Mapped[datetime]
    # The player and their battles are deleted after this time.
    expires_at: Mapped[datetime]
    # The worker polls the log until this time. Null for a player who was only looked up.
    poll_until: Mapped[datetime | None]
    next_poll_at: Mapped[datetime] = mapped_column(index=True)


class PlayerBattle(Base):
    __tablename__ = "player_battles"

    player_tag: Mapped[str] = mapped_column(
        ForeignKey(RecordedPlayer.tag, ondelete="CASCADE"), primary_key=True
    )
    battle_time: Mapped[datetime] = mapped_column(primary_key=True)
    # See `battle_rules.is_rated`.
    is_rated: Mapped[bool]
    # A `GameBattle` as JSON. No query reads inside it.
    battle: Mapped[str]
