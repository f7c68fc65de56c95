from datetime import UTC, datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.battles.models import MetaBattle

RETENTION = timedelta(days=35)


async def prune_battles(session: AsyncSession) -> None:
    """Delete rows imported over `RETENTION` ago. Old battles that were just imported stay."""
    cutoff = datetime.now(UTC) - RETENTION
    await session.execute(delete(MetaBattle).where(MetaBattle.imported_at < cutoff))
