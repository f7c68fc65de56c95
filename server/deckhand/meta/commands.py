from datetime import datetime
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from deckhand.console import exit_with_error, run_command
from deckhand.meta.refresh import RefreshError, refresh_meta
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.resources import Resources

commands = typer.Typer()


@commands.command("refresh-meta")
def run_refresh(
    period_end: Annotated[
        datetime | None,
        typer.Option(
            formats=["%Y-%m-%d"],
            help="Last UTC day of the period.",
            show_default="the day of the newest battle",
        ),
    ] = None,
) -> None:
    """Compute the meta statistics and the win model, and publish them."""

    async def refresh_with_progress(resources: Resources) -> MetaSnapshot:
        with Progress(console=Console(stderr=True), transient=True) as progress:
            task_id = progress.add_task("Starting", total=1)
            async with resources.session_factory.begin() as session:
                return await refresh_meta(
                    session,
                    resources.settings,
                    period_end=period_end.date() if period_end else None,
                    report_progress=lambda step, fraction: progress.update(
                        task_id, description=step, completed=fraction
                    ),
                )

    try:
        snapshot = run_command(refresh_with_progress)
    except RefreshError as error:
        exit_with_error(str(error))
    typer.echo(f"Published the meta of {snapshot.period_start} to {snapshot.period_end}.")
    for mode in snapshot.modes:
        deck_list = snapshot.get_deck_list(mode)
        typer.echo(
            f"  {mode}: {deck_list.battle_count:,} battles, "
            f"{len(deck_list.items):,} decks with "
            f"{snapshot.min_battles:,} or more"
        )
