"""Whether results fall off after losses or late in a session."""

from collections.abc import Callable, Sequence
from typing import NamedTuple

from deckhand.coach.battles import CoachBattle, build_optional_record
from deckhand.coach.finding_schemas import CoachBucket, CoachTilt, TiltVerdict
from deckhand.coach.significance import create_result_test

MIN_TILT_REPORT_BATTLES = 40
# Needed on each side of a threshold.
MIN_TILT_GROUP_BATTLES = 10
# The chance of reporting tilt for a player who has none, shared by all thresholds.
FALSE_POSITIVE_RATE = 0.07
# The first value of each bucket. Every value but the first is also a threshold to test.
PRIOR_LOSS_BUCKETS = (0, 1, 2, 3)
BATTLE_NUMBER_BUCKETS = (1, 4, 7, 10)
# Without a finding, the report quotes the results after the first streak with enough battles.
QUOTED_LOSS_STREAKS = (2, 1)


class Candidate(NamedTuple):
    verdict: TiltVerdict
    threshold: int
    battles: list[CoachBattle]


def get_prior_losses(battle: CoachBattle) -> int:
    return battle.position.prior_losses


def get_battle_number(battle: CoachBattle) -> int:
    return battle.position.battle_number


def analyze_tilt(battles: Sequence[CoachBattle]) -> CoachTilt:
    verdict, threshold, cited_battles = _select_verdict(battles)
    return CoachTilt(
        verdict=verdict,
        threshold=threshold,
        record=build_optional_record(cited_battles),
        by_prior_losses=_build_buckets(battles, get_prior_losses, PRIOR_LOSS_BUCKETS),
        by_battle_number=_build_buckets(battles, get_battle_number, BATTLE_NUMBER_BUCKETS),
    )


def _select_verdict(battles: Sequence[CoachBattle]) -> Candidate:
    candidates = _list_candidates(battles)
    if len(battles) < MIN_TILT_REPORT_BATTLES or not candidates:
        return Candidate("lowData", 0, [])
    test = create_result_test(battles)
    worst = min(candidates, key=lambda candidate: test.calculate_p_value(candidate.battles))
    if test.calculate_p_value(worst.battles) * len(candidates) <= FALSE_POSITIVE_RATE:
        return worst
    for streak in QUOTED_LOSS_STREAKS:
        after_streak = _select_range(battles, get_prior_losses, streak)
        if len(after_streak) >= MIN_TILT_GROUP_BATTLES:
            return Candidate("normal", streak, after_streak)
    return Candidate("normal", 0, [])


def _list_candidates(battles: Sequence[CoachBattle]) -> list[Candidate]:
    candidates = [
        *(
            Candidate("afterLosses", first, _select_range(battles, get_prior_losses, first))
            for first in PRIOR_LOSS_BUCKETS[1:]
        ),
        *(
            Candidate("lateInSession", first, _select_range(battles, get_battle_number, first))
            for first in BATTLE_NUMBER_BUCKETS[1:]
        ),
    ]
    max_size = len(battles) - MIN_TILT_GROUP_BATTLES
    return [item for item in candidates if MIN_TILT_GROUP_BATTLES <= len(item.battles) <= max_size]


def _build_buckets(
    battles: Sequence[CoachBattle], get_value: Callable[[CoachBattle], int], firsts: Sequence[int]
) -> list[CoachBucket]:
    lasts = [*(first - 1 for first in firsts[1:]), None]
    return [
        CoachBucket(
            first=first,
            last=last,
            record=build_optional_record(_select_range(battles, get_value, first, last)),
        )
        for first, last in zip(firsts, lasts, strict=True)
    ]


def _select_range(
    battles: Sequence[CoachBattle],
    get_value: Callable[[CoachBattle], int],
    first: int,
    last: int | None = None,
) -> list[CoachBattle]:
    return [
        battle
        for battle in battles
        if first <= get_value(battle) and (last is None or get_value(battle) <= last)
    ]
