import re
from datetime import date, timedelta

import pytest
from starlette.responses import JSONResponse

from polyvane.clock import get_utc_now
from polyvane.markets.calendar import get_latest_closed_date
from tests.cli.deployment import API_KEY


def refuse_calls(deployment, model_ids, status_code, message="Refused"):
    for model_id in model_ids:
        deployment.chat_server.responses[model_id] = JSONResponse(
            {"error": {"message": message}}, status_code
        )


async def test_a_done_run_exits_0_and_summarises_each_model(deployment):
    result = await deployment.invoke("run-analysis", "US")

    assert result.exit_code == 0
    assert "US 2024-06-28: done, 1 analysed, attempt 1" in result.output
    assert re.search(r"Model B +1 +0 +0 +0 +0 +1 +0 +4,000 +30", result.output)


async def test_a_partial_run_exits_0_and_names_the_model_and_its_status(deployment):
    refuse_calls(deployment, "C", 404, "No such model")
    result = await deployment.invoke("run-analysis", "US")
    assert (result.exit_code, "Model C: 1 × HTTP 404: No such model" in result.output) == (0, True)


async def test_a_failed_run_exits_1(deployment):
    refuse_calls(deployment, "BC", 401)
    result = await deployment.invoke("run-analysis", "US")
    assert (result.exit_code, "US 2024-06-28: failed" in result.output) == (1, True)


async def test_nothing_new_exits_0(deployment):
    await deployment.invoke("run-analysis", "US")
    result = await deployment.invoke("run-analysis", "US")
    assert (result.exit_code, "Nothing new" in result.output) == (0, True)


async def test_a_missing_listing_exits_1_and_names_the_file(deployment):
    (deployment.directory / "assets.csv").unlink()
    result = await deployment.invoke("run-analysis", "US")
    assert (result.exit_code, "assets.csv" in result.stderr) == (1, True)


async def test_an_unknown_market_exits_1_and_names_the_configured_ones(deployment):
    result = await deployment.invoke("run-analysis", "MARS")
    assert (result.exit_code, result.stderr) == (1, "Unknown market_id='MARS'; the configuration has: US\n")


async def test_a_missing_api_key_is_named_before_a_run_starts(deployment, scenario):
    result = await deployment.invoke("run-analysis", "US", MODEL_API_KEY=None)
    assert ("MODEL_API_KEY" in result.stderr, await scenario.list_runs()) == (True, [])


async def test_an_api_key_that_a_server_echoes_reaches_no_output_or_row(deployment, scenario):
    refuse_calls(deployment, "C", 403, f"{API_KEY} lacks access")
    result = await deployment.invoke("run-analysis", "US")
    assert "lacks access" in result.output
    assert API_KEY not in result.output + str(await scenario.list_opinions())


async def test_text_from_a_model_is_printed_literally(deployment):
    refuse_calls(deployment, "C", 400, "[/bold] :smile: \x1b[2J")
    assert "[/bold] :smile: [2J" in (await deployment.invoke("run-analysis", "US")).output


async def test_skipped_assets_are_named_with_their_reason(deployment):
    deployment.list_asset("NEW", [100.0] * 10)
    assert (
        "Skipped 1 for fewer than 50 candles: NEW" in (await deployment.invoke("run-analysis", "US")).output
    )


async def test_the_date_option_runs_that_date(deployment, scenario):
    await deployment.invoke("run-analysis", "US", "--date", "2024-06-25")
    assert [run.date for run in await scenario.list_runs()] == [date(2024, 6, 25)]


@pytest.mark.parametrize("options", [[], ["--date", "2999-01-01"]])
async def test_an_unclosed_day_is_never_analysed(deployment, scenario, options):
    deployment.list_asset("AAPL", last_date=get_utc_now().date() + timedelta(days=2))

    await deployment.invoke("run-analysis", "US", *options)

    [run] = await scenario.list_runs()
    assert run.date <= get_latest_closed_date(scenario.market, get_utc_now())


async def test_a_dry_run_prints_the_assets_calls_and_tokens(deployment):
    result = await deployment.invoke("run-analysis", "US", "--dry-run")
    assert "Assets to analyse (1): AAPL" in result.output
    assert re.search(r"Total +3 +[1-9],\d{3}", result.output)


async def test_a_dry_run_creates_no_run_and_calls_no_model(deployment, scenario):
    await deployment.invoke("run-analysis", "US", "--dry-run")
    assert (await scenario.list_runs(), deployment.chat_server.call_counts) == ([], {})
