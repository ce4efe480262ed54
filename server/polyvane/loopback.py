"""Identifies the URLs that may go without TLS, because their traffic never leaves the host."""

from ipaddress import ip_address

from pydantic import AnyUrl


def is_loopback_url(url: AnyUrl) -> bool:
    host = (url.host or "").strip("[]")
    try:
        return ip_address(host).is_loopback
    except ValueError:
        return host == "localhost"
