import pytest
from sqlalchemy import func, select

from deckhand.coach.models import FreeReportUse, StoredReport
from tests.auth.factories import (
    build_headers,
    create_free_headers,
    create_installation_headers,
    create_test_account,
    get_refusal,
    post_login,
)
from tests.billing.factories import create_pro_headers
from tests.players.battle_factories import LOG_PATH, make_log


@pytest.fixture
async def headers(session):
    return await create_pro_headers(session)


@pytest.fixture
async def report_path(post_report, headers):
    return f"/coach/reports/{(await post_report(headers)).json()['id']}"


async def list_reports(client, headers):
    return (await client.get("/coach/reports", headers=headers)).json()["items"]


async def test_a_report_has_its_notes_and_can_be_read_again(post_report, client, headers):
    report = (await post_report(headers, player_tag=" 2pp ")).json()

    assert (report["playerTag"], report["battleCount"], report["lossesTo"]) == ("#2PP", 12, [])
    assert report["leakNotes"][0].startswith("You now leak 2.5 elixir")
    assert report["tiltNote"].startswith("Too few battles")
    assert report["nextPlan"] == [step["text"] for step in report["findings"]["plan"]]
    assert (await client.get(f"/coach/reports/{report['id']}", headers=headers)).json() == report


async def test_a_report_requires_a_token(post_report):
    assert get_refusal(await post_report({})) == (401, "invalid_token")


async def test_the_list_is_newest_first(post_report, client, headers):
    ids = [(await post_report(headers)).json()["id"] for _ in range(2)]

    assert [item["id"] for item in await list_reports(client, headers)] == ids[::-1]


async def test_a_plan_is_reviewed_once_new_battles_exist(post_report, http_stub, headers):
    first = (await post_report(headers)).json()
    assert (await post_report(headers)).json()["findings"]["review"] is None

    http_stub.add_json(LOG_PATH, make_log("WWW", start_minute=100))
    review = (await post_report(headers)).json()["findings"]["review"]

    assert (review["record"]["wins"], review["record"]["losses"]) == (3, 0)
    assert [outcome["step"]["text"] for outcome in review["outcomes"]] == first["nextPlan"]


async def test_renames_a_report(client, headers, report_path):
    await client.patch(report_path, json={"name": " 週末 '; -- 🏆 "}, headers=headers)

    assert (await list_reports(client, headers))[0]["name"] == "週末 '; -- 🏆"


@pytest.mark.parametrize("name", ["", "  ", "x" * 41, "a\0b"])
async def test_refuses_an_invalid_name(client, headers, report_path, name):
    response = await client.patch(report_path, json={"name": name}, headers=headers)

    assert get_refusal(response) == (422, "invalid_request")


async def test_deletes_a_report(client, headers, report_path):
    assert (await client.delete(report_path, headers=headers)).status_code == 204
    assert await list_reports(client, headers) == []


@pytest.mark.parametrize("method", ["GET", "PATCH", "DELETE"])
async def test_another_user_cannot_reach_a_report(client, session, report_path, method):
    other_headers = await create_free_headers(session)

    response = await client.request(method, report_path, json={"name": "x"}, headers=other_headers)

    assert get_refusal(response) == (404, "report_not_found")


async def test_signing_in_moves_the_reports_to_the_account(post_report, client, session):
    headers = await create_installation_headers(session)
    report = (await post_report(headers)).json()
    account = await create_test_account(session)
    token = (await post_login(client, account.email, headers=headers)).json()["token"]

    assert [item["id"] for item in await list_reports(client, build_headers(token))] == [
        report["id"]
    ]


@pytest.mark.parametrize("create_headers", [create_installation_headers, create_free_headers])
async def test_delete_me_removes_every_coach_record(post_report, client, session, create_headers):
    headers = await create_headers(session)
    assert (await post_report(headers)).status_code == 201

    await client.delete("/me", headers=headers)

    for model in (StoredReport, FreeReportUse):
        assert await session.scalar(select(func.count()).select_from(model)) == 0
