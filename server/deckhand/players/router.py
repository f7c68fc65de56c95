from fastapi import APIRouter

from deckhand.game_api.dependencies import UserGameApi
from deckhand.game_api.tags import TagPath
from deckhand.players.schemas import PlayerProfile
from deckhand.players.service import build_player_profile, fetch_player_and_battles

router = APIRouter(tags=["players"])


@router.get("/players/{tag}")
async def get_player(tag: TagPath, game_api: UserGameApi) -> PlayerProfile:
    player, battles = await fetch_player_and_battles(game_api, tag)
    return build_player_profile(player, battles)
