from datetime import UTC, datetime

import pytest

from deckhand.clans.schemas import WarPhase
from deckhand.clans.war_days import describe_day
from tests.clans.factories import FETCHED_AT, TAGS, build_status, make_rows

FINISHED = {"fame": 10_200, "finishTime": "20270107T093704.000Z"}


def list_decks_owed(status):
    return [participant.decks_owed for participant in status.participants]


def test_members_with_fewest_decks_come_first():
    assert list_decks_owed(build_status(make_rows([4, 0, 3, 0]))) == [4, 4, 1, 0]


def test_member_without_a_row_has_used_no_decks():
    status = build_status(make_rows([4]), member_tags=TAGS[:2])

    assert (status.participants[0].tag, status.participants[0].decks_owed) == (TAGS[1], 4)


def test_former_members_are_listed_apart_only_if_they_played():
    status = build_status(make_rows([4, 2, 0]), member_tags=TAGS[:1])

    assert [player.tag for player in status.participants] == [TAGS[0]]
    assert [player.tag for player in status.former_participants] == [TAGS[1]]


@pytest.mark.parametrize(
    ("fields", "phase", "decks_owed"),
    [
        ({"periodType": "training", "periodIndex": 1}, WarPhase.TRAINING, [0, 0]),
        ({"clan_fields": FINISHED}, WarPhase.FINISHED, [0, 0]),
        ({"periodType": "colosseum"}, WarPhase.COLOSSEUM, [4, 3]),
    ],
)
def test_decks_are_owed_only_while_they_score(fields, phase, decks_owed):
    status = build_status(make_rows([0, 1]), **fields)

    assert (status.phase, list_decks_owed(status)) == (phase, decks_owed)


def test_nobody_owes_a_first_attack_after_fifty_attackers():
    status = build_status(make_rows([0, 1, *[4] * 49]), member_tags=TAGS[:3])

    assert status.is_attacker_limit_reached
    assert list_decks_owed(status) == [0, 3, 0]


@pytest.mark.parametrize(
    ("period_index", "expected"), [(7, (1, 3)), (30, (3, 3)), (3, (1, 4)), (27, (4, 4))]
)
def test_day_is_numbered_within_training_or_battle_days(period_index, expected):
    day = describe_day(period_index, fetched_at=FETCHED_AT)

    assert (day.number, day.count) == expected


@pytest.mark.parametrize(
    ("period_index", "hour", "minute", "end_day"),
    [(2, 8, 0, 7), (2, 9, 45, 7), (3, 9, 45, 8), (3, 15, 0, 8)],
)
def test_day_ends_at_the_next_reset(period_index, hour, minute, end_day):
    thursday = FETCHED_AT.replace(hour=hour, minute=minute)

    day = describe_day(period_index, fetched_at=thursday)

    assert day.ends_at == datetime(2027, 1, end_day, 9, 30, tzinfo=UTC)
