"""The detailed figures that are kept for decks played often enough."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from deckhand.battles.side_records import UNKNOWN_TOWER_TROOP_ID
from deckhand.cards.deck import Deck, DeckCard
from deckhand.meta.archetypes import ARCHETYPES
from deckhand.meta.battle_rows import BattleRows, unpack_slot_masks
from deckhand.meta.rollups.deck_index import NOT_FOUND, DeckIndex, find_decks, pack_slots
from deckhand.meta.rollups.totals import HISTORY_DAYS, get_band_axis
from deckhand.meta.win_rates import Outcomes, count_decided, count_outcomes
from deckhand.win_model.vocabulary import CardIndexes, CardVocabulary

MIN_PROFILE_BATTLES = 10
# Bounds the snapshot's size: a profile takes about 1 kB.
MAX_PROFILES = 30_000


@dataclass(frozen=True)
class DeckProfiles:
    """One row per deck, in the order of the `DeckIndex`."""

    card_indexes: CardIndexes
    # A battle that was played with the deck's most frequent arrangement.
    arrangements: BattleRows
    band_outcomes: Outcomes
    previous_band_outcomes: Outcomes
    daily_outcomes: Outcomes
    opponent_archetype_outcomes: Outcomes

    def find_rows(self, decks: CardIndexes) -> NDArray[np.intp]:
        return find_decks(self.card_indexes, decks)

    def get_deck(self, row: int, vocabulary: CardVocabulary) -> Deck:
        arrangement = self.arrangements[row]
        slots = zip(
            vocabulary.get_ids(arrangement["cards"]),
            unpack_slot_masks(arrangement["evolution_mask"]).tolist(),
            unpack_slot_masks(arrangement["hero_mask"]).tolist(),
            strict=True,
        )
        tower_troop_id = int(arrangement["tower_troop_id"])
        return Deck(
            cards=[
                DeckCard(card_id=card_id, evolution_level=evolution_level, is_hero=is_hero)
                for card_id, evolution_level, is_hero in slots
            ],
            tower_troop_id=None if tower_troop_id == UNKNOWN_TOWER_TROOP_ID else tower_troop_id,
        )


def select_profiled_decks(decks: DeckIndex, min_listed_battles: int) -> CardIndexes:
    battles = decks.outcomes.sum(axis=1)
    has_enough_battles = battles >= min(MIN_PROFILE_BATTLES, min_listed_battles)
    rows = np.flatnonzero(has_enough_battles & (count_decided(decks.outcomes) > 0))
    most_played_rows = rows[np.argsort(-battles[rows], kind="stable")[:MAX_PROFILES]]
    return decks.card_indexes[np.sort(most_played_rows)]


def build_deck_profiles(
    card_indexes: CardIndexes,
    rows: BattleRows,
    opponent_archetypes: NDArray[np.uint8],
    period_days: int,
) -> DeckProfiles:
    """`opponent_archetypes` covers the rows of the period, which come first in `rows`."""
    profile_rows = find_decks(card_indexes, rows["cards"])
    is_profiled, ages = profile_rows != NOT_FOUND, rows["age_days"]
    bands, band_count = get_band_axis(rows)

    def select_days(start_age: int, stop_age: int) -> NDArray[np.intp]:
        return np.flatnonzero(is_profiled & (ages >= start_age) & (ages < stop_age))

    def count_by_deck(
        selection: NDArray[np.intp], indexes: NDArray[np.integer], size: int
    ) -> Outcomes:
        deck_axis = (profile_rows[selection], len(card_indexes))
        return count_outcomes(rows["outcome"][selection], deck_axis, (indexes[selection], size))

    period, previous = select_days(0, period_days), select_days(period_days, 2 * period_days)
    return DeckProfiles(
        card_indexes=card_indexes,
        arrangements=rows[_find_most_played_arrangements(rows, period, profile_rows)],
        band_outcomes=count_by_deck(period, bands, band_count),
        previous_band_outcomes=count_by_deck(previous, bands, band_count),
        daily_outcomes=count_by_deck(select_days(0, HISTORY_DAYS), ages, HISTORY_DAYS),
        opponent_archetype_outcomes=count_by_deck(period, opponent_archetypes, len(ARCHETYPES)),
    )


def _find_most_played_arrangements(
    rows: BattleRows, selection: NDArray[np.intp], profile_rows: NDArray[np.intp]
) -> NDArray[np.intp]:
    """Return, for each profile, the index of a battle with its most frequent arrangement."""
    slot_orders = pack_slots(rows["cards"][selection])
    forms_and_troops = rows["tower_troop_id"][selection].astype(np.int64) << 16
    forms_and_troops |= rows["evolution_mask"][selection].astype(np.int64) << 8
    forms_and_troops |= rows["hero_mask"][selection]
    order = np.lexsort((forms_and_troops, slot_orders))
    is_run_start = np.ones(len(order), dtype=bool)
    is_run_start[1:] = (np.diff(slot_orders[order]) != 0) | (np.diff(forms_and_troops[order]) != 0)
    run_starts = np.flatnonzero(is_run_start)
    run_lengths = np.diff(run_starts, append=len(order))

    examples: NDArray[np.intp] = selection[order[run_starts]]
    # Of equally frequent arrangements, the most recently played comes first.
    examples = examples[np.lexsort((examples, -run_lengths))]
    _, first_of_each_profile = np.unique(profile_rows[examples], return_index=True)
    return examples[first_of_each_profile]
