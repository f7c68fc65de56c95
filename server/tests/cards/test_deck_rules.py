import pytest

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.cards.deck_rules import (
    build_deck_key,
    calculate_average_elixir,
    calculate_four_card_cycle,
    parse_deck_key,
)
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids

CATALOG = get_bundled_catalog()


def test_deck_key_sorts_ids_numerically():
    assert build_deck_key([100, 9, 20]) == "9-20-100"


def test_deck_key_parses_back_to_sorted_ids():
    assert parse_deck_key(build_deck_key(HOG_DECK)) == sorted(HOG_DECK)


@pytest.mark.parametrize("deck_key", ["1-2-3", "1-1-2-3-4-5-6-7", "1-1-2-3-4-5-6-7-8"])
def test_deck_key_needs_eight_different_ids(deck_key):
    with pytest.raises(ValueError, match="8 different card ids"):
        parse_deck_key(deck_key)


def test_average_elixir_rounds_half_up():
    # 26 elixir / 8 = 3.25
    assert calculate_average_elixir(BAIT_DECK, CATALOG) == 3.3


def test_mirror_counts_as_one_and_a_half_elixir():
    assert calculate_average_elixir(get_card_ids("Mirror"), CATALOG) == 1.5


def test_unknown_card_counts_as_the_median_cost():
    assert calculate_average_elixir([26999999], CATALOG) == 4


def test_four_card_cycle_sums_the_cheapest_cards():
    assert calculate_four_card_cycle(HOG_DECK, CATALOG) == 6
