"""Converts stored battles to the response's form."""

import asyncio
from functools import lru_cache
from typing import Any, Literal

from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.game_api.battle_kinds import BattleKind
from deckhand.game_api.battles import GameBattle, GameRound, Participant, PlayedCard
from deckhand.game_api.fetcher import Fetched
from deckhand.players.battle_rules import LADDER_KINDS
from deckhand.players.battle_schemas import (
    Battle,
    BattleCard,
    BattlePartner,
    BattleRound,
    PlayerBattles,
)
from deckhand.players.history_queries import load_battles
from deckhand.players.insights import BattleExplainer
from deckhand.players.live_win_chance import MAX_FORM_BATTLES, estimate_live_win_chance

# In other modes the game's trophy fields are absent, or count a challenge's wins.
TROPHY_KINDS = LADDER_KINDS | {BattleKind.RANKED}


async def build_player_battles(
    session: AsyncSession, tag: str, history: Fetched[list[GameBattle]], explainer: BattleExplainer
) -> PlayerBattles:
    snapshot = explainer.snapshot
    live_win_chance = None
    if snapshot is not None:
        recent = await load_battles(
            session, tag, limit=MAX_FORM_BATTLES, is_rated_only=True, parsed_battles=history.value
        )
        live_win_chance = estimate_live_win_chance(recent, snapshot)
    items = await asyncio.to_thread(
        lambda: [build_battle(item, explainer) for item in history.value]
    )
    return PlayerBattles(
        items=items,
        live_win_chance=live_win_chance,
        fetched_at=history.fetched_at,
        is_stale=history.is_stale,
        is_sample_data=snapshot is not None and snapshot.is_sample_data,
    )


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
    return _get_shared_card(card.card_id, card.level, card.evolution_level, card.is_hero)


# Constructing 16 card models would be a third of the time per battle.
@lru_cache(maxsize=4096)
def _get_shared_card(
    card_id: int, level: int, evolution_level: Literal[0, 1], is_hero: bool
) -> BattleCard:
    return BattleCard(
        card_id=card_id, level=level, evolution_level=evolution_level, is_hero=is_hero
    )


def _build_partner(participant: Participant) -> BattlePartner:
    cards = [_build_card(card) for card in participant.cards]
    return BattlePartner(tag=participant.tag, name=participant.name, cards=cards)
