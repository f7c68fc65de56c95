"""The named players and clans. `e2e/support/samplePlayers.ts` lists the same tags."""

from dataclasses import dataclass
from datetime import timedelta
from enum import Enum, auto


class WarPhase(Enum):
    LIVE_WAR_DAY = auto()
    WAR_DAY = auto()
    TRAINING = auto()
    COLOSSEUM = auto()
    FINISHED = auto()
    MATCHMAKING = auto()
    NO_RACE = auto()


@dataclass(frozen=True)
class BattleScript:
    """Sessions, oldest battle first, as `W`, `L`, or either with a kind, such as `duel:W`."""

    earlier_sessions: tuple[str, ...] = ()
    session: str = ""
    # Played one at a time after `session`. They keep it open without changing its tilt state.
    follow_ups: str = ""
    default_kind: str = "ladder"
    # Shifts every battle into the past.
    age: timedelta = timedelta()


@dataclass(frozen=True)
class SampleClan:
    tag: str
    name: str
    phase: WarPhase


@dataclass(frozen=True)
class SamplePlayer:
    tag: str
    name: str
    trophies: int
    deck: str
    script: BattleScript
    clan: SampleClan | None


HOG_CYCLE = "Cannon, Skeletons, Hog Rider, Musketeer, Ice Golem, Ice Spirit, Fireball, The Log"
GOLEM = "Elite Barbarians, Zap, Golem, Night Witch, Bomber, Mini P.E.K.K.A, Phoenix, Arrows"
STARTER = "Knight, Archers, Giant, Minions, Musketeer, Mini P.E.K.K.A, Fireball, Arrows"
GRAVEYARD = "Furnace, Knight, Graveyard, Goblin Hut, Ice Wizard, Skeletons, Poison, The Log"
X_BOW = "Tesla, Archers, X-Bow, Knight, Skeletons, Electro Spirit, Fireball, The Log"
MINER = "Musketeer, Skeletons, Miner, Balloon, Ice Golem, Bomb Tower, Giant Snowball, The Log"
LOG_BAIT = (
    "Goblin Barrel, Princess, Knight, Goblin Gang, Ice Spirit, Inferno Tower, Rocket, The Log"
)
LAVALOON = "Zap, Inferno Dragon, Lava Hound, Balloon, Barbarians, Miner, Skeleton Dragons, Arrows"

CLAN_SESSIONS = (
    "W L W W classic:W L L",
    "W 2v2:W event:L W W L L L",
    "duel:W war:L boat:W W L W W",
)
SOLO_SESSIONS = ("L W W L W L L", "W W classic:L 2v2:W L W L L", "W L event:W W L W W")

SAMPLE_PLAYERS = [
    SamplePlayer(
        "#2YLQ9GRC",
        "Captain Hog",
        8_640,
        HOG_CYCLE,
        BattleScript(CLAN_SESSIONS, "W L W L W W W W", "W W W W"),
        SampleClan("#LQ2G9RYU", "Salty Barrels", WarPhase.LIVE_WAR_DAY),
    ),
    SamplePlayer(
        "#8CUV2PJL",
        "Golem Greta",
        6_210,
        GOLEM,
        BattleScript(CLAN_SESSIONS, "W W L W W L L L", "L L L L"),
        SampleClan("#C8PJ0VL2", "River Rats", WarPhase.WAR_DAY),
    ),
    SamplePlayer(
        "#9LL0QP2Y",
        "Tiny Tim",
        740,
        STARTER,
        BattleScript((), "W L W", "W L W W"),
        SampleClan("#Y0JC9U8L", "Fresh Recruits", WarPhase.NO_RACE),
    ),
    SamplePlayer(
        "#QJ8V2CRP",
        "Nova⚡",
        14_000,
        GRAVEYARD,
        BattleScript(CLAN_SESSIONS, "W W L W L W W", "W L W W", default_kind="ranked"),
        SampleClan("#V2RL8CG9", "Crown Chasers", WarPhase.COLOSSEUM),
    ),
    SamplePlayer(
        "#PQ28YJ0G",
        "Sleepy Knight",
        5_320,
        X_BOW,
        BattleScript(),
        SampleClan("#P9GV2LJ0", "Night Owls", WarPhase.MATCHMAKING),
    ),
    SamplePlayer(
        "#YG9R8LUC",
        "Lone Miner",
        7_480,
        MINER,
        BattleScript(SOLO_SESSIONS, "W L W W L W", age=timedelta(hours=3)),
        None,
    ),
    SamplePlayer(
        "#G0RC82VQ",
        "Log Lady",
        9_870,
        LOG_BAIT,
        BattleScript(CLAN_SESSIONS, "W L W W W L L", "W W L L"),
        SampleClan("#J9YU2Q8R", "Log Rollers", WarPhase.TRAINING),
    ),
    SamplePlayer(
        "#RU92JYP8",
        "Balloon Baron",
        11_530,
        LAVALOON,
        BattleScript(CLAN_SESSIONS, "duel:L boat:W 2v2:W event:W W L W", "L W W W"),
        SampleClan("#U8Q0PYC2", "Full Sail", WarPhase.FINISHED),
    ),
]
