from typing import Annotated

from fastapi import APIRouter, Query, Request, Response
from pydantic import AwareDatetime

from deckhand.body_cache import BodyCache
from deckhand.cards.dependencies import CurrentCatalog
from deckhand.dependencies import AppResources, DatabaseSession
from deckhand.game_api.dependencies import UserGameApi
from deckhand.game_api.tags import TagPath
from deckhand.meta.dependencies import OptionalSnapshot
from deckhand.players.battle_responses import build_player_battles
from deckhand.players.battle_schemas import PlayerBattles
from deckhand.players.history import fetch_log, merge_log
from deckhand.players.history_queries import MAX_HISTORY_LENGTH
from deckhand.players.insights import BattleExplainer
from deckhand.players.schemas import PlayerProfile
from deckhand.players.service import build_player_profile, fetch_player_and_battles
from deckhand.players.skill_score import load_skill_score
from deckhand.resources import Resources

DEFAULT_BATTLE_COUNT = 200
# A compressed body takes about 6 kB, and 170 kB for a full history.
MAX_CACHED_BODIES = 500

router = APIRouter(tags=["players"])


def create_player_cache(_resources: Resources) -> BodyCache:
    """Keys hold the upstream fetch time, so a body is reused only until the next fetch."""
    return BodyCache(MAX_CACHED_BODIES)


@router.get("/players/{tag}", response_model=PlayerProfile)
async def get_player(
    tag: TagPath,
    request: Request,
    resources: AppResources,
    game_api: UserGameApi,
    snapshot: OptionalSnapshot,
) -> Response:
    player, battles = await fetch_player_and_battles(game_api, tag)

    async def build_body() -> PlayerProfile:
        if snapshot is None:
            return build_player_profile(player, battles)
        # Opened here because a `DatabaseSession` would be a third of a cached response's cost.
        async with resources.session_factory() as session:
            skill_score = await load_skill_score(session, tag, battles, snapshot.win_model)
        return build_player_profile(player, battles, skill_score=skill_score)

    last_battle_time = battles[0].time if battles else None
    key = (
        "profile",
        tag,
        player.fetched_at,
        player.is_stale,
        last_battle_time,
        snapshot and snapshot.id,
    )
    return await resources.get_singleton(create_player_cache).respond(request, key, build_body)


@router.get("/players/{tag}/battles", response_model=PlayerBattles)
async def list_player_battles(
    tag: TagPath,
    request: Request,
    resources: AppResources,
    session: DatabaseSession,
    game_api: UserGameApi,
    catalog: CurrentCatalog,
    snapshot: OptionalSnapshot,
    limit: Annotated[int, Query(ge=1, le=MAX_HISTORY_LENGTH)] = DEFAULT_BATTLE_COUNT,
    since: Annotated[AwareDatetime | None, Query(description="Omits earlier battles.")] = None,
    is_linked: Annotated[
        bool, Query(alias="isLinked", description="Keeps recording the player for a week.")
    ] = False,
) -> Response:
    log = await fetch_log(session, game_api, tag)

    async def build_body() -> PlayerBattles:
        history = await merge_log(session, tag, log, limit=limit, since=since, is_linked=is_linked)
        return await build_player_battles(session, tag, history, BattleExplainer(catalog, snapshot))

    key = (
        "battles",
        tag,
        limit,
        since,
        is_linked,
        log.fetched_at,
        log.is_stale,
        snapshot and snapshot.id,
    )
    return await resources.get_singleton(create_player_cache).respond(request, key, build_body)
