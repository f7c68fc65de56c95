"""Scores each card as the next card of a partial deck."""

from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from deckhand.builder.completion_index import CompletionIndex
from deckhand.cards.deck import DECK_SIZE
from deckhand.meta.win_rates import LOSS, WIN, shrink_win_rate
from deckhand.win_model.model import FloatArray

# Seven points of shrunk win rate count as much as being paired twice as often.
WIN_RATE_WEIGHT = 10
# The pair estimate counts as this many battles of matching decks.
SHARE_PRIOR_BATTLES = 5
# Subtracted from each card's battles, so that one player's experiment is weak evidence.
BATTLE_DISCOUNT = 0.9
# A card's overall usage counts as this many battles with each chosen card.
PAIR_PRIOR_BATTLES = 10
# The cards of a deck are correlated, so k of them count as k ** (1 - exponent) independent ones.
PAIR_DAMPING_EXPONENT = 1 / 3


@dataclass(frozen=True)
class CardScores:
    """Arrays are indexed by card."""

    scores: FloatArray
    # Of the decks that hold the card and every chosen card.
    deck_outcomes: FloatArray
    # The mean, over the chosen cards, of the decks that hold the card and that chosen card.
    pair_outcomes: FloatArray


def score_cards(index: CompletionIndex, chosen_indexes: Sequence[int]) -> CardScores:
    """Return log(share of matching decks) + weight * shrunk win rate; -inf for chosen cards."""
    chosen = list(chosen_indexes)
    deck_outcomes = index.sum_outcomes_by_card(chosen)
    pair_outcomes = index.pair_outcomes[chosen].mean(axis=0) if chosen else index.card_outcomes
    matching_battles = (deck_outcomes[chosen[0]] if chosen else index.total_outcomes).sum()

    prior_battles = SHARE_PRIOR_BATTLES * _estimate_pair_shares(index, chosen)
    card_battles = np.maximum(deck_outcomes.sum(axis=1) - BATTLE_DISCOUNT, 0)
    shares = (card_battles + prior_battles) / (matching_battles + SHARE_PRIOR_BATTLES)

    prior = shrink_outcomes(index.total_outcomes, 0.5)
    if len(chosen) > 1:
        prior = shrink_outcomes(pair_outcomes, prior)
    scores = np.log(shares) + WIN_RATE_WEIGHT * shrink_outcomes(deck_outcomes, prior)
    scores[chosen] = -np.inf
    return CardScores(scores, deck_outcomes, pair_outcomes)


def shrink_outcomes(outcomes: NDArray[np.number], prior: FloatArray | float) -> FloatArray:
    counts = outcomes.astype(np.float64)
    return np.asarray(shrink_win_rate(counts[..., WIN], counts[..., LOSS], prior))


def sort_by_score(scores: FloatArray, is_candidate: NDArray[np.bool_]) -> NDArray[np.intp]:
    """Return the indexes of the candidates, best first."""
    candidates = np.flatnonzero(is_candidate)
    return candidates[np.argsort(-scores[candidates], kind="stable")]


def _estimate_pair_shares(index: CompletionIndex, chosen: list[int]) -> FloatArray:
    """Estimate each card's probability of being in the deck by damped naive Bayes over pairs."""
    card_battles = index.card_outcomes.sum(axis=1)
    usage = (card_battles + 1) / (index.total_outcomes.sum() + 1)
    pair_shares = (index.pair_outcomes[chosen].sum(axis=2) + PAIR_PRIOR_BATTLES * usage) / (
        card_battles[chosen, None] + PAIR_PRIOR_BATTLES
    )
    log_lift = np.log(pair_shares / usage).sum(axis=0)
    weights = usage * np.exp(log_lift / max(len(chosen), 1) ** PAIR_DAMPING_EXPONENT)
    open_slot_count = DECK_SIZE - len(chosen)
    return np.asarray(weights * open_slot_count / np.delete(weights, chosen).sum())
