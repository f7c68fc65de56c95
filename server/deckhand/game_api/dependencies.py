from typing import Annotated

from fastapi import Depends, Request

from deckhand.dependencies import get_resources
from deckhand.game_api.client import GameApi
from deckhand.rate_limits import get_client_address


async def create_user_game_api(request: Request) -> GameApi:
    resources = await get_resources(request)
    return GameApi(resources, client_address=await get_client_address(request, resources))


UserGameApi = Annotated[GameApi, Depends(create_user_game_api)]
