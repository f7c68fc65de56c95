from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import delete, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.battles.driver import get_driver_connection
from deckhand.game_api.battles import GameBattle
from deckhand.players.battle_rules import is_rated
from deckhand.players.models import PlayerBattle, RecordedPlayer

MAX_HISTORY_LENGTH = 1000

COPY_BATTLES = "COPY player_battles (player_tag, battle_time, is_rated, battle) FROM STDIN"
UPSERT_PLAYER = text("""
    INSERT INTO recorded_players AS stored (tag, fetched_at, expires_at, poll_until, next_poll_at)
    VALUES (:tag, :fetched_at, :expires_at, :poll_until, :next_poll_at)
    ON CONFLICT (tag) DO UPDATE SET
        fetched_at = greatest(stored.fetched_at, excluded.fetched_at),
        expires_at = greatest(stored.expires_at, excluded.expires_at),
        poll_until = greatest(stored.poll_until, excluded.poll_until),
        next_poll_at = greatest(stored.next_poll_at, excluded.next_poll_at)
""")


async def load_battles(
    session: AsyncSession,
    tag: str,
    *,
    limit: int,
    since: datetime | None = None,
    is_rated_only: bool = False,
    parsed_battles: Sequence[GameBattle] = (),
) -> list[GameBattle]:
    """Return the newest `limit` stored battles, newest first, reusing any of `parsed_battles`."""
    query = select(PlayerBattle.battle_time, PlayerBattle.battle).filter_by(player_tag=tag)
    if since is not None:
        query = query.where(PlayerBattle.battle_time >= since)
    if is_rated_only:
        query = query.where(PlayerBattle.is_rated)
    rows = await session.execute(query.order_by(PlayerBattle.battle_time.desc()).limit(limit))
    battle_by_time = {battle.time: battle for battle in parsed_battles}
    return [battle_by_time.get(time) or GameBattle.model_validate_json(json) for time, json in rows]


async def upsert_player(
    session: AsyncSession,
    tag: str,
    *,
    fetched_at: datetime,
    expires_at: datetime,
    poll_until: datetime | None,
    next_poll_at: datetime,
) -> None:
    """Times only move forward, so a lookup never shortens a linked player's recording."""
    await session.execute(
        UPSERT_PLAYER,
        {
            "tag": tag,
            "fetched_at": fetched_at,
            "expires_at": expires_at,
            "poll_until": poll_until,
            "next_poll_at": next_poll_at,
        },
    )


async def insert_new_battles(
    session: AsyncSession, tag: str, battles: Sequence[GameBattle]
) -> None:
    """Add the battles not yet stored, then trim the history to `MAX_HISTORY_LENGTH`.

    Call `upsert_player` first: its row lock serializes concurrent writers of one history.
    """
    if not battles:
        return
    player_times = select(PlayerBattle.battle_time).where(PlayerBattle.player_tag == tag)
    battle_by_time = {battle.time: battle for battle in battles}
    stored_times = set(
        await session.scalars(player_times.where(PlayerBattle.battle_time >= min(battle_by_time)))
    )
    new_battles = [battle for time, battle in battle_by_time.items() if time not in stored_times]
    if not new_battles:
        return
    connection = await get_driver_connection(session)
    async with connection.cursor() as cursor, cursor.copy(COPY_BATTLES) as copy:
        for battle in new_battles:
            json = battle.model_dump_json(exclude_defaults=True)
            await copy.write_row((tag, battle.time, is_rated(battle), json))
    excess_times = player_times.order_by(PlayerBattle.battle_time.desc()).offset(MAX_HISTORY_LENGTH)
    await session.execute(
        delete(PlayerBattle).where(
            PlayerBattle.player_tag == tag, PlayerBattle.battle_time.in_(excess_times)
        )
    )


async def claim_due_player(
    session: AsyncSession, *, now: datetime, next_poll_at: datetime
) -> str | None:
    """Return the most overdue tag and postpone it, so that no other worker takes it."""
    player = await session.scalar(
        select(RecordedPlayer)
        .where(RecordedPlayer.poll_until > now, RecordedPlayer.next_poll_at <= now)
        .order_by(RecordedPlayer.next_poll_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if player is None:
        return None
    player.next_poll_at = next_poll_at
    return player.tag


async def delete_expired_players(session: AsyncSession, *, now: datetime) -> None:
    await session.execute(delete(RecordedPlayer).where(RecordedPlayer.expires_at < now))
