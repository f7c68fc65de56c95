"""Creates and hashes secrets: bcrypt for passwords and reset codes, SHA-256 for random tokens."""

import asyncio
import hashlib
import secrets

import bcrypt

MAX_PASSWORD_BYTES = 72
BCRYPT_ROUNDS = 12
TOKEN_BYTES = 32


def create_token() -> str:
    return secrets.token_urlsafe(TOKEN_BYTES)


def hash_token(token: str) -> bytes:
    return hashlib.sha256(token.encode()).digest()


async def hash_password(password: str) -> str:
    salt = bcrypt.gensalt(BCRYPT_ROUNDS)
    return (await asyncio.to_thread(bcrypt.hashpw, password.encode(), salt)).decode()


async def verify_password(password: str, password_hash: str | None) -> bool:
    """Take equally long when `password_hash` is None, so that timing reveals no account."""
    if password_hash is None:
        await hash_password(password)
        return False
    return await asyncio.to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())
