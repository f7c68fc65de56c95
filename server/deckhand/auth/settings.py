from typing import Literal

from pydantic import Field, SecretStr

from deckhand.resources import Resources
from deckhand.settings import EnvironmentSettings


class AuthSettings(EnvironmentSettings):
    # Per client address and route. Mobile carriers put many users behind one address.
    auth_requests_per_hour: int = Field(default=60, ge=1)
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str | None = None


def load_auth_settings(_resources: Resources) -> AuthSettings:
    return AuthSettings()
