"""Keeps 30 days of simulated battles in the sample database."""

from collections.abc import Collection
from datetime import UTC, date, datetime, time, timedelta

import typer
from sqlalchemy import Date, cast, func, select

from deckhand.battles.models import MetaBattle
from deckhand.meta.refresh import REFRESH_LOCK_ID, refresh_meta
from deckhand.meta.storage import query_published_header
from deckhand.resources import Resources
from dev.simulator.importing import run_simulation_jobs
from dev.simulator.logs import SimulationJob

# Indexed by age in days: the current period, the previous period, and the rest of the charts.
DAILY_BATTLE_COUNTS = [13_800] * 7 + [5_200] * 7 + [1_100] * 16


async def load_snapshot_end(resources: Resources) -> date | None:
    """Return the last day of the published snapshot, or `None` if there is none."""
    async with resources.session_factory() as session:
        header = await query_published_header(session)
    return header.period_end if header else None


async def top_up_sample_data(resources: Resources) -> None:
    now = datetime.now(UTC)
    jobs = plan_missing_days(await load_simulated_days(resources), now=now)
    if jobs:
        typer.echo(f"Simulating {sum(job.battle_count for job in jobs):,} battles...")
        await run_simulation_jobs(resources, jobs)
    if jobs or await load_snapshot_end(resources) != now.date():
        typer.echo("Computing the meta...")
        async with resources.session_factory.begin() as session:
            # Waits for a scheduled refresh, which may have read only some of the new days.
            await session.execute(select(func.pg_advisory_xact_lock(REFRESH_LOCK_ID)))
            await refresh_meta(session, resources.settings)


async def load_simulated_days(resources: Resources) -> set[date]:
    query = select(cast(MetaBattle.battle_time, Date)).distinct()
    async with resources.session_factory() as session:
        return set(await session.scalars(query))


def plan_missing_days(simulated_days: Collection[date], *, now: datetime) -> list[SimulationJob]:
    """Return one job per missing day. Today's job puts a full day's battles before `now`."""
    today_start = datetime.combine(now.date(), time(), UTC)
    starts = [today_start - timedelta(days=age) for age in range(len(DAILY_BATTLE_COUNTS))]
    return [
        SimulationJob(start, min(now, start + timedelta(days=1)), battle_count)
        for start, battle_count in zip(starts, DAILY_BATTLE_COUNTS, strict=True)
        if start.date() not in simulated_days
    ]
