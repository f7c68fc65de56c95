"""Stores catalog updates, and keeps the merged catalog in each process's memory."""

import math
import time
from collections.abc import Collection
from dataclasses import dataclass, field
from datetime import datetime

import sqlalchemy.exc
import structlog
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.cards.catalog import CardCatalog, get_bundled_catalog
from deckhand.cards.merging import merge_game_catalog, merge_observed_forms
from deckhand.cards.models import ObservedCardForm, StoredGameCatalog
from deckhand.game_api.card_payloads import GameCatalog
from deckhand.resources import Resources

CATALOG_CACHE_SECONDS = 60

logger = structlog.get_logger()


@dataclass
class CatalogCache:
    catalog: CardCatalog = field(default_factory=get_bundled_catalog)
    expires_at: float = -math.inf


def create_catalog_cache(_resources: Resources) -> CatalogCache:
    return CatalogCache()


async def load_catalog(resources: Resources) -> CardCatalog:
    """Return the current catalog, or the last loaded one while PostgreSQL is unavailable."""
    cache = resources.get_singleton(create_catalog_cache)
    if time.monotonic() >= cache.expires_at:
        # Set before the query, so that concurrent requests do not repeat it.
        cache.expires_at = time.monotonic() + CATALOG_CACHE_SECONDS
        try:
            async with resources.session_factory() as session:
                cache.catalog = await query_catalog(session)
        except (sqlalchemy.exc.OperationalError, sqlalchemy.exc.TimeoutError) as error:
            logger.warning("catalog_reload_failed", error=repr(error))
    return cache.catalog


async def query_catalog(session: AsyncSession) -> CardCatalog:
    card_list = get_bundled_catalog().card_list
    if payload := await session.scalar(select(StoredGameCatalog.payload)):
        card_list = merge_game_catalog(card_list, GameCatalog.model_validate(payload))
    rows = await session.execute(select(ObservedCardForm.card_id, ObservedCardForm.form))
    return CardCatalog(merge_observed_forms(card_list, {(card_id, form) for card_id, form in rows}))


async def store_game_catalog(
    session: AsyncSession, game_catalog: GameCatalog, *, fetched_at: datetime
) -> None:
    values = {"payload": game_catalog.model_dump(), "fetched_at": fetched_at}
    statement = insert(StoredGameCatalog).values(values)
    await session.execute(
        statement.on_conflict_do_update(index_elements=["is_singleton"], set_=values)
    )


async def store_observed_forms(session: AsyncSession, forms: Collection[tuple[int, int]]) -> None:
    """`forms` holds pairs of card id and form bit."""
    if forms:
        rows = [{"card_id": card_id, "form": form} for card_id, form in sorted(forms)]
        await session.execute(insert(ObservedCardForm).values(rows).on_conflict_do_nothing())
