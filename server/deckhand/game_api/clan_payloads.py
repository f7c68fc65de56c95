"""A clan's roster, current river race and race log."""

from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, Field

from deckhand.game_api.payloads import GameModel, GameTime, Name, SkipMalformed
from deckhand.game_api.tags import GameTag

UNIX_EPOCH_YEAR = 1970


def _discard_placeholder_time(time: datetime | None) -> datetime | None:
    # The race log writes `19691231T235959.000Z` for a clan that did not finish.
    return time if time and time.year > UNIX_EPOCH_YEAR else None


class GameClanMember(GameModel):
    tag: GameTag
    name: Name
    # `member`, `elder`, `coLeader` or `leader`.
    role: str = "member"
    trophies: int = 0
    last_seen: GameTime | None = None


class GameClan(GameModel):
    """A search result has no `member_list`."""

    tag: GameTag
    name: Name
    badge_id: int | None = None
    clan_score: int = 0
    clan_war_trophies: int = 0
    member_list: SkipMalformed[GameClanMember] = Field(default_factory=list)


class RaceParticipant(GameModel):
    """Former members stay in the list, and current members can be missing from it."""

    tag: GameTag
    name: Name
    # Medals this week.
    fame: int = 0
    decks_used: int = 0
    decks_used_today: int = 0
    boat_attacks: int = 0


class RaceClan(GameModel):
    tag: GameTag
    name: Name
    badge_id: int | None = None
    # Boat progress; in Colosseum week, the sum of the members' medals.
    fame: int = 0
    # Today's medals.
    period_points: int = 0
    # War trophies.
    clan_score: int = 0
    finish_time: Annotated[GameTime | None, AfterValidator(_discard_placeholder_time)] = None
    participants: SkipMalformed[RaceParticipant] = Field(default_factory=list)


class CurrentRace(GameModel):
    """While `state` is `matchmaking`, only the indexes are present."""

    state: str
    section_index: int = 0
    period_index: int = 0
    # `training`, `warDay` or `colosseum`.
    period_type: str | None = None
    clan: RaceClan | None = None
    # Includes `clan`; not in rank order.
    clans: SkipMalformed[RaceClan] = Field(default_factory=list)


class RaceStanding(GameModel):
    rank: int
    trophy_change: int = 0
    clan: RaceClan


class PastRace(GameModel):
    season_id: int
    section_index: int
    created_date: GameTime
    standings: SkipMalformed[RaceStanding] = Field(default_factory=list)
