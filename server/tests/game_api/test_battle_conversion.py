import json
from datetime import UTC, datetime, timedelta

import pytest

from deckhand.game_api.battle_conversion import parse_battle_log
from deckhand.game_api.battles import GameBattle
from tests.game_api.factories import (
    BATTLE_TIME,
    HOG_DECK,
    OPPONENT_TAG,
    PLAYER_TAG,
    make_battle,
    make_card,
    make_duel,
    make_participant,
)

THE_LOG = 28000011


def parse_battles(*entries):
    return parse_battle_log(json.dumps(entries), player_tag=PLAYER_TAG)


def parse_player_card(card):
    [battle] = parse_battles(make_battle(player=make_participant(cards=[card])))
    return battle.player.cards[0]


@pytest.mark.parametrize(
    ("fields", "expected_kind"),
    [
        ({"kind": "ladder"}, "ladder"),
        ({"kind": "ranked"}, "ranked"),
        ({"kind": "classic"}, "classic"),
        ({"kind": "classic", "player": make_participant(level=14)}, "event"),
        ({"kind": "seasonalLadder"}, "seasonalLadder"),
        ({"kind": "war", "gameMode": {"name": "7xElixir_Ladder"}}, "war"),
        ({"kind": "boat", "boatBattleSide": "attacker"}, "boatAttack"),
        ({"kind": "boat", "boatBattleSide": "defender"}, "boatDefense"),
        ({"kind": "friendly"}, "friendly"),
        ({"kind": "event"}, "event"),
        ({"type": "tournament"}, "tournament"),
        ({"type": "addedNextSeason", "gameMode": {}}, "event"),
    ],
)
def test_kind_follows_from_type_and_mode(fields, expected_kind):
    [battle] = parse_battles(make_battle(**fields))

    assert battle.kind == expected_kind


@pytest.mark.parametrize(("crowns", "expected_result"), [(2, "win"), (1, "draw"), (0, "loss")])
def test_crowns_decide_the_result(crowns, expected_result):
    player, opponent = make_participant(crowns=crowns), make_participant(OPPONENT_TAG, crowns=1)

    [battle] = parse_battles(make_battle(player=player, opponent=opponent))

    assert battle.result == expected_result


def test_boat_battle_result_ignores_crowns():
    [battle] = parse_battles(make_battle(kind="boat", boatBattleWon=False))

    assert battle.result == "loss"


def test_duel_is_won_by_rounds_despite_fewer_crowns():
    [battle] = parse_battles(make_duel([(1, 0), (0, 3), (1, 0)]))

    assert (battle.result, battle.player.crowns, battle.opponent.crowns) == ("win", 2, 1)


def test_duel_leak_is_the_mean_of_its_rounds():
    [battle] = parse_battles(make_duel([(1, 0), (0, 3), (1, 0)], round_leaks=(1, 2, 6)))

    assert battle.player.elixir_leaked == 3


def test_duel_shows_the_deck_of_its_first_round():
    [battle] = parse_battles(make_duel([(1, 0), (1, 0)]))

    assert [card.card_id for card in battle.player.cards] == HOG_DECK


def test_log_owner_is_found_in_second_position_of_a_2v2_team():
    team = [make_participant("#9YY"), make_participant(PLAYER_TAG)]

    [battle] = parse_battles(make_battle(kind="twoVsTwo", team=team))

    assert (battle.kind, battle.player.tag, battle.teammate.tag) == ("twoVsTwo", PLAYER_TAG, "#9YY")


def test_leak_is_unavailable_at_another_elixir_rate():
    [battle] = parse_battles(make_battle(kind="war", gameMode={"name": "7xElixir_Ladder"}))

    assert battle.player.elixir_leaked is None


def test_attacked_boat_has_no_leak():
    [battle] = parse_battles(make_battle(kind="boat", boatBattleSide="attacker"))

    assert (battle.player.elixir_leaked, battle.opponent.elixir_leaked) == (2.5, None)


def test_destroyed_princess_towers_are_left_out():
    player = make_participant(kingTowerHitPoints=4000, princessTowersHitPoints=[0, 120])

    [battle] = parse_battles(make_battle(player=player))

    assert (battle.player.towers.king, battle.player.towers.princesses) == (4000, [120])


def test_level_is_converted_to_the_in_game_level():
    assert parse_player_card({"id": THE_LOG, "level": 6, "maxLevel": 8}).level == 14


@pytest.mark.parametrize(
    ("form", "expected"), [(0, (0, False)), (1, (1, False)), (2, (0, True)), (3, (1, False))]
)
def test_form_bitmask_is_decoded(form, expected):
    card = parse_player_card(make_card(THE_LOG, form=form))

    assert (card.evolution_level, card.is_hero) == expected


def test_unknown_card_is_kept():
    assert parse_player_card(make_card(26999999)).card_id == 26999999


def test_time_keeps_milliseconds():
    [battle] = parse_battles(make_battle(battleTime="20260310T080503.403Z"))

    assert battle.time == datetime(2026, 3, 10, 8, 5, 3, 403_000, tzinfo=UTC)


@pytest.mark.parametrize(
    "entry", [None, 5, {}, make_battle(battleTime="soon"), make_battle(team=[])]
)
def test_malformed_entry_is_skipped_and_the_rest_kept(entry):
    assert len(parse_battles(entry, make_battle())) == 1


def test_battles_are_ordered_newest_first():
    later_time = BATTLE_TIME + timedelta(minutes=5)

    battles = parse_battles(make_battle(), make_battle(time=later_time))

    assert [battle.time for battle in battles] == [later_time, BATTLE_TIME]


def test_battle_round_trips_through_json():
    [battle] = parse_battles(make_duel([(1, 0), (2, 1)]))

    assert GameBattle.model_validate_json(battle.model_dump_json()) == battle
