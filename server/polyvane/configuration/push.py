"""The `[push]` tables. A channel without its table is off."""

from pydantic import Field, HttpUrl

from polyvane.configuration.section import ConfigurationSection, ResolvedPath


class ApnsConfiguration(ConfigurationSection):
    team_id: str = Field(pattern=r"^[A-Z0-9]{10}$")
    key_id: str = Field(pattern=r"^[A-Z0-9]{10}$")
    # The `.p8` signing key.
    private_key_path: ResolvedPath
    bundle_id: str = Field(pattern=r"^[A-Za-z0-9.-]+$")
    # Development-signed builds need https://api.sandbox.push.apple.com.
    base_url: HttpUrl = HttpUrl("https://api.push.apple.com")


class FcmConfiguration(ConfigurationSection):
    # The service account's JSON key, which also names the Firebase project.
    service_account_path: ResolvedPath
    base_url: HttpUrl = HttpUrl("https://fcm.googleapis.com")


class PushConfiguration(ConfigurationSection):
    apns: ApnsConfiguration | None = None
    fcm: FcmConfiguration | None = None
