import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from polyvane.auth.identity import compute_client_hash, compute_user_id, normalize_address
from polyvane.auth.smtp_mailer import build_sign_in_mail
from polyvane.migrations.metadata import load_metadata
from tests.auth.sign_in_flow import ADDRESS


@pytest.mark.parametrize(
    ("text", "expected_address"),
    [
        ("  Member@Example.COM ", "member@example.com"),
        ("member+tag@example.com", "member+tag@example.com"),
        ("member@bücher.example.com", "member@xn--bcher-kva.example.com"),
        ("member@example.com, other@example.com", None),
        ("member@example.com\r\nBcc: other@example.com", None),
        ("=?utf-8?q?other?=@example.com", None),
        ("member\x00@example.com", None),
        ("member", None),
        ("", None),
    ],
)
def test_address_is_normalised_or_refused(text, expected_address):
    assert normalize_address(text) == expected_address


@given(st.emails() | st.text())
def test_accepted_address_is_the_only_recipient_of_its_mail(text):
    address = normalize_address(text)

    if address is not None:
        recipients = build_sign_in_mail("hello@example.com", address, "123456")["To"].addresses
        assert [recipient.addr_spec for recipient in recipients] == [address]


def test_account_id_depends_on_the_key():
    assert compute_user_id("first key", ADDRESS) != compute_user_id("second key", ADDRESS)


@pytest.mark.parametrize(
    ("first_host", "second_host", "is_same_client"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
        ("::ffff:192.0.2.1", "192.0.2.1", True),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
    ],
)
def test_client_is_an_ipv4_address_or_an_ipv6_network(first_host, second_host, is_same_client):
    first_hash, second_hash = (compute_client_hash("key", host) for host in (first_host, second_host))

    assert (first_hash == second_hash) is is_same_client


async def test_spellings_of_one_address_share_an_account(flow, client):
    first = await client.get("/account", headers=await flow.sign_in("member@example.com"))
    second = await client.get("/account", headers=await flow.sign_in(" MEMBER@example.com"))

    assert first.json()["id"] == second.json()["id"]


async def test_database_holds_no_address_and_no_code(flow, factory):
    await flow.sign_in()
    authorization_code = await flow.get_authorization_code()

    stored_values = [
        str(value)
        for table in load_metadata().sorted_tables
        for row in await factory.execute(select(table))
        for value in row
    ]

    assert flow.get_mailed_code() not in stored_values
    for secret in ("member", "example.com", "127.0.0.1", authorization_code):
        assert secret not in " ".join(stored_values)
