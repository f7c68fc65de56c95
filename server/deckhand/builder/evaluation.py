"""Measures the suggestion order on held-out decks."""

import numpy as np
from numpy.typing import NDArray

from deckhand.builder.completion_index import CompletionIndex
from deckhand.builder.ranking import score_cards, sort_by_score
from deckhand.cards.deck import DECK_SIZE
from deckhand.meta.rollups.deck_index import DeckIndex
from deckhand.meta.win_rates import count_outcomes
from deckhand.win_model.vocabulary import CardIndexes

RECALL_RANK = 5
MAX_EVALUATED_DECKS = 2000


def evaluate_completion(
    training_decks: CardIndexes,
    training_outcomes: NDArray[np.uint8],
    held_out_decks: CardIndexes,
    card_count: int,
) -> dict[str, float]:
    """Return recall@5 by method: how often a hidden card is in the top five for the other seven.

    The training arrays have one row per battle. Each card of a held-out deck is hidden in turn.
    """
    pair_outcomes = count_outcomes(
        training_outcomes,
        (training_decks[:, :, None], card_count),
        (training_decks[:, None, :], card_count),
    )
    index = CompletionIndex(
        DeckIndex.from_battles(training_decks, training_outcomes), pair_outcomes
    )
    popularity = index.card_outcomes.sum(axis=1)
    decks = np.random.default_rng(0).permutation(held_out_decks)[:MAX_EVALUATED_DECKS]

    hit_counts = {"model": 0, "popularity": 0}
    for deck in decks.tolist():
        for hidden_card in deck:
            chosen = [card for card in deck if card != hidden_card]
            is_candidate = np.ones(card_count, dtype=np.bool_)
            is_candidate[chosen] = False
            scores_by_method = {
                "model": score_cards(index, chosen).scores,
                "popularity": popularity,
            }
            for method, scores in scores_by_method.items():
                hit_counts[method] += (
                    hidden_card in sort_by_score(scores, is_candidate)[:RECALL_RANK]
                )
    query_count = max(len(decks) * DECK_SIZE, 1)
    return {method: hit_count / query_count for method, hit_count in hit_counts.items()}
