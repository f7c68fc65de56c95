"""All rollups of one mode."""

from dataclasses import dataclass

from deckhand.cards.catalog import CardCatalog
from deckhand.meta.archetypes import classify_decks
from deckhand.meta.battle_rows import BattleRows, slice_days
from deckhand.meta.rollups.archetypes import ArchetypeStatistics, build_archetype_statistics
from deckhand.meta.rollups.cards import CardStatistics, build_card_statistics
from deckhand.meta.rollups.deck_index import DeckIndex
from deckhand.meta.rollups.deck_profiles import (
    DeckProfiles,
    build_deck_profiles,
    select_profiled_decks,
)
from deckhand.meta.rollups.players import PlayerStatistics, build_player_statistics
from deckhand.meta.rollups.totals import Totals, build_totals, select_band
from deckhand.meta.win_rates import calculate_average_win_rate


@dataclass(frozen=True)
class ModeStatistics:
    totals: Totals
    decks: DeckIndex
    profiles: DeckProfiles
    cards: CardStatistics
    archetypes: ArchetypeStatistics
    players: PlayerStatistics

    @property
    def battle_count(self) -> int:
        """The sum of all decks' battles: the denominator of usage."""
        return int(self.totals.band_outcomes.sum())

    @property
    def average_win_rate(self) -> float:
        return calculate_average_win_rate(select_band(self.totals.band_outcomes, None))


def build_mode_statistics(
    rows: BattleRows,
    *,
    card_ids: list[int],
    catalog: CardCatalog,
    period_days: int,
    min_battles: int,
) -> ModeStatistics:
    """`rows` is newest first, and its card indexes refer to `card_ids`."""
    period = slice_days(rows, 0, period_days)
    decks = DeckIndex.from_battles(period["cards"], period["outcome"])
    profiled_decks = select_profiled_decks(decks, min_battles)
    opponent_archetypes = classify_decks(period["opponent_cards"], card_ids, catalog)
    return ModeStatistics(
        totals=build_totals(rows, period_days),
        decks=decks,
        profiles=build_deck_profiles(profiled_decks, rows, opponent_archetypes, period_days),
        cards=build_card_statistics(rows, period_days, len(card_ids)),
        archetypes=build_archetype_statistics(period, opponent_archetypes, card_ids, catalog),
        players=build_player_statistics(period),
    )
