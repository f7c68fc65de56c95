import asyncio

from deckhand.clans.schemas import WarStatus
from deckhand.clans.war_status import build_war_status
from deckhand.game_api.clan_payloads import CurrentRace, GameClan
from deckhand.game_api.client import GameApi
from deckhand.game_api.errors import GameNotFoundError
from deckhand.game_api.fetcher import Fetched


async def fetch_clan_and_race(
    game_api: GameApi, tag: str
) -> tuple[Fetched[GameClan], Fetched[CurrentRace] | None]:
    return await asyncio.gather(game_api.fetch_clan(tag), _fetch_optional_race(game_api, tag))


async def fetch_war_status(game_api: GameApi, tag: str) -> WarStatus:
    return build_war_status(*await fetch_clan_and_race(game_api, tag))


async def _fetch_optional_race(game_api: GameApi, tag: str) -> Fetched[CurrentRace] | None:
    try:
        return await game_api.fetch_current_race(tag)
    except GameNotFoundError:
        return None
