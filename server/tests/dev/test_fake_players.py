import re
from datetime import UTC, datetime, timedelta
from itertools import pairwise

import pytest
from pydantic_core import to_json

from deckhand.game_api.battle_payloads import parse_raw_battle_log
from deckhand.game_api.player_payloads import GamePlayer
from deckhand.settings import SERVER_DIRECTORY
from dev.fake_game_api.errors import SLOW_TAG, STATUS_BY_ERROR_TAG
from dev.fake_game_api.population import get_player
from dev.fake_game_api.samples import SAMPLE_PLAYERS
from dev.fake_game_api.timeline import TimelineStore

WINNING_TAG, TILT_TAG, BEGINNER_TAG, RANKED_TAG, NO_BATTLES_TAG, NO_CLAN_TAG, *_ = (
    sample.tag for sample in SAMPLE_PLAYERS
)
# The generated players have 0, about 100, and 14,000 trophies.
GENERATED_TAGS = [get_player(index).tag for index in (63, 64, 159 * 64)]


def get_time(entry):
    return datetime.strptime(entry["battleTime"], "%Y%m%dT%H%M%S.%f%z")


def format_results(log):
    return "".join(
        "W" if entry["team"][0]["crowns"] > entry["opponent"][0]["crowns"] else "L" for entry in log
    )


def test_e2e_support_lists_the_same_tags():
    source = (SERVER_DIRECTORY.parent / "e2e/support/samplePlayers.ts").read_text()
    clans = [sample.clan for sample in SAMPLE_PLAYERS if sample.clan]
    sample_tags = [sample.tag for sample in [*SAMPLE_PLAYERS, *clans]]

    assert set(re.findall(r"#\w+", source)) == {*sample_tags, *STATUS_BY_ERROR_TAG, SLOW_TAG}


@pytest.mark.parametrize("tag", [sample.tag for sample in SAMPLE_PLAYERS] + GENERATED_TAGS)
async def test_profile_and_log_parse_without_losing_entries(fetch_json, tag):
    profile, log = (
        await fetch_json(f"/players/{tag}"),
        await fetch_json(f"/players/{tag}/battlelog"),
    )

    assert len(GamePlayer.model_validate(profile).cards) == len(profile["cards"]) >= 8
    assert len(parse_raw_battle_log(to_json(log)).battles) == len(log)


@pytest.mark.parametrize(("tag", "expected"), [(WINNING_TAG, "WWWWL"), (TILT_TAG, "LLLWW")])
async def test_newest_results_follow_the_script(fetch_json, tag, expected):
    assert format_results(await fetch_json(f"/players/{tag}/battlelog")).startswith(expected)


async def test_log_holds_four_sessions_of_varied_kinds(fetch_json):
    log = await fetch_json(f"/players/{WINNING_TAG}/battlelog")

    gaps = [get_time(newer) - get_time(older) for newer, older in pairwise(log)]

    assert sum(gap > timedelta(minutes=30) for gap in gaps) == 3
    assert {"PvP", "riverRaceDuel", "boatBattle", "trail"} < {entry["type"] for entry in log}


async def test_log_is_unchanged_at_the_next_poll(fetch_json, clock):
    log = await fetch_json(f"/players/{TILT_TAG}/battlelog")

    clock.shift(timedelta(minutes=3))

    assert await fetch_json(f"/players/{TILT_TAG}/battlelog") == log


async def test_battles_stay_recent_and_never_change_over_a_day(fetch_json, clock):
    entry_by_time = {}
    for _ in range(24 * 6):
        log = await fetch_json(f"/players/{WINNING_TAG}/battlelog")
        assert timedelta() <= datetime.now(UTC) - get_time(log[0]) < timedelta(minutes=32)
        assert all(entry_by_time.setdefault(get_time(entry), entry) == entry for entry in log)
        clock.shift(timedelta(minutes=10))

    assert len(entry_by_time) < 150


async def test_scripted_session_is_complete_after_a_night_without_requests(fetch_json, clock):
    await fetch_json(f"/players/{TILT_TAG}/battlelog")
    clock.shift(timedelta(hours=10))

    log = await fetch_json(f"/players/{TILT_TAG}/battlelog")

    assert datetime.now(UTC) - get_time(log[0]) < timedelta(minutes=5)
    assert format_results(log).startswith("LLLWW")


async def test_restart_keeps_the_anchor(fake_api, settings, clock):
    anchors = TimelineStore(settings).get_timeline().anchors

    clock.shift(timedelta(minutes=5))

    assert TimelineStore(settings).get_timeline().anchors == anchors


async def test_every_tag_in_a_log_resolves_to_the_same_name(fetch_json):
    log = await fetch_json(f"/players/{WINNING_TAG}/battlelog")

    for participant in (side for entry in log for side in entry["team"] + entry["opponent"]):
        assert (await fetch_json(f"/players/{participant['tag']}"))["name"] == participant["name"]


async def test_collections_range_from_small_to_complete(fetch_json):
    beginner, veteran = [await fetch_json(f"/players/{tag}") for tag in (BEGINNER_TAG, RANKED_TAG)]

    assert len(beginner["cards"]) < 25
    assert len(veteran["cards"]) == len((await fetch_json("/cards"))["items"])


async def test_player_without_battles_has_an_empty_log(fetch_json):
    assert await fetch_json(f"/players/{NO_BATTLES_TAG}/battlelog") == []


async def test_player_without_a_clan_has_no_clan_or_role(fetch_json):
    assert (await fetch_json(f"/players/{NO_CLAN_TAG}")).keys().isdisjoint({"clan", "role"})


@pytest.mark.parametrize(("tag", "status_code"), [*STATUS_BY_ERROR_TAG.items(), ("#2PP", 404)])
async def test_error_tags_give_their_status(fake_api, tag, status_code):
    response = await fake_api.get(f"/players/{tag.replace('#', '%23')}")

    assert (response.status_code, list(response.json())) == (status_code, ["reason"])


async def test_request_without_a_token_is_denied(fake_api):
    response = await fake_api.get("/cards", headers={"Authorization": ""})

    assert (response.status_code, response.json()) == (403, {"reason": "accessDenied"})


async def test_ranked_players_have_logs(fetch_json):
    ranking = await fetch_json("/locations/global/pathoflegend/2026-12/rankings/players")

    assert await fetch_json(f"/players/{ranking['items'][0]['tag']}/battlelog")
