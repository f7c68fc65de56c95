"""Figures of single cards and card pairs."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from deckhand.meta.battle_rows import BattleRows, slice_days, unpack_slot_masks
from deckhand.meta.rollups.totals import HISTORY_DAYS
from deckhand.meta.schemas import CardFormName
from deckhand.meta.win_rates import Outcomes, count_outcomes
from deckhand.win_model.vocabulary import CardIndexes

FORM_AXIS: list[CardFormName] = ["base", "evolution", "hero"]


@dataclass(frozen=True)
class CardStatistics:
    """The first axis of each array is the card. "Unshared" omits the cards both decks hold."""

    # [a, b] counts the decks that hold both cards, and [a, a] those that hold a.
    pair_outcomes: Outcomes
    form_outcomes: Outcomes
    unshared_form_outcomes: Outcomes
    # [a, b] counts a against b.
    unshared_matchup_outcomes: Outcomes
    daily_battles: NDArray[np.int32]
    unshared_daily_outcomes: Outcomes
    opponent_battles: NDArray[np.int32]

    @property
    def battles(self) -> NDArray[np.int64]:
        return np.asarray(self.form_outcomes.sum(axis=(1, 2)))


def build_card_statistics(rows: BattleRows, period_days: int, card_count: int) -> CardStatistics:
    period, history = slice_days(rows, 0, period_days), slice_days(rows, 0, HISTORY_DAYS)
    outcomes, cards = period["outcome"], period["cards"]
    forms = unpack_slot_masks(period["evolution_mask"]) + 2 * unpack_slot_masks(period["hero_mask"])
    form_axis = (forms, len(FORM_AXIS))
    day_axis = (history["age_days"][:, None], HISTORY_DAYS)
    # Shared cards are counted at the extra index `card_count`, which is then dropped.
    size = card_count + 1
    unshared = _replace_shared_cards(rows["cards"], rows["opponent_cards"], card_count)
    opposing = _replace_shared_cards(period["opponent_cards"], cards, card_count)
    period_unshared, history_unshared = unshared[: len(period)], unshared[: len(history)]
    return CardStatistics(
        pair_outcomes=count_outcomes(
            outcomes, (cards[:, :, None], card_count), (cards[:, None, :], card_count)
        ),
        form_outcomes=count_outcomes(outcomes, (cards, card_count), form_axis),
        unshared_form_outcomes=count_outcomes(outcomes, (period_unshared, size), form_axis)[:-1],
        unshared_matchup_outcomes=count_outcomes(
            outcomes, (period_unshared[:, :, None], size), (opposing[:, None, :], size)
        )[:-1, :-1],
        daily_battles=count_outcomes(
            history["outcome"], (history["cards"], card_count), day_axis
        ).sum(axis=-1),
        unshared_daily_outcomes=count_outcomes(
            history["outcome"], (history_unshared, size), day_axis
        )[:-1],
        opponent_battles=count_outcomes(outcomes, (period["opponent_cards"], card_count)).sum(
            axis=-1
        ),
    )


def _replace_shared_cards(
    decks: CardIndexes, other_decks: CardIndexes, replacement: int
) -> CardIndexes:
    decks = decks.copy()
    is_shared = np.zeros(decks.shape, dtype=bool)
    for slot_cards in other_decks.T:
        is_shared |= decks == slot_cards[:, None]
    decks[is_shared] = replacement
    return decks
