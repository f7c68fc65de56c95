"""Resolves a request's bearer token to an account or installation."""

from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from deckhand.auth.login_sessions import find_session_account
from deckhand.auth.models import Account, Owner
from deckhand.auth.owners import find_installation
from deckhand.dependencies import DatabaseSession
from deckhand.errors import ApiError

BEARER_CHALLENGE = {"WWW-Authenticate": "Bearer"}


async def get_bearer_token(
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> str | None:
    return credentials.credentials if credentials else None


BearerToken = Annotated[str | None, Depends(get_bearer_token)]


async def get_current_account(session: DatabaseSession, token: BearerToken) -> Account:
    account = await find_session_account(session, token=token) if token else None
    if account is None:
        message = "This route requires the bearer token of a current login session."
        raise ApiError(401, "sign_in_required", message, headers=BEARER_CHALLENGE)
    return account


async def get_current_owner(session: DatabaseSession, token: BearerToken) -> Owner:
    if token:
        if account := await find_session_account(session, token=token):
            return await session.get_one(Owner, account.id)
        if installation := await find_installation(session, token=token):
            return installation
    message = "This route requires the bearer token of a login session or an installation."
    raise ApiError(401, "invalid_token", message, headers=BEARER_CHALLENGE)


CurrentAccount = Annotated[Account, Depends(get_current_account)]
CurrentOwner = Annotated[Owner, Depends(get_current_owner)]
