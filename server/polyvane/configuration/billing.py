"""The `[billing]` tables. A store without its table is off."""

from pydantic import Field, HttpUrl

from polyvane.configuration.section import ConfigurationSection, ResolvedPath

DEFAULT_PRODUCT_IDS = frozenset({"polyvane.plus.monthly", "polyvane.plus.yearly"})


class AppStoreConfiguration(ConfigurationSection):
    bundle_id: str = Field(min_length=1)
    app_apple_id: int = Field(gt=0)
    product_ids: frozenset[str] = Field(default=DEFAULT_PRODUCT_IDS, min_length=1)


class PlayStoreConfiguration(ConfigurationSection):
    package_name: str = Field(pattern=r"^[A-Za-z][A-Za-z0-9_.]*$")
    service_account_path: ResolvedPath
    product_ids: frozenset[str] = Field(default=DEFAULT_PRODUCT_IDS, min_length=1)
    base_url: HttpUrl = HttpUrl("https://androidpublisher.googleapis.com")


class BillingConfiguration(ConfigurationSection):
    app_store: AppStoreConfiguration | None = None
    play_store: PlayStoreConfiguration | None = None
