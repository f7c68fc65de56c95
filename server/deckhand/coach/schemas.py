import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints

from deckhand.coach.finding_schemas import CoachFindings
from deckhand.game_api.tags import MAX_TAG_INPUT_LENGTH, normalize_tag
from deckhand.schemas import ApiModel

MAX_NAME_LENGTH = 40


class CoachReportRequest(ApiModel):
    player_tag: Annotated[
        str,
        Field(max_length=MAX_TAG_INPUT_LENGTH, examples=["#2PP"]),
        AfterValidator(normalize_tag),
    ]
    session_id: uuid.UUID = Field(description="The app's id of the player's latest session.")


class CoachRenameRequest(ApiModel):
    name: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True,
            min_length=1,
            max_length=MAX_NAME_LENGTH,
            pattern=r"^[^\x00-\x1f]*$",
        ),
    ]


class CoachNotes(ApiModel):
    """The findings in players' words, and the other fields that the report list shows."""

    player_name: str
    battle_count: int
    key_card_id: int | None = Field(description="The win condition of the latest deck.")
    losses_to: list[str]
    leak_notes: list[str]
    tilt_note: str
    next_plan: list[str]


class CoachReportSummary(CoachNotes):
    id: uuid.UUID
    session_id: uuid.UUID
    player_tag: str
    name: str | None = Field(description="Null until the report is renamed.")
    created_at: datetime


class CoachReport(CoachReportSummary):
    findings: CoachFindings


class CoachReportList(ApiModel):
    items: list[CoachReportSummary] = Field(description="Newest first.")
    next_free_report_at: datetime | None = Field(description="Null if a report is available now.")
