import pytest

from deckhand.cards.schemas import CardRole
from deckhand.war_decks.planner import InvalidLockedDeckError
from tests.builder.factories import ALL_CARD_IDS, CATALOG, get_names, make_collection
from tests.game_api.factories import get_card_ids
from tests.meta.factories import GOLEM_DECK, build_test_snapshot, make_battles, replace_card
from tests.war_decks.factories import (
    BAIT_DECK,
    BLOCKING_DECK,
    DISJOINT_DECKS,
    GIANT_DECK,
    HOG_DECK,
    RAM_DECK,
    build_plan,
    get_deck_sets,
    list_card_ids,
    make_meta_battles,
)


def find_deck(plan, card_name):
    return next(deck for deck in plan.decks if card_name in get_names(deck.cards))


def test_the_best_deck_is_left_out_when_it_excludes_two_good_ones(snapshot):
    plan = build_plan(snapshot)

    assert get_deck_sets(plan.decks) == set(map(frozenset, DISJOINT_DECKS))
    assert {(deck.battles, deck.changed_card_count) for deck in plan.decks} == {(1000, 0)}


def test_a_shared_spell_is_replaced_by_a_similar_one():
    bait_deck = replace_card(BAIT_DECK, "Arrows", "The Log")
    decks = [HOG_DECK, bait_deck, RAM_DECK, GOLEM_DECK]
    snapshot = build_test_snapshot(make_meta_battles([(deck, 550) for deck in decks]))

    plan = build_plan(snapshot)

    [new_card_id] = set(list_card_ids(*plan.decks)).difference(*decks)
    assert CATALOG.has_role(new_card_id, CardRole.SMALL_SPELL)
    assert CATALOG.get_name(new_card_id) != "Rage"
    assert sorted(deck.changed_card_count for deck in plan.decks) == [0, 0, 0, 1]


def test_an_underlevelled_card_is_replaced(snapshot):
    [musketeer_id] = get_card_ids("Musketeer")

    plan = build_plan(snapshot, make_collection(level_by_id={musketeer_id: 8}))

    assert set(HOG_DECK) - set(list_card_ids(find_deck(plan, "Hog Rider"))) == {musketeer_id}


def test_lower_levels_lower_the_expected_win_rate(snapshot):
    collection = make_collection(level_by_id=dict.fromkeys(ALL_CARD_IDS, 13))

    loss = (
        build_plan(snapshot).expected_win_rate - build_plan(snapshot, collection).expected_win_rate
    )

    assert loss == pytest.approx(0.11, abs=0.03)


def test_a_locked_deck_stays_and_the_others_avoid_its_cards(snapshot):
    plan = build_plan(snapshot, locked_decks=[BLOCKING_DECK])

    assert get_deck_sets(d for d in plan.decks if d.is_locked) == {frozenset(BLOCKING_DECK)}
    assert len(set(list_card_ids(*plan.decks))) == 32


def test_four_locked_decks_are_the_plan(snapshot):
    decks = [HOG_DECK, BAIT_DECK, RAM_DECK, GIANT_DECK]

    plan = build_plan(snapshot, locked_decks=decks)

    assert get_deck_sets(plan.decks) == set(map(frozenset, decks))


def test_excluded_cards_are_in_no_deck_or_alternative(snapshot):
    excluded_ids = get_card_ids("Golem, The Log, Witch")

    plan = build_plan(snapshot, excluded_card_ids=excluded_ids)

    alternatives = [option for deck in plan.decks for option in deck.alternatives]
    assert set(list_card_ids(*plan.decks, *alternatives)).isdisjoint(excluded_ids)


def test_an_alternative_has_another_win_condition(snapshot):
    deck = find_deck(build_plan(snapshot), "Golem")

    assert get_deck_sets(deck.alternatives) == {frozenset(GIANT_DECK)}


def test_fill_completes_playable_decks_when_the_meta_has_one():
    plan = build_plan(build_test_snapshot([make_battles(HOG_DECK, wins=300, losses=200)]))

    assert len(plan.decks) == 4
    for deck in plan.decks:
        roles = {role for id_ in list_card_ids(deck) for role in CATALOG.get_card(id_).roles}
        assert roles >= {CardRole.WIN_CONDITION, CardRole.AIR_DEFENSE, CardRole.SMALL_SPELL}


@pytest.mark.parametrize(("card_count", "deck_count"), [(0, 0), (7, 0), (20, 2), (31, 3)])
def test_a_small_collection_gets_fewer_decks_and_the_shortfall(snapshot, card_count, deck_count):
    card_ids = [card_id for deck in DISJOINT_DECKS for card_id in deck][:card_count]

    plan = build_plan(snapshot, make_collection(card_ids))

    assert (len(plan.decks), plan.missing_card_count) == (deck_count, 32 - card_count)


@pytest.mark.parametrize(
    "locked_decks",
    [
        [HOG_DECK, BLOCKING_DECK],
        [[*HOG_DECK[:7], HOG_DECK[0]]],
        [[*HOG_DECK[:7], 1]],
        [[*HOG_DECK[:5], *get_card_ids("Monk, Archer Queen, Golden Knight")]],
        [GOLEM_DECK],
    ],
    ids=["overlap", "repeated card", "unknown card", "three champions", "unowned card"],
)
def test_invalid_locked_decks_are_rejected(snapshot, locked_decks):
    collection = make_collection(set(ALL_CARD_IDS) - set(get_card_ids("Golem")))

    with pytest.raises(InvalidLockedDeckError):
        build_plan(snapshot, collection, locked_decks=locked_decks)
