"""The interface that delivers sign-in codes."""

from typing import Protocol

from polyvane.errors import PolyvaneError


class MailUnavailableError(PolyvaneError):
    """The mail server is unreachable, or refuses mail whatever its recipient."""


class RecipientRefusedError(PolyvaneError):
    """The mail server permanently refuses the recipient's address."""


class Mailer(Protocol):
    async def send_sign_in_code(self, address: str, code: str) -> None:
        """Raise MailUnavailableError or RecipientRefusedError, whose messages never hold `address`."""
