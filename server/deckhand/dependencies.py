"""FastAPI dependencies that every router can use.

FastAPI resolves a nested dependency again for each use, at a tenth of a cached response's cost. The
dependencies of frequent routes therefore call `get_resources` instead of declaring `AppResources`.
"""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.resources import Resources


async def get_resources(request: Request) -> Resources:
    resources: Resources = request.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]


async def open_session(request: Request) -> AsyncIterator[AsyncSession]:
    """Yield the request's session; commit if the route returns, roll back if it raises."""
    resources = await get_resources(request)
    async with resources.session_factory() as session:
        yield session
        await session.commit()


# Function scope commits before the response is sent, so a failed commit is never reported as 200.
DatabaseSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
