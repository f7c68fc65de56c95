import asyncio
import json
import os
import sys
from datetime import timedelta

import pytest
from sqlalchemy import text

from deckhand.battles.corpus import load_corpus
from deckhand.battles.importer import import_battle_log
from deckhand.battles.source import BattleSource
from tests.battles.factories import store_battles
from tests.game_api.factories import BATTLE_TIME, make_battle

BLOCKED_SESSIONS = text("""
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
""")


@pytest.fixture
def start_import(resources):
    def start_process(path):
        return asyncio.create_subprocess_exec(
            *(sys.executable, "-c", "from deckhand.cli import app; app()", "import-battles", path),
            env={**os.environ, "DATABASE_URL": resources.settings.database_url},
            stdout=asyncio.subprocess.PIPE,
            stderr=asyncio.subprocess.STDOUT,
        )

    return start_process


async def read_result(process):
    output, _ = await process.communicate()
    return process.returncode, output.decode()


async def wait_until_blocked(resources, process):
    while process.returncode is None:
        async with resources.session_factory() as session:
            if await session.scalar(BLOCKED_SESSIONS):
                return
        await asyncio.sleep(0.05)


async def test_missing_file_is_named(start_import, tmp_path):
    exit_code, output = await read_result(await start_import(tmp_path / "log.json"))

    assert (exit_code, output) == (1, f"Error: {tmp_path}/log.json: no such file or directory\n")


async def test_unusable_file_is_reported_and_the_others_imported(start_import, tmp_path):
    (tmp_path / "a.json").touch()
    (tmp_path / "b.json").write_text(json.dumps([make_battle()]))

    exit_code, output = await read_result(await start_import(tmp_path))

    assert exit_code == 1
    assert "Imported 1 new battles" in output
    assert "a.json: the file is empty" in output


async def test_import_killed_mid_insert_is_completed_by_the_next_run(
    start_import, resources, session, tmp_path
):
    battles = [make_battle(time=BATTLE_TIME + timedelta(minutes=index)) for index in range(10)]
    (tmp_path / "log.json").write_text(json.dumps(battles))
    await store_battles(session, battles[:1])
    # This uncommitted row stops the process in the middle of its insert.
    await import_battle_log(session, json.dumps(battles[5:6]), source=BattleSource.REAL)
    process = await start_import(tmp_path)
    await wait_until_blocked(resources, process)
    process.kill()
    await process.communicate()
    await session.rollback()

    exit_code, output = await read_result(await start_import(tmp_path))

    assert exit_code == 0
    assert "Imported 9 new battles; 1 already stored" in output
    assert len(await load_corpus(session)) == 10
