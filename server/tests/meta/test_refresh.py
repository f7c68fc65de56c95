from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select, text

from deckhand.battles.modes import MetaMode
from deckhand.battles.source import BattleSource
from deckhand.meta.models import StoredSnapshot, StoredSnapshotPart
from deckhand.meta.refresh import RefreshError, refresh_meta
from deckhand.meta.storage import query_published_header
from deckhand.meta.tasks import refresh_meta_if_due
from tests.battles.factories import store_battles
from tests.game_api.factories import BATTLE_TIME, make_battle


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"meta_min_battles": 1})


async def run_refresh(resources, **options):
    async with resources.session_factory.begin() as session:
        return await refresh_meta(session, resources.settings, **options)


async def query_published_id(resources):
    async with resources.session_factory() as session:
        header = await query_published_header(session)
    return header and header.id


@pytest.mark.parametrize(
    ("mode", "expected"),
    [("ladder", {"Hog 2.6": 1}), ("ranked", {"Hog 2.6": 1, "Log Bait": 0})],
)
async def test_only_ladder_omits_the_opponents_side(resources, session, mode, expected):
    await store_battles(session, [make_battle(kind=mode)])

    snapshot = await run_refresh(resources)

    decks = snapshot.get_deck_list(MetaMode(mode)).items
    assert {deck.name: deck.win_rate for deck in decks} == expected


async def test_ranked_battle_counts_once_and_its_decks_share_the_usage(resources, session):
    await store_battles(session, [make_battle(kind="ranked")])

    deck_list = (await run_refresh(resources)).get_deck_list(MetaMode.RANKED)

    assert (deck_list.battle_count, [deck.usage for deck in deck_list.items]) == (1, [0.5, 0.5])


async def test_period_ends_on_the_day_of_the_newest_battle(resources, session):
    await store_battles(session, [make_battle()])

    snapshot = await run_refresh(resources)

    assert (str(snapshot.period_start), str(snapshot.period_end)) == ("2026-03-04", "2026-03-10")


async def test_period_end_includes_its_whole_day_and_nothing_later(resources, session):
    midnight = BATTLE_TIME.replace(hour=0) + timedelta(days=1)
    times = [midnight - timedelta(seconds=1), midnight]
    await store_battles(session, [make_battle(time=time) for time in times])

    snapshot = await run_refresh(resources, period_end=BATTLE_TIME.date())

    assert snapshot.modes[MetaMode.LADDER].battle_count == 1


async def test_simulated_battles_give_a_sample_snapshot(resources, session):
    await store_battles(session, [make_battle()], source=BattleSource.SIMULATED)

    assert (await run_refresh(resources)).is_sample_data


async def test_refresh_without_battles_names_the_cause(resources):
    with pytest.raises(RefreshError, match="no battles are stored"):
        await run_refresh(resources)


async def test_refresh_of_an_empty_period_keeps_the_published_snapshot(resources, session):
    await store_battles(session, [make_battle()])
    published = await run_refresh(resources)

    with pytest.raises(RefreshError, match="the newest is from 2026-03-10"):
        await run_refresh(resources, period_end=BATTLE_TIME.date() - timedelta(days=1))

    assert await query_published_id(resources) == published.id


async def test_refresh_deletes_the_previous_snapshot(resources, session):
    await store_battles(session, [make_battle()])
    await run_refresh(resources)

    snapshot = await run_refresh(resources)

    assert set(await session.scalars(select(StoredSnapshot.id))) == {snapshot.id}
    assert set(await session.scalars(select(StoredSnapshotPart.snapshot_id))) == {snapshot.id}


async def test_concurrent_refresh_is_refused(resources, session):
    await store_battles(session, [make_battle()])
    await refresh_meta(session, resources.settings)

    with pytest.raises(RefreshError, match="another refresh is running"):
        await run_refresh(resources)


async def test_killed_refresh_changes_nothing_and_releases_the_lock(resources, session):
    await store_battles(session, [make_battle()])
    published = await run_refresh(resources)
    await refresh_meta(session, resources.settings)
    backend_pid = await session.scalar(select(func.pg_backend_pid()))

    async with resources.engine.connect() as connection:
        await connection.execute(
            text("SELECT pg_terminate_backend(:pid, 5000)"), {"pid": backend_pid}
        )
    await session.invalidate()

    assert await query_published_id(resources) == published.id
    assert (await run_refresh(resources)).id == await query_published_id(resources)


async def test_scheduled_refresh_publishes_the_first_snapshot(resources, session):
    await store_battles(session, [make_battle()])

    await refresh_meta_if_due(resources)

    assert await query_published_id(resources) is not None


@pytest.mark.parametrize(("age_minutes", "is_replaced"), [(59, False), (61, True)])
async def test_scheduled_refresh_replaces_only_an_old_snapshot(
    resources, session, age_minutes, is_replaced
):
    await store_battles(session, [make_battle()])
    published = await run_refresh(resources)

    with time_machine.travel(published.created_at + timedelta(minutes=age_minutes)):
        await refresh_meta_if_due(resources)

    assert (await query_published_id(resources) != published.id) is is_replaced


async def test_scheduled_refresh_without_battles_publishes_nothing(resources):
    await refresh_meta_if_due(resources)

    assert await query_published_id(resources) is None
