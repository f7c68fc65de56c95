import numpy as np
import pytest

from deckhand.battles.modes import MetaMode
from deckhand.builder.completion_index import get_completion_index
from tests.builder.factories import make_pool, make_varied_battles
from tests.game_api.factories import HOG_DECK
from tests.meta.factories import build_test_snapshot, make_battles


@pytest.mark.parametrize("chosen_count", range(8))
def test_outcomes_equal_a_scan_of_all_decks(chosen_count):
    pool = make_pool(make_varied_battles())
    chosen = pool.get_known_indexes(HOG_DECK[:chosen_count])
    decks = pool.index.decks
    expected = np.zeros((pool.index.card_count, 3))
    for cards, outcomes in zip(decks.card_indexes, decks.outcomes, strict=True):
        if set(chosen) <= set(cards):
            expected[cards] += outcomes

    assert np.array_equal(pool.index.sum_outcomes_by_card(chosen), expected)


def test_index_is_rebuilt_only_for_a_new_snapshot():
    first, second = (build_test_snapshot([make_battles(wins=wins)]) for wins in (1, 2))
    index = get_completion_index(first, MetaMode.LADDER)

    assert get_completion_index(first, MetaMode.LADDER) is index
    assert get_completion_index(second, MetaMode.LADDER).total_outcomes.sum() == 2
