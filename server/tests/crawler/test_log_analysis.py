import json
from datetime import timedelta

import pytest

from deckhand.crawler.log_analysis import calculate_next_visit, find_opponent_cohorts
from deckhand.game_api.battle_payloads import parse_raw_battle_log
from tests.game_api.factories import BATTLE_TIME, OPPONENT_TAG, make_battle, make_participant

NOW = BATTLE_TIME


def parse_battles(battles):
    return parse_raw_battle_log(json.dumps(battles)).battles


def make_regular_battles(gap):
    return [make_battle(time=NOW - gap * index) for index in range(1, 31)]


@pytest.mark.parametrize(
    ("gap", "expected_interval"),
    [
        (timedelta(minutes=3), timedelta(hours=2)),
        (timedelta(hours=1), timedelta(hours=20)),
        (timedelta(days=1), timedelta(days=3)),
    ],
)
def test_active_player_is_revisited_sooner(gap, expected_interval):
    battles = parse_battles(make_regular_battles(gap))

    assert calculate_next_visit(battles, now=NOW) == NOW + expected_interval


def test_old_boat_battle_does_not_delay_the_revisit():
    boat_battle = make_battle(kind="boat", time=NOW - timedelta(days=20))
    battles = parse_battles([*make_regular_battles(timedelta(hours=1)), boat_battle])

    assert calculate_next_visit(battles, now=NOW) == NOW + timedelta(hours=20)


@pytest.mark.parametrize(
    "battles", [[], [make_battle(time=NOW - timedelta(days=8))], [make_battle(kind="friendly")]]
)
def test_player_without_a_recent_meta_battle_is_dropped(battles):
    assert calculate_next_visit(parse_battles(battles), now=NOW) is None


@pytest.mark.parametrize(
    ("kind", "expected"),
    [
        ("ladder", {OPPONENT_TAG: "from8000"}),
        ("ranked", {OPPONENT_TAG: "ranked"}),
        ("classic", {OPPONENT_TAG: "from5000"}),
        ("friendly", {}),
    ],
)
def test_opponent_cohort_follows_the_mode(kind, expected):
    opponent = make_participant(OPPONENT_TAG, startingTrophies=8000)
    battles = parse_battles([make_battle(kind=kind, opponent=opponent)])

    assert find_opponent_cohorts(battles, owner_cohort="from5000", now=NOW) == expected
