import uuid
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import defer

from deckhand.auth.models import Owner
from deckhand.auth.owners import is_owned_by
from deckhand.coach.models import StoredReport
from deckhand.errors import ApiError

MAX_LISTED_REPORTS = 500


async def load_reports(session: AsyncSession, owner: Owner) -> Sequence[StoredReport]:
    """Return the newest reports, without their `findings`."""
    query = _select_reports(owner).options(defer(StoredReport.findings)).limit(MAX_LISTED_REPORTS)
    return (await session.scalars(query)).all()


async def load_report(
    session: AsyncSession, owner: Owner, report_id: uuid.UUID, *, is_locking: bool = False
) -> StoredReport:
    query = _select_reports(owner).where(StoredReport.id == report_id)
    report = await session.scalar(query.with_for_update() if is_locking else query)
    if report is None:
        raise ApiError(404, "report_not_found", f"The caller owns no report with id {report_id}.")
    return report


async def find_previous_report(
    session: AsyncSession, owner: Owner, *, player_tag: str, last_battle_at: datetime
) -> StoredReport | None:
    """Return the newest report on the player that precedes the battle at `last_battle_at`."""
    query = _select_reports(owner).where(
        StoredReport.player_tag == player_tag, StoredReport.last_battle_at < last_battle_at
    )
    return (await session.scalars(query.limit(1))).first()


def _select_reports(owner: Owner) -> Select[StoredReport]:
    return (
        select(StoredReport)
        .where(is_owned_by(StoredReport.owner_id, owner))
        .order_by(StoredReport.created_at.desc())
    )
