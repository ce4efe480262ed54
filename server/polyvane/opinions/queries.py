"""Stores the opinions of a run."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from polyvane.opinions.caller import OpinionResult
from polyvane.opinions.chat_model import ChatModel
from polyvane.opinions.prompt import PROMPT_VERSION
from polyvane.opinions.tables import ModelOpinion, OpinionStatus

REPLACED_COLUMNS = (
    "model_id",
    "prompt_version",
    "status",
    "rating",
    "confidence",
    "rationale",
    "failure_reason",
)
ACCUMULATED_COLUMNS = ("prompt_token_count", "completion_token_count")


def build_opinion_row(run_id: int, asset_id: str, model: ChatModel, result: OpinionResult) -> dict[str, Any]:
    opinion = result.opinion
    return {
        "run_id": run_id,
        "asset_id": asset_id,
        "model_name": model.name,
        "model_id": model.model_id,
        "prompt_version": PROMPT_VERSION,
        "status": OpinionStatus.OK if opinion else OpinionStatus.FAILED,
        "rating": opinion.rating if opinion else None,
        "confidence": opinion.confidence if opinion else None,
        "rationale": opinion.rationale if opinion else None,
        "failure_reason": result.failure_reason,
        "prompt_token_count": result.prompt_token_count,
        "completion_token_count": result.completion_token_count,
    }


async def store_opinions(connection: AsyncConnection, rows: Sequence[dict[str, Any]]) -> None:
    """Insert `rows`. A row replaces the failed opinion of an earlier attempt and adds to its tokens."""
    upsert = insert(ModelOpinion)
    stored, new = ModelOpinion.__table__.c, upsert.excluded
    token_sums = {
        name: func.coalesce(stored[name] + new[name], stored[name], new[name]) for name in ACCUMULATED_COLUMNS
    }
    await connection.execute(
        upsert.on_conflict_do_update(
            index_elements=[stored.run_id, stored.asset_id, stored.model_name],
            set_={**{name: new[name] for name in REPLACED_COLUMNS}, **token_sums},
        ),
        rows,
    )
