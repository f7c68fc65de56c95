import pytest

from tests.advisor.factories import make_advice, make_snapshot
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids
from tests.meta.factories import GOLEM_DECK, build_test_snapshot, make_battles

CANNON, FIREBALL, GOLEM = get_card_ids("Cannon, Fireball, Golem")


@pytest.fixture(scope="module")
def snapshot():
    decks = (HOG_DECK, BAIT_DECK, GOLEM_DECK)
    return make_snapshot(*(make_battles(deck, wins=550, losses=450) for deck in decks))


def get_upgraded_ids(advice):
    return [upgrade.card_id for upgrade in advice.upgrades]


def test_the_cheapest_level_in_the_current_deck_comes_first(snapshot):
    first = make_advice(snapshot, fields_by_id={CANNON: {"level": 10, "count": 700}}).upgrades[0]

    assert (first.card_id, first.level, first.target_level) == (CANNON, 10, 11)
    assert (first.copies_held, first.copies_needed, first.gold) == (700, 1000, 15_000)


def test_a_card_in_two_decks_outranks_a_card_in_one(snapshot):
    first = make_advice(snapshot).upgrades[0]

    assert first.card_id in set(HOG_DECK) & set(BAIT_DECK)
    assert len(first.decks) == 2


def test_a_deck_gains_an_eighth_of_the_level_effect(snapshot):
    advice = make_advice(snapshot)

    assert advice.upgrades[0].decks[0].win_rate_gain == pytest.approx(0.12 / 8, abs=0.002)


def test_of_equal_upgrades_the_one_with_the_copies_comes_first(snapshot):
    card_ids = get_upgraded_ids(make_advice(snapshot, fields_by_id={FIREBALL: {"count": 400}}))

    assert card_ids.index(FIREBALL) < card_ids.index(CANNON)


def test_a_cheap_card_of_no_advised_deck_is_not_listed(snapshot):
    [sparky] = get_card_ids("Sparky")

    advice = make_advice(snapshot, fields_by_id={sparky: {"level": 9}})

    assert sparky not in get_upgraded_ids(advice)


def test_a_maxed_current_deck_gets_upgrades_for_other_decks(snapshot):
    advice = make_advice(snapshot, level=16, fields_by_id={GOLEM: {"level": 15}})

    assert get_upgraded_ids(advice) == [GOLEM]


def test_a_maxed_collection_has_decks_and_no_upgrades(snapshot):
    advice = make_advice(snapshot, level=16)

    assert (len(advice.decks), advice.upgrades, advice.has_level_effect) == (3, [], True)


def test_the_smallest_collection_gets_upgrades_for_its_only_deck(snapshot):
    assert set(get_upgraded_ids(make_advice(snapshot, HOG_DECK))) == set(HOG_DECK)


def test_nothing_is_ranked_without_a_measured_level_effect():
    advice = make_advice(build_test_snapshot([make_battles(wins=60, losses=40)]))

    assert (advice.upgrades, advice.has_level_effect) == ([], False)


def test_a_cheaper_level_in_a_much_weaker_deck_ranks_below_the_current_deck():
    snapshot = make_snapshot(
        make_battles(HOG_DECK, wins=600, losses=400), make_battles(GOLEM_DECK, wins=500, losses=500)
    )

    card_ids = get_upgraded_ids(make_advice(snapshot, fields_by_id={GOLEM: {"level": 7}}))

    assert set(card_ids[:8]) == set(HOG_DECK)
