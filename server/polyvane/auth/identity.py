"""The keyed hashes that stand for an email address, a client address and a mailed code."""

import hmac
from ipaddress import IPv6Address, IPv6Network, ip_address

from email_validator import EmailNotValidError, validate_email


def normalize_address(text: str) -> str | None:
    """Return the address in lower-case ASCII, or None when `text` is not a valid email address."""
    # A mail header would decode "=?" as the start of an RFC 2047 encoded word.
    if "=?" in text:
        return None
    try:
        validated = validate_email(text.strip(), check_deliverability=False, allow_smtputf8=False)
    except EmailNotValidError:
        return None
    return f"{validated.local_part}@{validated.ascii_domain}".lower()


def normalize_client_address(host: str) -> str:
    """Return the /64 network of an IPv6 `host`, since one subscriber controls all of it."""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


def compute_keyed_hash(key: str, purpose: str, value: str) -> str:
    return hmac.new(key.encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()


def compute_user_id(key: str, address: str) -> str:
    return compute_keyed_hash(key, "email", address)


def compute_client_hash(key: str, host: str) -> str:
    return compute_keyed_hash(key, "client", normalize_client_address(host))


def compute_code_hash(key: str, code_challenge: str, code: str) -> str:
    """The key matters here: an unkeyed hash of six digits is reversed in under a second."""
    return compute_keyed_hash(key, "code", f"{code_challenge}:{code}")
