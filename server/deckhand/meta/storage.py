"""Writes a snapshot to PostgreSQL and reads it back. Nothing is pickled."""

import asyncio
import io
import zlib
from dataclasses import fields
from typing import TYPE_CHECKING, Any, get_type_hints

import numpy as np
from sqlalchemy import delete, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from deckhand.battles.modes import MetaMode
from deckhand.cards.catalog import CardCatalog
from deckhand.cards.schemas import CardList
from deckhand.meta.archetypes import ARCHETYPES
from deckhand.meta.models import StoredSnapshot, StoredSnapshotPart
from deckhand.meta.rollups.modes import ModeStatistics
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.win_model.model import WinModel

if TYPE_CHECKING:
    from _typeshed import DataclassInstance

# Increment when the fields or the meaning of a stored array change.
LAYOUT_VERSION = 1
# Arrays are indexed by archetype, so other rules also make a stored snapshot unreadable.
FORMAT_VERSION = f"{LAYOUT_VERSION}-{zlib.crc32(repr(ARCHETYPES).encode()):08x}"

WIN_MODEL_PART = "win_model"
ROLLUP_TYPES = get_type_hints(ModeStatistics)


async def replace_snapshot(session: AsyncSession, snapshot: MetaSnapshot) -> None:
    """Store `snapshot` and delete the others. The caller's commit publishes it."""
    content_by_name = await asyncio.to_thread(_encode_parts, snapshot)
    await session.execute(delete(StoredSnapshot))
    await session.execute(
        insert(StoredSnapshot).values(
            id=snapshot.id,
            format_version=FORMAT_VERSION,
            created_at=snapshot.created_at,
            period_start=snapshot.period_start,
            period_end=snapshot.period_end,
            min_battles=snapshot.min_battles,
            is_sample_data=snapshot.is_sample_data,
            card_list=snapshot.catalog.card_list.model_dump(mode="json"),
        )
    )
    for name, content in content_by_name.items():
        await session.execute(
            insert(StoredSnapshotPart).values(snapshot_id=snapshot.id, name=name, content=content)
        )


async def query_published_header(session: AsyncSession) -> StoredSnapshot | None:
    """Return the published snapshot without `card_list`, if this release can read its format."""
    return await session.scalar(
        select(StoredSnapshot)
        .where(StoredSnapshot.format_version == FORMAT_VERSION)
        .options(defer(StoredSnapshot.card_list))
    )


async def load_snapshot(session: AsyncSession, header: StoredSnapshot) -> MetaSnapshot:
    """`session` must be the REPEATABLE READ transaction that read `header`."""
    await session.refresh(header, ["card_list"])
    parts = await session.scalars(
        select(StoredSnapshotPart).where(StoredSnapshotPart.snapshot_id == header.id)
    )
    content_by_name = {part.name: part.content for part in parts}
    return await asyncio.to_thread(_decode_snapshot, header, content_by_name)


def _encode_parts(snapshot: MetaSnapshot) -> dict[str, bytes]:
    return {WIN_MODEL_PART: _encode_fields(snapshot.win_model)} | {
        f"{mode}.{name}": _encode_fields(getattr(statistics, name))
        for mode, statistics in snapshot.modes.items()
        for name in ROLLUP_TYPES
    }


def _decode_snapshot(header: StoredSnapshot, content_by_name: dict[str, bytes]) -> MetaSnapshot:
    def decode_mode(mode: MetaMode) -> ModeStatistics:
        rollups = {
            name: rollup_type(**_decode_fields(content_by_name[f"{mode}.{name}"]))
            for name, rollup_type in ROLLUP_TYPES.items()
        }
        return ModeStatistics(**rollups)

    return MetaSnapshot(
        id=header.id,
        created_at=header.created_at,
        period_start=header.period_start,
        period_end=header.period_end,
        min_battles=header.min_battles,
        is_sample_data=header.is_sample_data,
        catalog=CardCatalog(CardList.model_validate(header.card_list)),
        win_model=WinModel(**_decode_fields(content_by_name[WIN_MODEL_PART])),
        modes={mode: decode_mode(mode) for mode in MetaMode},
    )


def _encode_fields(part: "DataclassInstance") -> bytes:
    """`part` is a dataclass of arrays and numbers."""
    archive = io.BytesIO()
    values = {field.name: getattr(part, field.name) for field in fields(part)}
    np.savez_compressed(archive, allow_pickle=False, **values)
    return archive.getvalue()


def _decode_fields(content: bytes) -> dict[str, Any]:
    with np.load(io.BytesIO(content), allow_pickle=False) as archive:
        return {name: array if array.ndim else array.item() for name, array in archive.items()}
