import asyncio
import json
from datetime import timedelta

import pytest
from typer.testing import CliRunner

from deckhand.evaluation import METRIC_NAMES, commands
from deckhand.meta.holdout import load_holdout_split
from tests.battles.factories import store_battles
from tests.game_api.factories import BATTLE_TIME, make_battle, make_participant


@pytest.fixture
def run_evaluation(resources):
    async def invoke_command(*arguments):
        environment = {"DATABASE_URL": resources.settings.database_url}
        return await asyncio.to_thread(CliRunner().invoke, commands, arguments, env=environment)

    return invoke_command


@pytest.fixture
async def stored_battles(session):
    """One ladder battle a day for 100 days, in which the higher levels always win."""
    battles = [make_battle(kind="ranked", time=BATTLE_TIME + timedelta(minutes=1))]
    for age_days in range(100):
        is_win = age_days % 2
        player = make_participant(crowns=2 * is_win, level=10 + 2 * is_win)
        opponent = make_participant("#8QQ", crowns=1)
        time = BATTLE_TIME - timedelta(days=age_days)
        battles.append(make_battle(time=time, player=player, opponent=opponent))
    await store_battles(session, battles)


async def test_newest_fifth_of_ladder_battles_is_held_out(session, stored_battles):
    split = await load_holdout_split(session)

    assert split.held_out["age_days"].tolist() == list(range(20))
    assert split.training["age_days"].tolist() == list(range(20, 100))


async def test_json_report_has_the_metrics_beside_baselines(stored_battles, run_evaluation):
    report = json.loads((await run_evaluation("--json")).stdout)

    assert set(METRIC_NAMES) <= set(report)
    assert (report["accuracy"], report["baselines"]["average_win_rate"]["auc"]) == (1, 0.5)


async def test_table_has_a_row_per_method(stored_battles, run_evaluation):
    lines = (await run_evaluation()).stdout.splitlines()

    assert {"model", "level_gap", "popularity"} <= {line.split()[0] for line in lines}


async def test_too_few_battles_is_an_error_message(run_evaluation):
    result = await run_evaluation()

    assert (result.exit_code, "at least 100" in result.stderr) == (1, True)
