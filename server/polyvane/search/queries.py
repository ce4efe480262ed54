from collections.abc import Sequence

from sqlalchemy import ARRAY, Text, any_, bindparam
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.assets.rows import select_rated_assets
from polyvane.assets.tables import Asset
from polyvane.search.index import IndexEntry
from polyvane.search.schemas import SearchResult

SELECT_MATCHED_ASSETS = select_rated_assets().where(
    Asset.id == any_(bindparam("asset_ids", type_=ARRAY(Text)))
)


async def load_search_results(
    connection: AsyncConnection, matches: Sequence[IndexEntry]
) -> list[SearchResult]:
    """Return the row of each of `matches`, in the same order. An expired rating counts as none."""
    rows = await connection.execute(
        SELECT_MATCHED_ASSETS, {"asset_ids": [match.asset_id for match in matches]}
    )
    values_by_id = {row.id: row._asdict() for row in rows}
    results = []
    for match in matches:
        values = values_by_id[match.asset_id]
        if values["is_rating_expired"]:
            values.update(rating=None, rating_as_of=None)
        results.append(SearchResult(**values, matched_name=match.name))
    return results
