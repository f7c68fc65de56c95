import asyncio

import pytest
from typer.testing import CliRunner

from deckhand.meta.commands import commands
from tests.battles.factories import store_battles
from tests.game_api.factories import make_battle


@pytest.fixture
def run_refresh(resources):
    async def invoke_command(*arguments):
        environment = {"DATABASE_URL": resources.settings.database_url, "META_MIN_BATTLES": "1"}
        return await asyncio.to_thread(CliRunner().invoke, commands, arguments, env=environment)

    return invoke_command


async def test_refresh_publishes_the_requested_period(client, session, run_refresh):
    await store_battles(session, [make_battle()])

    result = await run_refresh("--period-end", "2026-03-12")

    assert "ladder: 1 battles, 1 decks" in result.stdout
    assert (await client.get("/meta/decks")).json()["periodEnd"] == "2026-03-12"


@pytest.mark.parametrize("period_end", ["0001-01-01", "9999-12-31"])
async def test_period_end_at_the_calendar_limits_is_an_error_message(
    session, run_refresh, period_end
):
    await store_battles(session, [make_battle()])

    result = await run_refresh("--period-end", period_end)

    assert (result.exit_code, "no battles are stored" in result.stderr) == (1, True)
