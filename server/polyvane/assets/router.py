from http import HTTPStatus

from fastapi import APIRouter, Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.api.dependencies import ReadConnection
from polyvane.api.errors import ApiError, describe_errors
from polyvane.api.response_cache import get_cached_response
from polyvane.api.schemas import Identifier
from polyvane.assets.queries import has_asset, list_asset_history, load_asset_detail
from polyvane.assets.schemas import AssetDetailResponse, IndexValues
from polyvane.auth.dependencies import Viewer, get_tier, require_subscriber

router = APIRouter(prefix="/assets", tags=["assets"], responses=describe_errors(HTTPStatus.NOT_FOUND))


async def require_asset(connection: AsyncConnection, asset_id: str) -> None:
    if not await has_asset(connection, asset_id):
        raise ApiError(HTTPStatus.NOT_FOUND, "unknown_asset", f"No asset has asset_id={asset_id!r}.")


@router.get("/{asset_id}", response_model=AssetDetailResponse)
async def get_asset(request: Request, asset_id: Identifier, viewer: Viewer) -> Response:
    """Return the asset with its candles and current analysis, without the fields that the tier locks."""
    tier = get_tier(viewer)

    async def load_model(connection: AsyncConnection) -> AssetDetailResponse:
        await require_asset(connection, asset_id)
        return await load_asset_detail(connection, asset_id, tier, request.app.state.model_names)

    return await get_cached_response(request, key=("asset", asset_id, tier), load_model=load_model)


@router.get(
    "/{asset_id}/history",
    dependencies=[Depends(require_subscriber)],
    responses=describe_errors(HTTPStatus.FORBIDDEN),
)
async def get_asset_history(asset_id: Identifier, connection: ReadConnection) -> list[IndexValues]:
    """Return 90 days of the asset's indices, oldest first."""
    await require_asset(connection, asset_id)
    return await list_asset_history(connection, asset_id)
