"""The card list, card detail and daily series. `card_index` is a vocabulary index."""

import numpy as np
from numpy.typing import NDArray

from deckhand.battles.modes import MetaMode
from deckhand.meta.daily_series import build_daily_series
from deckhand.meta.rollups.cards import FORM_AXIS, CardStatistics
from deckhand.meta.schemas import (
    CardDaily,
    CardDailyList,
    CardDetail,
    CardFormStat,
    CardStat,
    CardStatList,
    MetaDeck,
    RelatedCard,
)
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.win_rates import (
    WIN,
    Outcomes,
    build_record,
    calculate_average_win_rate,
    count_decided,
    describe_record,
    is_low_data,
    rank_by_shrunk_win_rate,
    shrink_win_rate,
)

MAX_RELATED_CARDS = 6
MIN_RELATED_CARD_BATTLES = 30
MAX_TOP_DECKS = 5


def build_card_stat_list(snapshot: MetaSnapshot, mode: MetaMode) -> CardStatList:
    card_indexes = np.argsort(-snapshot.modes[mode].cards.battles, kind="stable")
    items = [_build_card_stat(snapshot, mode, index) for index in card_indexes]
    return CardStatList(**dict(snapshot.get_context(mode)), items=items)


def build_card_detail(snapshot: MetaSnapshot, mode: MetaMode, card_index: int) -> CardDetail:
    cards = snapshot.modes[mode].cards
    card_stat = _build_card_stat(snapshot, mode, card_index)
    partner_outcomes = cards.pair_outcomes[card_index].copy()
    partner_outcomes[card_index] = 0
    better_partners, _ = _rank_related_cards(snapshot, partner_outcomes)
    best, worst = _rank_related_cards(snapshot, cards.unshared_matchup_outcomes[card_index])
    return CardDetail(
        **dict(snapshot.get_context(mode)),
        **dict(card_stat),
        forms=_build_form_stats(cards, card_index),
        partners=better_partners,
        best_matchups=best,
        worst_matchups=worst,
        top_decks=_find_top_decks(snapshot, mode, card_stat.card_id),
    )


def build_card_daily_list(snapshot: MetaSnapshot, mode: MetaMode, card_index: int) -> CardDailyList:
    statistics = snapshot.modes[mode]
    series = build_daily_series(
        statistics.cards.daily_battles[card_index],
        statistics.cards.unshared_daily_outcomes[card_index],
        statistics.totals,
        snapshot.period_end,
    )
    card_id = snapshot.vocabulary.card_ids[card_index]
    items = [CardDaily(**dict(point), card_id=card_id) for point in series]
    return CardDailyList(**dict(snapshot.get_context(mode)), items=items)


def _build_card_stat(snapshot: MetaSnapshot, mode: MetaMode, card_index: int) -> CardStat:
    statistics = snapshot.modes[mode]
    battles = int(statistics.cards.form_outcomes[card_index].sum())
    outcomes = statistics.cards.unshared_form_outcomes[card_index].sum(axis=0)
    return CardStat(
        card_id=snapshot.vocabulary.card_ids[card_index],
        battles=battles,
        usage=battles / max(statistics.battle_count, 1),
        record=build_record(outcomes),
        is_low_data=is_low_data(outcomes),
    )


def _build_form_stats(cards: CardStatistics, card_index: int) -> list[CardFormStat]:
    form_battles = cards.form_outcomes[card_index].sum(axis=1)
    return [
        CardFormStat(
            **describe_record(outcomes),
            form=form,
            share=battles / form_battles.sum(),
            is_low_data=is_low_data(outcomes),
        )
        for form, battles, outcomes in zip(
            FORM_AXIS, form_battles, cards.unshared_form_outcomes[card_index], strict=True
        )
        if count_decided(outcomes) > 0
    ]


def _rank_related_cards(
    snapshot: MetaSnapshot, outcomes: Outcomes
) -> tuple[list[RelatedCard], list[RelatedCard]]:
    """Return the best rows at or above the win rate of all rows, and the worst rows below it."""
    reference = calculate_average_win_rate(outcomes.sum(axis=0))
    decided = count_decided(outcomes)
    indexes = rank_by_shrunk_win_rate(outcomes, reference)
    indexes = indexes[decided[indexes] >= MIN_RELATED_CARD_BATTLES]
    is_better = outcomes[indexes, WIN] / decided[indexes] >= reference

    def describe_cards(card_indexes: NDArray[np.intp]) -> list[RelatedCard]:
        return [
            RelatedCard(
                **describe_record(outcomes[index]),
                card_id=snapshot.vocabulary.card_ids[index],
                is_low_data=is_low_data(outcomes[index]),
            )
            for index in card_indexes[:MAX_RELATED_CARDS]
        ]

    return describe_cards(indexes[is_better]), describe_cards(indexes[~is_better][::-1])


def _find_top_decks(snapshot: MetaSnapshot, mode: MetaMode, card_id: int) -> list[MetaDeck]:
    deck_list = snapshot.get_deck_list(mode)
    decks = [
        item for item in deck_list.items if any(card.card_id == card_id for card in item.deck.cards)
    ]
    decks.sort(
        key=lambda deck: shrink_win_rate(deck.wins, deck.losses, deck_list.average_win_rate),
        reverse=True,
    )
    return decks[:MAX_TOP_DECKS]
