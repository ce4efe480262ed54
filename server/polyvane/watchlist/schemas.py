from pydantic import Field

from polyvane.api.schemas import ApiSchema, Identifier
from polyvane.assets.schemas import RatedAsset
from polyvane.ratings import Rating

# The range of the PostgreSQL integer column.
MAX_VERSION = 2**31 - 1


class WatchlistEntry(ApiSchema):
    asset_id: Identifier
    alert_on: bool


class WatchlistUpdate(ApiSchema):
    version: int = Field(
        ge=0, le=MAX_VERSION, description="The version of the list that `items` is based on."
    )
    items: list[WatchlistEntry]


class WatchlistItem(WatchlistEntry):
    asset: RatedAsset
    previous_rating: Rating | None
    direction_changed: bool
    paused: bool = Field(description="True for a row beyond the limit after a subscription lapsed.")


class WatchlistResponse(ApiSchema):
    version: int
    limit: int
    items: list[WatchlistItem]
