from functools import cache

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st

from deckhand.battles.modes import MetaMode
from deckhand.builder.card_pool import CardPool
from deckhand.builder.deck_balance import ESSENTIAL_ROLES
from deckhand.builder.fill import NotEnoughCardsError, TooManyChampionsError, fill_deck
from deckhand.cards.slots import count_champions, is_legal_deck
from tests.builder.factories import (
    ALL_CARD_IDS,
    CATALOG,
    get_names,
    make_collection,
    make_pool,
    make_varied_battles,
)
from tests.game_api.factories import HOG_DECK, get_card_ids
from tests.meta.factories import build_test_snapshot, make_battles, replace_card

CANNON, HOG_RIDER = get_card_ids("Cannon, Hog Rider")
TESLA_DECK = replace_card(HOG_DECK, "Cannon", "Tesla")
seeded = settings(derandomize=True, deadline=None, max_examples=150)


def draw_card_ids(min_size, max_size):
    return st.lists(
        st.sampled_from(ALL_CARD_IDS), min_size=min_size, max_size=max_size, unique=True
    )


@cache
def get_varied_snapshot():
    return build_test_snapshot(make_varied_battles())


def get_ids(filled):
    return [card.card_id for card in filled.deck.cards]


@seeded
@given(chosen=draw_card_ids(0, 7), mode=st.sampled_from(MetaMode))
def test_fill_always_gives_a_legal_deck_with_the_chosen_cards(chosen, mode):
    assume(count_champions(chosen, CATALOG) <= 2)

    card_ids = get_ids(fill_deck(CardPool(get_varied_snapshot(), mode), chosen))

    assert is_legal_deck(card_ids, CATALOG)
    assert set(chosen) <= set(card_ids)
    assert count_champions([card_ids[0], *card_ids[3:]], CATALOG) == 0


@seeded
@given(chosen=draw_card_ids(0, 5))
def test_fill_passes_the_deck_check_given_three_empty_slots(chosen):
    assume(count_champions(chosen, CATALOG) <= 2)

    card_ids = get_ids(fill_deck(CardPool(get_varied_snapshot(), MetaMode.LADDER), chosen))

    roles = {role for card_id in card_ids for role in CATALOG.get_card(card_id).roles}
    assert all(rule.roles & roles for rule in ESSENTIAL_ROLES)


@seeded
@given(owned=draw_card_ids(15, 60), evolutions=draw_card_ids(0, 40), heroes=draw_card_ids(0, 40))
def test_fill_uses_only_owned_cards_and_forms(owned, evolutions, heroes):
    collection = make_collection(owned, evolutions=evolutions, heroes=heroes)

    filled = fill_deck(CardPool(get_varied_snapshot(), MetaMode.LADDER, collection=collection), [])

    assert is_legal_deck(get_ids(filled), CATALOG)
    assert set(get_ids(filled)) <= set(owned)
    assert all(card.card_id in evolutions for card in filled.deck.cards if card.evolution_level)
    assert all(card.card_id in heroes for card in filled.deck.cards if card.is_hero)


def test_fill_picks_the_proven_deck_with_the_best_shrunk_win_rate():
    pool = make_pool(
        [
            make_battles(wins=2000, losses=2000),
            make_battles(TESLA_DECK, wins=560, losses=440),
            make_battles(replace_card(HOG_DECK, "Cannon", "Knight"), wins=20),
        ]
    )

    filled = fill_deck(pool, [HOG_RIDER])

    assert (set(get_ids(filled)), filled.recorded_battles) == (set(TESLA_DECK), 1000)


def test_fill_replaces_a_card_that_is_not_allowed():
    pool = make_pool(
        [make_battles(wins=300), make_battles(TESLA_DECK, wins=10, losses=10)],
        allowed_card_ids=set(ALL_CARD_IDS) - {CANNON},
    )

    filled = fill_deck(pool, [HOG_RIDER])

    assert (set(get_ids(filled)), filled.recorded_battles) == (set(TESLA_DECK), None)


def test_fill_avoids_a_card_far_below_the_usual_level():
    collection = make_collection(level_by_id={CANNON: 9})

    filled = fill_deck(make_pool([make_battles(wins=300)], collection=collection), [HOG_RIDER])

    assert CANNON not in get_ids(filled)


def test_fill_adds_no_unrelated_second_win_condition():
    pool = make_pool([make_battles(wins=100, losses=90)])

    assert "Hog Rider" not in get_names(fill_deck(pool, get_card_ids("Royal Giant")).deck.cards)


def test_fill_reports_too_few_allowed_cards():
    with pytest.raises(NotEnoughCardsError):
        fill_deck(make_pool([make_battles(wins=1)], allowed_card_ids=HOG_DECK[:7]), [])


def test_fill_rejects_three_champions():
    champions = get_card_ids("Monk, Mighty Miner, Golden Knight")

    with pytest.raises(TooManyChampionsError):
        fill_deck(make_pool([make_battles(wins=1)]), champions)
