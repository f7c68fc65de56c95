"""A battle from the log owner's side, with in-game levels and decoded forms.

The models round-trip through JSON, so they can be stored as they are.
"""

from datetime import datetime
from enum import StrEnum
from typing import Literal

from deckhand.game_api.battle_kinds import BattleKind
from deckhand.game_api.payloads import GameModel


class BattleResult(StrEnum):
    WIN = "win"
    LOSS = "loss"
    DRAW = "draw"


class PlayedCard(GameModel):
    card_id: int
    level: int
    evolution_level: Literal[0, 1] = 0
    is_hero: bool = False


class TowerHitPoints(GameModel):
    """What remained at the end of a battle or round."""

    king: int
    # Destroyed towers are left out.
    princesses: list[int]


class Participant(GameModel):
    tag: str
    name: str
    clan_name: str | None
    # In a duel, the number of rounds won.
    crowns: int
    # In slot order; a duel's first round. Events and boat defenses have other sizes than eight.
    cards: list[PlayedCard]
    tower_troop: PlayedCard | None
    # In a duel, the mean of the rounds. `None` for boat defenses and altered elixir rates.
    elixir_leaked: float | None
    # `None` when not reported, and in a duel, whose rounds have their own.
    towers: TowerHitPoints | None = None
    # In a challenge these two count wins, not trophies.
    starting_trophies: int | None
    trophy_change: int | None


class RoundSide(GameModel):
    crowns: int
    cards: list[PlayedCard]
    elixir_leaked: float | None
    towers: TowerHitPoints | None = None


class GameRound(GameModel):
    player: RoundSide
    opponent: RoundSide
    result: BattleResult


class GameBattle(GameModel):
    time: datetime
    kind: BattleKind
    # The API's internal name, such as `CW_Battle_1v1`.
    mode_name: str
    result: BattleResult
    player: Participant
    opponent: Participant
    # Set in 2v2 only.
    teammate: Participant | None
    opponent_teammate: Participant | None
    # Empty unless the battle is a duel.
    rounds: list[GameRound]
