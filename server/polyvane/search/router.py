from typing import Annotated

from fastapi import APIRouter, Query, Request

from polyvane.api.dependencies import ReadEngine
from polyvane.search.catalog import SearchCatalog
from polyvane.search.queries import load_search_results
from polyvane.search.schemas import SearchResult

MAX_QUERY_LENGTH = 100

router = APIRouter(tags=["search"])


@router.get("/search")
async def search_assets(
    request: Request,
    engine: ReadEngine,
    query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)],
    market_id: Annotated[str, Query(alias="market", description="Empty for all markets.")] = "",
) -> list[SearchResult]:
    """Return at most 30 listed assets whose ticker or name matches, best match first."""
    catalog: SearchCatalog = request.app.state.search_catalog
    index = await catalog.get_index(engine)
    async with engine.connect() as connection:
        return await load_search_results(connection, index.find_matches(query, market_id))
