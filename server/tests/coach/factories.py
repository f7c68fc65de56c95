"""Histories with known results, and a snapshot in which every matchup is even."""

from dataclasses import replace
from datetime import timedelta
from functools import cache

import numpy as np

from deckhand.coach.analysis import analyze_player
from deckhand.game_api.player_payloads import GamePlayer
from deckhand.win_model.model import MIN_COUNTER_TRAINING_BATTLES
from tests.game_api.factories import BAIT_DECK, BATTLE_TIME, HOG_DECK, get_card_ids, make_player
from tests.meta.factories import GOLEM_DECK, build_test_snapshot, make_battles
from tests.players.battle_factories import convert_log, make_result

LAVA_DECK = get_card_ids(
    "Lava Hound, Balloon, Miner, Inferno Dragon, Skeleton Dragons, Barbarians, Zap, Arrows"
)
BATTLE_INTERVAL = timedelta(minutes=4)
SESSION_INTERVAL = timedelta(hours=5)


def build_even_snapshot(battle_groups=(), *, strengths=None):
    """A level is worth 0.5 log-odds, and a card its value in `strengths`; nothing else counts."""
    snapshot = build_test_snapshot([make_battles(wins=100, losses=100), *battle_groups])
    model = snapshot.win_model
    card_strengths = np.zeros_like(model.card_strengths)
    for name, strength in (strengths or {}).items():
        card_strengths[snapshot.vocabulary.get_indexes(get_card_ids(name))] = strength
    even_model = replace(
        model,
        card_strengths=card_strengths,
        card_matchups=np.zeros_like(model.card_matchups),
        level_coefficient=0.5,
        owner_advantage=0,
        battle_count=MIN_COUNTER_TRAINING_BATTLES,
    )
    return replace(snapshot, win_model=even_model)


get_even_snapshot = cache(build_even_snapshot)


def make_session(results, *, deck=HOG_DECK, opponent_deck=BAIT_DECK, leak=2.5, **opponent_fields):
    """Battles in the order played. `make_history` gives them their times."""
    return [
        _convert_result(result, tuple(deck), tuple(opponent_deck), leak, **opponent_fields)
        for result in results
    ]


def make_history(*sessions):
    """`sessions` is in the order played. The history is newest first."""
    return [
        battle.model_copy(
            update={"time": BATTLE_TIME + SESSION_INTERVAL * index + BATTLE_INTERVAL * number}
        )
        for index, session in enumerate(sessions)
        for number, battle in enumerate(session)
    ][::-1]


def analyze_sessions(*sessions, cards=HOG_DECK, snapshot=None, previous_plan=None):
    player = GamePlayer.model_validate(make_player(cards=cards))
    history = make_history(*sessions)
    return analyze_player(player, history, snapshot or get_even_snapshot(), previous_plan)


def get_step(findings, kind):
    return next(step for step in findings.plan if step.kind == kind)


def make_tilting_sessions():
    """Good results until two losses in a row, and only losses from there."""
    return [make_session(results) for results in ("WWLWWLWW", "LLLLLLLL") * 6]


def make_golem_weakness():
    return [make_session("WLWWLWWL" * 3), make_session("LLLLWLLLLL", opponent_deck=GOLEM_DECK)]


@cache
def _convert_result(result, deck, opponent_deck, leak, **opponent_fields):
    player = {"cards": deck, "elixirLeaked": leak}
    opponent = {"cards": opponent_deck, **opponent_fields}
    return convert_log([make_result(result, player=player, opponent=opponent)])[0]
