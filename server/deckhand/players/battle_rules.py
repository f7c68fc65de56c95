"""Which statistics apply to a battle."""

from collections.abc import Sequence

from deckhand.battles.modes import MetaMode
from deckhand.cards.deck import DECK_SIZE
from deckhand.game_api.battle_kinds import BattleKind
from deckhand.game_api.battles import BattleResult, GameBattle, GameRound, PlayedCard

# The mean seconds per elixir over a three-minute battle.
SECONDS_PER_ELIXIR = 2.1

LADDER_KINDS = {BattleKind.LADDER, BattleKind.SEASONAL_LADDER}
STANDARD_KINDS = LADDER_KINDS | {
    BattleKind.RANKED,
    BattleKind.CLASSIC,
    BattleKind.WAR_DUEL,
    BattleKind.EVENT_DUEL,
}
# War battles, friendlies and events are standard only in these modes.
STANDARD_MODE_NAMES = {"CW_Battle_1v1", "Friendly", "Showdown_Friendly"}
META_MODE_BY_KIND = {BattleKind.RANKED: MetaMode.RANKED, BattleKind.CLASSIC: MetaMode.CLASSIC}


def has_standard_rules(battle: GameBattle, game: GameBattle | GameRound) -> bool:
    """True if `game`, the battle itself or one of its rounds, is a normal 1v1 with full decks."""
    return (
        (battle.kind in STANDARD_KINDS or battle.mode_name in STANDARD_MODE_NAMES)
        and len(game.player.cards) == DECK_SIZE
        and len(game.opponent.cards) == DECK_SIZE
    )


def is_rated(battle: GameBattle) -> bool:
    """True if the battle counts toward the skill score and recent form."""
    return (
        has_standard_rules(battle, battle)
        and not battle.rounds
        and battle.kind is not BattleKind.FRIENDLY
        and battle.result is not BattleResult.DRAW
    )


def get_reference_mode(battle: GameBattle) -> MetaMode:
    """Return the mode to compare the battle with. Modes without statistics use ladder's."""
    return META_MODE_BY_KIND.get(battle.kind, MetaMode.LADDER)


def get_card_ids(cards: Sequence[PlayedCard]) -> list[int]:
    return [card.card_id for card in cards]


def calculate_mean_level(cards: Sequence[PlayedCard]) -> float:
    return sum(card.level for card in cards) / len(cards)


def calculate_level_gap(cards: Sequence[PlayedCard], opposing_cards: Sequence[PlayedCard]) -> float:
    """Return the difference of the mean levels; 0 in the modes that report no cards."""
    if not cards or not opposing_cards:
        return 0
    return calculate_mean_level(cards) - calculate_mean_level(opposing_cards)


def calculate_leak_seconds(elixir_leaked: float | None) -> float | None:
    return None if elixir_leaked is None else round(elixir_leaked * SECONDS_PER_ELIXIR, 2)
