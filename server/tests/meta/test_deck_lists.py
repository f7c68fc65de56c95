import pytest

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck_rules import build_deck_key
from deckhand.cards.trophy_bands import TrophyBand
from tests.game_api.factories import BAIT_DECK, HOG_DECK
from tests.meta.factories import GOLEM_DECK, build_test_snapshot, make_battles, replace_card

HOG_VARIANTS = [
    replace_card(HOG_DECK, "Cannon", name)
    for name in ("Tesla", "Tombstone", "Bomb Tower", "Goblin Cage", "Inferno Tower")
]


def build_ladder_list(battle_groups, band=None, **options):
    return build_test_snapshot(battle_groups, **options).get_deck_list(MetaMode.LADDER, band)


def test_decks_below_min_battles_are_hidden():
    deck_list = build_ladder_list(
        [make_battles(HOG_DECK, wins=500), make_battles(GOLEM_DECK, wins=499)], min_battles=500
    )

    assert [deck.deck_key for deck in deck_list.items] == [build_deck_key(HOG_DECK)]


def test_most_played_deck_comes_first():
    deck_list = build_ladder_list(
        [make_battles(HOG_DECK, wins=10), make_battles(BAIT_DECK, losses=11)]
    )

    assert [deck.name for deck in deck_list.items] == ["Log Bait", "Hog 2.6"]


def test_average_win_rate_and_usage_include_hidden_decks():
    deck_list = build_ladder_list(
        [make_battles(HOG_DECK, wins=15), make_battles(GOLEM_DECK, losses=5)]
    )

    assert (deck_list.battle_count, deck_list.average_win_rate) == (20, 0.75)
    assert deck_list.items[0].usage == 0.75


def test_period_covers_seven_days():
    deck_list = build_ladder_list(
        [make_battles(wins=10, age_days=6), make_battles(losses=10, age_days=7)]
    )

    assert (deck_list.items[0].wins, deck_list.items[0].losses) == (10, 0)


def test_change_compares_with_the_previous_period():
    [deck] = build_ladder_list(
        [
            make_battles(wins=12, losses=8),
            make_battles(wins=10, losses=10, age_days=13),
            make_battles(GOLEM_DECK, wins=20, age_days=7),
            make_battles(wins=50, age_days=14),
        ]
    ).items

    assert (deck.win_rate_change, deck.usage_change) == pytest.approx((0.1, 0.5))


def test_change_is_null_with_too_few_previous_battles():
    [deck] = build_ladder_list([make_battles(wins=20), make_battles(losses=9, age_days=8)]).items

    assert (deck.win_rate_change, deck.usage_change) == (None, None)


def test_deck_shows_its_most_played_arrangement():
    forms = [1, 2, 0, 0, 0, 0, 0, 0]
    [item] = build_ladder_list(
        [
            make_battles(HOG_DECK[::-1], wins=5),
            make_battles(HOG_DECK, wins=4),
            make_battles(HOG_DECK, wins=6, forms=forms, tower_troop_id=159000001),
        ]
    ).items

    assert item.battles == 15
    assert [card.card_id for card in item.deck.cards] == HOG_DECK
    assert [card.evolution_level + 2 * card.is_hero for card in item.deck.cards] == forms
    assert item.deck.tower_troop_id == 159000001


def test_unknown_tower_troop_is_null():
    [item] = build_ladder_list([make_battles(wins=10, tower_troop_id=0)]).items

    assert item.deck.tower_troop_id is None


def test_deck_with_a_card_missing_from_the_catalog_is_listed():
    deck = [*HOG_DECK[:7], 26999999]

    [item] = build_ladder_list([make_battles(deck, wins=10)]).items

    assert item.deck_key == build_deck_key(deck)


def test_band_list_counts_only_the_battles_in_the_band():
    deck_list = build_ladder_list(
        [make_battles(deck, wins=10, trophies=5000) for deck in HOG_VARIANTS]
        + [make_battles(deck, losses=10, trophies=4999) for deck in HOG_VARIANTS],
        TrophyBand.FROM_5000,
    )

    assert (deck_list.trophy_band, deck_list.is_band_fallback) == ("from5000", False)
    assert (deck_list.battle_count, deck_list.average_win_rate) == (50, 1)
    assert {deck.win_rate for deck in deck_list.items} == {1}


def test_band_with_too_few_decks_falls_back_to_all_of_ladder():
    deck_list = build_ladder_list(
        [make_battles(wins=10, trophies=12_000), make_battles(GOLEM_DECK, wins=10)],
        TrophyBand.FROM_11000,
    )

    assert (deck_list.trophy_band, deck_list.is_band_fallback) == (None, True)
    assert len(deck_list.items) == 2


def test_band_ranges_are_contiguous():
    ranges = build_ladder_list([make_battles(wins=1)]).trophy_bands

    assert [(band.min_trophies, band.max_trophies) for band in ranges] == [
        (0, 4999),
        (5000, 7999),
        (8000, 10_999),
        (11_000, None),
    ]
