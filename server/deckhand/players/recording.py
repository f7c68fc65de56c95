"""Polls the logs of players who recently used the app, so that no battle drops out unseen."""

from datetime import UTC, datetime

import structlog

from deckhand.game_api.battle_conversion import parse_battle_log
from deckhand.game_api.battle_payloads import BattleLogFormatError
from deckhand.game_api.client import create_background_game_api
from deckhand.game_api.errors import GameApiUnavailableError, GameNotFoundError
from deckhand.game_api.fetcher import Fetched
from deckhand.players.history import POLL_INTERVAL, record_log
from deckhand.players.history_queries import claim_due_player, delete_expired_players
from deckhand.resources import Resources

logger = structlog.get_logger()


async def poll_due_players(resources: Resources, *, limit: int) -> None:
    """Record up to `limit` logs. An outage ends the run and leaves the other players due."""
    game_api = create_background_game_api(resources)
    for _ in range(limit):
        now = datetime.now(UTC)
        async with resources.session_factory.begin() as session:
            tag = await claim_due_player(session, now=now, next_poll_at=now + POLL_INTERVAL)
        if tag is None:
            return
        try:
            battles = parse_battle_log(await game_api.download_battle_log(tag), player_tag=tag)
        except (GameNotFoundError, BattleLogFormatError) as error:
            logger.info("player_poll_skipped", tag=tag, cause=str(error))
            continue
        except GameApiUnavailableError as error:
            logger.warning("player_polling_interrupted", code=error.code)
            return
        async with resources.session_factory.begin() as session:
            await record_log(session, tag, Fetched(battles, now))


async def prune_histories(resources: Resources) -> None:
    async with resources.session_factory.begin() as session:
        await delete_expired_players(session, now=datetime.now(UTC))
