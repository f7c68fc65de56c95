import unicodedata
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from deckhand.auth.hashing import MAX_PASSWORD_BYTES
from deckhand.schemas import ApiModel

MIN_PASSWORD_LENGTH = 8
MAX_EMAIL_LENGTH = 254
RESET_CODE_LENGTH = 6


def normalize_password(password: str) -> str:
    """Compose accents, which keyboards encode differently, and enforce bcrypt's byte limit."""
    normalized = unicodedata.normalize("NFC", password)
    if len(normalized.encode()) > MAX_PASSWORD_BYTES:
        raise ValueError(f"password exceeds {MAX_PASSWORD_BYTES} bytes in UTF-8")
    return normalized


def remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


Email = Annotated[EmailStr, Field(max_length=MAX_EMAIL_LENGTH), AfterValidator(str.lower)]
Password = Annotated[
    str, Field(min_length=1, max_length=MAX_PASSWORD_BYTES), AfterValidator(normalize_password)
]
NewPassword = Annotated[
    str,
    Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_BYTES),
    AfterValidator(normalize_password),
]
ResetCode = Annotated[
    str, Field(pattern=f"^[0-9]{{{RESET_CODE_LENGTH}}}$"), BeforeValidator(remove_whitespace)
]


class SignupRequest(ApiModel):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: Password


class ResetCodeRequest(ApiModel):
    email: Email


class PasswordResetRequest(ApiModel):
    email: Email
    code: ResetCode
    password: NewPassword


class AccessToken(ApiModel):
    token: str
