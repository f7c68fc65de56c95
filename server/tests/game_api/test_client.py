import httpx
import pytest

from deckhand.errors import ApiError
from tests.game_api.factories import (
    CLAN_TAG,
    PLAYER_TAG,
    make_current_race,
    make_page,
    make_past_race,
    make_player,
    make_race_clan,
    override_game_api_settings,
    wait_forever,
)

PLAYER_PATH = f"/players/{PLAYER_TAG}"


async def fetch_player_error(game_api):
    with pytest.raises(ApiError) as raised:
        await game_api.fetch_player(PLAYER_TAG)
    return raised.value


async def test_request_carries_the_token_and_the_encoded_tag(game_api, http_stub):
    http_stub.add_json(PLAYER_PATH, make_player())

    await game_api.fetch_player(PLAYER_TAG)

    [request] = http_stub.requests
    assert request.url.raw_path == b"/players/%232PP"
    assert request.headers["Authorization"] == "Bearer test-token"


async def test_no_request_is_sent_without_a_token(game_api, http_stub, settings):
    settings.game_api_token = None

    error = await fetch_player_error(game_api)

    assert (error.code, http_stub.requests) == ("game_api_not_configured", [])


@pytest.mark.parametrize(
    ("upstream_status", "expected"),
    [
        (403, (503, "game_api_access_denied")),
        (404, (404, "player_not_found")),
        (429, (503, "game_api_throttled")),
        (500, (503, "game_api_unavailable")),
        (503, (503, "game_api_maintenance")),
    ],
)
async def test_upstream_status_maps_to_an_error_code(
    game_api, http_stub, upstream_status, expected
):
    http_stub.add_json(PLAYER_PATH, {"reason": "any"}, status_code=upstream_status)

    error = await fetch_player_error(game_api)

    assert (error.status_code, error.code) == expected


async def test_unanswered_request_times_out(game_api, http_stub, resources):
    override_game_api_settings(resources, game_api_timeout_seconds=0.05)
    http_stub.add_handler(PLAYER_PATH, wait_forever)

    assert (await fetch_player_error(game_api)).code == "game_api_timeout"


async def test_connection_failure_is_reported_as_unavailable(game_api, http_stub):
    def refuse_connection(_request):
        raise httpx.ConnectError("refused")

    http_stub.add_handler(PLAYER_PATH, refuse_connection)

    assert (await fetch_player_error(game_api)).code == "game_api_unavailable"


async def test_non_json_response_is_reported_as_unavailable(game_api, http_stub):
    http_stub.add_handler(PLAYER_PATH, lambda _: httpx.Response(200, text="<html>"))

    assert (await fetch_player_error(game_api)).code == "game_api_unavailable"


async def test_current_race_lists_the_clan_among_its_rivals(game_api, http_stub):
    race = make_current_race(rivals=[make_race_clan("#8RR")])
    http_stub.add_json(f"/clans/{CLAN_TAG}/currentriverrace", race)

    fetched = await game_api.fetch_current_race(CLAN_TAG)

    assert [clan.tag for clan in fetched.value.clans] == ["#8RR", CLAN_TAG]


async def test_race_log_is_unwrapped_from_its_page(game_api, http_stub):
    page = make_page([make_past_race([make_race_clan()], seasonId=7)])
    http_stub.add_json(f"/clans/{CLAN_TAG}/riverracelog", page)

    fetched = await game_api.fetch_race_log(CLAN_TAG)

    assert [race.season_id for race in fetched.value] == [7]
