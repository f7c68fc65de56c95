"""`GET /clans/{tag}`, and the player and clan references that other responses embed."""

from datetime import timedelta

import numpy as np

from deckhand.cards.arenas import get_arena
from dev.fake_game_api.population import TIER_COUNT, Clan, Player, list_players
from dev.fake_game_api.timeline import Timeline
from dev.simulator.payloads import Payload, format_time

FIRST_BADGE_ID = 16000000
BADGE_COUNT = 170
LAST_SLOT_BY_ROLE = {"leader": 0, "coLeader": 4, "elder": 16}


def build_clan_reference(clan: Clan) -> Payload:
    badge_id = FIRST_BADGE_ID + clan.index % BADGE_COUNT
    return {"tag": clan.tag, "name": clan.name, "badgeId": badge_id}


def build_identity(player: Player) -> Payload:
    clan_field = {"clan": build_clan_reference(player.clan)} if player.clan else {}
    return {"tag": player.tag, "name": player.name, **clan_field}


def build_arena(trophies: int) -> Payload:
    arena = get_arena(trophies)
    return {"id": arena.id, "name": arena.name}


def get_role(player: Player) -> str:
    roles = (role for role, last_slot in LAST_SLOT_BY_ROLE.items() if player.slot <= last_slot)
    return next(roles, "member")


def get_war_trophies(clan: Clan) -> int:
    return 25 * (clan.index % TIER_COUNT) + clan.index % 97


def build_clan_summary(clan: Clan) -> Payload:
    return build_clan_reference(clan) | {
        "type": "open",
        "clanScore": 10 * list_players(clan)[clan.member_count // 2].trophies,
        "clanWarTrophies": get_war_trophies(clan),
        "members": clan.member_count,
    }


def build_clan(clan: Clan, timeline: Timeline) -> Payload:
    return build_clan_summary(clan) | {
        "description": "",
        "memberList": build_roster(clan, timeline),
    }


def build_roster(clan: Clan, timeline: Timeline) -> list[Payload]:
    members = sorted(list_players(clan), key=lambda member: -member.trophies)
    idle_minutes = np.random.default_rng(clan.index).lognormal(5, 1.5, clan.member_count).round()
    _, anchor = timeline.get_latest_past_anchor()
    return [
        {
            "tag": member.tag,
            "name": member.name,
            "role": get_role(member),
            "lastSeen": format_time(
                anchor - timedelta(minutes=0 if member.sample else idle_minutes[member.slot])
            ),
            "expLevel": 0,
            "trophies": member.trophies,
            "arena": build_arena(member.trophies),
            "clanRank": rank,
        }
        for rank, member in enumerate(members, start=1)
    ]
