"""Describes any eight cards, whether or not they were played."""

from collections.abc import Sequence
from dataclasses import asdict
from typing import Literal

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import Deck, DeckCard
from deckhand.cards.deck_rules import (
    build_deck_key,
    calculate_average_elixir,
    calculate_four_card_cycle,
)
from deckhand.cards.slots import arrange_deck
from deckhand.meta.archetypes import ARCHETYPES, Archetype, classify_deck
from deckhand.meta.daily_series import build_daily_series
from deckhand.meta.deck_names import name_deck
from deckhand.meta.rollups.deck_index import NOT_FOUND
from deckhand.meta.rollups.modes import ModeStatistics
from deckhand.meta.schemas import ArchetypeMatchup, DailyStat, HardCard, MetaDeckDetail
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.substitutes import find_substitutes
from deckhand.meta.win_rates import (
    LOW_DATA_BATTLES,
    build_record,
    calculate_average_win_rate,
    count_decided,
    describe_record,
    is_low_data,
    rank_by_shrunk_win_rate,
)

MIN_MATCHUP_BATTLES = 10


def build_deck_detail(
    snapshot: MetaSnapshot, mode: MetaMode, card_ids: Sequence[int]
) -> MetaDeckDetail:
    statistics, catalog = snapshot.modes[mode], snapshot.catalog
    deck_key = build_deck_key(card_ids)
    listed_decks = snapshot.get_deck_list(mode).items
    listed_deck = next((deck for deck in listed_decks if deck.deck_key == deck_key), None)
    [profile_row] = statistics.profiles.find_rows(snapshot.vocabulary.get_indexes([card_ids]))
    outcomes = snapshot.get_deck_outcomes(mode, card_ids)
    archetype = classify_deck(card_ids, catalog)
    matchup_basis, matchups = _build_matchups(statistics, profile_row, archetype)
    counters = snapshot.win_model.find_counters(card_ids)
    return MetaDeckDetail(
        **dict(snapshot.get_context(mode)),
        deck_key=deck_key,
        name=listed_deck.name if listed_deck else name_deck(card_ids, catalog),
        archetype=archetype.name,
        family=archetype.family,
        deck=_get_arranged_deck(snapshot, statistics, profile_row, card_ids),
        has_observed_arrangement=profile_row != NOT_FOUND,
        avg_elixir=calculate_average_elixir(card_ids, catalog),
        cycle_cost=calculate_four_card_cycle(card_ids, catalog),
        record=build_record(outcomes),
        usage=int(outcomes.sum()) / max(statistics.battle_count, 1),
        win_rate_change=listed_deck.win_rate_change if listed_deck else None,
        is_thin_data=int(outcomes.sum()) < snapshot.min_battles,
        expected_win_rate=snapshot.estimate_win_rate(mode, card_ids),
        trend=_build_trend(snapshot, statistics, profile_row),
        matchups=matchups,
        matchup_basis=matchup_basis,
        hardest_cards=[HardCard(**asdict(counter)) for counter in counters.items],
        is_hardest_cards_low_data=counters.is_low_data,
        substitutes=find_substitutes(snapshot, mode, card_ids),
    )


def _get_arranged_deck(
    snapshot: MetaSnapshot, statistics: ModeStatistics, profile_row: int, card_ids: Sequence[int]
) -> Deck:
    if profile_row != NOT_FOUND:
        return statistics.profiles.get_deck(profile_row, snapshot.vocabulary)
    cards = [DeckCard(card_id=card_id) for card_id in card_ids]
    return Deck(cards=arrange_deck(cards, snapshot.catalog), tower_troop_id=None)


def _build_trend(
    snapshot: MetaSnapshot, statistics: ModeStatistics, profile_row: int
) -> list[DailyStat]:
    if profile_row == NOT_FOUND:
        return []
    daily = statistics.profiles.daily_outcomes[profile_row]
    return build_daily_series(daily.sum(axis=1), daily, statistics.totals, snapshot.period_end)


def _build_matchups(
    statistics: ModeStatistics, profile_row: int, archetype: Archetype
) -> tuple[Literal["deck", "archetype"], list[ArchetypeMatchup]]:
    """Use the deck's own battles if it has enough to split by opponent, else its archetype's."""
    basis: Literal["deck", "archetype"] = "archetype"
    outcomes = statistics.archetypes.matchup_outcomes[ARCHETYPES.index(archetype)]
    if profile_row != NOT_FOUND:
        deck_outcomes = statistics.profiles.opponent_archetype_outcomes[profile_row]
        if deck_outcomes.sum() >= LOW_DATA_BATTLES:
            basis, outcomes = "deck", deck_outcomes

    prior = calculate_average_win_rate(outcomes.sum(axis=0))
    return basis, [
        ArchetypeMatchup(
            **describe_record(outcomes[index]),
            archetype=ARCHETYPES[index].name,
            family=ARCHETYPES[index].family,
            card_id=ARCHETYPES[index].card_id,
            is_low_data=is_low_data(outcomes[index]),
        )
        for index in rank_by_shrunk_win_rate(outcomes, prior)
        if count_decided(outcomes[index]) >= MIN_MATCHUP_BATTLES
    ]
