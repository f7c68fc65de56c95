from typing import Annotated

from fastapi import Depends

from deckhand.dependencies import AppResources
from deckhand.game_api.client import GameApi
from deckhand.rate_limits import ClientAddress


async def create_user_game_api(resources: AppResources, client_address: ClientAddress) -> GameApi:
    return GameApi(resources, client_address=client_address)


UserGameApi = Annotated[GameApi, Depends(create_user_game_api)]
