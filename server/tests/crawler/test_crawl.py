import asyncio
from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from deckhand.battles.corpus import load_corpus
from deckhand.battles.source import BattleSource
from deckhand.crawler import crawl
from deckhand.crawler.crawl import crawl_batch, crawl_queue, is_crawling_allowed
from deckhand.crawler.queue import claim_due_players
from deckhand.crawler.settings import CrawlerSettings
from tests.battles.factories import store_battles
from tests.crawler.factories import commit_players, load_cohort_by_tag
from tests.game_api.factories import (
    OPPONENT_TAG,
    PLAYER_TAG,
    make_battle,
    make_page,
    make_participant,
    make_tag,
    override_game_api_settings,
    wait_forever,
)

SETTINGS = CrawlerSettings(crawler_enabled=True, crawler_concurrency=1, crawler_max_players=1000)
RECENT_TIME = datetime.now(UTC) - timedelta(minutes=30)
LOG_PATH = f"/players/{PLAYER_TAG}/battlelog"


@pytest.fixture
async def queued_player(session, http_stub):
    http_stub.add_json(LOG_PATH, [make_battle(time=RECENT_TIME)])
    await commit_players(session, [PLAYER_TAG])


def advance_clock(**duration):
    return time_machine.travel(datetime.now(UTC) + timedelta(**duration))


async def test_empty_queue_is_seeded_and_grows_through_opponents(resources, session, http_stub):
    http_stub.add_json("/locations/global/pathoflegend/players", make_page([{"tag": PLAYER_TAG}]))
    http_stub.add_json(LOG_PATH, [make_battle(time=RECENT_TIME)])
    opponent_battle = make_battle(
        time=RECENT_TIME, player=make_participant(OPPONENT_TAG), opponent=make_participant()
    )
    http_stub.add_json(f"/players/{OPPONENT_TAG}/battlelog", [opponent_battle])

    await crawl_queue(resources, SETTINGS, duration=timedelta(minutes=1))

    assert len(await load_corpus(session)) == 2
    assert await load_cohort_by_tag(session) == {PLAYER_TAG: "ranked", OPPONENT_TAG: "from5000"}


@pytest.mark.usefixtures("queued_player")
async def test_log_fetched_twice_adds_its_battles_once(resources, session, http_stub):
    await crawl_batch(resources, SETTINGS)

    with advance_clock(days=3):
        await crawl_batch(resources, SETTINGS)

    assert (http_stub.count_requests(LOG_PATH), len(await load_corpus(session))) == (2, 1)


@pytest.mark.usefixtures("queued_player")
async def test_worker_killed_before_its_commit_loses_nothing(resources, session, monkeypatch):
    async def kill_worker(*_arguments, **_options):
        raise asyncio.CancelledError

    with monkeypatch.context() as patch:
        patch.setattr(crawl, "enqueue_players", kill_worker)
        with pytest.raises(asyncio.CancelledError):
            await crawl_batch(resources, SETTINGS)
    count_after_kill = len(await load_corpus(session))

    with advance_clock(minutes=11):
        await crawl_batch(resources, SETTINGS)

    assert (count_after_kill, len(await load_corpus(session))) == (0, 1)
    assert set(await load_cohort_by_tag(session)) == {PLAYER_TAG, OPPONENT_TAG}


async def test_player_who_no_longer_exists_is_removed(resources, session):
    await commit_players(session, [PLAYER_TAG])

    await crawl_batch(resources, SETTINGS)

    assert await load_cohort_by_tag(session) == {}


@pytest.mark.usefixtures("queued_player")
async def test_battle_older_than_the_retention_is_not_stored(resources, session, http_stub):
    http_stub.add_json(LOG_PATH, [make_battle(time=RECENT_TIME - timedelta(days=40))])

    await crawl_batch(resources, SETTINGS)

    assert len(await load_corpus(session)) == 0


@pytest.mark.parametrize("status_code", [403, 429, 503])
async def test_outage_ends_the_run_after_one_request_and_keeps_every_player(
    resources, session, http_stub, status_code
):
    tags = [make_tag(index) for index in range(20)]
    await commit_players(session, tags)
    for tag in tags:
        path = f"/players/{tag}/battlelog"
        http_stub.add_json(path, {}, status_code=status_code, headers={"Retry-After": "60"})

    await crawl_queue(resources, SETTINGS, duration=timedelta(minutes=1))

    assert len(http_stub.requests) == 1
    with advance_clock(hours=3):
        assert len(await claim_due_players(session, limit=100)) == 20


@pytest.mark.usefixtures("queued_player")
async def test_slow_log_does_not_discard_the_rest_of_its_batch(resources, session, http_stub):
    override_game_api_settings(resources, game_api_timeout_seconds=1)
    http_stub.add_handler("/players/#9YY/battlelog", wait_forever)
    await commit_players(session, ["#9YY"])

    await crawl_batch(resources, SETTINGS)

    assert len(await load_corpus(session)) == 1
    assert "#9YY" in await load_cohort_by_tag(session)


async def test_crawler_runs_by_default_with_a_token(resources):
    assert await is_crawling_allowed(resources, SETTINGS)


async def test_crawler_is_off_without_a_token(resources, settings):
    settings.game_api_token = None

    assert not await is_crawling_allowed(resources, SETTINGS)


async def test_crawler_is_off_on_a_simulated_database(resources, session):
    await store_battles(session, [make_battle()], source=BattleSource.SIMULATED)

    assert not await is_crawling_allowed(resources, SETTINGS)
