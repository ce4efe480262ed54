import datetime

from pydantic import Field

from polyvane.alerts.tables import AlertKind
from polyvane.api.schemas import ApiSchema, RowId
from polyvane.assets.schemas import NamedAsset
from polyvane.ratings import Rating


class AlertResponse(ApiSchema):
    id: RowId
    kind: AlertKind
    market_id: str
    market_name: str
    date: datetime.date = Field(description="The trading date of the run.")
    asset_id: str | None
    asset: NamedAsset | None
    from_rating: Rating | None
    to_rating: Rating | None
    created_at: datetime.datetime
    read: bool


class AlertPage(ApiSchema):
    items: list[AlertResponse]
    next_cursor: str | None = Field(description="The `cursor` query parameter of the next page.")
    unread_count: int
