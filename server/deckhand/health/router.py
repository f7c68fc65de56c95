from fastapi import APIRouter

from deckhand.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
async def get_health() -> Health:
    return Health(status="ok")
