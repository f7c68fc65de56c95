from fastapi import APIRouter

from deckhand.dependencies import DatabaseSession
from deckhand.game_api.dependencies import UserGameApi
from deckhand.game_api.tags import TagPath
from deckhand.meta.dependencies import OptionalSnapshot
from deckhand.players.battle_router import router as battle_router
from deckhand.players.schemas import PlayerProfile
from deckhand.players.service import build_player_profile, fetch_player_and_battles
from deckhand.players.skill_score import load_skill_score

router = APIRouter(tags=["players"])
router.include_router(battle_router)


@router.get("/players/{tag}")
async def get_player(
    tag: TagPath, session: DatabaseSession, game_api: UserGameApi, snapshot: OptionalSnapshot
) -> PlayerProfile:
    player, battles = await fetch_player_and_battles(game_api, tag)
    skill_score = (
        await load_skill_score(session, tag, battles, snapshot.win_model) if snapshot else None
    )
    return build_player_profile(player, battles, skill_score=skill_score)
