"""Reads `meta_battles` into NumPy structured arrays."""

from collections.abc import AsyncIterator
from datetime import datetime, timedelta

import numpy as np
from numpy.typing import NDArray
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.battles.driver import get_driver_connection
from deckhand.battles.models import MetaBattle
from deckhand.battles.modes import META_MODES, MetaMode
from deckhand.battles.side_records import SIDE_DTYPE

CHUNK_DURATION = timedelta(hours=1)
POSTGRESQL_EPOCH = np.datetime64("2000-01-01", "us")

# `MetaBattle` documents the fields.
SIDE_FIELDS = [("is_primary", "?"), ("player", SIDE_DTYPE), ("opponent", SIDE_DTYPE)]
CORPUS_DTYPE = np.dtype([("time", "datetime64[us]"), ("mode", "u1"), *SIDE_FIELDS])
WIRE_DTYPE = np.dtype([("time", ">i8"), ("mode", ">i2"), *SIDE_FIELDS])

Corpus = NDArray[np.void]

# Returns the chunk as one value, and the time of the next older row so that gaps cost no query.
CHUNK_QUERY = """
    SELECT
        string_agg(record, ''),
        (SELECT max(battle_time) FROM meta_battles WHERE battle_time < %(start)s)
    FROM (
        SELECT timestamptz_send(battle_time) || int2send(mode) || boolsend(is_primary)
            || player || opponent AS record
        FROM meta_battles
        WHERE battle_time >= %(start)s AND battle_time < %(end)s AND mode = ANY(%(modes)s)
        ORDER BY battle_time, player_tag
    ) AS records
"""


async def load_newest_battle_time(session: AsyncSession) -> datetime | None:
    return await session.scalar(select(func.max(MetaBattle.battle_time)))


async def iterate_corpus(
    session: AsyncSession,
    *,
    start: datetime | None = None,
    end: datetime | None = None,
    mode: MetaMode | None = None,
) -> AsyncIterator[Corpus]:
    """Yield the rows with `start <= time < end`, one non-empty array per hour, newest first.

    Within an array, rows are in ascending order of time.
    """
    connection = await get_driver_connection(session)
    modes = [code for code, meta_mode in enumerate(META_MODES) if mode in (None, meta_mode)]
    newest_query = select(func.max(MetaBattle.battle_time))
    if end is not None:
        newest_query = newest_query.where(MetaBattle.battle_time < end)
    newest_time = await session.scalar(newest_query)
    while newest_time is not None and (start is None or newest_time >= start):
        hour_start = newest_time.replace(minute=0, second=0, microsecond=0)
        hour_end = hour_start + CHUNK_DURATION
        parameters = {
            "start": max(hour_start, start or hour_start),
            "end": min(hour_end, end or hour_end),
            "modes": modes,
        }
        cursor = await connection.execute(CHUNK_QUERY, parameters, binary=True)
        [(records, newest_time)] = await cursor.fetchall()
        if records:
            yield _decode_records(records)


async def load_corpus(
    session: AsyncSession,
    *,
    start: datetime | None = None,
    end: datetime | None = None,
    mode: MetaMode | None = None,
    limit: int | None = None,
) -> Corpus:
    """Return the newest `limit` rows with `start <= time < end`, in ascending order of time."""
    chunks: list[Corpus] = [np.empty(0, CORPUS_DTYPE)]
    row_count = 0
    async for chunk in iterate_corpus(session, start=start, end=end, mode=mode):
        chunks.append(chunk)
        row_count += len(chunk)
        if limit is not None and row_count >= limit:
            chunks[-1] = chunk[row_count - limit :]
            break
    return np.concatenate(chunks[::-1])


def _decode_records(records: bytes) -> Corpus:
    corpus: Corpus = np.frombuffer(records, WIRE_DTYPE).astype(CORPUS_DTYPE)
    # The cast counts from the Unix epoch; PostgreSQL counts from its own.
    corpus["time"] = POSTGRESQL_EPOCH + corpus["time"].view("timedelta64[us]")
    return corpus
