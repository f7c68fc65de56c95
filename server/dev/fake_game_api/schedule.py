"""Expands a player's battle script into times, results and trophies."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta

import numpy as np

from dev.fake_game_api.population import Player, clamp_trophies
from dev.fake_game_api.samples import BattleScript
from dev.fake_game_api.timeline import BATTLE_INTERVAL, FOLLOW_UP_INTERVAL, Timeline

LOG_LENGTH = 30
# Enough sessions to fill a log of `LOG_LENGTH` battles.
RECENT_SESSION_COUNT = 6
EARLIER_SESSION_AGES = (timedelta(hours=50), timedelta(hours=26), timedelta(hours=5))
TROPHY_CHANGE_BY_RESULT = {"W": 30, "L": -28}


@dataclass(frozen=True)
class ScheduledBattle:
    time: datetime
    # Sessions count from the oldest; `index` is the position within the session.
    session_index: int
    index: int
    kind: str
    is_win: bool
    starting_trophies: int
    trophy_change: int


def schedule_battles(player: Player, timeline: Timeline) -> list[ScheduledBattle]:
    """Return the battles in the player's log, newest first."""
    script = player.sample.script if player.sample else _generate_script(player)
    trophies = player.trophies - _sum_trophy_changes(
        " ".join([*script.earlier_sessions, script.session]), script
    )
    battles: list[ScheduledBattle] = []
    for index, session in enumerate(script.earlier_sessions):
        end = timeline.anchors[0] - EARLIER_SESSION_AGES[index]
        battles += _schedule_session(script, index, session, "", end, trophies)
        trophies += _sum_trophy_changes(session, script)
    anchors = list(enumerate(timeline.anchors, start=len(EARLIER_SESSION_AGES)))
    for index, anchor in anchors[-RECENT_SESSION_COUNT:]:
        battles += _schedule_session(
            script, index, script.session, script.follow_ups, anchor, trophies
        )
    return [battle for battle in reversed(battles) if battle.time <= timeline.now][:LOG_LENGTH]


def _schedule_session(
    script: BattleScript,
    session_index: int,
    session: str,
    follow_ups: str,
    anchor: datetime,
    trophies: int,
) -> Iterator[ScheduledBattle]:
    offsets = [
        *(BATTLE_INTERVAL * index for index in range(-len(session.split()), 0)),
        *(FOLLOW_UP_INTERVAL * (index + 1) for index in range(len(follow_ups.split()))),
    ]
    entries = f"{session} {follow_ups}".split()
    for index, (offset, entry) in enumerate(zip(offsets, entries, strict=True)):
        kind, _, result = entry.rpartition(":")
        change = _sum_trophy_changes(entry, script)
        yield ScheduledBattle(
            time=anchor + offset - script.age,
            session_index=session_index,
            index=index,
            kind=kind or script.default_kind,
            is_win=result == "W",
            starting_trophies=clamp_trophies(trophies),
            trophy_change=clamp_trophies(trophies + change) - clamp_trophies(trophies),
        )
        trophies += change


def _sum_trophy_changes(session: str, script: BattleScript) -> int:
    if script.default_kind != "ladder":
        return 0
    return sum(TROPHY_CHANGE_BY_RESULT.get(entry, 0) for entry in session.split())


def _generate_script(player: Player) -> BattleScript:
    generator = np.random.default_rng(player.index)
    *earlier_sessions, session = (
        " ".join(generator.choice(["W", "L"], generator.integers(6, 9), p=[0.54, 0.46]))
        for _ in range(len(EARLIER_SESSION_AGES) + 1)
    )
    age = timedelta(seconds=int(generator.exponential(timedelta(hours=8).total_seconds())))
    return BattleScript(tuple(earlier_sessions), session, age=age)
