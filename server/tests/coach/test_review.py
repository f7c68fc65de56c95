import pytest

from deckhand.coach.finding_schemas import CoachPlanStep
from deckhand.coach.review import PreviousPlan
from tests.coach.factories import analyze_sessions, make_history, make_session
from tests.game_api.factories import BAIT_DECK, HOG_DECK
from tests.meta.factories import GOLEM_DECK

EARLIER_SESSION = make_session("LLLLL", leak=20)


def review_step(new_session, kind, **fields):
    step = CoachPlanStep(kind=kind, text="", reason="", **fields)
    plan = PreviousPlan([step], make_history(EARLIER_SESSION)[0].time)
    return analyze_sessions(EARLIER_SESSION, new_session, previous_plan=plan).review.outcomes[0]


@pytest.mark.parametrize(
    ("results", "status"), [("WLL", "met"), ("WLLW", "missed"), ("WLW", "untested")]
)
def test_a_break_after_two_losses(results, status):
    assert review_step(make_session(results), "stopAfterLosses", target=2).status == status


@pytest.mark.parametrize(("results", "status"), [("WLW", "met"), ("WLWW", "missed")])
def test_a_break_before_the_fourth_battle(results, status):
    assert review_step(make_session(results), "limitSession", target=4).status == status


@pytest.mark.parametrize(
    ("results", "status"), [("WWL", "met"), ("LLL", "missed"), ("L", "untested")]
)
def test_a_matchup_is_judged_on_at_least_three_battles(results, status):
    session = make_session(results, opponent_deck=GOLEM_DECK) + make_session("WW")

    assert review_step(session, "prepareMatchup", archetype="Golem Beatdown").status == status


def test_a_matchup_with_a_card_counts_every_deck_that_holds_it():
    outcome = review_step(make_session("WWL"), "prepareMatchup", card_id=BAIT_DECK[1])

    assert (outcome.record.wins, outcome.record.losses) == (2, 1)


@pytest.mark.parametrize(("deck", "status"), [(HOG_DECK, "met"), (BAIT_DECK, "missed")])
def test_a_deck_step_is_met_by_playing_the_deck(deck, status):
    session = make_session("WL", deck=deck)

    assert review_step(session, "swapCard", deck_card_ids=HOG_DECK).status == status


def test_the_leak_is_measured_on_the_new_battles_only():
    outcome = review_step(make_session("WL", leak=3), "cutLeak", target=4)

    assert (outcome.status, outcome.value) == ("met", 3)


@pytest.mark.parametrize(("target", "status"), [(11, "met"), (12, "missed")])
def test_an_upgrade_is_read_from_the_collection(target, status):
    outcome = review_step(make_session("W"), "upgradeCard", card_id=HOG_DECK[0], target=target)

    assert outcome.status == status
