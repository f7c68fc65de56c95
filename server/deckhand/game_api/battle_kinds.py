"""Classifies a battle by its `type` and `gameMode` together; either one alone misleads."""

import re
from enum import StrEnum

from deckhand.game_api.battle_payloads import RawBattle
from deckhand.game_api.card_payloads import convert_level

LADDER_MODE = "Ladder"
CHALLENGE_MODE = "Challenge_AllCards_EventDeck_NoSet"
CHALLENGE_CARD_LEVEL = 11
# `7xElixir_Ladder`, `RampUpElixir_Ladder`, sudden death, and the modifiers of the Chaos modes.
ALTERED_ELIXIR_MODE = re.compile("elixir|overtime|suddendeath|chaos", re.IGNORECASE)


class BattleKind(StrEnum):
    LADDER = "ladder"
    RANKED = "ranked"
    CLASSIC = "classic"
    SEASONAL_LADDER = "seasonalLadder"
    WAR = "war"
    WAR_DUEL = "warDuel"
    EVENT_DUEL = "eventDuel"
    BOAT_ATTACK = "boatAttack"
    BOAT_DEFENSE = "boatDefense"
    TWO_VS_TWO = "twoVsTwo"
    FRIENDLY = "friendly"
    TOURNAMENT = "tournament"
    # Also any type or mode that this release does not know.
    EVENT = "event"


KIND_BY_TYPE = {
    "pathOfLegend": BattleKind.RANKED,
    "riverRacePvP": BattleKind.WAR,
    "riverRaceDuel": BattleKind.WAR_DUEL,
    "riverRaceDuelColosseum": BattleKind.WAR_DUEL,
    "tournament": BattleKind.TOURNAMENT,
}
KIND_BY_TYPE_AND_MODE = {
    ("PvP", LADDER_MODE): BattleKind.LADDER,
    ("trail", LADDER_MODE): BattleKind.SEASONAL_LADDER,
}


def get_mode_name(battle: RawBattle) -> str:
    return battle["gameMode"].get("name", "")


def classify_battle(battle: RawBattle) -> BattleKind:
    battle_type, mode_name = battle["type"], get_mode_name(battle)
    if battle_type in ("friendly", "clanMate"):
        return BattleKind.FRIENDLY
    if battle_type == "boatBattle":
        is_defense = battle.get("boatBattleSide") == "defender"
        return BattleKind.BOAT_DEFENSE if is_defense else BattleKind.BOAT_ATTACK
    if len(battle["team"]) > 1:
        return BattleKind.TWO_VS_TWO
    if kind := KIND_BY_TYPE.get(battle_type) or KIND_BY_TYPE_AND_MODE.get((battle_type, mode_name)):
        return kind
    if battle["team"][0].get("rounds"):
        return BattleKind.EVENT_DUEL
    if mode_name == CHALLENGE_MODE and _has_challenge_levels(battle):
        return BattleKind.CLASSIC
    return BattleKind.EVENT


def has_standard_elixir_rate(battle: RawBattle) -> bool:
    return ALTERED_ELIXIR_MODE.search(get_mode_name(battle)) is None


def _has_challenge_levels(battle: RawBattle) -> bool:
    return all(
        convert_level(card["level"], card["maxLevel"]) == CHALLENGE_CARD_LEVEL
        for participant in (*battle["team"], *battle["opponent"])
        for card in participant["cards"]
    )
