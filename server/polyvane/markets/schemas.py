import datetime

from pydantic import Field, computed_field

from polyvane.analysis.zones import Zone, get_zone
from polyvane.api.schemas import ApiSchema
from polyvane.assets.schemas import IndexValues, RatedAsset
from polyvane.ratings import Rating


class MarketResponse(ApiSchema):
    id: str
    name: str
    timezone: str
    close_time: str = Field(description="HH:mm in `timezone`.")
    currency: str
    active: bool


class MarketIndexValues(IndexValues):
    fear_greed: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def zone(self) -> Zone:
        return get_zone(self.fear_greed)


class RatingCount(ApiSchema):
    rating: Rating
    asset_count: int


class HighlightedAsset(ApiSchema):
    asset: RatedAsset
    ai_opinion: int
    previous_rating: Rating | None


class MarketIndexResponse(MarketIndexValues):
    market_id: str
    analysed_at: datetime.datetime
    as_of: datetime.date | None = Field(
        description="`date` when the index is older than the market's newest run, otherwise null."
    )
    previous: MarketIndexValues | None
    asset_count: int
    rating_counts: list[RatingCount] = Field(description="All five ratings, from SBE to SB.")
    changed_assets: list[HighlightedAsset] = Field(description="Core assets that changed direction.")
    strongest_assets: list[HighlightedAsset] = Field(description="Core assets, furthest from 0 first.")
