from typing import Annotated

from fastapi import Depends

from deckhand.dependencies import AppResources
from deckhand.errors import ApiError
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.store import get_snapshot_store


async def get_optional_snapshot(resources: AppResources) -> MetaSnapshot | None:
    return await get_snapshot_store(resources).get_snapshot()


OptionalSnapshot = Annotated[MetaSnapshot | None, Depends(get_optional_snapshot)]


async def get_current_snapshot(snapshot: OptionalSnapshot) -> MetaSnapshot:
    if snapshot is None:
        message = (
            "No meta snapshot is published yet. Import battles, then run `deckhand refresh-meta`."
        )
        raise ApiError(503, "meta_not_ready", message)
    return snapshot


CurrentSnapshot = Annotated[MetaSnapshot, Depends(get_current_snapshot)]
