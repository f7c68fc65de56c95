import uuid
from datetime import UTC, datetime

from fastapi import APIRouter
from limits import parse

from deckhand.auth.dependencies import CurrentOwner
from deckhand.coach.queries import load_report, load_reports
from deckhand.coach.quota import check_quota, find_unlock_time
from deckhand.coach.schemas import (
    CoachRenameRequest,
    CoachReport,
    CoachReportList,
    CoachReportRequest,
    CoachReportSummary,
)
from deckhand.coach.service import build_report, build_summary, create_report
from deckhand.dependencies import AppResources, DatabaseSession
from deckhand.game_api.dependencies import UserGameApi
from deckhand.meta.dependencies import CurrentSnapshot
from deckhand.rate_limits import enforce_rate_limit

REQUEST_LIMIT_PER_OWNER = parse("60/minute")

router = APIRouter(prefix="/coach/reports", tags=["coach"])


@router.post("", status_code=201)
async def create_coach_report(
    body: CoachReportRequest,
    resources: AppResources,
    session: DatabaseSession,
    owner: CurrentOwner,
    game_api: UserGameApi,
    snapshot: CurrentSnapshot,
) -> CoachReport:
    """Without Pro, a second report on one UTC day is refused with 403 `coach_limit_reached`."""
    await enforce_rate_limit(
        resources, limit=REQUEST_LIMIT_PER_OWNER, name="coach_report", key=str(owner.id)
    )
    # An early refusal costs no game API request; `create_report` checks again under a lock.
    await check_quota(session, owner, now=datetime.now(UTC))
    # Returns the connection to the pool during the wait for the game API.
    await session.commit()
    report = await create_report(session, body, owner=owner, game_api=game_api, snapshot=snapshot)
    return build_report(report)


@router.get("")
async def list_coach_reports(session: DatabaseSession, owner: CurrentOwner) -> CoachReportList:
    return CoachReportList(
        items=[build_summary(report) for report in await load_reports(session, owner)],
        next_free_report_at=await find_unlock_time(session, owner, now=datetime.now(UTC)),
    )


@router.get("/{report_id}")
async def get_coach_report(
    report_id: uuid.UUID, session: DatabaseSession, owner: CurrentOwner
) -> CoachReport:
    return build_report(await load_report(session, owner, report_id))


@router.patch("/{report_id}")
async def rename_coach_report(
    report_id: uuid.UUID, body: CoachRenameRequest, session: DatabaseSession, owner: CurrentOwner
) -> CoachReportSummary:
    report = await load_report(session, owner, report_id, is_locking=True)
    report.name = body.name
    return build_summary(report)


@router.delete("/{report_id}", status_code=204)
async def delete_coach_report(
    report_id: uuid.UUID, session: DatabaseSession, owner: CurrentOwner
) -> None:
    await session.delete(await load_report(session, owner, report_id, is_locking=True))
