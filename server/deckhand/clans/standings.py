"""Ranks a race's clans and projects their medals."""

from collections.abc import Collection

from deckhand.clans.schemas import WarStanding
from deckhand.clans.war_days import DECKS_PER_DAY, MAX_DAILY_ATTACKERS
from deckhand.game_api.clan_payloads import CurrentRace, RaceClan

MIN_PROJECTION_DECKS = 16
PROJECTION_STEP_MEDALS = 50


def build_standings(
    race: CurrentRace, *, clan_tag: str, member_tags: Collection[str]
) -> list[WarStanding]:
    """`member_tags` is the roster of `clan_tag`. A rival's participants stand in for its roster."""
    ranked_clans = sorted(race.clans, key=_get_rank_key)
    rank_keys = [_get_rank_key(clan) for clan in ranked_clans]
    return [
        _build_standing(
            clan,
            period_type=race.period_type,
            # Tied clans share a rank.
            rank=rank_keys.index(_get_rank_key(clan)) + 1,
            member_tags=member_tags
            if clan.tag == clan_tag
            else [participant.tag for participant in clan.participants],
        )
        for clan in ranked_clans
    ]


def count_free_attacker_slots(clan: RaceClan) -> int:
    """Former members who attacked today keep their slot."""
    attacker_count = sum(participant.decks_used_today > 0 for participant in clan.participants)
    return max(0, MAX_DAILY_ATTACKERS - attacker_count)


def _get_rank_key(clan: RaceClan) -> tuple[float, int, int]:
    finish_timestamp = clan.finish_time.timestamp() if clan.finish_time else float("inf")
    return finish_timestamp, -clan.fame, -clan.period_points


def _build_standing(
    clan: RaceClan, *, period_type: str | None, rank: int, member_tags: Collection[str]
) -> WarStanding:
    is_colosseum = period_type == "colosseum"
    has_finished = clan.finish_time is not None and not is_colosseum
    is_scoring = period_type != "training" and not has_finished
    medals = clan.fame if is_colosseum else clan.period_points
    decks_left = _count_decks_left(clan, member_tags) if is_scoring else 0
    return WarStanding(
        clan_tag=clan.tag,
        name=clan.name,
        rank=rank,
        fame=clan.fame,
        medals=medals,
        decks_used_today=sum(participant.decks_used_today for participant in clan.participants),
        decks_left_today=decks_left,
        projected_medals=_project_medals(clan, medals, decks_left) if is_scoring else None,
        has_finished=has_finished,
    )


def _count_decks_left(clan: RaceClan, member_tags: Collection[str]) -> int:
    decks_by_tag = {player.tag: player.decks_used_today for player in clan.participants}
    used_decks = [decks_by_tag.get(tag, 0) for tag in member_tags]
    new_attacker_count = min(used_decks.count(0), count_free_attacker_slots(clan))
    return DECKS_PER_DAY * new_attacker_count + sum(
        DECKS_PER_DAY - count for count in used_decks if 0 < count < DECKS_PER_DAY
    )


def _project_medals(clan: RaceClan, medals: int, decks_left: int) -> int | None:
    week_decks = sum(participant.decks_used for participant in clan.participants)
    if week_decks < MIN_PROJECTION_DECKS:
        return None
    week_medals = sum(participant.fame for participant in clan.participants)
    expected_gain = decks_left * week_medals / week_decks
    return medals + round(expected_gain / PROJECTION_STEP_MEDALS) * PROJECTION_STEP_MEDALS
