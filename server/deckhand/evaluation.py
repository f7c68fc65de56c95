"""The `evaluate-models` command. It is a top layer because it spans the win model and builder."""

import json
from dataclasses import asdict
from typing import Annotated, Any

import typer
from rich.console import Console
from rich.table import Table

from deckhand.builder.evaluation import evaluate_completion
from deckhand.console import exit_with_error, run_command
from deckhand.meta.battle_rows import to_training_battles
from deckhand.meta.holdout import HoldoutSplit, TooFewBattlesError, load_holdout_split
from deckhand.resources import Resources
from deckhand.win_model.metrics import evaluate_win_model
from deckhand.win_model.training import MAX_TRAINING_BATTLES

METRIC_NAMES = ["accuracy", "log_loss", "auc", "calibration_error", "recall_at_5"]

commands = typer.Typer()


@commands.command("evaluate-models")
def run_evaluation(
    is_json: Annotated[bool, typer.Option("--json", help="Print one JSON object.")] = False,
) -> None:
    """Score the win model and deck suggestions on the newest 20% of ladder battles."""
    try:
        report = evaluate_models(run_command(_load_split))
    except TooFewBattlesError as error:
        exit_with_error(str(error))
    if is_json:
        typer.echo(json.dumps(report, indent=2))
    else:
        Console().print(_format_report(report))


def evaluate_models(split: HoldoutSplit) -> dict[str, Any]:
    """Return the models' metrics at the top level, and those of each baseline under its name."""
    training = split.training[:MAX_TRAINING_BATTLES]
    prediction = evaluate_win_model(
        to_training_battles(training), to_training_battles(split.held_out), split.vocabulary
    )
    recall_by_method = evaluate_completion(
        training["cards"], training["outcome"], split.held_out["cards"], split.vocabulary.card_count
    )
    return {
        **asdict(prediction.model),
        "recall_at_5": recall_by_method.pop("model"),
        "training_battles": len(training),
        "held_out_battles": len(split.held_out),
        "baselines": {name: asdict(scores) for name, scores in prediction.baselines.items()}
        | {name: {"recall_at_5": recall} for name, recall in recall_by_method.items()},
    }


async def _load_split(resources: Resources) -> HoldoutSplit:
    async with resources.session_factory() as session:
        return await load_holdout_split(session)


def _format_report(report: dict[str, Any]) -> Table:
    table = Table(
        "",
        *METRIC_NAMES,
        box=None,
        title=f"Trained on {report['training_battles']:,} ladder battles, "
        f"scored on {report['held_out_battles']:,}",
    )
    for name, scores in {"model": report, **report["baselines"]}.items():
        table.add_row(
            name, *(f"{scores[key]:.3f}" if key in scores else "" for key in METRIC_NAMES)
        )
    return table
