"""Finds the played decks that differ from a deck by one card."""

from collections import Counter
from collections.abc import Sequence

import numpy as np

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import DECK_SIZE
from deckhand.cards.deck_rules import build_deck_key, calculate_average_elixir
from deckhand.meta.rollups.deck_index import NOT_FOUND
from deckhand.meta.rollups.totals import select_band
from deckhand.meta.schemas import DeckSubstitute
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.win_rates import describe_record, is_low_data, rank_by_shrunk_win_rate
from deckhand.win_model.vocabulary import CardIndexes

MAX_SUBSTITUTES_PER_CARD = 3


def find_substitutes(
    snapshot: MetaSnapshot, mode: MetaMode, card_ids: Sequence[int]
) -> list[DeckSubstitute]:
    """Return up to `MAX_SUBSTITUTES_PER_CARD` variants for each card, best first."""
    statistics, vocabulary = snapshot.modes[mode], snapshot.vocabulary
    variants = _list_variants(vocabulary.get_indexes(card_ids), vocabulary.card_count)
    rows = statistics.profiles.find_rows(variants)
    rows = rows[rows != NOT_FOUND]
    outcomes = select_band(statistics.profiles.band_outcomes[rows], None)

    substitutes = []
    count_by_removed_id: Counter[int] = Counter()
    for index in rank_by_shrunk_win_rate(outcomes, statistics.average_win_rate):
        variant_ids = vocabulary.get_ids(statistics.profiles.card_indexes[rows[index]])
        [removed_id] = set(card_ids) - set(variant_ids)
        [added_id] = set(variant_ids) - set(card_ids)
        count_by_removed_id[removed_id] += 1
        if count_by_removed_id[removed_id] > MAX_SUBSTITUTES_PER_CARD:
            continue
        substitutes.append(
            DeckSubstitute(
                **describe_record(outcomes[index]),
                removed_card_id=removed_id,
                added_card_id=added_id,
                deck_key=build_deck_key(variant_ids),
                deck=statistics.profiles.get_deck(rows[index], vocabulary),
                avg_elixir=calculate_average_elixir(variant_ids, snapshot.catalog),
                is_low_data=is_low_data(outcomes[index]),
            )
        )
    return substitutes


def _list_variants(deck: CardIndexes, card_count: int) -> CardIndexes:
    other_cards = np.setdiff1d(np.arange(card_count), deck)
    variants = np.tile(deck, (DECK_SIZE, len(other_cards), 1))
    for slot in range(DECK_SIZE):
        variants[slot, :, slot] = other_cards
    return variants.reshape(-1, DECK_SIZE)
