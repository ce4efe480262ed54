"""The environment variables of sign-in and accounts."""

import re
from email.utils import parseaddr
from typing import Annotated, Self

from pydantic import AnyUrl, Field, HttpUrl, UrlConstraints, field_validator, model_validator

from polyvane.loopback import is_loopback_url
from polyvane.settings import DatabaseSettings, Settings

MIN_KEY_LENGTH = 32

SmtpUrl = Annotated[AnyUrl, UrlConstraints(allowed_schemes=["smtp", "smtps"], host_required=True)]


class AccountSettings(DatabaseSettings):
    email_hash_key: str = Field(
        validation_alias="POLYVANE_EMAIL_HASH_KEY", min_length=MIN_KEY_LENGTH, repr=False
    )


class ApiSettings(AccountSettings, Settings):
    public_url: HttpUrl = Field(validation_alias="POLYVANE_PUBLIC_URL")
    token_key: str = Field(validation_alias="POLYVANE_TOKEN_KEY", min_length=MIN_KEY_LENGTH, repr=False)
    smtp_url: SmtpUrl = Field(validation_alias="POLYVANE_SMTP_URL", repr=False)
    sender_address: str = Field(validation_alias="POLYVANE_MAIL_FROM")

    @field_validator("public_url")
    @classmethod
    def require_tls_off_loopback(cls, public_url: HttpUrl) -> HttpUrl:
        if public_url.scheme != "https" and not is_loopback_url(public_url):
            raise ValueError("must use https:// unless its host is a loopback address")
        return public_url

    @field_validator("sender_address")
    @classmethod
    def parse_sender_address(cls, mail_from: str) -> str:
        # email-validator would refuse the reserved domains, such as `.test`, that a staging server uses.
        _, address = parseaddr(mail_from)
        if not re.fullmatch(r"[\w.+-]+@[\w.-]+", address, re.ASCII):
            raise ValueError("must be an email address, as in hello@example.com")
        return address

    @model_validator(mode="after")
    def require_distinct_keys(self) -> Self:
        # The token key must stay replaceable, whereas a new email hash key changes every account id.
        if self.token_key == self.email_hash_key:
            raise ValueError("POLYVANE_TOKEN_KEY and POLYVANE_EMAIL_HASH_KEY must differ")
        return self
