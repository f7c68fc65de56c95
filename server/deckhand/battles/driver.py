from typing import cast

from psycopg import AsyncConnection
from sqlalchemy.ext.asyncio import AsyncSession


async def get_driver_connection(session: AsyncSession) -> AsyncConnection:
    """Return the psycopg connection of the session's transaction, for COPY and binary results."""
    connection = await session.connection()
    return cast(AsyncConnection, (await connection.get_raw_connection()).driver_connection)
