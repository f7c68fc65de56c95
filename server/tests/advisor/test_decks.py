import pytest

from deckhand.battles.modes import MetaMode
from tests.advisor.factories import EVOLUTION, get_card_id, get_decks, make_advice, make_snapshot
from tests.builder.factories import ALL_CARD_IDS
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids
from tests.meta.factories import GOLEM_DECK, make_battles, replace_card

GOLEM, PRINCESS = get_card_ids("Golem, Princess")
KNIGHT, SKELETONS, BABY_DRAGON = get_card_ids("Knight, Skeletons, Baby Dragon")
HOG_VARIANTS = [
    replace_card(HOG_DECK, "Cannon", name) for name in ("Tesla", "Bomb Tower", "Tombstone")
]


@pytest.fixture(scope="module")
def snapshot():
    return make_snapshot(
        make_battles(HOG_DECK, wins=540, losses=460),
        make_battles(BAIT_DECK, wins=550, losses=450),
        make_battles(GOLEM_DECK, wins=560, losses=440),
    )


@pytest.fixture(scope="module")
def evolution_snapshot():
    """The only deck is Golem with an evolved Baby Dragon."""
    forms = [EVOLUTION if card_id == BABY_DRAGON else 0 for card_id in GOLEM_DECK]
    return make_snapshot(make_battles(GOLEM_DECK, wins=560, losses=440, forms=forms))


def test_decks_are_ranked_by_win_rate_at_equal_levels(snapshot):
    decks = get_decks(make_advice(snapshot).decks)

    assert decks == [set(GOLEM_DECK), set(BAIT_DECK), set(HOG_DECK)]


def test_higher_levels_outrank_a_better_record(snapshot):
    advice = make_advice(snapshot, fields_by_id={card_id: {"level": 12} for card_id in HOG_DECK})

    assert get_decks(advice.decks)[0] == set(HOG_DECK)


def test_the_expected_win_rate_equals_the_deck_detail_estimate(snapshot):
    estimate = snapshot.estimate_at_levels(
        MetaMode.LADDER, GOLEM_DECK, mean_level=12, trophies=7000
    )

    assert make_advice(snapshot, level=12).decks[0].expected_win_rate == estimate.win_rate


@pytest.mark.parametrize(("level", "is_playable"), [(9, True), (8, False)])
def test_a_card_may_be_two_levels_below_the_current_deck(snapshot, level, is_playable):
    advice = make_advice(snapshot, fields_by_id={GOLEM: {"level": level}})

    assert (set(GOLEM_DECK) in get_decks(advice.decks)) == is_playable
    assert (set(GOLEM_DECK) in get_decks(advice.near_decks)) != is_playable


def test_a_near_deck_sums_the_cost_up_to_the_minimum_level(snapshot):
    advice = make_advice(snapshot, fields_by_id={GOLEM: {"level": 7, "count": 5}})

    [step] = advice.near_decks[0].steps
    assert (step.target_level, step.copies_held, step.copies_needed, step.gold) == (9, 5, 14, 6000)


def test_a_deck_that_needs_an_upgrade_is_nearer_than_one_that_lacks_a_card(snapshot):
    card_ids = [card_id for card_id in ALL_CARD_IDS if card_id != GOLEM]

    advice = make_advice(snapshot, card_ids, fields_by_id={KNIGHT: {"level": 5}})

    assert get_decks(advice.near_decks) == [set(BAIT_DECK), set(GOLEM_DECK)]
    assert advice.near_decks[1].missing_card_ids == [GOLEM]


def test_a_weak_deck_is_not_listed_as_near():
    snapshot = make_snapshot(
        make_battles(HOG_DECK, wins=550, losses=450), make_battles(GOLEM_DECK, wins=40, losses=160)
    )

    assert make_advice(snapshot, HOG_DECK).near_decks == []


def test_a_deck_is_near_if_it_would_use_fewer_forms_than_the_current_deck(evolution_snapshot):
    advice = make_advice(evolution_snapshot, fields_by_id={SKELETONS: {"form": EVOLUTION}})

    assert advice.decks == []
    assert advice.near_decks[0].form_deficit == 1
    assert [unlock.card_id for unlock in advice.form_unlocks] == [BABY_DRAGON]


def test_a_player_without_forms_plays_the_base_cards(evolution_snapshot):
    [deck] = make_advice(evolution_snapshot).decks

    assert not any(card.evolution_level for card in deck.cards)
    assert [card.card_id for card in deck.missing_forms] == [BABY_DRAGON]


def test_an_archetype_has_at_most_two_decks():
    snapshot = make_snapshot(*(make_battles(deck, wins=60, losses=40) for deck in HOG_VARIANTS))

    assert len(make_advice(snapshot).decks) == 2


@pytest.mark.parametrize(("lacking_name", "band"), [("X-Bow", "from5000"), ("Hog Rider", None)])
def test_the_search_widens_to_all_of_ladder_under_three_playable_decks(lacking_name, band):
    decks = [BAIT_DECK, GOLEM_DECK, *HOG_VARIANTS]
    snapshot = make_snapshot(*(make_battles(deck, wins=60, losses=40) for deck in decks))
    card_ids = [card_id for card_id in ALL_CARD_IDS if card_id != get_card_id(lacking_name)]

    advice = make_advice(snapshot, card_ids, current_deck=BAIT_DECK)

    assert (advice.trophy_band and advice.trophy_band.id) == band


def test_a_built_deck_keeps_the_owned_part_of_a_meta_deck(snapshot):
    card_ids = [card_id for card_id in ALL_CARD_IDS if card_id != PRINCESS]

    advice = make_advice(snapshot, card_ids)

    assert any(deck > set(BAIT_DECK) - {PRINCESS} for deck in get_decks(advice.built_decks))


def test_a_seven_card_current_deck_still_sets_the_level(snapshot):
    advice = make_advice(snapshot, current_deck=HOG_DECK[:7], level=14)

    assert (len(advice.current_deck.cards), advice.min_level) == (7, 12)


def test_below_the_measured_trophies_opponents_match_the_current_deck(snapshot):
    advice = make_advice(snapshot, HOG_DECK, level=9, trophies=300)

    assert advice.opponent_level is None
    assert advice.current_deck.expected_win_rate == pytest.approx(advice.current_deck.base_win_rate)
