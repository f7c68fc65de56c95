import pytest

from deckhand.players.skill_score import calculate_skill_score
from tests.game_api.factories import PLAYER_TAG, make_player
from tests.meta.factories import build_test_snapshot, make_level_battles, publish_battles
from tests.players.battle_factories import convert_log, make_log, request_battles


@pytest.fixture(scope="module")
def win_model():
    """Predicts 50% at equal levels."""
    return build_test_snapshot([make_level_battles()]).win_model


def score_results(results, win_model, **fields):
    return calculate_skill_score(convert_log(make_log(results, **fields)), win_model)


@pytest.mark.parametrize(
    ("results", "expected_score"),
    [
        ("W" * 19, None),
        ("W" * 19 + "D", None),
        ("WL" * 10, 50),
        ("W" * 15 + "L" * 5, 70),
        ("W" * 100, 100),
        ("L" * 100, 0),
        ("L" * 50 + "WL" * 50, 50),
    ],
    ids=["19", "draw", "even", "shrunk", "upper-clamp", "lower-clamp", "last-100"],
)
def test_score_follows_the_formula(win_model, results, expected_score):
    assert score_results(results, win_model) == expected_score


def test_same_record_against_higher_levels_scores_more(win_model):
    assert score_results("WL" * 10, win_model, opponent={"level": 12}) >= 58


@pytest.mark.parametrize("kind", ["friendly", "event"])
def test_unrated_battles_do_not_count(win_model, kind):
    assert score_results("W" * 20, win_model, kind=kind) is None


async def test_profile_scores_stored_battles_with_the_current_log(client, http_stub, resources):
    await publish_battles(resources, [make_level_battles()])
    await request_battles(client, http_stub, make_log("W" * 15))
    http_stub.add_json(f"/players/{PLAYER_TAG}/battlelog", make_log("WLLLLL", start_minute=14))
    http_stub.add_json(f"/players/{PLAYER_TAG}", make_player())

    assert (await client.get("/players/2PP")).json()["skillScore"] == 70
