import asyncio
from datetime import UTC, datetime, time, timedelta

import pytest
from sqlalchemy import update

from deckhand.coach.models import FreeReportUse
from tests.auth.factories import (
    build_headers,
    create_free_headers,
    create_installation_headers,
    create_test_account,
    get_refusal,
    post_login,
)
from tests.billing.factories import create_expired_headers, create_pro_headers
from tests.players.battle_factories import LOG_PATH, make_log

LIMIT_REFUSAL = (403, "coach_limit_reached")


@pytest.mark.parametrize(
    "create_headers", [create_installation_headers, create_free_headers, create_expired_headers]
)
async def test_acceptance_check_6_a_second_free_report_is_refused(
    post_report, session, create_headers
):
    headers = await create_headers(session)

    assert (await post_report(headers)).status_code == 201
    assert get_refusal(await post_report(headers)) == LIMIT_REFUSAL


async def test_pro_has_no_quota(post_report, session):
    headers = await create_pro_headers(session)

    assert [(await post_report(headers)).status_code for _ in range(3)] == [201] * 3


async def test_parallel_requests_get_one_free_report(post_report, session):
    headers = await create_free_headers(session)

    responses = await asyncio.gather(*(post_report(headers) for _ in range(8)))

    assert sorted(response.status_code for response in responses) == [201] + [403] * 7


async def test_the_list_says_that_the_next_report_unlocks_at_utc_midnight(
    post_report, client, session
):
    headers = await create_free_headers(session)
    created_at = datetime.fromisoformat((await post_report(headers)).json()["createdAt"])

    body = (await client.get("/coach/reports", headers=headers)).json()

    midnight = datetime.combine(created_at.date() + timedelta(days=1), time(), UTC)
    assert datetime.fromisoformat(body["nextFreeReportAt"]) == midnight


async def test_the_quota_renews_on_the_next_day(post_report, session):
    headers = await create_free_headers(session)
    await post_report(headers)
    await session.execute(update(FreeReportUse).values(used_on=FreeReportUse.used_on - 1))
    await session.commit()

    assert [(await post_report(headers)).status_code for _ in range(2)] == [201, 403]


async def test_deleting_the_report_does_not_refund_the_quota(post_report, client, session):
    headers = await create_free_headers(session)
    report = (await post_report(headers)).json()
    await client.delete(f"/coach/reports/{report['id']}", headers=headers)

    assert get_refusal(await post_report(headers)) == LIMIT_REFUSAL


async def test_signing_in_does_not_refund_the_quota(post_report, client, session):
    headers = await create_installation_headers(session)
    await post_report(headers)
    account = await create_test_account(session)
    token = (await post_login(client, account.email, headers=headers)).json()["token"]

    assert get_refusal(await post_report(build_headers(token))) == LIMIT_REFUSAL


async def test_a_failed_request_does_not_use_the_quota(post_report, http_stub, session):
    headers = await create_free_headers(session)
    http_stub.add_json(LOG_PATH, make_log("WL"))
    assert get_refusal(await post_report(headers)) == (409, "not_enough_battles")

    http_stub.add_json(LOG_PATH, make_log("WLW"))
    assert (await post_report(headers)).status_code == 201
