"""The chance of winning the next battle with the last deck played."""

import math
from collections.abc import Sequence
from statistics import fmean

from deckhand.game_api.battles import BattleResult, GameBattle
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.win_rates import Z_SCORE_95
from deckhand.players.battle_rules import calculate_level_gap, get_card_ids, get_reference_mode
from deckhand.players.battle_schemas import LiveWinChance

MIN_FORM_BATTLES = 5
MAX_FORM_BATTLES = 10
# Assumes that players' true win rates have a standard deviation of 7 points around the prediction.
FORM_PRIOR_BATTLES = 50


def estimate_live_win_chance(
    recent_battles: Sequence[GameBattle], snapshot: MetaSnapshot
) -> LiveWinChance | None:
    """`recent_battles` are the last `MAX_FORM_BATTLES` rated ones, newest first."""
    if len(recent_battles) < MIN_FORM_BATTLES:
        return None
    last_battle = recent_battles[0]
    deck_win_rate = snapshot.estimate_win_rate(
        get_reference_mode(last_battle), get_card_ids(last_battle.player.cards)
    )
    # Each mode caps levels differently, so only the last battle's mode predicts the next gap.
    level_gap = fmean(
        calculate_level_gap(battle.player.cards, battle.opponent.cards)
        for battle in recent_battles
        if battle.kind is last_battle.kind
    )
    prior_chance = snapshot.win_model.adjust_for_levels(deck_win_rate, level_gap)
    wins = sum(battle.result is BattleResult.WIN for battle in recent_battles)
    weight = FORM_PRIOR_BATTLES + len(recent_battles)
    win_chance = (FORM_PRIOR_BATTLES * prior_chance + wins) / weight
    return LiveWinChance(
        win_chance=win_chance,
        margin=Z_SCORE_95 * math.sqrt(win_chance * (1 - win_chance) / weight),
        deck_win_rate=deck_win_rate,
        recent_wins=wins,
        recent_battle_count=len(recent_battles),
        level_gap=round(level_gap, 2),
    )
