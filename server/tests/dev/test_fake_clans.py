from datetime import timedelta

import pytest

from deckhand.game_api.clan_payloads import CurrentRace, GameClan, PastRace
from dev.fake_game_api.samples import SAMPLE_PLAYERS, WarPhase

PLAYER_BY_PHASE = {sample.clan.phase: sample for sample in SAMPLE_PLAYERS if sample.clan}


def get_clan_path(phase):
    return f"/clans/{PLAYER_BY_PHASE[phase].clan.tag}"


@pytest.fixture
def fetch_race(fetch_json):
    async def fetch(phase):
        payload = await fetch_json(f"{get_clan_path(phase)}/currentriverrace")
        return CurrentRace.model_validate(payload)

    return fetch


@pytest.fixture
def fetch_member_tags(fetch_json):
    async def fetch(phase):
        clan = GameClan.model_validate(await fetch_json(get_clan_path(phase)))
        return {member.tag for member in clan.member_list}

    return fetch


def list_decks_today(race):
    return [participant.decks_used_today for participant in race.clan.participants]


@pytest.mark.parametrize("phase", list(WarPhase))
async def test_each_phase_has_a_clan_with_its_sample_player(fetch_member_tags, phase):
    assert PLAYER_BY_PHASE[phase].tag in await fetch_member_tags(phase)


async def test_members_profiles_name_the_clan(fetch_json, fetch_member_tags):
    profiles = [
        await fetch_json(f"/players/{tag}") for tag in await fetch_member_tags(WarPhase.WAR_DAY)
    ]

    assert {profile["clan"]["name"] for profile in profiles} == {"River Rats"}


async def test_war_day_has_two_members_without_an_attack(fetch_race, fetch_member_tags):
    participants = (await fetch_race(WarPhase.WAR_DAY)).clan.participants

    attacker_tags = {row.tag for row in participants if row.decks_used_today}

    assert len(await fetch_member_tags(WarPhase.WAR_DAY) - attacker_tags) == 2


async def test_one_former_member_attacked_today(fetch_race, fetch_member_tags):
    participants = (await fetch_race(WarPhase.WAR_DAY)).clan.participants

    attacker_tags = {row.tag for row in participants if row.decks_used_today}

    assert len(attacker_tags - await fetch_member_tags(WarPhase.WAR_DAY)) == 1


async def test_live_attacks_arrive_within_a_minute_and_are_never_undone(fetch_race, clock):
    earlier_decks = list_decks_today(await fetch_race(WarPhase.LIVE_WAR_DAY))
    clock.shift(timedelta(minutes=1))

    later_decks = list_decks_today(await fetch_race(WarPhase.LIVE_WAR_DAY))

    assert sum(later_decks) > sum(earlier_decks)
    assert all(later >= earlier for earlier, later in zip(earlier_decks, later_decks, strict=True))


async def test_live_race_changes_day_with_a_new_anchor(fetch_race, clock):
    period_index = (await fetch_race(WarPhase.LIVE_WAR_DAY)).period_index

    clock.shift(timedelta(hours=10))

    assert (await fetch_race(WarPhase.LIVE_WAR_DAY)).period_index != period_index


async def test_training_decks_earn_no_medals(fetch_race):
    race = await fetch_race(WarPhase.TRAINING)

    assert (race.period_type, race.clan.period_points) == ("training", 0)
    assert any(list_decks_today(race))
    assert not any(row.fame or row.decks_used for row in race.clan.participants)


async def test_colosseum_fame_is_the_sum_of_medals(fetch_race):
    race = await fetch_race(WarPhase.COLOSSEUM)

    assert race.period_type == "colosseum"
    assert race.clan.fame == sum(row.fame for row in race.clan.participants) > 0


async def test_only_the_finished_clan_has_a_finish_time(fetch_race):
    race = await fetch_race(WarPhase.FINISHED)

    assert [clan.tag for clan in race.clans if clan.finish_time] == [race.clan.tag]


async def test_matchmaking_has_no_clans(fetch_race):
    race = await fetch_race(WarPhase.MATCHMAKING)

    assert (race.state, race.clans) == ("matchmaking", [])


async def test_clan_without_a_race_gives_404(fake_api):
    path = get_clan_path(WarPhase.NO_RACE).replace("#", "%23")

    assert (await fake_api.get(f"{path}/currentriverrace")).status_code == 404


async def test_race_log_has_ten_weeks_and_members_who_joined_during_them(fetch_json):
    log = await fetch_json(f"{get_clan_path(WarPhase.WAR_DAY)}/riverracelog")

    participant_counts = [
        len(standing.clan.participants)
        for race in map(PastRace.model_validate, log["items"])
        for standing in race.standings
        if standing.clan.name == "River Rats"
    ]

    assert len(participant_counts) == 10
    assert participant_counts[0] > participant_counts[-1]


async def test_clan_search_finds_resolvable_clans_above_the_score(fake_api, fetch_json):
    response = await fake_api.get("/clans", params={"minScore": 60_000, "limit": 3})

    clans = [await fetch_json(f"/clans/{item['tag']}") for item in response.json()["items"]]

    assert [clan["clanScore"] >= 60_000 for clan in clans] == [True] * 3
