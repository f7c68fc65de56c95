"""Sends Schemathesis's valid and invalid requests for every route to a real API process."""

import asyncio
from contextlib import suppress
from unittest import SkipTest

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode

from benchmarks.context import RAISED_LIMITS
from benchmarks.servers import run_server
from deckhand.settings import SERVER_DIRECTORY
from dev.fake_game_api.population import get_clan, get_player
from tests.billing.factories import create_pro_headers
from tests.meta.factories import make_battles, publish_battles

EXAMPLES_PER_ROUTE_AND_MODE = 25


@pytest.fixture
async def api_url(resources, settings):
    await publish_battles(resources, [make_battles(wins=300, losses=300)])
    environment = RAISED_LIMITS | {"DATABASE_URL": settings.database_url, "GAME_API_TOKEN": "token"}
    game_api = ("--factory", "dev.fake_game_api.main:create_app")
    async with (
        run_server(*game_api, environment=environment) as game_api_url,
        run_server(
            "dev.main:app", environment=environment | {"GAME_API_URL": f"{game_api_url}/v1"}
        ) as api_url,
    ):
        yield api_url


def find_internal_errors(operation, mode, api_url, headers):
    known_tag = (get_clan(0) if operation.path.startswith("/clans") else get_player(0)).tag[1:]
    failed_requests = []

    @hypothesis.settings(
        max_examples=EXAMPLES_PER_ROUTE_AND_MODE,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(generation_mode=mode), hypothesis.strategies.booleans())
    def send_request(case, uses_known_tag):
        # A random tag is rarely valid, and a rejected tag would hide the other parameters.
        if uses_known_tag and "{tag}" in operation.path:
            case.path_parameters = {**case.path_parameters, "tag": known_tag}
        if case.call(base_url=api_url, headers=headers).status_code == 500:
            failed_requests.append(case.as_curl_command())

    # A route without parameters has no invalid request.
    with suppress(SkipTest, hypothesis.errors.Unsatisfiable):
        send_request()
    return failed_requests


@pytest.mark.parametrize("mode", GenerationMode)
async def test_no_generated_request_gives_500(session, api_url, mode):
    schema = schemathesis.openapi.from_path(SERVER_DIRECTORY / "openapi.json")
    failed_requests = []

    for operation in schema.get_all_operations():
        # A new account each time, because logout and `DELETE /me` end the token.
        headers = await create_pro_headers(session)
        failed_requests += await asyncio.to_thread(
            find_internal_errors, operation.ok(), mode, api_url, headers
        )

    assert failed_requests == []
