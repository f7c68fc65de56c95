"""Turns simulated battles into battle-log JSON, as the game API would send it."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from functools import cache

import numpy as np
from pydantic_core import to_json

from deckhand.battles.modes import META_MODES, MetaMode
from dev.simulator.battles import BattleBatch, simulate_battles
from dev.simulator.payloads import Payload, build_battle, build_participants
from dev.simulator.tags import encode_tag

PLAYER_COUNT = 20_000
BATTLES_PER_LOG = 2_000
# Ladder needs the most battles, because only the log owner's side counts in its statistics.
BATTLE_SHARE_BY_MODE = {MetaMode.LADDER: 0.53, MetaMode.RANKED: 0.235, MetaMode.CLASSIC: 0.235}
MUTATED_SHARE_BY_MODE = {MetaMode.LADDER: 0.28, MetaMode.RANKED: 0.18, MetaMode.CLASSIC: 0.18}


@dataclass(frozen=True)
class SimulationJob:
    """`battle_count` battles from `start` to `end`. Equal jobs give equal battles."""

    start: datetime
    end: datetime
    battle_count: int
    # Overrides `MUTATED_SHARE_BY_MODE`.
    mutated_share: float | None = None
    # Icon URLs are half of a real log's bytes, and the import ignores them.
    has_icons: bool = False


def generate_logs(job: SimulationJob, *, log_size: int = BATTLES_PER_LOG) -> Iterator[bytes]:
    """Yield JSON arrays of up to `log_size` battles; only one is in memory at a time."""
    for mode, battle_share in BATTLE_SHARE_BY_MODE.items():
        generator = np.random.default_rng([int(job.start.timestamp()), META_MODES.index(mode)])
        mode_count = round(job.battle_count * battle_share)
        for first_index in range(0, mode_count, log_size):
            batch = simulate_battles(
                generator,
                mode=mode,
                day=job.start.date(),
                count=min(log_size, mode_count - first_index),
                mutated_share=job.mutated_share or MUTATED_SHARE_BY_MODE[mode],
            )
            yield to_json(_build_log(generator, batch, job))


def _build_log(
    generator: np.random.Generator, batch: BattleBatch, job: SimulationJob
) -> list[Payload]:
    count = len(batch.trophies)
    owner_indexes = generator.integers(PLAYER_COUNT, size=count)
    opponent_indexes = (owner_indexes + generator.integers(1, PLAYER_COUNT, count)) % PLAYER_COUNT
    owners = build_participants(batch.owners, batch.opponents, has_icons=job.has_icons)
    opponents = build_participants(batch.opponents, batch.owners, has_icons=job.has_icons)
    for participants, indexes in ((owners, owner_indexes), (opponents, opponent_indexes)):
        for participant, index, trophies in zip(
            participants, indexes.tolist(), batch.trophies.tolist(), strict=True
        ):
            participant.update(_build_identity(index))
            if batch.mode is MetaMode.LADDER:
                participant["startingTrophies"] = trophies
    duration = job.end - job.start
    return [
        build_battle(batch.mode, job.start + duration * fraction, [owner], [opponent])
        for fraction, owner, opponent in zip(
            generator.random(count).tolist(), owners, opponents, strict=True
        )
    ]


@cache
def _build_identity(index: int) -> Payload:
    return {"tag": encode_tag(index), "name": f"Player {index}"}
