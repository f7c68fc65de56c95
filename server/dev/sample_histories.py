"""Records three earlier weeks for some sample players, with patterns for the coach to find."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta

import numpy as np
from pydantic_core import to_json

from deckhand.game_api.battle_conversion import parse_battle_log
from deckhand.players.history import LINKED_RETENTION
from deckhand.players.history_queries import insert_new_battles, load_battles, upsert_player
from deckhand.resources import Resources
from dev.fake_game_api.battle_logs import build_log_entry
from dev.fake_game_api.population import PLAYER_INDEX_BY_TAG, Player, get_player
from dev.fake_game_api.schedule import TROPHY_CHANGE_BY_RESULT, ScheduledBattle, schedule_battles
from dev.fake_game_api.timeline import BATTLE_INTERVAL, Timeline
from dev.simulator.payloads import Payload

SESSION_COUNT = 18
SESSION_INTERVAL = timedelta(hours=23)
# Above the scripted sessions' indexes, which also seed the opponents.
FIRST_SESSION_INDEX = 100_000
WIN_PROBABILITY = 0.64
WEAK_WIN_PROBABILITY = 0.15
LATE_BATTLE_INDEX = 6
LATE_LEAK_FACTOR = 2.5


@dataclass(frozen=True)
class Pattern:
    """The player rarely beats `weak_card`, or after `tilt_streak` losses in a row."""

    weak_card: str
    # Chosen so that no chance pattern outweighs the planted ones.
    seed: int
    tilt_streak: int | None = None
    has_late_leak: bool = False


PATTERN_BY_TAG = {
    "#2YLQ9GRC": Pattern("Goblin Barrel", seed=3, has_late_leak=True),
    "#8CUV2PJL": Pattern("Royal Hogs", seed=2, tilt_streak=2),
}


async def record_sample_histories(resources: Resources) -> None:
    """Skip a player who already has stored battles."""
    now = datetime.now(UTC).replace(microsecond=0)
    async with resources.session_factory.begin() as session:
        for tag, pattern in PATTERN_BY_TAG.items():
            if await load_battles(session, tag, limit=1):
                continue
            entries = list(generate_history(get_player(PLAYER_INDEX_BY_TAG[tag]), pattern, now))
            await upsert_player(
                session,
                tag,
                fetched_at=now,
                expires_at=now + LINKED_RETENTION,
                poll_until=None,
                next_poll_at=now,
            )
            battles = parse_battle_log(to_json(entries), player_tag=tag)
            await insert_new_battles(session, tag, battles)


def generate_history(player: Player, pattern: Pattern, now: datetime) -> Iterator[Payload]:
    """Yield log entries, newest first, that lead up to the player's scripted battles."""
    first_scripted = schedule_battles(player, Timeline(now, (now,)))[-1]
    generator = np.random.default_rng([player.index, pattern.seed])
    trophies = first_scripted.starting_trophies
    for age in range(1, SESSION_COUNT + 1):
        first_battle = replace(
            first_scripted,
            time=first_scripted.time - SESSION_INTERVAL * age,
            session_index=FIRST_SESSION_INDEX + age,
            starting_trophies=trophies,
        )
        for entry in reversed(list(_play_session(generator, player, pattern, first_battle))):
            trophies -= entry["team"][0]["trophyChange"]
            entry["team"][0]["startingTrophies"] = trophies
            yield entry


def _play_session(
    generator: np.random.Generator, player: Player, pattern: Pattern, first_battle: ScheduledBattle
) -> Iterator[Payload]:
    loss_streak = 0
    for index in range(generator.integers(5, 13)):
        is_tilted = pattern.tilt_streak is not None and loss_streak >= pattern.tilt_streak
        is_win = generator.random() < (WEAK_WIN_PROBABILITY if is_tilted else WIN_PROBABILITY)
        battle = replace(
            first_battle,
            time=first_battle.time + BATTLE_INTERVAL * index,
            index=index,
            is_win=is_win,
            trophy_change=TROPHY_CHANGE_BY_RESULT["W" if is_win else "L"],
        )
        # Unwrapped, since the caller edits the entry and the cache would share it.
        entry = build_log_entry.__wrapped__(player, battle)
        opposing_names = {card["name"] for card in entry["opponent"][0]["cards"]}
        is_exception = generator.random() < WEAK_WIN_PROBABILITY
        if is_win and pattern.weak_card in opposing_names and not is_exception:
            continue
        if pattern.has_late_leak and index >= LATE_BATTLE_INDEX:
            entry["team"][0]["elixirLeaked"] *= LATE_LEAK_FACTOR
        loss_streak = 0 if is_win else loss_streak + 1
        yield entry
