from datetime import UTC, datetime, timedelta

from deckhand.crawler.queue import claim_due_players, reschedule_players
from tests.crawler.factories import commit_players, load_cohort_by_tag
from tests.game_api.factories import make_tag

TAGS = [make_tag(index) for index in range(4)]


async def test_full_cohort_leaves_room_for_the_others(session):
    await commit_players(session, TAGS[:3], cohort="from5000", max_players=10)
    await commit_players(session, TAGS[3:], cohort="ranked", max_players=10)

    assert set(await load_cohort_by_tag(session)) == {TAGS[0], TAGS[1], TAGS[3]}


async def test_known_player_keeps_the_due_time_when_found_again(session):
    await commit_players(session, TAGS[:1])
    await reschedule_players(session, {TAGS[0]: datetime.now(UTC) + timedelta(hours=1)})

    await commit_players(session, TAGS[:1])

    assert await claim_due_players(session, limit=10) == {}


async def test_most_overdue_player_is_claimed_first(session):
    await commit_players(session, TAGS)
    await reschedule_players(session, {TAGS[2]: datetime.now(UTC) - timedelta(hours=1)})

    assert list(await claim_due_players(session, limit=1)) == [TAGS[2]]


async def test_concurrent_workers_claim_different_players(resources, session):
    await commit_players(session, TAGS)

    async with resources.session_factory() as other_session:
        first_claim = await claim_due_players(session, limit=2)
        second_claim = await claim_due_players(other_session, limit=4)

    assert sorted([*first_claim, *second_claim]) == sorted(TAGS)
