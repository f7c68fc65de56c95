"""What the CLI commands share: the async entry point and error reporting."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import psycopg.errors
import typer
from sqlalchemy.exc import OperationalError, ProgrammingError

from deckhand.resources import Resources, open_resources

ResultT = TypeVar("ResultT")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def run_command(operation: Callable[[Resources], Awaitable[ResultT]]) -> ResultT:
    """Run `operation` with fresh resources; report an unusable database in one line."""

    async def await_operation() -> ResultT:
        async with open_resources() as resources:
            return await operation(resources)

    try:
        return asyncio.run(await_operation())
    except OperationalError as error:
        cause = str(error.orig).splitlines()[0]
        exit_with_error(f"PostgreSQL at DATABASE_URL is unavailable: {cause}")
    except ProgrammingError as error:
        if isinstance(error.orig, psycopg.errors.UndefinedTable):
            exit_with_error("the database is not migrated; run `alembic upgrade head`.")
        raise
