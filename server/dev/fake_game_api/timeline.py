"""The reference times that keep the fake game API's battles recent and stable between polls.

An anchor is the time at which a scripted session has just been played. Follow-up battles keep that
session open for two hours. The next request then adds an anchor. Anchors are stored in Redis, so
a restart does not move battles that the server or the app has already recorded.
"""

from bisect import bisect_right
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

from redis import Redis

from deckhand.settings import Settings

BATTLE_INTERVAL = timedelta(minutes=4)
FOLLOW_UP_INTERVAL = timedelta(minutes=24)
MAX_SESSION_BATTLES = 8
MAX_FOLLOW_UPS = 4
# The app starts a new session after a gap of more than 30 minutes.
SESSION_GAP = timedelta(minutes=31)
ANCHOR_LIFETIME = MAX_FOLLOW_UPS * FOLLOW_UP_INTERVAL + SESSION_GAP
MIN_ANCHOR_INTERVAL = ANCHOR_LIFETIME + MAX_SESSION_BATTLES * BATTLE_INTERVAL


@dataclass(frozen=True)
class Timeline:
    now: datetime
    # Ascending. The last one is in the future while its session is still being played.
    anchors: tuple[datetime, ...]

    def get_latest_past_anchor(self) -> tuple[int, datetime]:
        """Return the index and value of the newest anchor that is not after `now`."""
        index = max(0, bisect_right(self.anchors, self.now) - 1)
        return index, self.anchors[index]


class TimelineStore:
    def __init__(self, settings: Settings) -> None:
        self._redis_url = settings.redis_url
        self._key = f"{settings.redis_prefix}fake-game-api:anchors"
        with Redis.from_url(self._redis_url) as redis:
            timestamps = redis.lrange(self._key, 0, -1)
        self._anchors = [datetime.fromtimestamp(int(timestamp), UTC) for timestamp in timestamps]

    def get_timeline(self) -> Timeline:
        now = datetime.now(UTC).replace(microsecond=0)
        if not self._anchors:
            self._add_anchor(now)
        elif now >= self._anchors[-1] + ANCHOR_LIFETIME:
            self._add_anchor(max(now, self._anchors[-1] + MIN_ANCHOR_INTERVAL))
        return Timeline(now, tuple(self._anchors))

    def _add_anchor(self, anchor: datetime) -> None:
        with Redis.from_url(self._redis_url) as redis:
            redis.rpush(self._key, int(anchor.timestamp()))
        self._anchors.append(anchor)
