import datetime
from typing import Literal

from pydantic import Field, computed_field

from polyvane.analysis.zones import Level, get_level
from polyvane.api.schemas import ApiSchema, RowId
from polyvane.assets.titles import get_asset_title
from polyvane.opinions.tables import OpinionStatus
from polyvane.ratings import Direction, Rating, get_rating


class NamedAsset(ApiSchema):
    id: str
    ticker: str
    name: str
    name_local: str | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def title(self) -> str:
        """What a row leads with: the ticker, or the local name for a Korean stock code."""
        return get_asset_title(self.ticker, self.name_local)


class RatedAsset(NamedAsset):
    """What an asset row shows."""

    market_id: str
    market_name: str
    currency: str
    listed: bool
    last_close: float | None
    last_close_date: datetime.date | None
    change_pct: float | None = Field(description="In percent: 1.24 means +1.24%.")
    rating: Rating | None
    rating_as_of: datetime.date | None = Field(
        description="The date of the rating when it is older than the market's newest run, otherwise null."
    )


class CandleResponse(ApiSchema):
    date: datetime.date
    open: float
    high: float
    low: float
    close: float
    volume: float


class IndexValues(ApiSchema):
    """The indices that assets and markets have in common, for one date."""

    date: datetime.date
    ai_opinion: int
    volume_index: int
    trend_index: int
    volatility_index: int

    @computed_field  # type: ignore[prop-decorator]
    @property
    def rating(self) -> Rating:
        return get_rating(self.ai_opinion)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def volume_level(self) -> Level:
        return get_level(self.volume_index)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def trend_level(self) -> Level:
        return get_level(self.trend_index)

    @computed_field  # type: ignore[prop-decorator]
    @property
    def volatility_level(self) -> Level:
        return get_level(self.volatility_index)


class Agreement(ApiSchema):
    """`model_count` of the analysis's `models_ok` models share `direction`, and are a majority."""

    direction: Direction
    model_count: int


class AnalysisResponse(IndexValues):
    asset_id: str
    run_id: RowId
    models_ok: int
    analysed_at: datetime.datetime
    agreement: Agreement | None = Field(description="Null when no direction has a majority.")
    previous: IndexValues | None


class OpinionResponse(ApiSchema):
    """A failed opinion has no rating. A failed or locked one has no `confidence` or `rationale` key."""

    id: RowId
    asset_id: str
    run_id: RowId
    model_name: str
    status: OpinionStatus
    rating: Rating | None
    locked: bool
    confidence: int | None = Field(default=None, exclude_if=lambda value: value is None)
    rationale: str | None = Field(default=None, exclude_if=lambda value: value is None)


class AssetDetailResponse(ApiSchema):
    asset: RatedAsset
    candles: list[CandleResponse] = Field(description="The last 120 at most, oldest first.")
    analysis: AnalysisResponse | None
    opinions: list[OpinionResponse] = Field(description="In the configured order of the models.")
    unrated_reason: Literal["short_history", "not_analysed"] | None = Field(
        description="Why `analysis` is null."
    )
