from fastapi import APIRouter, Request, Response

from deckhand.body_cache import BodyCache
from deckhand.cards.dependencies import CurrentCatalog
from deckhand.cards.schemas import CardList
from deckhand.dependencies import AppResources
from deckhand.resources import Resources

router = APIRouter(tags=["cards"])


def create_card_list_cache(_resources: Resources) -> BodyCache:
    return BodyCache(max_entries=1)


@router.get("/cards", response_model=CardList)
async def list_cards(
    request: Request, resources: AppResources, catalog: CurrentCatalog
) -> Response:
    cache = resources.get_singleton(create_card_list_cache)
    return await cache.respond_from_thread(request, catalog, lambda: catalog.card_list)
