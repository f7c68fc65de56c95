from fastapi import APIRouter
from fastapi.concurrency import run_in_threadpool

from deckhand.advisor.schemas import UpgradeAdvice
from deckhand.advisor.service import build_advice
from deckhand.billing.dependencies import ProAccount
from deckhand.game_api.dependencies import UserGameApi
from deckhand.game_api.tags import TagPath
from deckhand.meta.dependencies import CurrentSnapshot
from deckhand.players.service import build_player_profile, fetch_player_and_battles

router = APIRouter(tags=["advisor"])


@router.get("/players/{tag}/upgrades")
async def get_upgrade_advice(
    _account: ProAccount, tag: TagPath, game_api: UserGameApi, snapshot: CurrentSnapshot
) -> UpgradeAdvice:
    player, battles = await fetch_player_and_battles(game_api, tag)
    return await run_in_threadpool(build_advice, build_player_profile(player, battles), snapshot)
