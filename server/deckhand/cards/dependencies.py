from typing import Annotated

from fastapi import Depends

from deckhand.cards.catalog import CardCatalog
from deckhand.cards.service import load_catalog
from deckhand.dependencies import AppResources


async def get_current_catalog(resources: AppResources) -> CardCatalog:
    return await load_catalog(resources)


CurrentCatalog = Annotated[CardCatalog, Depends(get_current_catalog)]
