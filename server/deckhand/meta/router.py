from typing import Annotated

from fastapi import APIRouter, Query

from deckhand.battles.modes import MetaMode
from deckhand.cards.trophy_bands import TrophyBand
from deckhand.errors import ApiError
from deckhand.meta.schemas import (
    ArchetypeList,
    CardDailyList,
    CardDetail,
    CardStatList,
    LevelEstimate,
    MetaDeckDetail,
    MetaDeckList,
)

router = APIRouter(tags=["meta"])

NOT_READY = (503, "meta_not_ready", "No meta snapshot is published.")


@router.get("/meta/decks")
async def list_meta_decks(
    mode: MetaMode = MetaMode.LADDER,
    trophy_band: Annotated[TrophyBand | None, Query(alias="trophyBand")] = None,
) -> MetaDeckList:
    raise ApiError(*NOT_READY)


@router.get("/meta/decks/{deckKey}")
async def get_meta_deck(deckKey: str, mode: MetaMode = MetaMode.LADDER) -> MetaDeckDetail:  # noqa: N803
    raise ApiError(*NOT_READY)


@router.get("/meta/decks/{deckKey}/at-levels")
async def get_level_estimate(
    deckKey: str,  # noqa: N803
    mean_level: Annotated[float, Query(alias="meanLevel")],
    trophies: int,
    mode: MetaMode = MetaMode.LADDER,
) -> LevelEstimate:
    raise ApiError(*NOT_READY)


@router.get("/meta/archetypes")
async def list_archetypes(mode: MetaMode = MetaMode.LADDER) -> ArchetypeList:
    raise ApiError(*NOT_READY)


@router.get("/meta/cards")
async def list_card_stats(mode: MetaMode = MetaMode.LADDER) -> CardStatList:
    raise ApiError(*NOT_READY)


@router.get("/cards/{id}")
async def get_card_detail(id: int, mode: MetaMode = MetaMode.LADDER) -> CardDetail:
    raise ApiError(*NOT_READY)


@router.get("/cards/{id}/daily")
async def list_card_daily(id: int, mode: MetaMode = MetaMode.LADDER) -> CardDailyList:
    raise ApiError(*NOT_READY)
