import numpy as np
import pytest

from deckhand.battles.modes import MetaMode
from tests.game_api.factories import HOG_DECK
from tests.meta.factories import (
    GOLEM_DECK,
    build_test_snapshot,
    make_battles,
    make_level_battles,
    replace_card,
)

LADDER = MetaMode.LADDER


def test_listed_deck_estimate_is_shrunk_toward_the_average():
    snapshot = build_test_snapshot(
        [make_battles(wins=180, losses=120), make_battles(GOLEM_DECK, wins=120, losses=180)]
    )

    assert snapshot.estimate_win_rate(LADDER, HOG_DECK) == pytest.approx(0.55)


def test_unplayed_deck_estimate_follows_similar_decks():
    snapshot = build_test_snapshot(
        [make_battles(wins=600, losses=400), make_battles(GOLEM_DECK, wins=400, losses=600)]
    )

    estimate = snapshot.estimate_win_rate(LADDER, replace_card(HOG_DECK, "Cannon", "Tesla"))

    assert 0.55 < estimate < 0.6


@pytest.mark.parametrize(("mean_level", "expected"), [(10, 0.38), (11, 0.5), (12, 0.62)])
def test_level_estimate_moves_with_the_level_gap(mean_level, expected):
    snapshot = build_test_snapshot([make_battles(wins=50, losses=50), make_level_battles()])

    estimate = snapshot.estimate_at_levels(LADDER, HOG_DECK, mean_level=mean_level, trophies=7000)

    assert estimate.win_rate == pytest.approx(expected, abs=0.01)


def test_levels_do_not_matter_in_classic():
    snapshot = build_test_snapshot(
        [make_battles(wins=50, losses=50, mode="classic"), make_level_battles()]
    )

    estimate = snapshot.estimate_at_levels(MetaMode.CLASSIC, HOG_DECK, mean_level=15, trophies=0)

    assert (estimate.level_gap, estimate.win_rate) == (0, 0.5)


def test_opponent_level_is_interpolated_between_trophy_ranges():
    snapshot = build_test_snapshot(
        [
            make_battles(wins=20, trophies=4000, opponent_level=10),
            make_battles(wins=20, trophies=8000, opponent_level=14),
            make_battles(wins=20, trophies=-1, opponent_level=16),
        ]
    )

    players = snapshot.modes[LADDER].players

    assert [players.get_opponent_level(trophies) for trophies in (3500, 5000, 9000)] == [10, 11, 14]


def test_opponent_level_is_unknown_below_the_measured_trophies():
    snapshot = build_test_snapshot([make_battles(wins=20, trophies=4000)])

    assert snapshot.modes[LADDER].players.get_opponent_level(3499) is None


def test_leak_percentile_is_the_share_that_leaked_at_least_as_much():
    leaks = np.array([0.0] * 100 + [2.3] * 100 + [8.0] * 200 + [np.nan] * 100)
    players = (
        build_test_snapshot([make_battles(wins=500, elixir_leaked=leaks)]).modes[LADDER].players
    )

    percentiles = [players.get_leak_percentile(leak) for leak in (0, 2.3, 5, 9)]

    assert percentiles == pytest.approx([1, 0.75, 0.5, 0], abs=0.005)
    assert players.leak_sample_size == 400


def test_leak_figures_are_none_with_too_few_battles():
    players = build_test_snapshot([make_battles(wins=99)]).modes[LADDER].players

    assert (players.get_leak_percentile(1), players.median_leak) == (None, None)


def test_model_trains_on_one_row_per_decided_battle_of_30_days():
    snapshot = build_test_snapshot(
        [
            make_battles(wins=3, losses=2, draws=7, age_days=29),
            make_battles(wins=11, age_days=30),
            make_battles(wins=4, mode="ranked"),
            make_battles(losses=4, mode="ranked", is_primary=False),
        ]
    )

    assert snapshot.win_model.battle_count == 9
