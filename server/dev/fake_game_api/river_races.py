"""`GET /clans/{tag}/currentriverrace` and `/riverracelog`."""

from datetime import UTC, datetime, time, timedelta

import numpy as np

from dev.fake_game_api.clans import build_clan_reference, get_war_trophies
from dev.fake_game_api.population import Clan, list_players, list_rivals
from dev.fake_game_api.samples import WarPhase
from dev.fake_game_api.timeline import Timeline
from dev.fake_game_api.war_days import (
    WarDay,
    generate_traits,
    simulate_current_day,
    simulate_past_day,
)
from dev.simulator.payloads import Payload, format_time

DAYS_PER_WEEK = 7
FIRST_WAR_DAY = 3
WEEKS_PER_SEASON = 4
COLOSSEUM_SECTION = WEEKS_PER_SEASON - 1
SEASON_ID = 139
LOGGED_WEEK_COUNT = 10
FINISH_LINE = 10_000
FAME_BY_RANK = np.array([3_420, 2_160, 1_300, 840, 580])
TROPHY_CHANGE_BY_RANK = [20, 10, -5, -10, -20]
WEEK_END_TIME = time(9, 51, tzinfo=UTC)
UNFINISHED_TIME = "19691231T235959.000Z"
# The week of the season, the day of the week, and the share of the day's decks played.
POSITION_BY_PHASE = {
    WarPhase.LIVE_WAR_DAY: (1, 5, 0.7),
    WarPhase.WAR_DAY: (1, 4, 1.0),
    WarPhase.TRAINING: (1, 1, 0.3),
    WarPhase.COLOSSEUM: (COLOSSEUM_SECTION, 5, 0.8),
    WarPhase.FINISHED: (2, 6, 0.25),
    WarPhase.MATCHMAKING: (0, 0, 0.0),
}
LIVE_DAY_DURATION = timedelta(hours=2)


def build_current_race(clan: Clan, timeline: Timeline) -> Payload:
    if clan.phase is WarPhase.MATCHMAKING:
        return {"periodIndex": 0, "sectionIndex": 0, "state": "matchmaking"}
    section, day, progress = POSITION_BY_PHASE[clan.phase]
    anchor_index, anchor = timeline.get_latest_past_anchor()
    if clan.phase is WarPhase.LIVE_WAR_DAY:
        # Each anchor starts another war day. Attacks are most frequent just after it.
        day = FIRST_WAR_DAY + (day - FIRST_WAR_DAY + anchor_index) % 3
        progress += (1 - progress) * min(1, (timeline.now - anchor) / LIVE_DAY_DURATION) ** 0.7

    week = SEASON_ID * WEEKS_PER_SEASON + section
    clans = [clan, *list_rivals(clan)]
    past_days = [
        [simulate_past_day(entrant, week=week, day=past) for past in range(FIRST_WAR_DAY, day)]
        for entrant in clans
    ]
    is_training, is_colosseum = day < FIRST_WAR_DAY, clan.phase is WarPhase.COLOSSEUM
    boat_fame = _calculate_boat_fame(past_days)
    entries = []
    for position, (entrant, days, fame) in enumerate(zip(clans, past_days, boat_fame, strict=True)):
        entrant_progress = progress * (1 - 0.04 * position)
        today = simulate_current_day(entrant, week=week, day=day, progress=entrant_progress)
        has_finished = fame >= FINISH_LINE and not is_colosseum
        is_scored = not is_training and not has_finished
        entry = _build_entry(entrant, [*days, today] if is_scored else days, today=today)
        if not is_colosseum:
            entry.update(fame=fame, periodPoints=int(today.medals.sum()) * is_scored)
        if has_finished:
            entry["finishTime"] = format_time(anchor - timedelta(hours=5))
        entries.append(entry)
    return {
        "state": "full",
        "clan": entries[0],
        "clans": sorted(entries, key=lambda entry: entry["tag"]),
        "sectionIndex": section,
        "periodIndex": section * DAYS_PER_WEEK + day,
        "periodType": "training" if is_training else "colosseum" if is_colosseum else "warDay",
    }


def build_race_log(clan: Clan, timeline: Timeline) -> list[Payload]:
    if clan.phase is WarPhase.NO_RACE:
        return []
    current_week = SEASON_ID * WEEKS_PER_SEASON + POSITION_BY_PHASE[clan.phase][0]
    yesterday = timeline.now.date() - timedelta(days=1)
    last_week_end = datetime.combine(yesterday - timedelta(yesterday.weekday()), WEEK_END_TIME)
    return [
        _build_past_race(
            clan,
            current_week - weeks_ago,
            weeks_ago,
            last_week_end - timedelta(weeks=weeks_ago - 1),
        )
        for weeks_ago in range(1, LOGGED_WEEK_COUNT + 1)
    ]


def _build_past_race(clan: Clan, week: int, weeks_ago: int, end: datetime) -> Payload:
    season_id, section = divmod(week, WEEKS_PER_SEASON)
    clans = [clan, *list_rivals(clan)]
    days_by_clan = [
        [
            simulate_past_day(entrant, week=week, day=day, weeks_ago=weeks_ago)
            for day in range(FIRST_WAR_DAY, DAYS_PER_WEEK)
        ]
        for entrant in clans
    ]
    entries = []
    for entrant, days, fame in zip(
        clans, days_by_clan, _calculate_boat_fame(days_by_clan), strict=True
    ):
        entry = _build_entry(entrant, days, weeks_ago=weeks_ago) | {"finishTime": UNFINISHED_TIME}
        if section != COLOSSEUM_SECTION:
            entry["fame"] = min(fame, FINISH_LINE)
            if fame >= FINISH_LINE:
                entry["finishTime"] = format_time(end)
        entries.append(entry)
    entries.sort(key=lambda entry: entry["fame"], reverse=True)
    return {
        "seasonId": season_id,
        "sectionIndex": section,
        "createdDate": format_time(end),
        "standings": [
            {"rank": index + 1, "trophyChange": TROPHY_CHANGE_BY_RANK[index], "clan": entry}
            for index, entry in enumerate(entries)
        ],
    }


def _calculate_boat_fame(days_by_clan: list[list[WarDay]]) -> list[int]:
    medals = np.array([[day.medals.sum() for day in days] for days in days_by_clan])
    daily_ranks = (-medals).argsort(axis=0).argsort(axis=0)
    fame: list[int] = FAME_BY_RANK[daily_ranks].sum(axis=1).tolist()
    return fame


def _build_entry(
    clan: Clan, scored_days: list[WarDay], *, today: WarDay | None = None, weeks_ago: int = 0
) -> Payload:
    """`fame` is the sum of the members' medals, as in a Colosseum week."""
    tenure_weeks = generate_traits(clan).tenure_weeks
    participants: list[Payload] = [
        {
            "tag": player.tag,
            "name": player.name,
            "fame": sum(int(day.medals[player.slot]) for day in scored_days),
            "repairPoints": 0,
            "boatAttacks": 0,
            "decksUsed": sum(int(day.decks[player.slot]) for day in scored_days),
            "decksUsedToday": int(today.decks[player.slot]) if today else 0,
        }
        for player in list_players(clan, include_former=True)
        if tenure_weeks[player.slot] >= weeks_ago
    ]
    return build_clan_reference(clan) | {
        "fame": sum(participant["fame"] for participant in participants),
        "repairPoints": 0,
        "participants": participants,
        "periodPoints": 0,
        "clanScore": get_war_trophies(clan),
    }
