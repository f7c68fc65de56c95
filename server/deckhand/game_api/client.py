"""The game API's endpoints. Tags are canonical, with `#`."""

from functools import partial
from typing import TypeVar
from urllib.parse import quote, urlencode

from deckhand.game_api.battle_conversion import parse_battle_log
from deckhand.game_api.battles import GameBattle
from deckhand.game_api.card_payloads import GameCatalog
from deckhand.game_api.clan_payloads import CurrentRace, GameClan, PastRace
from deckhand.game_api.fetcher import Endpoint, Fetched, Fetcher
from deckhand.game_api.payloads import Page
from deckhand.game_api.player_payloads import GamePlayer, RankedPlayer
from deckhand.game_api.quota import Priority
from deckhand.game_api.transport import send_request
from deckhand.resources import Resources

MAX_RANKING_LENGTH = 1000
MAX_SEARCH_LENGTH = 200

ValueT = TypeVar("ValueT")


class GameApi:
    """Methods raise `GameNotFoundError`, `GameApiUnavailableError`, or a 429 for a busy client."""

    def __init__(self, resources: Resources, *, client_address: str | None) -> None:
        self._resources = resources
        self._client_address = client_address

    async def fetch_player(self, tag: str) -> Fetched[GamePlayer]:
        path = f"/players/{quote(tag)}"
        return await self._fetch_endpoint(Endpoint(path, "player", GamePlayer.model_validate_json))

    async def fetch_battle_log(self, tag: str) -> Fetched[list[GameBattle]]:
        """Newest first."""
        parse = partial(parse_battle_log, player_tag=tag)
        return await self._fetch_endpoint(Endpoint(_get_battle_log_path(tag), "player", parse))

    async def download_battle_log(self, tag: str) -> bytes:
        """Return the raw log at background priority. The crawler would only fill the cache."""
        path = _get_battle_log_path(tag)
        response = await send_request(
            self._resources, path, priority=Priority.BACKGROUND, resource_name="player"
        )
        return response.content

    async def fetch_clan(self, tag: str) -> Fetched[GameClan]:
        path = f"/clans/{quote(tag)}"
        return await self._fetch_endpoint(Endpoint(path, "clan", GameClan.model_validate_json))

    async def fetch_current_race(self, tag: str) -> Fetched[CurrentRace]:
        """A clan that exists but has no race also gives `GameNotFoundError`."""
        path = f"/clans/{quote(tag)}/currentriverrace"
        return await self._fetch_endpoint(Endpoint(path, "race", CurrentRace.model_validate_json))

    async def fetch_race_log(self, tag: str) -> Fetched[list[PastRace]]:
        """Up to ten weeks, newest first."""
        path = f"/clans/{quote(tag)}/riverracelog"
        return await self._fetch_endpoint(Endpoint(path, "clan", _parse_past_races))

    async def fetch_catalog(self) -> Fetched[GameCatalog]:
        return await self._fetch_endpoint(
            Endpoint("/cards", "list", GameCatalog.model_validate_json)
        )

    async def fetch_ranked_player_tags(self, location: str) -> list[str]:
        """`location` is `global` or a location id. The list is empty early in a season."""
        return await self._fetch_ranking(f"/locations/{location}/pathoflegend/players")

    async def fetch_season_player_tags(self, season: str) -> list[str]:
        """`season` is a finished season's `YYYY-MM`."""
        return await self._fetch_ranking(
            f"/locations/global/pathoflegend/{season}/rankings/players"
        )

    async def search_clans(
        self, *, location_id: int, min_members: int, min_score: int
    ) -> list[GameClan]:
        query = {"locationId": location_id, "minMembers": min_members, "minScore": min_score}
        path = f"/clans?{urlencode(query)}&limit={MAX_SEARCH_LENGTH}"
        return (await self._fetch_endpoint(Endpoint(path, "list", _parse_clans))).value

    async def _fetch_ranking(self, path: str) -> list[str]:
        endpoint = Endpoint(f"{path}?limit={MAX_RANKING_LENGTH}", "list", _parse_tags)
        return (await self._fetch_endpoint(endpoint)).value

    async def _fetch_endpoint(self, endpoint: Endpoint[ValueT]) -> Fetched[ValueT]:
        fetcher = self._resources.get_singleton(Fetcher)
        return await fetcher.fetch_resource(endpoint, client_address=self._client_address)


def create_background_game_api(resources: Resources) -> GameApi:
    """Return a client for jobs, which cannot use the rate reserved for users."""
    return GameApi(resources, client_address=None)


def _get_battle_log_path(tag: str) -> str:
    return f"/players/{quote(tag)}/battlelog"


def _parse_past_races(content: bytes) -> list[PastRace]:
    return Page[PastRace].model_validate_json(content).items


def _parse_tags(content: bytes) -> list[str]:
    return [entry.tag for entry in Page[RankedPlayer].model_validate_json(content).items]


def _parse_clans(content: bytes) -> list[GameClan]:
    return Page[GameClan].model_validate_json(content).items
