"""A stand-in for the game API: `uvicorn --factory dev.fake_game_api.main:create_app`."""

from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Query, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import to_json
from starlette.exceptions import HTTPException

from deckhand.settings import Settings
from dev.fake_game_api import rankings
from dev.fake_game_api.battle_logs import build_battle_log
from dev.fake_game_api.clans import build_clan, build_roster
from dev.fake_game_api.errors import FakeApiError, check_request, handle_error
from dev.fake_game_api.population import Clan, Player, find_clan, find_player
from dev.fake_game_api.profiles import build_profile
from dev.fake_game_api.river_races import build_current_race, build_race_log
from dev.fake_game_api.samples import WarPhase
from dev.fake_game_api.timeline import Timeline, TimelineStore
from dev.simulator.card_table import CARD_COUNT, TOWER_TROOPS
from dev.simulator.payloads import Payload, build_card, build_tower_troop

MAX_AGE_SECONDS = 60
# The real value is 120 s. A short one lets live attacks reach the app quickly.
RACE_MAX_AGE_SECONDS = 5

router = APIRouter(prefix="/v1", dependencies=[Depends(check_request)])


async def get_timeline(request: Request) -> Timeline:
    store: TimelineStore = request.app.state.timeline_store
    return store.get_timeline()


async def resolve_player(tag: str) -> Player:
    if player := find_player(tag):
        return player
    raise FakeApiError(404)


async def resolve_clan(tag: str) -> Clan:
    if clan := find_clan(tag):
        return clan
    raise FakeApiError(404)


CurrentTimeline = Annotated[Timeline, Depends(get_timeline)]
PathPlayer = Annotated[Player, Depends(resolve_player)]
PathClan = Annotated[Clan, Depends(resolve_clan)]
Limit = Annotated[int, Query(ge=1, le=10_000)]


def build_response(body: object, *, max_age: int = MAX_AGE_SECONDS) -> Response:
    headers = {"Cache-Control": f"max-age={max_age}"}
    return Response(to_json(body), media_type="application/json", headers=headers)


def build_list_response(items: list[Payload]) -> Response:
    return build_response({"items": items, "paging": {"cursors": {}}})


@router.get("/cards")
async def get_cards() -> Response:
    cards = [build_card(index, None) for index in range(CARD_COUNT)]
    tower_troops = [build_tower_troop(index, None) for index in range(len(TOWER_TROOPS))]
    return build_response({"items": cards, "supportItems": tower_troops})


@router.get("/players/{tag}")
async def get_profile(player: PathPlayer, timeline: CurrentTimeline) -> Response:
    return build_response(build_profile(player, timeline))


@router.get("/players/{tag}/battlelog")
async def get_battle_log(player: PathPlayer, timeline: CurrentTimeline) -> Response:
    return build_response(build_battle_log(player, timeline))


@router.get("/clans")
async def search_clans(
    location: Annotated[str, Query(alias="locationId")] = "global",
    min_score: Annotated[int, Query(alias="minScore")] = 0,
    min_members: Annotated[int, Query(alias="minMembers")] = 0,
    limit: Limit = 1_000,
) -> Response:
    clans = rankings.search_clans(location, min_score=min_score, min_members=min_members)
    return build_list_response(clans[:limit])


@router.get("/clans/{tag}")
async def get_clan(clan: PathClan, timeline: CurrentTimeline) -> Response:
    return build_response(build_clan(clan, timeline))


@router.get("/clans/{tag}/members")
async def get_members(clan: PathClan, timeline: CurrentTimeline) -> Response:
    return build_list_response(build_roster(clan, timeline))


@router.get("/clans/{tag}/currentriverrace")
async def get_current_race(clan: PathClan, timeline: CurrentTimeline) -> Response:
    if clan.phase is WarPhase.NO_RACE:
        raise FakeApiError(404)
    return build_response(build_current_race(clan, timeline), max_age=RACE_MAX_AGE_SECONDS)


@router.get("/clans/{tag}/riverracelog")
async def get_race_log(clan: PathClan, timeline: CurrentTimeline) -> Response:
    return build_list_response(build_race_log(clan, timeline))


@router.get("/locations/{location}/pathoflegend/players")
@router.get("/locations/{location}/pathoflegend/{season}/rankings/players")
async def get_player_ranking(location: str, limit: Limit = 1_000) -> Response:
    return build_list_response(rankings.build_player_ranking(location, limit=limit))


@router.get("/locations/{location}/rankings/clans")
@router.get("/locations/{location}/rankings/clanwars")
async def get_clan_ranking(location: str, limit: Limit = 1_000) -> Response:
    return build_list_response(rankings.build_clan_ranking(location, limit=limit))


def create_app(settings: Settings | None = None) -> FastAPI:
    app = FastAPI(title="Fake game API", openapi_url=None)
    app.state.timeline_store = TimelineStore(settings or Settings())
    for error_type in (FakeApiError, HTTPException, RequestValidationError):
        app.add_exception_handler(error_type, handle_error)
    app.include_router(router)
    return app
