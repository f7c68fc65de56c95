"""A loopback SMTP server that prints each mail. Run with `python -m dev.mail_sink`."""

import asyncio
import os
from collections.abc import Callable
from contextlib import suppress
from email import message_from_bytes, policy
from email.message import EmailMessage

from aiosmtpd.smtp import SMTP, Envelope, Session

LOOPBACK_ADDRESS = "127.0.0.1"
DEFAULT_PORT = 8025


class MailHandler:
    def __init__(self, on_mail: Callable[[EmailMessage], None]) -> None:
        self._on_mail = on_mail

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        self._on_mail(message_from_bytes(envelope.original_content or b"", policy=policy.default))
        return "250 OK"


async def start_mail_sink(*, port: int, on_mail: Callable[[EmailMessage], None]) -> asyncio.Server:
    return await asyncio.get_running_loop().create_server(
        lambda: SMTP(MailHandler(on_mail), hostname="localhost"), LOOPBACK_ADDRESS, port
    )


def print_mail(message: EmailMessage) -> None:
    print(f"To {message['To']}: {message['Subject']}\n{message.get_content()}", flush=True)


async def serve_mail_sink() -> None:
    port = int(os.environ.get("MAIL_SINK_PORT", DEFAULT_PORT))
    server = await start_mail_sink(port=port, on_mail=print_mail)
    await server.serve_forever()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(serve_mail_sink())
