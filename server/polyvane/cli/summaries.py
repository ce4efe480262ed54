"""Prints the outcome of an import, a run or a dry run."""

from collections.abc import Mapping, Sequence

from polyvane.analysis.eligibility import SkipReason
from polyvane.analysis.estimate import RunEstimate
from polyvane.analysis.indices import MIN_CANDLE_COUNT
from polyvane.analysis.reports import ModelReport, RunReport
from polyvane.analysis.tables import RunState
from polyvane.candles.importer import ImportSummary
from polyvane.cli.output import print_table, print_text
from polyvane.ratings import Rating

MAX_PRINTED_ITEM_COUNT = 10

STATE_STYLES = {RunState.DONE: "bold green", RunState.PARTIAL: "bold yellow", RunState.FAILED: "bold red"}
SKIP_DESCRIPTIONS = {
    SkipReason.MISSING_CANDLE: "no candle on the trading date",
    SkipReason.SHORT_HISTORY: f"fewer than {MIN_CANDLE_COUNT} candles",
    SkipReason.ZERO_VOLUME: "volume 0 on the trading date",
    SkipReason.PRICE_LIMIT_EXCEEDED: "a move beyond price_limit_pct",
}


def limit_items(items: Sequence[str]) -> list[str]:
    omitted_count = len(items) - MAX_PRINTED_ITEM_COUNT
    return [*items[:MAX_PRINTED_ITEM_COUNT], f"and {omitted_count:,} more"] if omitted_count > 0 else [*items]


def print_problems(problems: Sequence[str]) -> None:
    for problem in limit_items(problems):
        print_text(f"  {problem}", "yellow")


def print_import_summary(summary: ImportSummary) -> None:
    print_text(
        f"Import: {summary.asset_count:,} listed, {len(summary.failures):,} failed, "
        f"{len(summary.skipped_rows):,} invalid rows skipped"
    )
    print_problems([f"{symbol}: {message}" for symbol, message in summary.failures.items()])
    print_problems(summary.skipped_rows)


def print_skipped_assets(reason: SkipReason, asset_count: int, tickers: Sequence[str]) -> None:
    suffix = f": {', '.join(limit_items(tickers))}" if tickers else ""
    print_text(f"Skipped {asset_count:,} for {SKIP_DESCRIPTIONS[reason]}{suffix}", "yellow")


def list_model_counts(report: ModelReport) -> list[int]:
    return [
        report.rating_counts.total(),
        report.failure_reason_counts.total(),
        *(report.rating_counts[rating] for rating in Rating),
        report.prompt_token_count,
        report.completion_token_count,
    ]


def print_run_report(report: RunReport, skipped_tickers: Mapping[SkipReason, Sequence[str]]) -> None:
    print_text(
        f"{report.market_id} {report.trading_date}: {report.state}, "
        f"{report.analysis_count:,} analysed, attempt {report.attempt_count}",
        STATE_STYLES.get(report.state, "bold"),
    )
    model_reports = report.reports_by_model_name.items()
    if model_reports:
        print_table(
            ["Model", "ok", "failed", *Rating, "tokens in", "tokens out"],
            [(model_name, list_model_counts(model_report)) for model_name, model_report in model_reports],
        )
    for model_name, model_report in model_reports:
        reason_counts = model_report.failure_reason_counts.most_common()
        print_problems([f"{model_name}: {count:,} × {reason}" for reason, count in reason_counts])
    for reason in map(SkipReason, report.skipped_asset_counts):
        print_skipped_assets(reason, report.skipped_asset_counts[reason], skipped_tickers.get(reason, []))


def print_run_estimate(estimate: RunEstimate, model_names: Sequence[str]) -> None:
    print_text(f"Assets to analyse ({len(estimate.tickers):,}): {', '.join(estimate.tickers) or 'none'}")
    rows = [(name, [estimate.call_counts[name], estimate.prompt_token_counts[name]]) for name in model_names]
    total_row = ("Total", [estimate.call_counts.total(), estimate.prompt_token_counts.total()])
    print_table(["Model", "calls", "estimated tokens in"], [*rows, total_row])
    for reason, tickers in estimate.skipped_tickers.items():
        print_skipped_assets(reason, len(tickers), tickers)
