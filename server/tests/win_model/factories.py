import numpy as np
from scipy.special import expit

from deckhand.win_model.features import TrainingBattles
from deckhand.win_model.vocabulary import CardVocabulary

# Each card's id equals its index.
VOCABULARY = CardVocabulary(range(40))
STRONG_CARD, COUNTERED_CARD, COUNTER_CARD = 0, 1, 2
STRENGTH_EFFECT, COUNTER_EFFECT, LEVEL_EFFECT, OWNER_EFFECT = 0.3, 0.6, 0.5, 0.2


def simulate_training_battles(count, *, seed=0):
    """Random decks whose results follow the effects above."""
    generator = np.random.default_rng(seed)
    shuffled_cards = generator.random((2, count, VOCABULARY.card_count)).argsort(axis=2)
    decks, opponent_decks = shuffled_cards[:, :, :8].astype(np.uint8)
    level_gaps = generator.normal(0, 0.7, count).astype(np.float32)
    is_ladder = generator.random(count) < 0.5

    def calculate_advantage(own, opposing):
        has_counter = (own == COUNTER_CARD).any(axis=1) & (opposing == COUNTERED_CARD).any(axis=1)
        return STRENGTH_EFFECT * (own == STRONG_CARD).any(axis=1) + COUNTER_EFFECT * has_counter

    log_odds = (
        calculate_advantage(decks, opponent_decks)
        - calculate_advantage(opponent_decks, decks)
        + LEVEL_EFFECT * level_gaps
        + OWNER_EFFECT * is_ladder
    )
    is_win = generator.random(count) < expit(log_odds)
    return TrainingBattles(decks, opponent_decks, level_gaps, is_ladder, is_win)
