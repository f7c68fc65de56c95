"""Figures of archetypes in the period."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from deckhand.cards.catalog import CardCatalog
from deckhand.meta.archetypes import ARCHETYPES, classify_decks, sum_elixir
from deckhand.meta.battle_rows import BattleRows
from deckhand.meta.win_rates import Outcomes, count_outcomes


@dataclass(frozen=True)
class ArchetypeStatistics:
    """Indexed like `ARCHETYPES`."""

    # [a, b] counts a against b.
    matchup_outcomes: Outcomes
    three_crown_wins: NDArray[np.intp]
    # The cost of the whole deck, summed over the archetype's battles.
    elixir_totals: NDArray[np.number]


def build_archetype_statistics(
    period: BattleRows,
    opponent_archetypes: NDArray[np.uint8],
    card_ids: list[int],
    catalog: CardCatalog,
) -> ArchetypeStatistics:
    size = len(ARCHETYPES)
    archetypes = classify_decks(period["cards"], card_ids, catalog)
    deck_costs = sum_elixir(period["cards"], card_ids, catalog)
    return ArchetypeStatistics(
        matchup_outcomes=count_outcomes(
            period["outcome"], (archetypes, size), (opponent_archetypes, size)
        ),
        three_crown_wins=np.bincount(archetypes[period["is_three_crown_win"]], minlength=size),
        elixir_totals=np.bincount(archetypes, weights=deck_costs, minlength=size),
    )
