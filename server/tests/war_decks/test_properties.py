import pytest

from deckhand.cards.slots import is_legal_deck
from tests.builder.factories import ALL_CARD_IDS, CATALOG, make_collection
from tests.war_decks.factories import (
    build_plan,
    list_card_ids,
    make_planner,
    make_random_collection,
)
from tests.war_decks.test_solver import find_best_total_by_brute_force


@pytest.fixture(scope="module", params=range(20))
def collection(request):
    return make_random_collection(request.param)


@pytest.fixture(scope="module")
def plan(snapshot, collection):
    return build_plan(snapshot, collection)


def test_a_plan_has_32_different_cards_in_four_legal_decks(plan):
    assert len(set(list_card_ids(*plan.decks))) == 32
    assert [is_legal_deck(list_card_ids(deck), CATALOG) for deck in plan.decks] == [True] * 4


def test_a_plan_uses_only_owned_cards_and_forms(plan, collection):
    options = [option for deck in plan.decks for option in (deck, *deck.alternatives)]

    for card in (card for option in options for card in option.cards):
        owned_card = collection.card_by_id[card.card_id]
        assert card.level == owned_card.level
        assert card.evolution_level <= owned_card.evolution_level
        assert card.is_hero <= owned_card.is_hero


def test_any_alternative_keeps_the_cards_different(plan):
    for deck in plan.decks:
        other_decks = [other for other in plan.decks if other is not deck]
        for alternative in deck.alternatives:
            assert len(set(list_card_ids(alternative, *other_decks))) == 32


def test_the_search_is_never_worse_than_greedy_selection(snapshot, collection):
    planner = make_planner(snapshot, collection)
    is_owned = planner.pool.is_allowed

    best_scores = planner.estimator.score_decks(planner.search.find_best_decks(is_owned, 4))
    greedy_scores = planner.estimator.score_decks(planner.search.select_greedily(is_owned, 4))

    assert best_scores.sum() >= greedy_scores.sum() - 1e-6


@pytest.mark.parametrize("seed", range(5))
def test_the_search_reaches_the_brute_force_optimum_of_its_candidates(snapshot, seed):
    planner = make_planner(snapshot, make_random_collection(seed, min_card_count=100))
    is_owned, score_decks = planner.pool.is_allowed, planner.estimator.score_decks
    candidates = planner.search.generate_candidates(is_owned, 4)

    total = score_decks(planner.search.find_best_decks(is_owned, 4)).sum()

    assert total >= find_best_total_by_brute_force(candidates, score_decks(candidates), 4) - 1e-6


@pytest.mark.parametrize("champion_count", range(9))
def test_exactly_32_cards_make_four_legal_decks(snapshot, champion_count):
    champion_ids = [id_ for id_ in ALL_CARD_IDS if CATALOG.is_champion(id_)][:champion_count]
    other_ids = [id_ for id_ in ALL_CARD_IDS if not CATALOG.is_champion(id_)]

    plan = build_plan(snapshot, make_collection([*champion_ids, *other_ids[::3]][:32]))

    assert len(set(list_card_ids(*plan.decks))) == 32
    assert all(is_legal_deck(list_card_ids(deck), CATALOG) for deck in plan.decks)
