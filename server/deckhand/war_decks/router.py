from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from deckhand.billing.dependencies import ProAccount
from deckhand.builder.collection import PlayerCollection
from deckhand.game_api.dependencies import UserGameApi
from deckhand.game_api.tags import TagPath
from deckhand.meta.dependencies import CurrentSnapshot
from deckhand.players.collection import build_owned_cards
from deckhand.war_decks.planner import WarDeckPlanner
from deckhand.war_decks.schemas import WarDeckPlan, WarDeckQuery

router = APIRouter(tags=["war_decks"])


@router.get("/players/{tag}/war-decks")
async def get_war_deck_plan(
    _account: ProAccount,
    tag: TagPath,
    query: Annotated[WarDeckQuery, Query()],
    game_api: UserGameApi,
    snapshot: CurrentSnapshot,
) -> WarDeckPlan:
    player = (await game_api.fetch_player(tag)).value
    collection = PlayerCollection(build_owned_cards(player))
    return await run_in_threadpool(
        lambda: WarDeckPlanner(snapshot, collection, player.trophies).build_plan(query)
    )
