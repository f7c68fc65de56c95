from fastapi import APIRouter, BackgroundTasks, Depends
from sqlalchemy.ext.asyncio import AsyncSession

from deckhand.auth.accounts import authenticate_account, create_account
from deckhand.auth.dependencies import BearerToken
from deckhand.auth.hashing import hash_password
from deckhand.auth.login_sessions import create_login_session, revoke_login_session
from deckhand.auth.mail import require_mail_settings, send_reset_mail
from deckhand.auth.models import Account
from deckhand.auth.owners import adopt_installation, create_installation
from deckhand.auth.password_reset import create_reset_code, redeem_reset_code
from deckhand.auth.rate_limits import (
    enforce_address_limit,
    enforce_login_limit,
    enforce_reset_code_limit,
)
from deckhand.auth.schemas import (
    AccessToken,
    LoginRequest,
    PasswordResetRequest,
    ResetCodeRequest,
    SignupRequest,
)
from deckhand.auth.settings import load_auth_settings
from deckhand.dependencies import AppResources, DatabaseSession
from deckhand.errors import ApiError

router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(enforce_address_limit)])


@router.post("/installations", status_code=201)
async def register_installation(session: DatabaseSession) -> AccessToken:
    """Issue the token under which a signed-out user owns records."""
    return AccessToken(token=await create_installation(session))


@router.post("/signup", status_code=201)
async def sign_up(body: SignupRequest, session: DatabaseSession, token: BearerToken) -> AccessToken:
    """Create an account. If the bearer token is an installation's, its records move to it."""
    password_hash = await hash_password(body.password)
    account = await create_account(session, email=body.email, password_hash=password_hash)
    return await _start_login_session(session, account, installation_token=token)


@router.post("/login")
async def log_in(
    body: LoginRequest, session: DatabaseSession, resources: AppResources, token: BearerToken
) -> AccessToken:
    """Start a session. If the bearer token is an installation's, its records move to it."""
    await enforce_login_limit(resources, email=body.email)
    account = await authenticate_account(session, email=body.email, password=body.password)
    return await _start_login_session(session, account, installation_token=token)


@router.post("/logout", status_code=204)
async def log_out(session: DatabaseSession, token: BearerToken) -> None:
    if token:
        await revoke_login_session(session, token=token)


@router.post("/reset-code", status_code=204)
async def request_reset_code(
    body: ResetCodeRequest,
    session: DatabaseSession,
    resources: AppResources,
    background_tasks: BackgroundTasks,
) -> None:
    """Mail a reset code. The response is the same whether or not the email has an account."""
    settings = resources.get_singleton(load_auth_settings)
    require_mail_settings(settings)
    await enforce_reset_code_limit(resources, email=body.email)
    if code := await create_reset_code(session, email=body.email):
        background_tasks.add_task(send_reset_mail, settings, recipient=body.email, code=code)


@router.post("/reset-password")
async def reset_password(
    body: PasswordResetRequest, session: DatabaseSession, token: BearerToken
) -> AccessToken:
    """Set a new password, end the account's sessions and start a new one."""
    account = await redeem_reset_code(
        session, email=body.email, code=body.code, new_password=body.password
    )
    if account is None:
        # Raising rolls the request back, which must not undo the counted attempt.
        await session.commit()
        raise ApiError(400, "invalid_reset_code", "The code is wrong, expired or already used.")
    return await _start_login_session(session, account, installation_token=token)


async def _start_login_session(
    session: AsyncSession, account: Account, *, installation_token: str | None
) -> AccessToken:
    if installation_token:
        await adopt_installation(session, token=installation_token, account_id=account.id)
    return AccessToken(token=await create_login_session(session, account_id=account.id))
