"""The daily download of the game API's card list."""

from datetime import UTC, datetime, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.cards.models import StoredGameCatalog
from deckhand.cards.service import store_game_catalog
from deckhand.errors import ApiError
from deckhand.game_api.client import GameApi

REFRESH_INTERVAL = timedelta(days=1)

logger = structlog.get_logger()


async def refresh_catalog_if_due(session: AsyncSession, game_api: GameApi) -> None:
    """Replace a stored list that is missing or a day old. A failure keeps the stored one."""
    fetched_at = await session.scalar(select(StoredGameCatalog.fetched_at))
    if fetched_at is not None and datetime.now(UTC) - fetched_at < REFRESH_INTERVAL:
        return
    try:
        fetched = await game_api.fetch_catalog()
    except ApiError as error:
        logger.warning("catalog_refresh_failed", code=error.code)
        return
    if fetched.value.items:
        await store_game_catalog(session, fetched.value, fetched_at=fetched.fetched_at)
        logger.info("catalog_refreshed", card_count=len(fetched.value.items))
