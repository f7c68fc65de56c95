"""Sends the password reset mail over SMTP."""

from datetime import timedelta
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr

import aiosmtplib
import structlog

from deckhand.auth.password_reset import RESET_CODE_LIFETIME
from deckhand.auth.settings import AuthSettings
from deckhand.errors import ApiError

SMTP_TIMEOUT_SECONDS = 20

logger = structlog.get_logger()


def require_mail_settings(settings: AuthSettings) -> None:
    if not (settings.smtp_host and settings.mail_sender):
        raise ApiError(503, "mail_not_configured", "SMTP_HOST and MAIL_SENDER must be set.")


def build_reset_mail(*, sender: str, recipient: str, code: str) -> EmailMessage:
    lifetime_minutes = RESET_CODE_LIFETIME // timedelta(minutes=1)
    message = EmailMessage()
    message["From"] = sender
    message["To"] = recipient
    message["Subject"] = "Reset your Deckhand password"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(
        f"Your Deckhand code is {code}.\n\n"
        f"Enter it in the app within {lifetime_minutes} minutes to choose a new password.\n"
        "If you didn't ask for it, ignore this mail. Your password stays the same.\n"
    )
    return message


async def send_reset_mail(settings: AuthSettings, *, recipient: str, code: str) -> None:
    """Log a failure instead of raising: this runs after the response has been sent."""
    password = settings.smtp_password
    try:
        await aiosmtplib.send(
            build_reset_mail(sender=settings.mail_sender or "", recipient=recipient, code=code),
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=settings.smtp_security == "tls",
            start_tls=settings.smtp_security == "starttls",
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        # The exception's text can contain the recipient.
        logger.error("reset_mail_failed", error=type(error).__name__)
