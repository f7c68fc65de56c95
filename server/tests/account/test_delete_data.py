import pytest
from sqlalchemy import func, select

from deckhand.auth.models import Account, Owner
from deckhand.auth.password_reset import create_reset_code
from deckhand.database import Base
from tests.auth.factories import (
    build_headers,
    create_installation_headers,
    create_test_account,
    post_login,
)
from tests.billing.factories import create_pro_headers, create_subscription


async def find_tables_with_rows(session):
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if await session.scalar(select(func.count()).select_from(table))
    }


async def test_deleting_an_account_leaves_no_row_in_any_table(client, session):
    account = await create_test_account(session)
    await create_subscription(session, account)
    await create_reset_code(session, email=account.email)
    installation_headers = await create_installation_headers(session)
    login = await post_login(client, account.email, headers=installation_headers)
    assert len(await find_tables_with_rows(session)) == 5

    await client.delete("/me", headers=build_headers(login.json()["token"]))

    assert await find_tables_with_rows(session) == set()


async def test_deleting_an_installation_leaves_no_row_in_any_table(client, session):
    await client.delete("/me", headers=await create_installation_headers(session))

    assert await find_tables_with_rows(session) == set()


async def test_deletion_keeps_other_accounts(client, session):
    other_headers = await create_pro_headers(session)

    await client.delete("/me", headers=await create_pro_headers(session))

    assert (await client.get("/me", headers=other_headers)).json()["entitlement"]["pro"]


@pytest.mark.parametrize(("column_name", "parent"), [("account_id", Account), ("owner_id", Owner)])
def test_every_reference_to_a_user_cascades(column_name, parent):
    references = {
        tuple((key.column.table.name, key.ondelete) for key in table.c[column_name].foreign_keys)
        for table in Base.metadata.sorted_tables
        if column_name in table.c
    }

    assert references <= {((parent.__tablename__, "CASCADE"),)}
