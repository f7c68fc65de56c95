from typing import Annotated

from fastapi import APIRouter, Depends, Query, Request, Response

from deckhand.battles.modes import MetaMode
from deckhand.billing.dependencies import ProAccount
from deckhand.body_cache import BodyCache
from deckhand.builder.card_pool import CardPool
from deckhand.builder.collection import PlayerCollection
from deckhand.builder.fill import fill_deck
from deckhand.builder.schemas import FilledDeck, PartialDeckQuery, SuggestionList
from deckhand.builder.suggestions import suggest_cards
from deckhand.dependencies import AppResources
from deckhand.game_api.dependencies import UserGameApi
from deckhand.game_api.tags import TagPath
from deckhand.meta.dependencies import CurrentSnapshot
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.players.collection import build_owned_cards
from deckhand.resources import Resources

# A compressed body takes about 1.5 kB.
MAX_CACHED_BODIES = 2_048

router = APIRouter(tags=["builder"])


async def fetch_collection(
    _account: ProAccount, tag: TagPath, game_api: UserGameApi
) -> PlayerCollection:
    player = await game_api.fetch_player(tag)
    return PlayerCollection(build_owned_cards(player.value))


PartialDeck = Annotated[PartialDeckQuery, Query()]
ProCollection = Annotated[PlayerCollection, Depends(fetch_collection)]


def create_suggestion_cache(_resources: Resources) -> BodyCache:
    """Separate from the meta cache, whose entries the many one-off decks would evict."""
    return BodyCache(MAX_CACHED_BODIES)


@router.get("/meta/suggestions", response_model=SuggestionList)
async def list_suggestions(
    query: PartialDeck, request: Request, resources: AppResources, snapshot: CurrentSnapshot
) -> Response:
    key = (snapshot.id, query.mode, frozenset(query.card_ids), frozenset(query.excluded_card_ids))
    return await resources.get_singleton(create_suggestion_cache).respond_from_thread(
        request, key, lambda: suggest_cards(_build_pool(snapshot, query), query.card_ids)
    )


# These routes are CPU-bound. FastAPI runs a synchronous route in its thread pool.
@router.get("/meta/fill")
def get_filled_deck(query: PartialDeck, snapshot: CurrentSnapshot) -> FilledDeck:
    return fill_deck(_build_pool(snapshot, query), query.card_ids)


@router.get("/players/{tag}/suggestions")
def list_collection_suggestions(
    query: PartialDeck, collection: ProCollection, snapshot: CurrentSnapshot
) -> SuggestionList:
    return suggest_cards(_build_pool(snapshot, query, collection), query.card_ids)


@router.get("/players/{tag}/fill")
def get_collection_filled_deck(
    query: PartialDeck, collection: ProCollection, snapshot: CurrentSnapshot
) -> FilledDeck:
    return fill_deck(_build_pool(snapshot, query, collection), query.card_ids)


def _build_pool(
    snapshot: MetaSnapshot, query: PartialDeckQuery, collection: PlayerCollection | None = None
) -> CardPool:
    # The response names its mode, so the app can say that the figures are from ladder.
    mode = query.mode if snapshot.modes[query.mode].battle_count else MetaMode.LADDER
    return CardPool(
        snapshot, mode, collection=collection, excluded_card_ids=query.excluded_card_ids
    )
