"""Entry point of `uvicorn deckhand.main:app`."""

import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from deckhand.account.router import router as account_router
from deckhand.advisor.router import router as advisor_router
from deckhand.auth.router import router as auth_router
from deckhand.billing.router import router as billing_router
from deckhand.billing.store_verifier import StoreVerifier
from deckhand.billing.verifier import PurchaseVerifier
from deckhand.body_cache import GZIP_LEVEL
from deckhand.body_limit import MAX_BODY_BYTES, BodyLimitMiddleware
from deckhand.builder.router import router as builder_router
from deckhand.cards.router import router as cards_router
from deckhand.clans.realtime import mount_war_socket
from deckhand.clans.router import router as clans_router
from deckhand.coach.router import router as coach_router
from deckhand.errors import register_error_handlers
from deckhand.health.router import router as health_router
from deckhand.logs import configure_logging
from deckhand.meta.router import router as meta_router
from deckhand.players.router import router as players_router
from deckhand.resources import Resources
from deckhand.schemas import ErrorResponse
from deckhand.settings import Settings
from deckhand.war_decks.router import router as war_decks_router

ROUTERS = [
    health_router,
    auth_router,
    billing_router,
    account_router,
    cards_router,
    meta_router,
    builder_router,
    players_router,
    clans_router,
    coach_router,
    advisor_router,
    war_decks_router,
]
# Python's default of 700 starts a collection in almost every request.
GC_ALLOCATION_THRESHOLD = 20_000


def tune_garbage_collector() -> None:
    """Exempt the imported modules from collections, which otherwise stall requests for 0.2 s."""
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)


def create_app(
    resources: Resources, *, purchase_verifier: PurchaseVerifier | None = None
) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(_app: FastAPI) -> AsyncIterator[None]:
        configure_logging()
        tune_garbage_collector()
        yield
        await resources.close()

    app = FastAPI(
        title="Deckhand",
        version="1.0.0",
        lifespan=manage_lifespan,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: route.name,
    )
    app.state.resources = resources
    app.state.purchase_verifier = purchase_verifier or StoreVerifier(resources)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(BodyLimitMiddleware, max_body_size=MAX_BODY_BYTES)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    mount_war_socket(app, resources)
    return app


app = create_app(Resources(Settings()))
