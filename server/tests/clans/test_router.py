import pytest

from tests.auth.factories import create_free_headers
from tests.billing.factories import create_expired_headers, create_pro_headers
from tests.clans.factories import TAGS, make_rows, stub_war
from tests.game_api.factories import CLAN_TAG, make_page, make_past_race, make_race_clan

CLAN_PATH = f"/clans/{CLAN_TAG[1:]}"
RACE_PATH = f"/clans/{CLAN_TAG}/currentriverrace"


@pytest.fixture(autouse=True)
def war(http_stub):
    stub_war(http_stub, [4, 0, 2, 0])


async def test_acceptance_check_8_members_at_zero_decks_are_listed_first(client):
    participants = (await client.get(f"{CLAN_PATH}/war")).json()["participants"]

    assert [member["tag"] for member in participants] == [TAGS[1], TAGS[3], TAGS[2], TAGS[0]]


async def test_clan_without_a_race_has_its_own_phase(client, http_stub):
    http_stub.add_json(RACE_PATH, {"reason": "notFound"}, status_code=404)

    status = (await client.get(f"{CLAN_PATH}/war")).json()

    assert (status["phase"], status["day"]) == ("noRace", None)


async def test_matchmaking_has_its_own_phase(client, http_stub):
    http_stub.add_json(RACE_PATH, {"state": "matchmaking", "periodIndex": 0, "sectionIndex": 0})

    assert (await client.get(f"{CLAN_PATH}/war")).json()["phase"] == "matchmaking"


async def test_unknown_clan_is_404(client):
    response = await client.get("/clans/999/war")

    assert (response.status_code, response.json()["code"]) == (404, "clan_not_found")


async def test_upstream_403_is_not_reported_as_a_private_clan(client, http_stub):
    http_stub.add_json(RACE_PATH, {"reason": "accessDenied"}, status_code=403)

    assert (await client.get(f"{CLAN_PATH}/war")).status_code == 503


async def test_outage_serves_the_last_status_as_stale(client, http_stub):
    await client.get(f"{CLAN_PATH}/war")
    http_stub.add_json(RACE_PATH, {"reason": "inMaintenance"}, status_code=503)

    assert (await client.get(f"{CLAN_PATH}/war")).json()["isStale"]


async def test_efficiency_requires_sign_in(client):
    assert (await client.get(f"{CLAN_PATH}/efficiency")).status_code == 401


@pytest.mark.parametrize("create_headers", [create_free_headers, create_expired_headers])
async def test_efficiency_requires_pro(client, session, create_headers):
    response = await client.get(f"{CLAN_PATH}/efficiency", headers=await create_headers(session))

    assert (response.status_code, response.json()["code"]) == (403, "pro_required")


async def test_efficiency_covers_every_current_member(client, session, http_stub):
    race = make_past_race([make_race_clan(participants=make_rows([4, 4], decksUsed=8, fame=1200))])
    http_stub.add_json(f"/clans/{CLAN_TAG}/riverracelog", make_page([race]))
    headers = await create_pro_headers(session)

    efficiency = (await client.get(f"{CLAN_PATH}/efficiency", headers=headers)).json()

    assert [member["medalsPerDeck"] for member in efficiency["items"]] == [150, 150, None, None]
    assert (efficiency["medalsPerDeck"], efficiency["attendance"]) == (150, 0.5)
