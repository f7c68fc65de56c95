from fastapi import APIRouter

from deckhand.cards.dependencies import CurrentCatalog
from deckhand.cards.schemas import CardList

router = APIRouter(tags=["cards"])


@router.get("/cards")
async def list_cards(catalog: CurrentCatalog) -> CardList:
    return catalog.card_list
