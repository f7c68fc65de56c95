import pytest

from tests.coach.factories import analyze_sessions, build_even_snapshot, get_step, make_session
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids, make_card
from tests.meta.factories import GOLEM_DECK, make_battles, replace_card

[TESLA, CANNON, GOLEM] = get_card_ids("Tesla, Cannon, Golem")
EVEN_RESULTS = "WL" * 6
TESLA_BATTLES = make_battles(replace_card(HOG_DECK, "Cannon", "Tesla"), wins=20, losses=20)


@pytest.fixture(scope="module")
def tesla_snapshot():
    return build_even_snapshot([TESLA_BATTLES], strengths={"Tesla": 0.2})


@pytest.fixture(scope="module")
def golem_snapshot():
    return build_even_snapshot([make_battles(GOLEM_DECK, wins=700, losses=300)])


def find_swap(snapshot, *extra_cards):
    cards = [*HOG_DECK, *extra_cards]
    return analyze_sessions(make_session(EVEN_RESULTS), cards=cards, snapshot=snapshot).swap


def analyze_choice(snapshot, extra_cards, results=EVEN_RESULTS):
    cards = [*HOG_DECK, *extra_cards]
    return analyze_sessions(make_session(results), cards=cards, snapshot=snapshot)


def test_swaps_in_a_stronger_owned_card_with_the_same_job(tesla_snapshot):
    swap = find_swap(tesla_snapshot, TESLA)

    assert (swap.removed_card_id, swap.added_card_id) == (CANNON, TESLA)
    assert swap.win_rate_gain == pytest.approx(0.05, abs=0.001)
    assert len(swap.battle_ids) == 5


def test_never_swaps_in_a_card_that_the_player_lacks(tesla_snapshot):
    assert find_swap(tesla_snapshot) is None


def test_never_swaps_in_an_underleveled_card(tesla_snapshot):
    assert find_swap(tesla_snapshot, make_card(TESLA, level=8)) is None


def test_never_swaps_in_a_card_that_nobody_plays_with_the_win_condition():
    assert find_swap(build_even_snapshot(strengths={"Tesla": 0.2}), TESLA) is None


def test_switches_to_a_much_stronger_owned_deck(golem_snapshot):
    findings = analyze_choice(golem_snapshot, GOLEM_DECK)

    assert findings.deck_choice.verdict == "switch"
    assert set(get_step(findings, "switchDeck").deck_card_ids) == set(GOLEM_DECK)


def test_stays_when_the_own_record_is_as_good(golem_snapshot):
    findings = analyze_choice(golem_snapshot, GOLEM_DECK, "WWWL" * 3)

    assert findings.deck_choice.verdict == "stayOnRecord"


def test_stays_when_low_levels_cancel_the_gain(golem_snapshot):
    cards = [make_card(card_id, level=9) for card_id in GOLEM_DECK]

    assert analyze_choice(golem_snapshot, cards).deck_choice.verdict == "stayOnEstimate"


def test_stays_while_one_card_of_the_stronger_deck_is_far_behind(golem_snapshot):
    cards = [make_card(card_id, level=8 if card_id == GOLEM else 11) for card_id in GOLEM_DECK]

    assert analyze_choice(golem_snapshot, cards).deck_choice.verdict == "stayUntilUpgraded"


def test_offers_no_deck_with_a_card_that_the_player_lacks(golem_snapshot):
    assert analyze_choice(golem_snapshot, GOLEM_DECK[1:]).deck_choice.alternative is None


def test_switches_back_to_an_own_deck_with_a_much_better_record():
    findings = analyze_sessions(
        make_session("WWWL" * 3, deck=BAIT_DECK),
        make_session("LLLW" * 2),
        cards=list({*HOG_DECK, *BAIT_DECK}),
    )

    assert findings.deck_choice.verdict == "switchBack"
    assert get_step(findings, "switchDeck").text == "Go back to Log Bait"


def test_names_the_lowest_card_when_opponents_are_higher():
    cards = [make_card(card_id, level=9 if card_id == CANNON else 11) for card_id in HOG_DECK]
    findings = analyze_sessions(make_session(EVEN_RESULTS), cards=cards)

    assert get_step(findings, "upgradeCard").text == "Upgrade Cannon to level 10"
