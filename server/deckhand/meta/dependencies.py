from typing import Annotated

from fastapi import Depends, Request

from deckhand.dependencies import get_resources
from deckhand.errors import ApiError
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.store import get_snapshot_store


async def get_optional_snapshot(request: Request) -> MetaSnapshot | None:
    return await get_snapshot_store(await get_resources(request)).get_snapshot()


OptionalSnapshot = Annotated[MetaSnapshot | None, Depends(get_optional_snapshot)]


async def get_current_snapshot(request: Request) -> MetaSnapshot:
    snapshot = await get_optional_snapshot(request)
    if snapshot is None:
        message = (
            "No meta snapshot is published yet. Import battles, then run `deckhand refresh-meta`."
        )
        raise ApiError(503, "meta_not_ready", message)
    return snapshot


CurrentSnapshot = Annotated[MetaSnapshot, Depends(get_current_snapshot)]
