"""A real SMTP server on a free loopback port."""

import asyncio
import re
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.smtp import SMTP


class Mailbox:
    """An aiosmtpd handler that keeps the mail it accepts."""

    def __init__(self):
        self.port = None
        self.messages = []
        # When set, every recipient gets this reply code.
        self.refusal_code = None

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.refusal_code:
            return f"{self.refusal_code} <{address}> refused"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append((envelope.rcpt_tos, message_from_bytes(envelope.content, policy=policy.default)))
        return "250 OK"

    def find_newest_code(self, address):
        message = next(message for recipients, message in reversed(self.messages) if recipients == [address])
        return re.search(r"\d{6}", message.get_body("plain").get_content()).group()


@asynccontextmanager
async def serve_smtp(implicit_tls_context=None, **smtp_options):
    mailbox = Mailbox()
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(mailbox, hostname="localhost", **smtp_options), "127.0.0.1", 0, ssl=implicit_tls_context
    )
    mailbox.port = server.sockets[0].getsockname()[1]
    async with server:
        yield mailbox
