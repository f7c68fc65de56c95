from deckhand.battles.modes import MetaMode
from deckhand.meta.archetype_list import build_archetype_list
from tests.game_api.factories import HOG_DECK
from tests.meta.factories import GOLEM_DECK, build_test_snapshot, make_battles, replace_card


def build_items(battle_groups):
    return build_archetype_list(build_test_snapshot(battle_groups), MetaMode.LADDER).items


def test_played_archetypes_are_listed_by_usage():
    items = build_items([make_battles(GOLEM_DECK, wins=1), make_battles(HOG_DECK, losses=3)])

    assert [(item.archetype, item.usage) for item in items] == [
        ("Hog Cycle", 0.75),
        ("Golem Beatdown", 0.25),
    ]


def test_three_crown_rate_is_a_share_of_the_wins():
    [item] = build_items([make_battles(wins=1, winning_crowns=3), make_battles(wins=3, losses=6)])

    assert item.three_crown_rate == 0.25


def test_average_elixir_is_weighted_by_battles():
    costlier_deck = replace_card(HOG_DECK, "Skeletons", "Wizard")

    [item] = build_items([make_battles(HOG_DECK, wins=3), make_battles(costlier_deck, wins=1)])

    assert item.avg_elixir == 2.75
