import asyncio
from typing import Annotated

from fastapi import APIRouter, Query
from pydantic import AwareDatetime

from deckhand.cards.dependencies import CurrentCatalog
from deckhand.dependencies import DatabaseSession
from deckhand.game_api.dependencies import UserGameApi
from deckhand.game_api.tags import TagPath
from deckhand.meta.dependencies import OptionalSnapshot
from deckhand.players.battle_responses import build_battle
from deckhand.players.battle_schemas import PlayerBattles
from deckhand.players.history import fetch_history
from deckhand.players.history_queries import MAX_HISTORY_LENGTH, load_battles
from deckhand.players.insights import BattleExplainer
from deckhand.players.live_win_chance import MAX_FORM_BATTLES, estimate_live_win_chance

DEFAULT_BATTLE_COUNT = 200

router = APIRouter()


@router.get("/players/{tag}/battles")
async def list_player_battles(
    tag: TagPath,
    session: DatabaseSession,
    game_api: UserGameApi,
    catalog: CurrentCatalog,
    snapshot: OptionalSnapshot,
    limit: Annotated[int, Query(ge=1, le=MAX_HISTORY_LENGTH)] = DEFAULT_BATTLE_COUNT,
    since: Annotated[AwareDatetime | None, Query(description="Omits earlier battles.")] = None,
    is_linked: Annotated[
        bool, Query(alias="isLinked", description="Keeps recording the player for a week.")
    ] = False,
) -> PlayerBattles:
    history = await fetch_history(
        session, game_api, tag, limit=limit, since=since, is_linked=is_linked
    )
    recent_battles = await load_battles(session, tag, limit=MAX_FORM_BATTLES, is_rated_only=True)
    explainer = BattleExplainer(catalog, snapshot)
    return PlayerBattles(
        items=await asyncio.to_thread(
            lambda: [build_battle(battle, explainer) for battle in history.value]
        ),
        live_win_chance=estimate_live_win_chance(recent_battles, snapshot) if snapshot else None,
        fetched_at=history.fetched_at,
        is_stale=history.is_stale,
        is_sample_data=snapshot is not None and snapshot.is_sample_data,
    )
