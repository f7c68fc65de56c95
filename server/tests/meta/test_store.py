import asyncio

import pytest
from sqlalchemy import update

from deckhand.battles.modes import MetaMode
from deckhand.database import create_database_engine
from deckhand.meta import store
from deckhand.meta.deck_detail import build_deck_detail
from deckhand.meta.models import StoredSnapshot
from deckhand.meta.storage import replace_snapshot
from deckhand.meta.store import SnapshotStore, get_snapshot_store
from dev.databases import replace_database_name
from tests.game_api.factories import HOG_DECK
from tests.meta.factories import (
    build_test_snapshot,
    make_battles,
    make_level_battles,
    publish_battles,
    publish_snapshot,
)


@pytest.fixture
def new_snapshot():
    return build_test_snapshot([make_battles(wins=120, losses=100), make_level_battles()])


@pytest.fixture
def polling_app(app, monkeypatch):
    monkeypatch.setattr(store, "POLL_INTERVAL_SECONDS", 0.01)
    return app


def disconnect_database(resources):
    url = replace_database_name(resources.settings.database_url, "deckhand_missing_database")
    resources.session_factory.configure(bind=create_database_engine(url))


async def wait_until_loaded(resources, snapshot):
    snapshot_store = get_snapshot_store(resources)
    async with asyncio.timeout(30):
        while not snapshot_store.snapshot or snapshot_store.snapshot.id != snapshot.id:  # noqa: ASYNC110
            await asyncio.sleep(0.01)
    return snapshot_store.snapshot


async def test_loaded_snapshot_gives_the_same_figures(resources, new_snapshot):
    loaded = await publish_snapshot(resources, new_snapshot)

    assert loaded.deck_lists == new_snapshot.deck_lists
    assert loaded.win_model.level_coefficient == new_snapshot.win_model.level_coefficient
    assert build_deck_detail(loaded, MetaMode.LADDER, HOG_DECK) == build_deck_detail(
        new_snapshot, MetaMode.LADDER, HOG_DECK
    )


async def test_unchanged_snapshot_is_not_loaded_again(resources, new_snapshot):
    loaded = await publish_snapshot(resources, new_snapshot)

    await get_snapshot_store(resources).reload()

    assert get_snapshot_store(resources).snapshot is loaded


async def test_uncommitted_snapshot_is_invisible(resources, session, new_snapshot):
    published = await publish_battles(resources, [make_battles(wins=10)])

    await replace_snapshot(session, new_snapshot)

    assert (await SnapshotStore(resources).get_snapshot()).id == published.id


async def test_snapshot_of_another_format_is_ignored(resources, session, new_snapshot):
    await replace_snapshot(session, new_snapshot)
    await session.execute(update(StoredSnapshot).values(format_version="0"))
    await session.commit()

    assert await SnapshotStore(resources).get_snapshot() is None


async def test_snapshot_is_served_while_postgresql_is_down(client, resources, new_snapshot):
    await publish_snapshot(resources, new_snapshot)
    disconnect_database(resources)

    response = await client.get("/meta/decks")

    assert response.json()["items"][0]["battles"] == 220


async def test_outage_before_the_first_load_is_reported_as_such(client, resources):
    disconnect_database(resources)

    response = await client.get("/meta/decks")

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


async def test_running_app_loads_a_snapshot_published_after_an_outage(
    polling_app, resources, session, new_snapshot
):
    disconnect_database(resources)
    async with polling_app.router.lifespan_context(polling_app):
        await asyncio.sleep(0.1)
        resources.session_factory.configure(bind=resources.engine)
        await replace_snapshot(session, new_snapshot)
        await session.commit()

        loaded = await wait_until_loaded(resources, new_snapshot)

    assert loaded.modes[MetaMode.LADDER].battle_count == 220
