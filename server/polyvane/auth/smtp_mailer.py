"""Sends the sign-in mail through the operator's SMTP server."""

import asyncio
from email.message import EmailMessage
from email.utils import formataddr, formatdate, make_msgid
from importlib.resources import files
from urllib.parse import unquote

import aiosmtplib
from pydantic import AnyUrl

from polyvane.auth.codes import CODE_LIFETIME
from polyvane.auth.mail import MailUnavailableError, RecipientRefusedError
from polyvane.loopback import is_loopback_url
from polyvane.rendering import render_template

SEND_TIMEOUT_SECONDS = 10
# RFC 5321: bad syntax, mailbox unavailable, user not local, mailbox name not allowed.
INVALID_RECIPIENT_REPLY_CODES = {501, 550, 551, 553}
# Most mail clients show no SVG, so the mark is attached as a PNG.
LOGO_PNG = files("polyvane").joinpath("templates/mail/logo.png").read_bytes()


def build_sign_in_mail(sender_address: str, address: str, code: str) -> EmailMessage:
    sender_domain = sender_address.rpartition("@")[2]
    logo_id = make_msgid(domain=sender_domain)
    context = {
        "code": code,
        "lifetime_minutes": CODE_LIFETIME.seconds // 60,
        "logo_id": logo_id.strip("<>"),
    }
    message = EmailMessage()
    message["From"] = formataddr(("Polyvane", sender_address))
    message["To"] = address
    message["Subject"] = f"{code} is your Polyvane sign-in code"
    message["Date"] = formatdate(usegmt=True)
    message["Message-ID"] = make_msgid(domain=sender_domain)
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(render_template("mail/sign_in_code.txt", **context))
    message.add_alternative(render_template("mail/sign_in_code.html", **context), subtype="html")
    _, html_part = message.iter_parts()
    html_part.add_related(LOGO_PNG, "image", "png", cid=logo_id, disposition="inline")
    return message


def convert_smtp_error(error: Exception) -> MailUnavailableError | RecipientRefusedError:
    """Keep only the type and reply code of `error`, because a reply's text can quote the address."""
    if isinstance(error, aiosmtplib.SMTPRecipientsRefused):
        error = error.recipients[0]
    reply_code = error.code if isinstance(error, aiosmtplib.SMTPResponseException) else None
    message = f"SMTP failed with error={type(error).__name__}, reply_code={reply_code}"
    if isinstance(error, aiosmtplib.SMTPRecipientRefused) and reply_code in INVALID_RECIPIENT_REPLY_CODES:
        return RecipientRefusedError(message)
    return MailUnavailableError(message)


class SmtpMailer:
    """`smtps://` uses implicit TLS. `smtp://` requires STARTTLS, except on loopback."""

    def __init__(self, smtp_url: AnyUrl, sender_address: str) -> None:
        self._smtp_url = smtp_url
        self._sender_address = sender_address

    async def send_sign_in_code(self, address: str, code: str) -> None:
        url = self._smtp_url
        use_tls = url.scheme == "smtps"
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await aiosmtplib.send(
                    build_sign_in_mail(self._sender_address, address, code),
                    recipients=[address],
                    hostname=(url.host or "").strip("[]"),
                    port=url.port,
                    username=unquote(url.username) if url.username else None,
                    password=unquote(url.password) if url.password else None,
                    use_tls=use_tls,
                    start_tls=not use_tls and not is_loopback_url(url),
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise convert_smtp_error(error) from None
