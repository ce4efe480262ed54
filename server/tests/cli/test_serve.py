import asyncio
import signal

import httpx2
import pytest
from sqlalchemy import select
from tenacity import AsyncRetrying, stop_after_delay, wait_fixed

from benchmarks.processes import POLYVANE_EXECUTABLE, find_free_port
from polyvane.api.settings import ApiSettings
from polyvane.auth.identity import compute_client_hash
from polyvane.auth.tables import SignInCode
from polyvane.errors import PolyvaneError
from polyvane.settings import load_settings
from tests.auth.sign_in_flow import ADDRESS, SignInFlow
from tests.cli.deployment import MARKET_TABLE
from tests.support.api import EMAIL_HASH_KEY
from tests.support.factory import TOKEN_KEY
from tests.support.smtp_server import serve_smtp

MODELS = """
models = [
    { name = "Model A", base_url = "http://127.0.0.1/v1", model_id = "a" },
    { name = "Model B", base_url = "http://127.0.0.1/v1", model_id = "b" },
]
"""


@pytest.fixture(autouse=True)
def set_valid_environment(monkeypatch, database_url, tmp_path):
    configuration_path = tmp_path / "config.toml"
    configuration_path.write_text(MODELS + MARKET_TABLE)
    monkeypatch.setenv("DATABASE_URL", database_url)
    monkeypatch.setenv("POLYVANE_CONFIG", str(configuration_path))
    monkeypatch.setenv("POLYVANE_PUBLIC_URL", "https://api.example.com")
    monkeypatch.setenv("POLYVANE_TOKEN_KEY", TOKEN_KEY)
    monkeypatch.setenv("POLYVANE_EMAIL_HASH_KEY", EMAIL_HASH_KEY)
    monkeypatch.setenv("POLYVANE_SMTP_URL", "smtps://mail.example.com")
    monkeypatch.setenv("POLYVANE_MAIL_FROM", "Polyvane <hello@example.com>")


@pytest.fixture
async def mailbox(monkeypatch):
    async with serve_smtp() as mailbox:
        monkeypatch.setenv("POLYVANE_SMTP_URL", f"smtp://127.0.0.1:{mailbox.port}")
        yield mailbox


@pytest.fixture
def port(monkeypatch):
    port = find_free_port()
    monkeypatch.setenv("POLYVANE_PUBLIC_URL", f"http://127.0.0.1:{port}")
    return port


@pytest.fixture
async def process(engine, mailbox, port):
    command = [POLYVANE_EXECUTABLE, "serve", "--port", str(port)]
    process = await asyncio.create_subprocess_exec(
        *command, stdout=asyncio.subprocess.PIPE, stderr=asyncio.subprocess.STDOUT
    )
    yield process
    if process.returncode is None:
        await stop_process(process)


@pytest.fixture
async def flow(process, mailbox, port):
    async with httpx2.AsyncClient(base_url=f"http://127.0.0.1:{port}") as client:
        await AsyncRetrying(stop=stop_after_delay(60), wait=wait_fixed(0.1))(client.get, "/health")
        yield SignInFlow(client, mailbox)


async def stop_process(process):
    """Return everything that `process` printed."""
    process.send_signal(signal.SIGTERM)
    output, _ = await process.communicate()
    return output.decode()


@pytest.mark.parametrize(
    ("variable", "value"),
    [
        ("POLYVANE_TOKEN_KEY", ""),
        ("POLYVANE_TOKEN_KEY", "k" * 31),
        ("POLYVANE_EMAIL_HASH_KEY", ""),
        ("POLYVANE_EMAIL_HASH_KEY", "k" * 31),
        ("POLYVANE_EMAIL_HASH_KEY", TOKEN_KEY),
        ("POLYVANE_PUBLIC_URL", "http://api.example.com"),
        ("POLYVANE_PUBLIC_URL", "http://localhost.example.com"),
        ("POLYVANE_SMTP_URL", "https://mail.example.com"),
        ("POLYVANE_MAIL_FROM", "Polyvane"),
    ],
)
def test_missing_or_unsafe_setting_is_refused_by_name(monkeypatch, variable, value):
    monkeypatch.setenv(variable, value)

    with pytest.raises(PolyvaneError, match=variable):
        load_settings(ApiSettings)


@pytest.mark.parametrize("host", ["localhost", "127.0.0.1", "[::1]"])
def test_public_url_needs_no_tls_on_loopback(monkeypatch, host):
    monkeypatch.setenv("POLYVANE_PUBLIC_URL", f"http://{host}:8000")

    assert load_settings(ApiSettings).public_url.host == host


@pytest.mark.parametrize("mail_from", ["hello@example.test", "Polyvane <hello@example.test>"])
def test_sender_is_read_with_or_without_a_display_name(monkeypatch, mail_from):
    monkeypatch.setenv("POLYVANE_MAIL_FROM", mail_from)

    assert load_settings(ApiSettings).sender_address == "hello@example.test"


async def test_sign_in_leaves_no_address_code_or_token_in_the_log(flow, process):
    headers = await flow.sign_in()

    output = await stop_process(process)

    assert "api_starting" in output
    for secret in (ADDRESS, flow.get_mailed_code(), headers["Authorization"].split()[1], "/auth/"):
        assert secret not in output


async def test_client_address_comes_from_a_trusted_proxy(flow, factory):
    flow.client.headers["X-Forwarded-For"] = "198.51.100.1, 192.0.2.9"

    await flow.request_code()

    client_hash = (await factory.execute(select(SignInCode.client_hash))).scalar_one()
    assert client_hash == compute_client_hash(EMAIL_HASH_KEY, "192.0.2.9")
