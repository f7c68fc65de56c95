import pytest

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.players.insights import BattleExplainer
from tests.game_api.factories import BAIT_DECK, HOG_DECK, make_card, make_duel
from tests.meta.factories import GOLEM_DECK
from tests.players.battle_factories import convert_log, make_result

EVEN_LEVELS = "Card levels were about even."


def get_takeaways(raw_battle):
    [battle] = convert_log([raw_battle])
    return BattleExplainer(get_bundled_catalog(), None).explain_battle(battle).takeaways


def make_towers(hit_points):
    return {"kingTowerHitPoints": 4000, "princessTowersHitPoints": [3000, hit_points]}


@pytest.mark.parametrize(
    ("result", "level", "expected"),
    [
        ("L", 12, "The opponent’s cards were 1.0 levels higher."),
        ("W", 12, "Won against cards 1.0 levels higher."),
        ("L", 10, "Lost despite a lead of 1.0 card levels."),
        ("W", 10, "The opponent’s cards were 1.0 levels lower."),
        ("D", 11, EVEN_LEVELS),
    ],
)
def test_level_gap_is_worded_for_the_result(result, level, expected):
    assert get_takeaways(make_result(result, opponent={"level": level})) == [expected]


@pytest.mark.parametrize(("raised_count", "is_even"), [(3, True), (4, False)])
def test_half_a_level_is_a_gap(raised_count, is_even):
    cards = [make_card(card_id, level=12) for card_id in BAIT_DECK[:raised_count]]

    takeaways = get_takeaways(
        make_result("L", opponent={"cards": cards + BAIT_DECK[raised_count:]})
    )

    assert (EVEN_LEVELS in takeaways) is is_even


def test_underleveled_card_is_named():
    cards = [make_card(HOG_DECK[0], level=8), *HOG_DECK[1:]]

    takeaways = get_takeaways(make_result("L", player={"cards": cards}))

    assert takeaways[0] == "Level 8 Musketeer faced a deck averaging level 11.0."


@pytest.mark.parametrize(
    ("result", "sides", "expected"),
    [
        ("W", {"player": make_towers(400)}, "Held on with 400 HP left on a tower."),
        ("W", {"player": make_towers(401)}, EVEN_LEVELS),
        ("W", {"player": make_towers(50) | {"crowns": 2}}, EVEN_LEVELS),
        ("L", {"player": make_towers(50)}, EVEN_LEVELS),
        (
            "L",
            {"opponent": make_towers(50)},
            "So close: one of the opponent’s towers had 50 HP left.",
        ),
    ],
)
def test_close_finish_needs_a_weak_tower_and_a_one_crown_gap(result, sides, expected):
    assert get_takeaways(make_result(result, **sides))[0] == expected


@pytest.mark.parametrize(
    ("leak", "expected"), [(6.5, "Leaked 6.5 elixir to the opponent’s 2.5."), (6.4, EVEN_LEVELS)]
)
def test_leak_gap_starts_at_four_elixir(leak, expected):
    assert get_takeaways(make_result("L", player={"elixirLeaked": leak}))[0] == expected


def test_missing_forms_are_counted():
    cards = [make_card(BAIT_DECK[0], form=1), make_card(BAIT_DECK[1], form=2), *BAIT_DECK[2:]]

    takeaways = get_takeaways(make_result("L", opponent={"cards": cards}))

    assert takeaways[0] == "The opponent had 2 evolutions or heroes, against none."


def test_heavier_deck_is_reported():
    takeaways = get_takeaways(make_result("L", opponent={"cards": GOLEM_DECK}))

    assert takeaways[0] == "Faced a heavier deck: 4.3 average elixir against 2.6."


@pytest.mark.parametrize(
    ("round_crowns", "expected"),
    [
        ([(1, 0), (2, 0)], "Won the duel 2–0 in rounds."),
        ([(0, 1), (0, 1)], "Lost the duel 0–2 in rounds."),
        ([(3, 0), (0, 1), (0, 1)], "Took the first round, then lost the duel 1–2."),
        ([(1, 0), (0, 1), (1, 1)], "The duel ended level at 1–1."),
    ],
)
def test_duel_is_summarized_by_its_rounds(round_crowns, expected):
    assert get_takeaways(make_duel(round_crowns))[0] == expected
