"""Builds a player's profile from the game API's profile and battle log."""

import asyncio
from collections.abc import Sequence

from deckhand.cards.arenas import get_arena
from deckhand.cards.trophy_bands import get_trophy_band
from deckhand.errors import ApiError
from deckhand.game_api.battles import GameBattle
from deckhand.game_api.client import GameApi
from deckhand.game_api.fetcher import Fetched
from deckhand.game_api.player_payloads import GamePlayer
from deckhand.players.collection import build_owned_cards, build_owned_tower_troops
from deckhand.players.current_deck import find_current_deck, get_equipped_tower_troop_id
from deckhand.players.schemas import PlayerClan, PlayerProfile

# The game API also reports this league for players who have not played Ranked.
ENTRY_LEAGUE = 1


async def fetch_player_and_battles(
    game_api: GameApi, tag: str
) -> tuple[Fetched[GamePlayer], list[GameBattle]]:
    """Fetch both at once. A log that is missing or unavailable counts as empty."""
    return await asyncio.gather(game_api.fetch_player(tag), _fetch_optional_battles(game_api, tag))


def build_player_profile(
    fetched: Fetched[GamePlayer],
    battles: Sequence[GameBattle],
    *,
    skill_score: float | None = None,
) -> PlayerProfile:
    player = fetched.value
    arena = get_arena(player.trophies)
    # The API's own arena takes precedence, because it can be newer than the bundled list.
    named_arena = player.arena if player.arena and player.arena.name else arena
    decided_count = player.wins + player.losses
    return PlayerProfile(
        tag=player.tag,
        name=player.name,
        trophies=player.trophies,
        best_trophies=player.best_trophies,
        trophy_band=get_trophy_band(player.trophies),
        arena_id=named_arena.id,
        arena_name=named_arena.name,
        arena_number=arena.number,
        ranked_league=_get_ranked_league(player),
        king_tower_level=player.king_tower_level,
        wins=player.wins,
        losses=player.losses,
        win_rate=player.wins / decided_count if decided_count else None,
        battle_count=player.battle_count,
        three_crown_wins=player.three_crown_wins,
        skill_score=skill_score,
        clan=_build_clan(player),
        cards=build_owned_cards(player),
        tower_troops=build_owned_tower_troops(player),
        tower_troop_id=get_equipped_tower_troop_id(player),
        current_deck=find_current_deck(player, battles),
        fetched_at=fetched.fetched_at,
        is_stale=fetched.is_stale,
    )


async def _fetch_optional_battles(game_api: GameApi, tag: str) -> list[GameBattle]:
    try:
        return (await game_api.fetch_battle_log(tag)).value
    except ApiError:
        return []


def _get_ranked_league(player: GamePlayer) -> int | None:
    result = player.current_path_of_legend_season_result
    return result.league_number if result and result.league_number > ENTRY_LEAGUE else None


def _build_clan(player: GamePlayer) -> PlayerClan | None:
    if player.clan is None:
        return None
    return PlayerClan(tag=player.clan.tag, name=player.clan.name, role=player.role or "member")
