"""Keeps the published snapshot in each process's memory."""

import asyncio

import structlog

from deckhand.meta.snapshot import MetaSnapshot
from deckhand.meta.storage import load_snapshot, query_published_header
from deckhand.resources import Resources

POLL_INTERVAL_SECONDS = 1

logger = structlog.get_logger()


class SnapshotStore:
    """Once loaded, a snapshot is served until a newer one replaces it, also during an outage."""

    def __init__(self, resources: Resources) -> None:
        self.snapshot: MetaSnapshot | None = None
        self._resources = resources
        self._running_reload: asyncio.Task[None] | None = None

    async def get_snapshot(self) -> MetaSnapshot | None:
        """Return the loaded snapshot; query PostgreSQL only while there is none."""
        if self.snapshot is None:
            await self.reload()
        return self.snapshot

    async def reload(self) -> None:
        """Load the published snapshot if it is new. Concurrent callers share one attempt."""
        if self._running_reload is None or self._running_reload.done():
            self._running_reload = asyncio.create_task(self._load_if_changed())
        await asyncio.shield(self._running_reload)

    async def poll_forever(self) -> None:
        was_failing = False
        while True:
            try:
                await self.reload()
                was_failing = False
            # The loop must outlive any failure, or the process would serve one snapshot forever.
            except Exception as error:
                if not was_failing:
                    logger.error("snapshot_reload_failed", error=repr(error))
                was_failing = True
            await asyncio.sleep(POLL_INTERVAL_SECONDS)

    async def _load_if_changed(self) -> None:
        async with self._resources.session_factory() as session:
            # A refresh that commits between the queries must not delete the parts being read.
            await session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
            header = await query_published_header(session)
            if header is None or (self.snapshot and self.snapshot.id == header.id):
                return
            snapshot = await load_snapshot(session, header)
        await asyncio.to_thread(lambda: snapshot.deck_lists)
        self.snapshot = snapshot
        logger.info("snapshot_loaded", snapshot_id=str(snapshot.id))


def get_snapshot_store(resources: Resources) -> SnapshotStore:
    return resources.get_singleton(SnapshotStore)
