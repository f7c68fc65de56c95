from typing import Annotated

from fastapi import Depends, Request

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.service import load_catalog
from deckhand.dependencies import get_resources


async def get_current_catalog(request: Request) -> CardCatalog:
    return await load_catalog(await get_resources(request))


CurrentCatalog = Annotated[CardCatalog, Depends(get_current_catalog)]
