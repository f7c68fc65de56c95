import asyncio

from fastapi import APIRouter, Request, Response

from deckhand.billing.dependencies import ProAccount
from deckhand.body_cache import BodyCache
from deckhand.clans.efficiency import build_clan_efficiency
from deckhand.clans.schemas import ClanEfficiency, WarStatus
from deckhand.clans.service import fetch_clan_and_race
from deckhand.clans.war_status import build_war_status
from deckhand.dependencies import AppResources
from deckhand.game_api.dependencies import UserGameApi
from deckhand.game_api.tags import TagPath
from deckhand.resources import Resources

# A compressed body takes 2 to 6 kB.
MAX_CACHED_BODIES = 500

router = APIRouter(tags=["clans"])


def create_clan_cache(_resources: Resources) -> BodyCache:
    return BodyCache(MAX_CACHED_BODIES)


@router.get("/clans/{tag}/war", response_model=WarStatus)
async def get_war_status(
    tag: TagPath, request: Request, resources: AppResources, game_api: UserGameApi
) -> Response:
    clan, race = await fetch_clan_and_race(game_api, tag)

    async def build_body() -> WarStatus:
        return build_war_status(clan, race)

    key = ("war", tag, clan.fetched_at, clan.is_stale, race and (race.fetched_at, race.is_stale))
    return await resources.get_singleton(create_clan_cache).respond(request, key, build_body)


@router.get("/clans/{tag}/efficiency", response_model=ClanEfficiency)
async def get_clan_efficiency(
    tag: TagPath,
    request: Request,
    resources: AppResources,
    game_api: UserGameApi,
    _account: ProAccount,
) -> Response:
    clan, log = await asyncio.gather(game_api.fetch_clan(tag), game_api.fetch_race_log(tag))

    async def build_body() -> ClanEfficiency:
        return build_clan_efficiency(clan, log)

    key = ("efficiency", tag, clan.fetched_at, clan.is_stale, log.fetched_at, log.is_stale)
    return await resources.get_singleton(create_clan_cache).respond(request, key, build_body)
