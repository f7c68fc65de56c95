"""A player's battle history: the game's short log merged with the stored battles."""

from datetime import UTC, datetime, timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.errors import ApiError
from deckhand.game_api.battles import GameBattle
from deckhand.game_api.client import GameApi
from deckhand.game_api.fetcher import Fetched
from deckhand.players.history_queries import (
    MAX_HISTORY_LENGTH,
    insert_new_battles,
    load_battles,
    upsert_player,
)
from deckhand.players.models import RecordedPlayer

# The log's 30 battles take over an hour to play.
POLL_INTERVAL = timedelta(minutes=45)
# These count from the linked player's last request.
POLL_DURATION = timedelta(days=7)
LINKED_RETENTION = timedelta(days=35)
LOOKUP_RETENTION = timedelta(days=1)


async def fetch_log(
    session: AsyncSession, game_api: GameApi, tag: str
) -> Fetched[list[GameBattle]]:
    """If the game API fails, a player with a stored history gets an empty, stale log."""
    try:
        return await game_api.fetch_battle_log(tag)
    except ApiError:
        player = await session.get(RecordedPlayer, tag)
        if player is None:
            raise
        return Fetched([], player.fetched_at, is_stale=True)


async def merge_log(
    session: AsyncSession,
    tag: str,
    log: Fetched[list[GameBattle]],
    *,
    limit: int = MAX_HISTORY_LENGTH,
    since: datetime | None = None,
    is_linked: bool = False,
) -> Fetched[list[GameBattle]]:
    """Store `log` and return the history, newest first."""
    await record_log(session, tag, log, is_linked=is_linked)
    battles = await load_battles(session, tag, limit=limit, since=since, parsed_battles=log.value)
    return Fetched(battles, log.fetched_at, log.is_stale)


async def record_log(
    session: AsyncSession, tag: str, log: Fetched[list[GameBattle]], *, is_linked: bool = False
) -> None:
    """`is_linked` starts or prolongs the worker's polling of the player."""
    now = datetime.now(UTC)
    await upsert_player(
        session,
        tag,
        fetched_at=log.fetched_at,
        expires_at=now + (LINKED_RETENTION if is_linked else LOOKUP_RETENTION),
        poll_until=now + POLL_DURATION if is_linked else None,
        next_poll_at=log.fetched_at + POLL_INTERVAL,
    )
    await insert_new_battles(session, tag, log.value)
