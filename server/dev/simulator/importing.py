"""Imports simulated battles through the production import path, one process per core."""

import asyncio
import multiprocessing
from collections.abc import Sequence
from concurrent.futures import ProcessPoolExecutor

from rich.console import Console
from rich.progress import Progress

from deckhand.battles.importer import import_battle_log
from deckhand.battles.source import BattleSource, claim_battle_source
from deckhand.resources import Resources, open_resources
from deckhand.settings import Settings
from dev.simulator.logs import SimulationJob, generate_logs

MAX_PROCESS_COUNT = 4


async def run_simulation_jobs(resources: Resources, jobs: Sequence[SimulationJob]) -> None:
    """Each job is one transaction. Jobs must not overlap in time, or they could deadlock."""
    async with resources.session_factory.begin() as session:
        await claim_battle_source(session, BattleSource.SIMULATED)
    console = Console()
    process_count = min(MAX_PROCESS_COUNT, multiprocessing.cpu_count())
    executor = ProcessPoolExecutor(process_count, multiprocessing.get_context("spawn"))
    try:
        with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
            task_id = progress.add_task("Importing", total=sum(job.battle_count for job in jobs))
            futures = [executor.submit(_run_job, resources.settings, job) for job in jobs]
            for future in asyncio.as_completed([asyncio.wrap_future(item) for item in futures]):
                progress.advance(task_id, await future)
    finally:
        executor.shutdown(cancel_futures=True)


def _run_job(settings: Settings, job: SimulationJob) -> int:
    asyncio.run(_import_job(settings, job))
    return job.battle_count


async def _import_job(settings: Settings, job: SimulationJob) -> None:
    async with open_resources(settings) as resources, resources.session_factory.begin() as session:
        for log in generate_logs(job):
            await import_battle_log(session, log, source=BattleSource.SIMULATED)
