"""The win rate that one player can expect from any deck of owned cards."""

import numpy as np
from numpy.typing import NDArray

from deckhand.builder.card_pool import CardPool
from deckhand.builder.deck_balance import DeckBalance
from deckhand.builder.forms import SPECIAL_SLOT_COUNT
from deckhand.builder.ranking import sort_by_score
from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.schemas import CardRole
from deckhand.cards.slots import MAX_CHAMPIONS
from deckhand.meta.rollups.deck_index import pack_decks
from deckhand.meta.win_rates import OUTCOME_COUNT
from deckhand.war_decks.card_roles import build_role_mask
from deckhand.win_model.model import MAX_LEVEL_GAP, FloatArray
from deckhand.win_model.vocabulary import CardIndexes

MAX_META_DECKS = 300
MIN_META_DECK_BATTLES = 5
MAX_CHANGED_CARDS = 3
# The win model has no terms for synergy, so it overrates a deck that nobody plays. Each card that
# differs from the nearest meta deck multiplies the odds of winning by this: 1.5 points at 50%.
CHANGED_CARD_ODDS_RATIO = 0.94
# A deck without a small spell loses to swarms, which the card terms do not capture: 3 points.
NO_SMALL_SPELL_ODDS_RATIO = 0.88
# The win model treats all gaps beyond `MAX_LEVEL_GAP` alike, but each further level still costs.
EXCESS_LEVEL_ODDS_RATIO = 0.8
# The slope of the logit function at 50%.
LOG_ODDS_PER_WIN_RATE = 4
# Exceeds any difference in win rate, so a deck that lacks an essential role is a last resort.
MISSING_ROLE_PENALTY = 1.0


class DeckEstimator:
    """`decks` arguments have one row of card indexes per deck."""

    def __init__(self, pool: CardPool, trophies: int) -> None:
        """`pool` holds the player's whole collection."""
        assert pool.collection is not None
        self.pool = pool
        self._levels = pool.level_gaps + pool.collection.usual_level
        self.opponent_level = pool.snapshot.modes[pool.mode].players.get_opponent_level(trophies)
        self._balance = DeckBalance(pool)
        self._is_small_spell = build_role_mask(pool, {CardRole.SMALL_SPELL})
        self._form_changes = pool.forms.estimate_win_rate_changes([])
        self.meta_decks = self._select_meta_decks()
        self._meta_membership = self._build_membership(self.meta_decks)

    def estimate_win_rates(self, decks: CardIndexes) -> FloatArray:
        snapshot = self.pool.snapshot
        level_gaps = self._get_level_gaps(decks)
        # As odds ratios, the adjustments cannot take a win rate outside 0 to 1.
        odds_ratios = (
            np.exp(LOG_ODDS_PER_WIN_RATE * self._sum_form_changes(decks))
            * CHANGED_CARD_ODDS_RATIO ** self.count_changed_cards(decks)
            * np.where(self._is_small_spell[decks].any(axis=1), 1, NO_SMALL_SPELL_ODDS_RATIO)
            * EXCESS_LEVEL_ODDS_RATIO ** (-level_gaps - MAX_LEVEL_GAP).clip(min=0)
        )
        win_rates = snapshot.estimate_win_rates(self.pool.mode, decks)
        win_rates = win_rates * odds_ratios / (win_rates * odds_ratios + 1 - win_rates)
        return snapshot.win_model.adjust_rates_for_levels(win_rates, level_gaps)

    def score_decks(self, decks: CardIndexes) -> FloatArray:
        """Return each deck's term of the objective that the solver maximizes."""
        lacks_role = ~self._balance.has_essential_roles(decks)
        return self.estimate_win_rates(decks) - MISSING_ROLE_PENALTY * lacks_role

    def count_changed_cards(self, decks: CardIndexes) -> NDArray[np.intp]:
        """Return the distance to the nearest meta deck, at most `MAX_CHANGED_CARDS` + 1."""
        shared_counts = self._build_membership(decks) @ self._meta_membership.T
        min_shared_count = DECK_SIZE - MAX_CHANGED_CARDS - 1
        max_shared_counts = shared_counts.max(axis=1, initial=min_shared_count)
        return np.asarray(DECK_SIZE - max_shared_counts, dtype=np.intp)

    def _get_level_gaps(self, decks: CardIndexes) -> FloatArray:
        if self.opponent_level is None:
            # Assume opponents at the player's usual level, so that levels still rank the decks.
            return np.asarray(self.pool.level_gaps[decks].mean(axis=1))
        return np.asarray(self._levels[decks].mean(axis=1) - self.opponent_level)

    def _sum_form_changes(self, decks: CardIndexes) -> FloatArray:
        """Every missing form counts, but only as many owned forms as there are special slots."""
        changes = np.sort(self._form_changes[decks], axis=1)
        changes[:, :-SPECIAL_SLOT_COUNT] = changes[:, :-SPECIAL_SLOT_COUNT].clip(max=0)
        return np.asarray(changes.sum(axis=1))

    def _select_meta_decks(self) -> CardIndexes:
        """Return the most played decks of any mode that are within reach of the collection."""
        indexes = [statistics.decks for statistics in self.pool.snapshot.modes.values()]
        decks = np.concatenate([index.card_indexes for index in indexes])
        battles = np.concatenate([index.outcomes @ np.ones(OUTCOME_COUNT) for index in indexes])
        decks = decks[sort_by_score(battles, battles >= MIN_META_DECK_BATTLES)]
        decks = decks[
            ((~self.pool.is_allowed[decks]).sum(axis=1) <= MAX_CHANGED_CARDS)
            & (self.pool.is_champion[decks].sum(axis=1) <= MAX_CHAMPIONS)
            & self._balance.has_essential_roles(decks)
        ]
        _, first_rows = np.unique(pack_decks(decks), return_index=True)
        return np.asarray(decks[np.sort(first_rows)[:MAX_META_DECKS]])

    def _build_membership(self, decks: CardIndexes) -> NDArray[np.float32]:
        membership = np.zeros((len(decks), len(self._levels)), dtype=np.float32)
        np.put_along_axis(membership, decks, 1, axis=1)
        return membership
