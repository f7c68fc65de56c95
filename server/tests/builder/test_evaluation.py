import numpy as np

from deckhand.builder.evaluation import evaluate_completion


def test_recall_credits_the_ranking_for_a_deck_that_popularity_misses():
    popular_deck, rare_deck = range(8), range(8, 16)
    training_decks = np.array([popular_deck] * 90 + [rare_deck] * 10, dtype=np.uint8)
    held_out_decks = np.array([popular_deck, rare_deck], dtype=np.uint8)
    outcomes = np.resize([0, 1], 100).astype(np.uint8)

    recalls = evaluate_completion(training_decks, outcomes, held_out_decks, card_count=20)

    assert recalls == {"model": 1.0, "popularity": 0.5}
