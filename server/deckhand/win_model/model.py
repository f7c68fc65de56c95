"""The fitted win model: a logistic regression on cards, card pairs and the level gap."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np
from numpy.typing import ArrayLike, NDArray
from scipy.special import expit, logit

from deckhand.win_model.vocabulary import CardIndexes, CardVocabulary

FloatArray = NDArray[np.float64]

# Larger gaps are too rare to fit, and count as this one.
MAX_LEVEL_GAP = 3.0
MAX_COUNTERS = 5
MIN_COUNTER_BATTLES = 200
# Cards that are played together share their terms, so a term is noisier than its battle count
# suggests. At 0.03 and 2, most counters found in simulated battles were not planted ones.
MIN_COUNTER_EFFECT = 0.05
MIN_COUNTER_STANDARD_ERRORS = 4
# With fewer training battles the card-against-card terms are mostly noise.
MIN_COUNTER_TRAINING_BATTLES = 30_000
BATTLES_PER_CHUNK = 10_000


@dataclass(frozen=True)
class WinExplanation:
    """Each effect is the change that its term alone makes to a 50% win probability."""

    level_effect: float
    matchup_effect: float
    win_probability: float


@dataclass(frozen=True)
class Counter:
    """`battles` is the mean number of battles between the card and each card of the deck."""

    card_id: int
    win_rate_change: float
    battles: int


@dataclass(frozen=True)
class Counters:
    """`items` is strongest first, and empty if `is_low_data`."""

    items: list[Counter]
    is_low_data: bool


@dataclass(frozen=True)
class WinModel:
    """Terms are log-odds. Card arrays end with a zero entry for `vocabulary.unknown_index`."""

    card_ids: NDArray[np.int64]
    card_strengths: FloatArray
    # Antisymmetric: [a, b] is the advantage of holding card a against card b.
    card_matchups: FloatArray
    matchup_battles: NDArray[np.int64]
    level_coefficient: float
    owner_advantage: float
    battle_count: int

    @cached_property
    def vocabulary(self) -> CardVocabulary:
        return CardVocabulary(self.card_ids.tolist())

    def predict_battles(
        self,
        decks: Sequence[Sequence[int]],
        opponent_decks: Sequence[Sequence[int]],
        level_gaps: ArrayLike,
        is_ladder: ArrayLike = False,
    ) -> FloatArray:
        """Return each deck's win probability. `is_ladder` adds the log owner's advantage."""
        if not decks:
            return np.empty(0)
        return self.predict_from_indexes(
            self.vocabulary.get_indexes(decks),
            self.vocabulary.get_indexes(opponent_decks),
            level_gaps,
            is_ladder,
        )

    def predict_from_indexes(
        self,
        decks: CardIndexes,
        opponent_decks: CardIndexes,
        level_gaps: ArrayLike,
        is_ladder: ArrayLike,
    ) -> FloatArray:
        log_odds = (
            self._calculate_matchup_terms(decks, opponent_decks)
            + self._calculate_level_terms(level_gaps)
            + self.owner_advantage * np.asarray(is_ladder)
        )
        return np.asarray(expit(log_odds))

    def explain_battle(
        self, deck: Sequence[int], opponent_deck: Sequence[int], level_gap: float
    ) -> WinExplanation:
        level_term = self._calculate_level_terms(level_gap)
        matchup_term = self._calculate_matchup_terms(
            self.vocabulary.get_indexes([deck]), self.vocabulary.get_indexes([opponent_deck])
        )[0]
        return WinExplanation(
            level_effect=float(expit(level_term)) - 0.5,
            matchup_effect=float(expit(matchup_term)) - 0.5,
            win_probability=float(expit(level_term + matchup_term)),
        )

    def adjust_for_levels(self, win_rate: float, level_gap: float) -> float:
        return float(self.adjust_rates_for_levels(win_rate, level_gap))

    def adjust_rates_for_levels(self, win_rates: ArrayLike, level_gaps: ArrayLike) -> FloatArray:
        log_odds = logit(np.asarray(win_rates, dtype=np.float64))
        return np.asarray(expit(log_odds + self._calculate_level_terms(level_gaps)))

    def calculate_field_terms(self, opponent_usage: FloatArray) -> FloatArray:
        """Return each card's term against opponents who play each card at `opponent_usage`."""
        return self.card_strengths + self.card_matchups[:, :-1] @ opponent_usage

    def find_counters(self, deck: Sequence[int], among: Sequence[int] | None = None) -> Counters:
        """Return the cards, of `among` or of all, with the most negative terms against `deck`."""
        deck_indexes = self.vocabulary.get_indexes(deck)
        battles = self.matchup_battles[deck_indexes].sum(axis=0) / len(deck)
        is_candidate = battles >= MIN_COUNTER_BATTLES
        if among is not None:
            among_indexes = self.vocabulary.get_indexes(among)
            is_candidate &= np.bincount(among_indexes, minlength=len(battles)) > 0
        [candidates] = is_candidate.nonzero()
        if self.battle_count < MIN_COUNTER_TRAINING_BATTLES or candidates.size == 0:
            return Counters(items=[], is_low_data=True)

        effects = expit(self.card_matchups[deck_indexes].sum(axis=0)) - 0.5
        standard_errors = 0.5 / np.sqrt(battles[candidates])
        min_effects = np.maximum(MIN_COUNTER_EFFECT, MIN_COUNTER_STANDARD_ERRORS * standard_errors)
        candidates = candidates[-effects[candidates] >= min_effects]
        items = [
            Counter(int(self.card_ids[index]), float(effects[index]), round(battles[index]))
            for index in candidates[effects[candidates].argsort()][:MAX_COUNTERS]
        ]
        return Counters(items=items, is_low_data=False)

    def _calculate_level_terms(self, level_gaps: ArrayLike) -> FloatArray:
        gaps = np.asarray(level_gaps, dtype=np.float64)
        capped_gaps: FloatArray = gaps.clip(-MAX_LEVEL_GAP, MAX_LEVEL_GAP)
        return self.level_coefficient * capped_gaps

    def _calculate_matchup_terms(
        self, decks: CardIndexes, opponent_decks: CardIndexes
    ) -> FloatArray:
        terms: FloatArray = self.card_strengths[decks].sum(axis=1)
        terms -= self.card_strengths[opponent_decks].sum(axis=1)
        # All pairs at once take 512 bytes per battle, and an evaluation has millions of battles.
        for start in range(0, len(decks), BATTLES_PER_CHUNK):
            rows = slice(start, start + BATTLES_PER_CHUNK)
            pair_terms = self.card_matchups[decks[rows, :, None], opponent_decks[rows, None, :]]
            terms[rows] += pair_terms.sum(axis=(1, 2))
        return terms
