from datetime import datetime
from enum import StrEnum

from pydantic import Field

from deckhand.schemas import ApiModel


class WarPhase(StrEnum):
    TRAINING = "training"
    WAR_DAY = "warDay"
    COLOSSEUM = "colosseum"
    # The clan has crossed the finish line; further decks earn nothing.
    FINISHED = "finished"
    MATCHMAKING = "matchmaking"
    NO_RACE = "noRace"


class WarDay(ApiModel):
    number: int = Field(description="Starts at 1, within the training days or the battle days.")
    count: int
    ends_at: datetime = Field(description="The earliest reset; the real one is up to 30 min later.")


class WarStanding(ApiModel):
    clan_tag: str
    name: str
    rank: int
    fame: int = Field(description="Boat progress; in Colosseum week, the week's medals.")
    medals: int = Field(description="Today's; in Colosseum week, the week's.")
    decks_used_today: int
    decks_left_today: int = Field(description="An upper bound for a rival, whose roster is unread.")
    projected_medals: int | None = Field(description="`medals` once all decks left are played.")
    has_finished: bool


class WarPlayer(ApiModel):
    tag: str
    name: str
    fame: int = Field(description="Medals this week.")
    decks_used: int
    decks_used_today: int


class WarParticipant(WarPlayer):
    role: str
    last_seen: datetime | None
    decks_owed: int = Field(description="Decks that the member can still score with today.")


class WarStatus(ApiModel):
    """Without a race, `periodIndex` and `day` are null and the lists are empty."""

    clan_tag: str
    clan_name: str
    phase: WarPhase
    period_index: int | None = None
    day: WarDay | None = None
    standings: list[WarStanding] = Field([], description="In rank order.")
    participants: list[WarParticipant] = Field([], description="The roster, fewest decks first.")
    former_participants: list[WarPlayer] = Field([], description="Played this week, then left.")
    is_attacker_limit_reached: bool = False
    fetched_at: datetime
    is_stale: bool


class WarWeek(ApiModel):
    ended_at: datetime
    possible_decks: int = Field(description="Per member, up to the day the clan finished.")


class MemberWeek(ApiModel):
    decks_used: int
    medals: int
    medals_per_deck: float | None


class MemberEfficiency(ApiModel):
    tag: str
    name: str
    role: str
    decks_used: int
    medals_per_deck: float | None
    attendance: float | None
    trend: float | None = Field(description="Recent minus earlier medals per deck.")
    is_low_data: bool
    weeks: list[MemberWeek | None] = Field(description="Null before the member joined.")


class ClanEfficiency(ApiModel):
    clan_tag: str
    clan_name: str
    weeks: list[WarWeek] = Field(description="Oldest first, as in each member's `weeks`.")
    medals_per_deck: float | None
    attendance: float | None
    items: list[MemberEfficiency]
    fetched_at: datetime
    is_stale: bool
