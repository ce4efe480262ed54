from pydantic import Field

from polyvane.assets.schemas import RatedAsset


class SearchResult(RatedAsset):
    matched_name: str | None = Field(description="The name that matched, or null when the ticker did.")
