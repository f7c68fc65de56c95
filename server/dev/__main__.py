"""The database steps of `npm run dev`: `python -m dev prepare` and `python -m dev top-up`."""

import typer

from deckhand.battles.source import BattleSourceError
from deckhand.console import exit_with_error, run_command
from deckhand.logs import configure_logging
from deckhand.settings import Settings
from dev.databases import create_database, drop_database
from dev.logins import STATUS_BY_TEST_EMAIL, TEST_PASSWORD, create_test_logins
from dev.preflight import report_unavailable_services
from dev.sample_data import load_snapshot_end, top_up_sample_data
from dev.sample_histories import record_sample_histories

app = typer.Typer(callback=configure_logging, pretty_exceptions_enable=False)


@app.command("prepare")
def prepare_database(reset: bool = False, simulate: bool = False) -> None:
    """Create and migrate the database. `--reset` drops it first; `--simulate` fills a new one."""
    settings = Settings()
    with report_unavailable_services(settings):
        if reset:
            drop_database(settings)
        create_database(settings)
    run_command(create_test_logins)
    if simulate and run_command(load_snapshot_end) is None:
        add_missing_days()
    if simulate:
        run_command(record_sample_histories)
    typer.echo(f"Test logins: {', '.join(STATUS_BY_TEST_EMAIL)} (password {TEST_PASSWORD})")


@app.command("top-up")
def add_missing_days() -> None:
    """Simulate the days of the last 30 that have no battles, then publish a snapshot."""
    try:
        run_command(top_up_sample_data)
    except BattleSourceError as error:
        exit_with_error(str(error))


if __name__ == "__main__":
    app()
