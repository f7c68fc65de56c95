"""Keeps 30 days of simulated battles in the sample database."""

from collections.abc import Collection
from datetime import UTC, date, datetime, time, timedelta

import typer
from sqlalchemy import Date, cast, select

from deckhand.battles.models import MetaBattle
from deckhand.resources import Resources
from dev.simulator.importing import run_simulation_jobs
from dev.simulator.logs import SimulationJob

# Indexed by age in days: the current period, the previous period, and the rest of the charts.
DAILY_BATTLE_COUNTS = [13_800] * 7 + [5_200] * 7 + [1_100] * 16


async def has_snapshot(resources: Resources) -> bool:
    return bool(await load_simulated_days(resources))


async def top_up_sample_data(resources: Resources) -> None:
    jobs = plan_missing_days(await load_simulated_days(resources), now=datetime.now(UTC))
    if jobs:
        typer.echo(f"Simulating {sum(job.battle_count for job in jobs):,} battles...")
        await run_simulation_jobs(resources, jobs)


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
