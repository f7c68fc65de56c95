"""Joins a clan's roster with its current race."""

from deckhand.clans.schemas import WarParticipant, WarPhase, WarPlayer, WarStatus
from deckhand.clans.standings import build_standings, count_free_attacker_slots
from deckhand.clans.war_days import DECKS_PER_DAY, describe_day
from deckhand.game_api.clan_payloads import CurrentRace, GameClan, GameClanMember, RaceParticipant
from deckhand.game_api.fetcher import Fetched

SCORING_PHASES = {WarPhase.WAR_DAY, WarPhase.COLOSSEUM}


def build_war_status(clan: Fetched[GameClan], race: Fetched[CurrentRace] | None) -> WarStatus:
    """`race` is `None` for a clan without one."""
    status = WarStatus(
        clan_tag=clan.value.tag,
        clan_name=clan.value.name,
        phase=_get_phase(race.value) if race else WarPhase.NO_RACE,
        fetched_at=(race or clan).fetched_at,
        is_stale=clan.is_stale or (race is not None and race.is_stale),
    )
    if race is None or race.value.clan is None:
        return status

    row_by_tag = {row.tag: row for row in race.value.clan.participants}
    member_tags = {member.tag for member in clan.value.member_list}
    status.period_index = race.value.period_index
    status.day = describe_day(race.value.period_index, fetched_at=race.fetched_at)
    status.standings = build_standings(
        race.value, clan_tag=status.clan_tag, member_tags=member_tags
    )
    status.is_attacker_limit_reached = count_free_attacker_slots(race.value.clan) == 0
    status.participants = sorted(
        (
            _build_participant(member, row_by_tag.get(member.tag), status)
            for member in clan.value.member_list
        ),
        key=lambda participant: (participant.decks_used_today, participant.name.casefold()),
    )
    status.former_participants = [
        WarPlayer.model_validate(row, from_attributes=True)
        for row in row_by_tag.values()
        if row.tag not in member_tags and (row.decks_used or row.decks_used_today)
    ]
    return status


def _get_phase(race: CurrentRace) -> WarPhase:
    if race.clan is None:
        return WarPhase.MATCHMAKING
    if race.period_type == "training":
        return WarPhase.TRAINING
    if race.period_type == "colosseum":
        return WarPhase.COLOSSEUM
    return WarPhase.FINISHED if race.clan.finish_time else WarPhase.WAR_DAY


def _build_participant(
    member: GameClanMember, row: RaceParticipant | None, status: WarStatus
) -> WarParticipant:
    decks_used_today = min(row.decks_used_today, DECKS_PER_DAY) if row else 0
    has_attacker_slot = decks_used_today > 0 or not status.is_attacker_limit_reached
    can_score = status.phase in SCORING_PHASES and has_attacker_slot
    return WarParticipant(
        tag=member.tag,
        name=member.name,
        role=member.role,
        last_seen=member.last_seen,
        fame=row.fame if row else 0,
        decks_used=row.decks_used if row else 0,
        decks_used_today=decks_used_today,
        decks_owed=DECKS_PER_DAY - decks_used_today if can_score else 0,
    )
