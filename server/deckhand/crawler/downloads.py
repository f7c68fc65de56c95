"""Fetches the battle logs of one batch concurrently."""

import asyncio
from collections.abc import Iterable
from dataclasses import dataclass, field

import structlog

from deckhand.game_api.battle_payloads import BattleLogFormatError, RawBattle, parse_raw_battle_log
from deckhand.game_api.client import GameApi
from deckhand.game_api.errors import GameApiUnavailableError, GameNotFoundError

# This many failures in one batch mean an outage rather than a few broken logs.
OUTAGE_FAILURE_COUNT = 5

logger = structlog.get_logger()


@dataclass
class Downloads:
    """A tag in neither collection was not requested, because an outage ended the batch."""

    battles_by_tag: dict[str, list[RawBattle]] = field(default_factory=dict)
    failed_tags: list[str] = field(default_factory=list)

    @property
    def is_outage(self) -> bool:
        return len(self.failed_tags) >= OUTAGE_FAILURE_COUNT


async def download_logs(game_api: GameApi, tags: Iterable[str], *, concurrency: int) -> Downloads:
    """A player who no longer exists gets an empty log."""
    downloads = Downloads()
    remaining_tags = iter(tags)

    async def download_remaining_logs() -> None:
        for tag in remaining_tags:
            if downloads.is_outage:
                return
            try:
                content = await game_api.download_battle_log(tag)
                downloads.battles_by_tag[tag] = parse_raw_battle_log(content).battles
            except GameNotFoundError:
                downloads.battles_by_tag[tag] = []
            except (GameApiUnavailableError, BattleLogFormatError) as error:
                downloads.failed_tags.append(tag)
                logger.warning("battle_log_failed", tag=tag, cause=str(error))

    # A task group stops the other downloads when one fails unexpectedly, as in a Redis outage.
    async with asyncio.TaskGroup() as task_group:
        for _ in range(concurrency):
            task_group.create_task(download_remaining_logs())
    return downloads
