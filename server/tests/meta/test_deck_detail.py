from datetime import timedelta

import pytest

from deckhand.battles.modes import MetaMode
from deckhand.meta.deck_detail import build_deck_detail
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids
from tests.meta.factories import (
    GOLEM_DECK,
    PERIOD_END,
    build_test_snapshot,
    make_battles,
    replace_card,
)

TESLA_HOG_DECK = replace_card(HOG_DECK, "Cannon", "Tesla")


def build_detail(battle_groups, deck=HOG_DECK):
    return build_deck_detail(build_test_snapshot(battle_groups), MetaMode.LADDER, deck)


def test_detail_has_the_record_usage_and_cycle_cost():
    detail = build_detail([make_battles(wins=18, losses=12), make_battles(GOLEM_DECK, wins=10)])

    assert (detail.record.win_rate, detail.usage, detail.cycle_cost) == (0.6, 0.75, 6)
    assert not detail.is_thin_data


def test_unplayed_deck_is_thin_and_has_no_record_or_trend():
    detail = build_detail([make_battles(wins=20)], GOLEM_DECK)

    assert (detail.is_thin_data, detail.record, detail.trend) == (True, None, [])
    assert detail.name == "Golem Night Witch"


def test_unplayed_deck_has_its_champion_in_a_special_slot():
    deck = replace_card(GOLEM_DECK, "Barbarian Barrel", "Monk")

    detail = build_detail([make_battles(wins=20)], deck)

    assert [detail.deck.cards[1].card_id] == get_card_ids("Monk")
    assert not detail.has_observed_arrangement


def test_listed_deck_keeps_the_name_it_has_in_the_list():
    variant = replace_card(BAIT_DECK, "Knight", "Valkyrie")

    detail = build_detail(
        [make_battles(BAIT_DECK, wins=20), make_battles(variant, wins=10)], variant
    )

    assert detail.name == "Log Bait + Valkyrie"


def test_trend_has_30_days_with_gaps_for_days_without_data():
    trend = build_detail(
        [make_battles(wins=15, losses=5), make_battles(wins=20, age_days=29)]
    ).trend

    assert [point.win_rate for point in trend] == [1, *[None] * 28, 0.75]
    assert (trend[0].date, trend[1].usage) == (PERIOD_END - timedelta(days=29), None)


def test_matchups_are_best_first_with_sample_sizes():
    detail = build_detail(
        [
            make_battles(wins=100, losses=200, opponent_deck=BAIT_DECK),
            make_battles(wins=40, losses=10, opponent_deck=GOLEM_DECK),
        ]
    )

    assert detail.matchup_basis == "deck"
    assert [(item.archetype, item.battles, item.is_low_data) for item in detail.matchups] == [
        ("Golem Beatdown", 50, True),
        ("Goblin Barrel Bait", 300, False),
    ]


def test_rare_deck_shows_the_matchups_of_its_archetype():
    detail = build_detail(
        [make_battles(wins=300), make_battles(TESLA_HOG_DECK, wins=12)], TESLA_HOG_DECK
    )

    assert (detail.matchup_basis, detail.matchups[0].battles) == ("archetype", 312)


def test_hardest_cards_are_low_data_with_few_battles():
    detail = build_detail([make_battles(wins=100, losses=900)])

    assert (detail.hardest_cards, detail.is_hardest_cards_low_data) == ([], True)


def test_hardest_card_is_the_one_that_turns_the_matchup():
    bowler_deck = replace_card(GOLEM_DECK, "Lumberjack", "Bowler")

    detail = build_detail(
        [
            make_battles(wins=5000, losses=5000, opponent_deck=GOLEM_DECK),
            make_battles(wins=3000, losses=7000, opponent_deck=bowler_deck),
            make_battles(BAIT_DECK, wins=5000, losses=5000, opponent_deck=bowler_deck),
        ]
    )

    assert [card.card_id for card in detail.hardest_cards] == get_card_ids("Bowler")


def test_substitutes_differ_by_exactly_one_card():
    two_changes = replace_card(TESLA_HOG_DECK, "Ice Golem", "Knight")

    [substitute] = build_detail(
        [make_battles(deck, wins=20) for deck in (HOG_DECK, TESLA_HOG_DECK, two_changes)]
    ).substitutes

    assert [substitute.removed_card_id, substitute.added_card_id] == get_card_ids("Cannon, Tesla")
    assert [card.card_id for card in substitute.deck.cards] == TESLA_HOG_DECK


def test_substitutes_rank_by_shrunk_win_rate():
    substitutes = build_detail(
        [
            make_battles(wins=4000, losses=5000),
            make_battles(TESLA_HOG_DECK, wins=9, losses=1),
            make_battles(replace_card(HOG_DECK, "Ice Golem", "Knight"), wins=560, losses=440),
        ]
    ).substitutes

    assert [item.win_rate for item in substitutes] == pytest.approx([0.56, 0.9])


def test_at_most_three_substitutes_replace_one_card():
    names = ("Tesla", "Tombstone", "Bomb Tower", "Goblin Cage")

    detail = build_detail(
        [make_battles(replace_card(HOG_DECK, "Cannon", name), wins=10) for name in names]
    )

    assert len(detail.substitutes) == 3
