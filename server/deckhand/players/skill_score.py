"""How much more often a player wins than their decks, opponents and levels predict."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.game_api.battles import BattleResult, GameBattle
from deckhand.players.battle_rules import (
    LADDER_KINDS,
    calculate_level_gap,
    get_card_ids,
    is_rated,
)
from deckhand.players.history_queries import load_battles
from deckhand.win_model.model import FloatArray, WinModel

MIN_SKILL_BATTLES = 20
MAX_SKILL_BATTLES = 100
AVERAGE_SCORE = 50
POINTS_PER_WIN_RATE = 200
# The score is shrunk as if the player had also played this many average battles.
PRIOR_BATTLES = 30


def predict_results(battles: Sequence[GameBattle], win_model: WinModel) -> FloatArray:
    """Return an average log owner's win probability in each of the rated `battles`."""
    return win_model.predict_battles(
        [get_card_ids(battle.player.cards) for battle in battles],
        [get_card_ids(battle.opponent.cards) for battle in battles],
        [calculate_level_gap(battle.player.cards, battle.opponent.cards) for battle in battles],
        [battle.kind in LADDER_KINDS for battle in battles],
    )


def calculate_skill_score(battles: Sequence[GameBattle], win_model: WinModel) -> int | None:
    """`battles` is newest first. Return `None` with fewer than `MIN_SKILL_BATTLES` rated ones."""
    rated_battles = [battle for battle in battles if is_rated(battle)][:MAX_SKILL_BATTLES]
    if len(rated_battles) < MIN_SKILL_BATTLES:
        return None
    wins = sum(battle.result is BattleResult.WIN for battle in rated_battles)
    surplus_wins = wins - float(predict_results(rated_battles, win_model).sum())
    offset = POINTS_PER_WIN_RATE * surplus_wins / (len(rated_battles) + PRIOR_BATTLES)
    return max(0, min(100, round(AVERAGE_SCORE + offset)))


async def load_skill_score(
    session: AsyncSession, tag: str, log: Sequence[GameBattle], win_model: WinModel
) -> int | None:
    """Score the stored history together with `log`, the player's current battle log."""
    stored = await load_battles(
        session, tag, limit=MAX_SKILL_BATTLES, is_rated_only=True, parsed_battles=log
    )
    battle_by_time = {battle.time: battle for battle in (*stored, *log)}
    battles = sorted(battle_by_time.values(), key=lambda battle: battle.time, reverse=True)
    return calculate_skill_score(battles, win_model)
