"""Everything that one refresh computed. Requests read a snapshot and never the battles."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cached_property
from uuid import UUID

import numpy as np
from scipy.special import expit, logit

from deckhand.battles.modes import MetaMode
from deckhand.cards.catalog import CardCatalog
from deckhand.cards.trophy_bands import TrophyBand
from deckhand.meta.deck_lists import DeckListKey, build_deck_lists
from deckhand.meta.rollups.deck_index import NOT_FOUND
from deckhand.meta.rollups.modes import ModeStatistics
from deckhand.meta.schemas import LevelEstimate, MetaContext, MetaDeckList
from deckhand.meta.win_rates import LOSS, OUTCOME_COUNT, WIN, Outcomes, shrink_win_rate
from deckhand.win_model.model import FloatArray, WinModel
from deckhand.win_model.vocabulary import CardIndexes, CardVocabulary


@dataclass(frozen=True)
class MetaSnapshot:
    id: UUID
    created_at: datetime
    period_start: date
    period_end: date
    min_battles: int
    is_sample_data: bool
    catalog: CardCatalog
    win_model: WinModel
    modes: dict[MetaMode, ModeStatistics]

    @property
    def vocabulary(self) -> CardVocabulary:
        return self.win_model.vocabulary

    @cached_property
    def deck_lists(self) -> dict[DeckListKey, MetaDeckList]:
        """Slow on first use; the store evaluates it off the event loop."""
        return {
            key: deck_list
            for mode, statistics in self.modes.items()
            for key, deck_list in build_deck_lists(
                statistics, self.get_context(mode), self.vocabulary, self.catalog, self.min_battles
            )
        }

    def get_context(self, mode: MetaMode) -> MetaContext:
        # Outside ladder, each battle is counted for both of its decks.
        sides_per_battle = 1 if mode == MetaMode.LADDER else 2
        return MetaContext(
            mode=mode,
            period_start=self.period_start,
            period_end=self.period_end,
            updated_at=self.created_at,
            is_sample_data=self.is_sample_data,
            battle_count=math.ceil(self.modes[mode].battle_count / sides_per_battle),
            average_win_rate=self.modes[mode].average_win_rate,
        )

    def get_deck_list(self, mode: MetaMode, band: TrophyBand | None = None) -> MetaDeckList:
        """`band` applies to ladder only."""
        return self.deck_lists[mode, band if mode == MetaMode.LADDER else None]

    def get_deck_outcomes(self, mode: MetaMode, card_ids: Sequence[int]) -> Outcomes:
        """Return the wins, losses and draws of any eight cards in the period."""
        return np.asarray(self._get_outcomes(mode, self.vocabulary.get_indexes([card_ids]))[0])

    def estimate_win_rate(self, mode: MetaMode, card_ids: Sequence[int]) -> float:
        return float(self.estimate_win_rates(mode, self.vocabulary.get_indexes([card_ids]))[0])

    def estimate_win_rates(self, mode: MetaMode, decks: CardIndexes) -> FloatArray:
        """Shrink each record toward the average or, for an unlisted deck, toward the model."""
        outcomes = self._get_outcomes(mode, decks).astype(np.float64)
        priors = np.where(
            outcomes.sum(axis=1) >= self.min_battles,
            self.modes[mode].average_win_rate,
            self._predict_field_win_rates(mode, decks),
        )
        return shrink_win_rate(outcomes[:, WIN], outcomes[:, LOSS], priors)

    def estimate_at_levels(
        self, mode: MetaMode, card_ids: Sequence[int], *, mean_level: float, trophies: int
    ) -> LevelEstimate:
        """Return the win rate to expect with the deck at `mean_level` and ladder `trophies`."""
        base_win_rate = self.estimate_win_rate(mode, card_ids)
        opponent_level = self.modes[mode].players.get_opponent_level(trophies)
        # Classic sets every card to the same level.
        level_gap = (
            0.0
            if opponent_level is None or mode == MetaMode.CLASSIC
            else mean_level - opponent_level
        )
        return LevelEstimate(
            win_rate=self.win_model.adjust_for_levels(base_win_rate, level_gap),
            base_win_rate=base_win_rate,
            opponent_level=opponent_level,
            level_gap=level_gap,
        )

    def _get_outcomes(self, mode: MetaMode, decks: CardIndexes) -> Outcomes:
        index = self.modes[mode].decks
        rows = index.find_rows(decks)
        outcomes = np.zeros((len(decks), OUTCOME_COUNT), dtype=np.int32)
        outcomes[rows != NOT_FOUND] = index.outcomes[rows[rows != NOT_FOUND]]
        return outcomes

    def _predict_field_win_rates(self, mode: MetaMode, decks: CardIndexes) -> FloatArray:
        """Return the modelled win rates against the mode's opponents, centred on its average."""
        statistics = self.modes[mode]
        battle_count = max(statistics.battle_count, 1)
        opponent_usage = statistics.cards.opponent_battles / battle_count
        terms = self.win_model.calculate_field_terms(opponent_usage)
        mean_deck_term = terms[:-1] @ statistics.cards.battles / battle_count
        deck_terms = terms[decks].sum(axis=1)
        return np.asarray(expit(logit(statistics.average_win_rate) + deck_terms - mean_deck_term))
