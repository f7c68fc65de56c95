import asyncio
from datetime import UTC, datetime

from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.auth.models import Owner
from deckhand.coach.analysis import analyze_player
from deckhand.coach.battles import MAX_COACH_BATTLES, MIN_REPORT_BATTLES
from deckhand.coach.finding_schemas import CoachFindings
from deckhand.coach.models import StoredReport
from deckhand.coach.notes import write_notes
from deckhand.coach.queries import find_previous_report
from deckhand.coach.quota import consume_quota
from deckhand.coach.review import PreviousPlan
from deckhand.coach.schemas import CoachNotes, CoachReport, CoachReportRequest, CoachReportSummary
from deckhand.errors import ApiError
from deckhand.game_api.client import GameApi
from deckhand.meta.snapshot import MetaSnapshot
from deckhand.players.battle_rules import is_rated
from deckhand.players.history import fetch_log, merge_log


async def create_report(
    session: AsyncSession,
    request: CoachReportRequest,
    *,
    owner: Owner,
    game_api: GameApi,
    snapshot: MetaSnapshot,
) -> StoredReport:
    now, tag = datetime.now(UTC), request.player_tag
    player = (await game_api.fetch_player(tag)).value
    log = await fetch_log(session, game_api, tag)
    history = (await merge_log(session, tag, log, limit=MAX_COACH_BATTLES)).value
    rated_battles = [battle for battle in history if is_rated(battle)]
    if len(rated_battles) < MIN_REPORT_BATTLES:
        message = (
            f"A report needs {MIN_REPORT_BATTLES} decided 1v1 battles; "
            f"{tag} has {len(rated_battles)}."
        )
        raise ApiError(409, "not_enough_battles", message)

    last_battle_at = rated_battles[0].time
    previous = await find_previous_report(
        session, owner, player_tag=tag, last_battle_at=last_battle_at
    )
    previous_plan = _parse_plan(previous) if previous else None
    findings = await asyncio.to_thread(analyze_player, player, history, snapshot, previous_plan)
    notes = write_notes(findings, rated_battles[0].player, snapshot.catalog)

    await consume_quota(session, owner, now=now)
    report = StoredReport(
        owner_id=owner.id,
        session_id=request.session_id,
        player_tag=tag,
        name=None,
        created_at=now,
        last_battle_at=last_battle_at,
        notes=notes.model_dump_json(),
        findings=findings.model_dump_json(),
    )
    session.add(report)
    await session.flush()
    return report


def build_summary(report: StoredReport) -> CoachReportSummary:
    return CoachReportSummary(
        **dict(CoachNotes.model_validate_json(report.notes)),
        id=report.id,
        session_id=report.session_id,
        player_tag=report.player_tag,
        name=report.name,
        created_at=report.created_at,
    )


def build_report(report: StoredReport) -> CoachReport:
    findings = CoachFindings.model_validate_json(report.findings)
    return CoachReport(**dict(build_summary(report)), findings=findings)


def _parse_plan(report: StoredReport) -> PreviousPlan:
    return PreviousPlan(build_report(report).findings.plan, report.last_battle_at)
