from datetime import UTC, datetime

import time_machine

from deckhand.crawler.seeds import find_seed_players
from deckhand.game_api.client import create_background_game_api
from tests.game_api.factories import (
    CLAN_TAG,
    format_game_time,
    make_clan,
    make_clan_member,
    make_page,
)

GLOBAL_RANKING_PATH = "/locations/global/pathoflegend/players"


async def test_active_clan_members_are_seeded_by_their_own_trophies(resources, http_stub):
    now = format_game_time(datetime.now(UTC))
    members = [
        make_clan_member("#200", trophies=900, lastSeen=now),
        make_clan_member("#800", trophies=12000, lastSeen=now),
        make_clan_member("#900", lastSeen="20200101T000000.000Z"),
    ]
    http_stub.add_json("/clans", make_page([make_clan()]))
    http_stub.add_json(f"/clans/{CLAN_TAG}", make_clan(members=members))

    seeds = await find_seed_players(create_background_game_api(resources))

    assert seeds == {"#200": "under5000", "#800": "from11000"}


async def test_leaderboard_is_seeded_although_the_clan_search_fails(resources, http_stub):
    http_stub.add_json("/clans", {}, status_code=500)
    http_stub.add_json(GLOBAL_RANKING_PATH, make_page([{"tag": "#2PP"}]))

    assert await find_seed_players(create_background_game_api(resources)) == {"#2PP": "ranked"}


async def test_empty_leaderboard_falls_back_to_a_finished_season(resources, http_stub):
    http_stub.add_json(GLOBAL_RANKING_PATH, make_page([]))
    season_path = "/locations/global/pathoflegend/2026-02/rankings/players"
    http_stub.add_json(season_path, make_page([{"tag": "#2PP"}]))

    with time_machine.travel(datetime(2026, 3, 20, tzinfo=UTC)):
        seeds = await find_seed_players(create_background_game_api(resources))

    assert seeds == {"#2PP": "ranked"}
