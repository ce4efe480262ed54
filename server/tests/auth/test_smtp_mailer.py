import socket
import ssl
from ipaddress import ip_address

import pytest
from aiosmtpd.smtp import AuthResult
from cryptography import x509
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from pydantic import AnyUrl
from structlog.testing import capture_logs

from polyvane.auth import smtp_mailer
from polyvane.auth.mail import MailUnavailableError
from polyvane.auth.smtp_mailer import SmtpMailer
from tests.auth.sign_in_flow import ADDRESS, SignInFlow, find_form
from tests.support.certificates import create_identity
from tests.support.smtp_server import serve_smtp


def create_mailer(port, url_prefix="smtp://"):
    return SmtpMailer(AnyUrl(f"{url_prefix}127.0.0.1:{port}"), "hello@example.com")


@pytest.fixture
async def mailbox():
    async with serve_smtp() as mailbox:
        yield mailbox


@pytest.fixture
def mailer(mailbox):
    return create_mailer(mailbox.port)


@pytest.fixture
def flow(client, mailbox):
    return SignInFlow(client, mailbox)


@pytest.fixture
def tls_context(tmp_path, monkeypatch):
    """A server context with a certificate that the mailer trusts."""
    names = x509.SubjectAlternativeName([x509.IPAddress(ip_address("127.0.0.1"))])
    identity = create_identity("mail", extensions=[names])
    pem_path = tmp_path / "mail.pem"
    pem_path.write_bytes(
        identity.certificate.public_bytes(Encoding.PEM)
        + identity.key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    )
    monkeypatch.setenv("SSL_CERT_FILE", str(pem_path))
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(pem_path)
    return context


@pytest.fixture
def treat_host_as_remote(monkeypatch):
    monkeypatch.setattr(smtp_mailer, "is_loopback_url", lambda url: False)


async def test_mailed_code_signs_the_user_in(flow, client):
    assert (await client.get("/account", headers=await flow.sign_in())).status_code == 200


async def test_html_part_shows_the_code_and_the_attached_mark(mailer, mailbox):
    await mailer.send_sign_in_code(ADDRESS, "012345")

    [(_, message)] = mailbox.messages
    html = message.get_body("html").get_content()
    [logo] = [part for part in message.walk() if part.get_content_type() == "image/png"]
    assert ">012345<" in html
    assert f'src="cid:{logo["Content-ID"].strip("<>")}"' in html


async def test_outage_answers_503_and_keeps_the_typed_address(flow, mailbox):
    mailbox.refusal_code = 451

    page = await flow.request_code()

    assert page.status_code == 503
    assert find_form(page, "email").values == {"email": ADDRESS}


async def test_outage_uses_up_no_quota(flow, mailbox):
    mailbox.refusal_code = 451
    for _ in range(5):
        await flow.request_code()
    mailbox.refusal_code = None

    assert (await flow.request_code()).status_code == 200


async def test_failed_resend_keeps_the_earlier_code_usable(flow, mailbox):
    page = await flow.request_code()
    mailbox.refusal_code = 451

    outage_page = await flow.resend_code(page)

    assert (await flow.submit(outage_page, "code", flow.get_mailed_code())).status_code == 303


async def test_unknown_mailbox_asks_the_user_to_check_the_address(flow, mailbox):
    mailbox.refusal_code = 550

    assert "We can’t deliver email to this address" in (await flow.request_code()).text


@pytest.mark.parametrize("refusal_code", [451, 550])
async def test_log_has_the_reply_code_but_not_the_address(flow, mailbox, refusal_code):
    mailbox.refusal_code = refusal_code

    with capture_logs() as events:
        await flow.request_code()

    assert f"reply_code={refusal_code}" in str(events)
    assert ADDRESS not in str(events)


async def test_refused_connection_is_an_outage():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        with pytest.raises(MailUnavailableError):
            await create_mailer(closed_socket.getsockname()[1]).send_sign_in_code(ADDRESS, "012345")


async def test_server_that_never_answers_is_an_outage(monkeypatch):
    monkeypatch.setattr(smtp_mailer, "SEND_TIMEOUT_SECONDS", 0.05)
    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(MailUnavailableError):
        await create_mailer(listener.getsockname()[1]).send_sign_in_code(ADDRESS, "012345")


async def test_smtps_uses_implicit_tls(tls_context):
    async with serve_smtp(implicit_tls_context=tls_context) as mailbox:
        await create_mailer(mailbox.port, "smtps://").send_sign_in_code(ADDRESS, "012345")

    assert mailbox.find_newest_code(ADDRESS) == "012345"


@pytest.mark.usefixtures("treat_host_as_remote")
async def test_remote_server_without_starttls_gets_no_mail(mailer):
    with pytest.raises(MailUnavailableError):
        await mailer.send_sign_in_code(ADDRESS, "012345")


@pytest.mark.usefixtures("treat_host_as_remote")
async def test_remote_server_gets_the_decoded_credentials_after_starttls(tls_context):
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    async with serve_smtp(
        tls_context=tls_context, require_starttls=True, authenticator=record_login
    ) as mailbox:
        mailer = create_mailer(mailbox.port, "smtp://user%40example.com:p%2Fss@")
        await mailer.send_sign_in_code(ADDRESS, "012345")

    assert logins == [(b"user@example.com", b"p/ss")]
