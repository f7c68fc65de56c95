"""The `deckhand` command."""

import typer

from deckhand.battles.commands import commands as battle_commands
from deckhand.evaluation import commands as evaluation_commands
from deckhand.logs import configure_logging
from deckhand.meta.commands import commands as meta_commands

app = typer.Typer(
    help="Import battles and compute Deckhand's statistics.",
    callback=configure_logging,
    no_args_is_help=True,
    pretty_exceptions_enable=False,
)
app.add_typer(battle_commands)
app.add_typer(meta_commands)
app.add_typer(evaluation_commands)
