"""Computes a snapshot from the stored battles and publishes it."""

import asyncio
from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta
from uuid import uuid4

import numpy as np
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.battles.corpus import load_newest_battle_time
from deckhand.battles.models import MetaBattle
from deckhand.battles.modes import META_MODES
from deckhand.battles.source import BattleSource, load_battle_source
from deckhand.cards.catalog import CardCatalog
from deckhand.cards.service import query_catalog
from deckhand.meta.battle_rows import (
    BattleRowCollector,
    read_battle_rows,
    select_training_rows,
    slice_days,
    to_training_battles,
)
from deckhand.meta.rollups.modes import build_mode_statistics
from deckhand.meta.rollups.totals import HISTORY_DAYS
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.storage import replace_snapshot
from deckhand.settings import Settings
from deckhand.win_model.training import MAX_TRAINING_BATTLES, fit_win_model

REFRESH_LOCK_ID = int.from_bytes(b"meta")

# Receives the current step's description and the completed fraction of the whole refresh.
ProgressCallback = Callable[[str, float], None]


class RefreshError(Exception):
    """The refresh cannot run now. The published snapshot is unchanged."""


def ignore_progress(_step: str, _fraction: float) -> None:
    pass


async def refresh_meta(
    session: AsyncSession,
    settings: Settings,
    *,
    period_end: date | None = None,
    report_progress: ProgressCallback = ignore_progress,
) -> MetaSnapshot:
    """Replace the snapshot in the session's transaction, whose end also releases the lock."""
    if not await session.scalar(select(func.pg_try_advisory_xact_lock(REFRESH_LOCK_ID))):
        raise RefreshError("another refresh is running on this database.")
    last_day = await _resolve_period_end(session, period_end, settings.meta_period_days)
    catalog = await query_catalog(session)
    collector = BattleRowCollector(catalog, last_day)
    await read_battle_rows(
        session,
        collector,
        day_count=max(HISTORY_DAYS, 2 * settings.meta_period_days),
        report_progress=lambda fraction: report_progress("Reading battles", 0.3 * fraction),
    )
    is_sample_data = await load_battle_source(session) is BattleSource.SIMULATED
    snapshot = await asyncio.to_thread(
        build_snapshot, collector, catalog, settings, is_sample_data, report_progress
    )
    report_progress("Publishing", 0.95)
    await replace_snapshot(session, snapshot)
    return snapshot


async def _resolve_period_end(
    session: AsyncSession, period_end: date | None, period_days: int
) -> date:
    """Raise `RefreshError` if the period has no battles, so that no empty snapshot is published."""
    newest_time = await load_newest_battle_time(session)
    if newest_time is None:
        raise RefreshError("no battles are stored; run `deckhand import-battles` or the crawler.")
    if period_end is None:
        return newest_time.date()
    newest_in_period = await session.scalar(
        select(func.max(MetaBattle.battle_time)).where(
            MetaBattle.battle_time <= datetime.combine(period_end, time.max, UTC)
        )
    )
    if newest_in_period is None or (period_end - newest_in_period.date()).days >= period_days:
        raise RefreshError(
            f"no battles are stored in the {period_days} days up to {period_end}; "
            f"the newest is from {newest_time.date()}."
        )
    return period_end


def build_snapshot(
    collector: BattleRowCollector,
    catalog: CardCatalog,
    settings: Settings,
    is_sample_data: bool = False,
    report_progress: ProgressCallback = ignore_progress,
) -> MetaSnapshot:
    """Consume `collector`, so that the battles are freed before the model's matrix is allocated."""
    period_days = settings.meta_period_days
    modes, training_parts = {}, []
    for mode_index, mode in enumerate(META_MODES):
        report_progress(f"Counting {mode} battles", 0.3 + 0.05 * mode_index)
        rows = collector.pop_rows(mode)
        modes[mode] = build_mode_statistics(
            rows,
            card_ids=collector.vocabulary.card_ids.tolist(),
            catalog=catalog,
            period_days=period_days,
            min_battles=settings.meta_min_battles,
        )
        rows = slice_days(rows, 0, max(HISTORY_DAYS, period_days))
        rows = select_training_rows(rows, MAX_TRAINING_BATTLES)
        training_parts.append(rows)

    report_progress("Fitting the win model", 0.45)
    training_rows = np.concatenate(training_parts)
    newest = np.argsort(training_rows["age_days"], kind="stable")[:MAX_TRAINING_BATTLES]
    win_model = fit_win_model(to_training_battles(training_rows[newest]), collector.vocabulary)
    return MetaSnapshot(
        id=uuid4(),
        created_at=datetime.now(UTC),
        period_start=collector.last_day - timedelta(days=period_days - 1),
        period_end=collector.last_day,
        min_battles=settings.meta_min_battles,
        is_sample_data=is_sample_data,
        catalog=catalog,
        win_model=win_model,
        modes=modes,
    )
