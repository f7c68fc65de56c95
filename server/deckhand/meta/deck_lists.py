"""Builds a mode's deck lists: the whole mode and, for ladder, each trophy band."""

from collections.abc import Iterator
from typing import Any

import numpy as np

from deckhand.battles.modes import MetaMode
from deckhand.cards.catalog import CardCatalog
from deckhand.cards.deck_rules import build_deck_key, calculate_average_elixir
from deckhand.cards.trophy_bands import MIN_TROPHIES_BY_BAND, TrophyBand
from deckhand.meta.archetypes import ARCHETYPES, classify_decks
from deckhand.meta.deck_names import name_decks
from deckhand.meta.rollups.modes import ModeStatistics
from deckhand.meta.rollups.totals import select_band
from deckhand.meta.schemas import MetaContext, MetaDeck, MetaDeckList, TrophyBandRange
from deckhand.meta.win_rates import (
    LOW_DATA_BATTLES,
    Outcomes,
    calculate_average_win_rate,
    calculate_win_rate,
    count_decided,
    describe_record,
)
from deckhand.win_model.vocabulary import CardVocabulary

MAX_LISTED_DECKS = 1_000
MIN_BAND_DECKS = 5

DeckListKey = tuple[MetaMode, TrophyBand | None]
# The fields of a `MetaDeck` that are the same in every band.
DeckIdentity = dict[str, Any]

BAND_RANGES = [
    TrophyBandRange(
        id=band,
        min_trophies=minimum,
        max_trophies=min(
            (other - 1 for other in MIN_TROPHIES_BY_BAND.values() if other > minimum), default=None
        ),
    )
    for band, minimum in MIN_TROPHIES_BY_BAND.items()
]


def build_deck_lists(
    statistics: ModeStatistics,
    context: MetaContext,
    vocabulary: CardVocabulary,
    catalog: CardCatalog,
    min_battles: int,
) -> Iterator[tuple[DeckListKey, MetaDeckList]]:
    all_outcomes = select_band(statistics.profiles.band_outcomes, None)
    rows = _select_listed_rows(all_outcomes, min_battles)[:MAX_LISTED_DECKS]
    identity_by_row = _identify_decks(statistics, rows, vocabulary, catalog)
    band_ranges = BAND_RANGES if context.mode == MetaMode.LADDER else []

    def build_list(band: TrophyBand | None) -> MetaDeckList:
        totals = select_band(statistics.totals.band_outcomes, band)
        band_context = dict(context) | {
            "battle_count": int(totals.sum()) if band else context.battle_count,
            "average_win_rate": calculate_average_win_rate(totals),
        }
        return MetaDeckList(
            **band_context,
            items=_build_items(statistics, context, identity_by_row, band, min_battles),
            min_battles=min_battles,
            trophy_band=band,
            is_band_fallback=False,
            trophy_bands=band_ranges,
        )

    whole_list = build_list(None)
    yield (context.mode, None), whole_list
    for band_range in band_ranges:
        band_list = build_list(band_range.id)
        if len(band_list.items) < MIN_BAND_DECKS:
            band_list = whole_list.model_copy(update={"is_band_fallback": True})
        yield (context.mode, band_range.id), band_list


def calculate_win_rate_change(
    outcomes: Outcomes, previous_outcomes: Outcomes, min_battles: int
) -> float | None:
    """Return `None` unless both periods have enough battles for the difference to be meaningful."""
    required_battles = min(min_battles, LOW_DATA_BATTLES)
    current = calculate_win_rate(outcomes, min_battles=required_battles)
    previous = calculate_win_rate(previous_outcomes, min_battles=required_battles)
    return None if current is None or previous is None else round(current - previous, 4)


def _select_listed_rows(outcomes: Outcomes, min_battles: int) -> list[int]:
    """Return the rows with at least `min_battles`, most played first."""
    battles = outcomes.sum(axis=1)
    rows = np.flatnonzero((battles >= min_battles) & (count_decided(outcomes) > 0))
    return [int(row) for row in rows[np.argsort(-battles[rows], kind="stable")]]


def _identify_decks(
    statistics: ModeStatistics, rows: list[int], vocabulary: CardVocabulary, catalog: CardCatalog
) -> dict[int, DeckIdentity]:
    card_indexes = statistics.profiles.card_indexes[rows]
    decks = [vocabulary.get_ids(indexes) for indexes in card_indexes]
    archetypes = classify_decks(card_indexes, vocabulary.card_ids.tolist(), catalog)
    names = name_decks(decks, catalog)
    return {
        row: {
            "deck_key": build_deck_key(card_ids),
            "name": name,
            "archetype": ARCHETYPES[archetype].name,
            "family": ARCHETYPES[archetype].family,
            "deck": statistics.profiles.get_deck(row, vocabulary),
            "avg_elixir": calculate_average_elixir(card_ids, catalog),
        }
        for row, card_ids, name, archetype in zip(rows, decks, names, archetypes, strict=True)
    }


def _build_items(
    statistics: ModeStatistics,
    context: MetaContext,
    identity_by_row: dict[int, DeckIdentity],
    band: TrophyBand | None,
    min_battles: int,
) -> list[MetaDeck]:
    outcomes = select_band(statistics.profiles.band_outcomes, band)
    previous_outcomes = select_band(statistics.profiles.previous_band_outcomes, band)
    battle_count = int(select_band(statistics.totals.band_outcomes, band).sum())
    previous_count = int(select_band(statistics.totals.previous_band_outcomes, band).sum())

    def build_item(row: int) -> MetaDeck:
        usage = int(outcomes[row].sum()) / battle_count
        usage_change = None
        if previous_count >= min_battles:
            usage_change = round(usage - int(previous_outcomes[row].sum()) / previous_count, 6)
        return MetaDeck(
            **identity_by_row[row],
            **describe_record(outcomes[row]),
            mode=context.mode,
            period_end=context.period_end,
            usage=round(usage, 6),
            usage_change=usage_change,
            win_rate_change=calculate_win_rate_change(
                outcomes[row], previous_outcomes[row], min_battles
            ),
        )

    listed_rows = _select_listed_rows(outcomes, min_battles)
    return [build_item(row) for row in listed_rows if row in identity_by_row]
