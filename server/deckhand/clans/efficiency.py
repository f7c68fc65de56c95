"""Each current member's medals per deck and attendance, from the race log."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta

from deckhand.clans.schemas import ClanEfficiency, MemberEfficiency, MemberWeek, WarWeek
from deckhand.clans.war_days import BATTLE_DAY_COUNT, DECKS_PER_DAY
from deckhand.game_api.clan_payloads import (
    GameClan,
    GameClanMember,
    PastRace,
    RaceClan,
    RaceParticipant,
)
from deckhand.game_api.fetcher import Fetched

MAX_WEEK_COUNT = 10
RECENT_WEEK_COUNT = 3
# Applies to a member's figure, and to each side of a trend.
MIN_RELIABLE_DECKS = 12


@dataclass(frozen=True)
class _LoggedWeek:
    summary: WarWeek
    row_by_tag: dict[str, RaceParticipant]


def build_clan_efficiency(clan: Fetched[GameClan], log: Fetched[list[PastRace]]) -> ClanEfficiency:
    logged_weeks = [
        _read_week(race, standing.clan)
        for race in reversed(log.value[:MAX_WEEK_COUNT])
        for standing in race.standings
        if standing.clan.tag == clan.value.tag
    ]
    weeks = [week.summary for week in logged_weeks]
    members = [_build_member(member, logged_weeks) for member in clan.value.member_list]
    member_weeks = [week for member in members for week in member.weeks]
    return ClanEfficiency(
        clan_tag=clan.value.tag,
        clan_name=clan.value.name,
        weeks=weeks,
        medals_per_deck=_calculate_medals_per_deck(member_weeks),
        attendance=_calculate_attendance(member_weeks, weeks * len(members)),
        items=members,
        fetched_at=log.fetched_at,
        is_stale=clan.is_stale or log.is_stale,
    )


def _read_week(race: PastRace, clan: RaceClan) -> _LoggedWeek:
    time_to_spare = race.created_date - (clan.finish_time or race.created_date)
    battle_day_count = max(1, BATTLE_DAY_COUNT - round(time_to_spare / timedelta(days=1)))
    summary = WarWeek(ended_at=race.created_date, possible_decks=DECKS_PER_DAY * battle_day_count)
    return _LoggedWeek(summary, {row.tag: row for row in clan.participants})


def _build_member(member: GameClanMember, logged_weeks: list[_LoggedWeek]) -> MemberEfficiency:
    rows = [week.row_by_tag.get(member.tag) for week in logged_weeks]
    first_index = _find_first_week_index(rows)
    weeks = [
        _build_member_week(rows[index], week.summary) if index >= first_index else None
        for index, week in enumerate(logged_weeks)
    ]
    return MemberEfficiency(
        tag=member.tag,
        name=member.name,
        role=member.role,
        decks_used=_count_decks(weeks),
        medals_per_deck=_calculate_medals_per_deck(weeks),
        attendance=_calculate_attendance(weeks, [week.summary for week in logged_weeks]),
        trend=_calculate_trend(weeks),
        is_low_data=_count_decks(weeks) < MIN_RELIABLE_DECKS,
        weeks=weeks,
    )


def _find_first_week_index(rows: list[RaceParticipant | None]) -> int:
    for index, row in enumerate(rows):
        if row:
            # A newcomer without a deck can have joined after the week's last chance to attack.
            return index + 1 if index > 0 and row.decks_used == 0 else index
    return len(rows)


def _build_member_week(row: RaceParticipant | None, week: WarWeek) -> MemberWeek:
    if row is None or row.decks_used == 0:
        return MemberWeek(decks_used=0, medals=0, medals_per_deck=None)
    # The API also counts decks played after the finish, which earn nothing.
    decks_used = min(row.decks_used, week.possible_decks)
    medals_per_deck = round(row.fame / decks_used, 1)
    return MemberWeek(decks_used=decks_used, medals=row.fame, medals_per_deck=medals_per_deck)


def _count_decks(weeks: Iterable[MemberWeek | None]) -> int:
    return sum(week.decks_used for week in weeks if week)


def _calculate_medals_per_deck(weeks: list[MemberWeek | None]) -> float | None:
    deck_count = _count_decks(weeks)
    return sum(week.medals for week in weeks if week) / deck_count if deck_count else None


def _calculate_attendance(
    member_weeks: list[MemberWeek | None], weeks: list[WarWeek]
) -> float | None:
    possible_decks = sum(
        week.possible_decks
        for member_week, week in zip(member_weeks, weeks, strict=True)
        if member_week
    )
    return _count_decks(member_weeks) / possible_decks if possible_decks else None


def _calculate_trend(weeks: list[MemberWeek | None]) -> float | None:
    earlier, recent = (
        _calculate_medals_per_deck(period) if _count_decks(period) >= MIN_RELIABLE_DECKS else None
        for period in (weeks[:-RECENT_WEEK_COUNT], weeks[-RECENT_WEEK_COUNT:])
    )
    return None if earlier is None or recent is None else recent - earlier
