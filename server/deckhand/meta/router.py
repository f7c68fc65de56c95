import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Path, Query, Response

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import MAX_CARD_ID
from deckhand.cards.deck_rules import DECK_KEY_PATTERN, parse_deck_key
from deckhand.cards.trophy_bands import TrophyBand
from deckhand.errors import ApiError
from deckhand.meta.archetype_list import build_archetype_list
from deckhand.meta.card_figures import (
    build_card_daily_list,
    build_card_detail,
    build_card_stat_list,
)
from deckhand.meta.deck_detail import build_deck_detail
from deckhand.meta.dependencies import CurrentSnapshot
from deckhand.meta.responder import Responder
from deckhand.meta.schemas import (
    ArchetypeList,
    CardDailyList,
    CardDetail,
    CardStatList,
    LevelEstimate,
    MetaDeckDetail,
    MetaDeckList,
)
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.store import get_snapshot_store

MAX_MEAN_LEVEL = 30
MAX_TROPHIES = 100_000


@asynccontextmanager
async def poll_snapshots(app: FastAPI) -> AsyncIterator[None]:
    polling = asyncio.create_task(get_snapshot_store(app.state.resources).poll_forever())
    yield
    polling.cancel()


router = APIRouter(tags=["meta"], lifespan=poll_snapshots)


async def parse_deck_path(
    deck_key: Annotated[str, Path(alias="deckKey", pattern=DECK_KEY_PATTERN)],
) -> tuple[int, ...]:
    try:
        return tuple(parse_deck_key(deck_key))
    except ValueError as error:
        raise ApiError(422, "invalid_request", f"path.deckKey: {error}") from error


async def find_card_index(
    snapshot: CurrentSnapshot, card_id: Annotated[int, Path(alias="id", ge=0, le=MAX_CARD_ID)]
) -> int:
    card_index = snapshot.vocabulary.get_index(card_id)
    if card_index == snapshot.vocabulary.unknown_index:
        raise ApiError(404, "card_not_found", f"There are no statistics for card {card_id}.")
    return card_index


DeckCardIds = Annotated[tuple[int, ...], Depends(parse_deck_path)]
CardIndex = Annotated[int, Depends(find_card_index)]


@router.get("/meta/decks", response_model=MetaDeckList)
async def list_meta_decks(
    responder: Responder,
    mode: MetaMode = MetaMode.LADDER,
    trophy_band: Annotated[TrophyBand | None, Query(alias="trophyBand")] = None,
) -> Response:
    return await responder.respond(MetaSnapshot.get_deck_list, mode, trophy_band)


@router.get("/meta/decks/{deckKey}", response_model=MetaDeckDetail)
async def get_meta_deck(
    card_ids: DeckCardIds, responder: Responder, mode: MetaMode = MetaMode.LADDER
) -> Response:
    return await responder.respond(build_deck_detail, mode, card_ids)


@router.get("/meta/decks/{deckKey}/at-levels")
async def get_level_estimate(
    card_ids: DeckCardIds,
    snapshot: CurrentSnapshot,
    mean_level: Annotated[float, Query(alias="meanLevel", ge=1, le=MAX_MEAN_LEVEL)],
    trophies: Annotated[int, Query(ge=0, le=MAX_TROPHIES)],
    mode: MetaMode = MetaMode.LADDER,
) -> LevelEstimate:
    return snapshot.estimate_at_levels(mode, card_ids, mean_level=mean_level, trophies=trophies)


@router.get("/meta/archetypes", response_model=ArchetypeList)
async def list_archetypes(responder: Responder, mode: MetaMode = MetaMode.LADDER) -> Response:
    return await responder.respond(build_archetype_list, mode)


@router.get("/meta/cards", response_model=CardStatList)
async def list_card_stats(responder: Responder, mode: MetaMode = MetaMode.LADDER) -> Response:
    return await responder.respond(build_card_stat_list, mode)


@router.get("/cards/{id}", response_model=CardDetail)
async def get_card_detail(
    card_index: CardIndex, responder: Responder, mode: MetaMode = MetaMode.LADDER
) -> Response:
    return await responder.respond(build_card_detail, mode, card_index)


@router.get("/cards/{id}/daily", response_model=CardDailyList)
async def list_card_daily(
    card_index: CardIndex, responder: Responder, mode: MetaMode = MetaMode.LADDER
) -> Response:
    return await responder.respond(build_card_daily_list, mode, card_index)
