"""Converts stored battles to the response's form."""

from typing import Any

from deckhand.game_api.battle_kinds import BattleKind
from deckhand.game_api.battles import GameBattle, GameRound, Participant, PlayedCard
from deckhand.players.battle_rules import LADDER_KINDS
from deckhand.players.battle_schemas import Battle, BattleCard, BattlePartner, BattleRound
from deckhand.players.insights import BattleExplainer

# In other modes the game's trophy fields are absent, or count a challenge's wins.
TROPHY_KINDS = LADDER_KINDS | {BattleKind.RANKED}


def build_battle(battle: GameBattle, explainer: BattleExplainer) -> Battle:
    player, opponent = battle.player, battle.opponent
    insight = explainer.explain_battle(battle)
    has_trophies = battle.kind in TROPHY_KINDS
    return Battle(
        **_get_round_fields(battle),
        id=insight.battle_id,
        player_tag=player.tag,
        player_name=player.name,
        mode=battle.kind,
        time=battle.time,
        opp_tag=opponent.tag,
        opp_name=opponent.name,
        my_tower_troop=player.tower_troop and _build_card(player.tower_troop),
        opp_tower_troop=opponent.tower_troop and _build_card(opponent.tower_troop),
        trophies=player.starting_trophies if has_trophies else None,
        trophy_change=player.trophy_change if has_trophies else None,
        teammate=battle.teammate and _build_partner(battle.teammate),
        opp_teammate=battle.opponent_teammate and _build_partner(battle.opponent_teammate),
        insight=insight,
        rounds=[
            BattleRound(**_get_round_fields(game), insight=explainer.explain_round(battle, game))
            for game in battle.rounds
        ],
    )


def _get_round_fields(game: GameBattle | GameRound) -> dict[str, Any]:
    return {
        "result": game.result,
        "my_crowns": game.player.crowns,
        "opp_crowns": game.opponent.crowns,
        "my_cards": [_build_card(card) for card in game.player.cards],
        "opp_cards": [_build_card(card) for card in game.opponent.cards],
        "elixir_leaked": game.player.elixir_leaked,
        "opp_elixir_leaked": game.opponent.elixir_leaked,
    }


def _build_card(card: PlayedCard) -> BattleCard:
    return BattleCard(
        card_id=card.card_id,
        level=card.level,
        evolution_level=card.evolution_level,
        is_hero=card.is_hero,
    )


def _build_partner(participant: Participant) -> BattlePartner:
    cards = [_build_card(card) for card in participant.cards]
    return BattlePartner(tag=participant.tag, name=participant.name, cards=cards)
