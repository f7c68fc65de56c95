"""Keeps real and simulated battles out of each other's databases."""

from enum import StrEnum

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.battles.models import CorpusSource


class BattleSource(StrEnum):
    REAL = "real"
    SIMULATED = "simulated"


class BattleSourceError(Exception):
    """The database holds battles from the other source."""


async def load_battle_source(session: AsyncSession) -> BattleSource | None:
    """Return `None` before the first import."""
    source = await session.scalar(select(CorpusSource.source))
    return BattleSource(source) if source else None


async def claim_battle_source(session: AsyncSession, source: BattleSource) -> None:
    """Mark an unmarked database with `source`; raise `BattleSourceError` on a mismatch."""
    stored_source = await load_battle_source(session)
    if stored_source is None:
        await session.execute(insert(CorpusSource).values(source=source).on_conflict_do_nothing())
        stored_source = await load_battle_source(session)
    if stored_source is not source:
        raise BattleSourceError(
            f"this database holds {stored_source} battles and cannot accept {source} ones; "
            "set DATABASE_URL to another database."
        )
