from functools import partial
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import MofNCompleteColumn, Progress

from deckhand.battles.importer import ImportSummary, import_battles
from deckhand.battles.log_files import LogFileError, find_log_files, read_log_file
from deckhand.battles.source import BattleSource, BattleSourceError
from deckhand.console import exit_with_error, run_command
from deckhand.game_api.battle_payloads import RawBattle
from deckhand.resources import Resources

# A saved log has about 30 battles; a commit for each would dominate the run time.
MIN_BATCH_SIZE = 1000

commands = typer.Typer()


@commands.command("import-battles")
def import_battle_files(
    paths: Annotated[
        list[Path], typer.Argument(help="Battle logs in the game API's format, or directories.")
    ],
) -> None:
    """Import saved battle logs. Battles that are already stored are skipped."""
    try:
        files = find_log_files(paths)
        summary, errors = run_command(partial(_import_files, files))
    except (LogFileError, BattleSourceError) as error:
        exit_with_error(str(error))
    if len(errors) < len(files):
        typer.echo(
            f"Imported {summary.new_count:,} new battles; {summary.duplicate_count:,} already "
            f"stored, {summary.ignored_count:,} ignored, {summary.malformed_count:,} malformed."
        )
    if errors:
        exit_with_error("\nError: ".join(str(error) for error in errors))


async def _import_files(
    files: list[Path], resources: Resources
) -> tuple[ImportSummary, list[LogFileError]]:
    """An unusable file does not stop the import of the others."""
    summary = ImportSummary()
    errors = []
    batch: list[RawBattle] = []
    columns = (*Progress.get_default_columns(), MofNCompleteColumn())
    with Progress(*columns, console=Console(stderr=True), transient=True) as progress:
        for path in progress.track(files, description="Importing files"):
            try:
                log = read_log_file(path)
            except LogFileError as error:
                errors.append(error)
                continue
            summary += ImportSummary(malformed_count=len(log.malformed_entries))
            batch.extend(log.battles)
            if len(batch) >= MIN_BATCH_SIZE:
                summary += await _commit_batch(resources, batch)
                batch = []
        summary += await _commit_batch(resources, batch)
    return summary, errors


async def _commit_batch(resources: Resources, batch: list[RawBattle]) -> ImportSummary:
    async with resources.session_factory.begin() as session:
        return await import_battles(session, batch, source=BattleSource.REAL)
