"""What a push says."""

from dataclasses import dataclass
from datetime import date, datetime

from polyvane.ratings import RATING_LABELS, Rating


@dataclass(frozen=True)
class PushMessage:
    push_token: str
    # The alert id. A retry that the phone already received replaces its notification instead of adding one.
    collapse_id: str
    title: str
    body: str
    # `alertId`, `kind`, `marketId` and `assetId`, from which the app opens the right screen.
    data: dict[str, str | None]
    expires_at: datetime


def format_direction_change(
    asset_title: str, market_name: str, from_rating: Rating, to_rating: Rating, ai_opinion: int
) -> tuple[str, str]:
    """Return the title and body of a `direction_change` push."""
    index_value = f"{ai_opinion:+}".replace("-", "−") if ai_opinion else "0"
    return (
        f"{asset_title} · {market_name}",
        f"{RATING_LABELS[from_rating]} → {RATING_LABELS[to_rating]} · AI Opinion Index {index_value}",
    )


def format_results_ready(market_name: str, trading_date: date) -> tuple[str, str]:
    """Return the title and body of a `results_ready` push."""
    return market_name, f"Results are ready · Analysis for {trading_date:%b} {trading_date.day}"
