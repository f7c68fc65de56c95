import pytest

from deckhand.cards.catalog import get_bundled_catalog
from deckhand.players.insights import BattleExplainer
from tests.game_api.factories import BAIT_DECK, HOG_DECK, get_card_ids, make_card
from tests.meta.factories import (
    GOLEM_DECK,
    build_test_snapshot,
    make_battles,
    make_level_battles,
    replace_card,
)
from tests.players.battle_factories import convert_log, make_result

COUNTER_DECK = replace_card(BAIT_DECK, "Knight", "Mega Knight")


@pytest.fixture(scope="module")
def snapshot():
    """Mega Knight counters `HOG_DECK`. A tenth of the players leak 9 elixir, the rest 2.5."""
    return build_test_snapshot(
        [
            make_level_battles(),
            make_battles(HOG_DECK, wins=5000, losses=5000),
            make_battles(HOG_DECK, opponent_deck=COUNTER_DECK, wins=3000, losses=7000),
            make_battles(GOLEM_DECK, wins=3000, losses=3000),
            make_battles(GOLEM_DECK, wins=2000, losses=2000, elixir_leaked=9),
            make_battles(GOLEM_DECK, opponent_deck=COUNTER_DECK, wins=7000, losses=3000),
        ]
    )


def explain_result(result, snapshot=None, **fields):
    [battle] = convert_log([make_result(result, **fields)])
    return BattleExplainer(get_bundled_catalog(), snapshot).explain_battle(battle)


def test_card_level_is_compared_with_the_opposing_mean():
    cards = [make_card(HOG_DECK[0], level=15), *HOG_DECK[1:]]

    insight = explain_result("W", player={"cards": cards}, opponent={"level": 12})

    assert insight.my_level_diffs == [3] + [-1] * 7
    assert insight.opp_level_diffs == [0.5] * 8
    assert insight.level_diff == -0.5


def test_win_chance_splits_into_levels_and_matchup(snapshot):
    chance = explain_result("L", snapshot, opponent={"cards": COUNTER_DECK, "level": 10}).win_chance

    assert chance.level_effect == pytest.approx(0.12, abs=0.02)
    assert chance.matchup_effect < -0.1
    assert chance.total == pytest.approx(0.5 + chance.level_effect + chance.matchup_effect)


def test_counter_is_found_and_named(snapshot):
    insight = explain_result("L", snapshot, opponent={"cards": COUNTER_DECK})

    assert insight.counters[:1] == get_card_ids("Mega Knight")
    assert insight.takeaways[0] == "Faced Mega Knight, a counter to this deck."


def test_mirror_match_has_no_counters(snapshot):
    insight = explain_result("L", snapshot, opponent={"cards": HOG_DECK})

    assert (insight.counters, insight.is_counter_data_low) == ([], False)


def test_counters_are_low_data_in_a_small_corpus():
    insight = explain_result("L", build_test_snapshot([make_battles(wins=100, losses=900)]))

    assert (insight.counters, insight.is_counter_data_low) == ([], True)


def test_unknown_card_is_explained(snapshot):
    insight = explain_result("W", snapshot, player={"cards": [26999999, *HOG_DECK[1:]]})

    assert 0 < insight.win_chance.total < 1


def test_special_rules_have_no_win_chance(snapshot):
    assert explain_result("W", snapshot, kind="event").win_chance is None


def test_elixir_score_is_the_share_who_leaked_at_least_as_much(snapshot):
    insight = explain_result("L", snapshot, player={"elixirLeaked": 8})

    assert insight.elixir_score.score == 10
    assert insight.takeaways[0] == "Leaked 8.0 elixir, more than 90% of ladder players."


def test_elixir_score_of_a_mode_without_battles_uses_ladder(snapshot):
    assert explain_result("W", snapshot, kind="ranked").elixir_score.mode == "ladder"


def test_other_elixir_rate_has_no_leak_figures(snapshot):
    insight = explain_result("W", snapshot, kind="war", gameMode={"name": "7xElixir_Ladder"})

    assert (insight.leak_seconds, insight.elixir_score, insight.win_chance) == (None, None, None)


def test_loss_with_a_high_chance_is_pointed_out(snapshot):
    insight = explain_result("L", snapshot, opponent={"level": 10})

    assert insight.takeaways[0].startswith("One that got away")


def test_win_with_a_low_chance_is_an_upset(snapshot):
    insight = explain_result("W", snapshot, opponent={"level": 12})

    assert insight.takeaways[1].startswith("An upset")
