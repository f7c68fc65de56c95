"""The one path by which battles enter the corpus: the crawler's, the CLI's and the simulator's."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.battles.driver import get_driver_connection
from deckhand.battles.rows import BattleRow, build_rows
from deckhand.battles.side_records import SIDE_DTYPE
from deckhand.battles.source import BattleSource, claim_battle_source
from deckhand.cards.catalog import get_bundled_catalog
from deckhand.cards.service import store_observed_forms
from deckhand.game_api.battle_payloads import RawBattle, parse_raw_battle_log
from deckhand.game_api.card_payloads import EVOLUTION_BIT, HERO_BIT

COLUMNS = ", ".join(BattleRow._fields)
COLUMN_TYPES = ["timestamptz", "text", "int2", "bool", "bytea", "bytea"]
CREATE_STAGING_TABLE = text("""
    CREATE TEMPORARY TABLE IF NOT EXISTS staged_battles (LIKE meta_battles INCLUDING DEFAULTS);
    TRUNCATE staged_battles
""")
# Concurrent batches that overlap would deadlock unless both insert in key order.
INSERT_STAGED_ROWS = text(f"""
    WITH inserted AS (
        INSERT INTO meta_battles ({COLUMNS})
        SELECT {COLUMNS} FROM staged_battles ORDER BY battle_time, player_tag
        ON CONFLICT DO NOTHING
        RETURNING is_primary
    )
    SELECT count(*) FILTER (WHERE is_primary) FROM inserted
""")


@dataclass(frozen=True)
class ImportSummary:
    """Counts of battles, not rows."""

    new_count: int = 0
    duplicate_count: int = 0
    # Battles of modes without meta statistics, or with an incomplete deck or impossible date.
    ignored_count: int = 0
    malformed_count: int = 0

    def __add__(self, other: "ImportSummary") -> "ImportSummary":
        return ImportSummary(
            self.new_count + other.new_count,
            self.duplicate_count + other.duplicate_count,
            self.ignored_count + other.ignored_count,
            self.malformed_count + other.malformed_count,
        )


async def import_battle_log(
    session: AsyncSession, content: bytes | str, *, source: BattleSource
) -> ImportSummary:
    """Import a JSON array of battles; raise `BattleLogFormatError` for any other content."""
    log = parse_raw_battle_log(content)
    summary = await import_battles(session, log.battles, source=source)
    return summary + ImportSummary(malformed_count=len(log.malformed_entries))


async def import_battles(
    session: AsyncSession, battles: Sequence[RawBattle], *, source: BattleSource
) -> ImportSummary:
    """Store the battles that are new. In each one, `team` is the log owner.

    Commit after each call: rows are locked in key order only within one call.
    """
    rows = build_rows(battles)
    if not rows:
        return ImportSummary(ignored_count=len(battles))
    await claim_battle_source(session, source)
    new_count = await _insert_rows(session, rows)
    await store_observed_forms(session, _find_unlisted_forms(rows))
    kept_count = sum(row.is_primary for row in rows)
    return ImportSummary(new_count, kept_count - new_count, len(battles) - kept_count)


async def _insert_rows(session: AsyncSession, rows: list[BattleRow]) -> int:
    await session.execute(CREATE_STAGING_TABLE)
    connection = await get_driver_connection(session)
    statement = f"COPY staged_battles ({COLUMNS}) FROM STDIN (FORMAT BINARY)"
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        copy.set_types(COLUMN_TYPES)
        for row in rows:
            await copy.write_row(row)
    new_count: int = (await session.execute(INSERT_STAGED_ROWS)).scalar_one()
    return new_count


def _find_unlisted_forms(rows: list[BattleRow]) -> set[tuple[int, int]]:
    """Return the pairs of card id and form in `rows` that the bundled catalog lacks."""
    sides = np.frombuffer(b"".join(row.player + row.opponent for row in rows), SIDE_DTYPE)
    cards = get_bundled_catalog().cards
    listed_ids_by_form = {
        EVOLUTION_BIT: [card.id for card in cards if card.has_evolution],
        HERO_BIT: [card.id for card in cards if card.has_hero],
    }
    return {
        (card_id, form)
        for form, listed_ids in listed_ids_by_form.items()
        for card_id in np.setdiff1d(sides["card_ids"][sides["forms"] == form], listed_ids).tolist()
    }
