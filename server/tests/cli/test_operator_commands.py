from uuid import uuid4

import pytest
from starlette.responses import JSONResponse

from dev.databases import create_database_if_missing, drop_database, replace_database_name
from tests.cli.deployment import build_completion


@pytest.fixture
def empty_database_url(database_url):
    url = replace_database_name(database_url, f"polyvane_temporary_{uuid4().hex[:12]}")
    create_database_if_missing(url)
    yield url
    drop_database(url)


def list_failed_lines(result):
    return [line for line in result.stdout.splitlines() if line.startswith("FAILED")]


async def test_a_command_on_a_stale_schema_says_to_migrate(deployment, empty_database_url):
    result = await deployment.invoke("list-runs", DATABASE_URL=empty_database_url)
    assert (result.exit_code, "polyvane migrate" in result.stderr) == (1, True)


async def test_migrate_makes_an_empty_database_usable_without_a_configuration(deployment, empty_database_url):
    await deployment.invoke("migrate", DATABASE_URL=empty_database_url, POLYVANE_CONFIG=None)
    assert (await deployment.invoke("list-runs", DATABASE_URL=empty_database_url)).stdout == "No runs yet.\n"


@pytest.mark.parametrize("arguments", [["migrate"], ["list-runs"], ["run-analysis", "US"], ["run-worker"]])
async def test_an_unreachable_database_exits_1_and_names_the_setting(deployment, database_url, arguments):
    missing_database_url = replace_database_name(database_url, "polyvane_missing")
    result = await deployment.invoke(*arguments, DATABASE_URL=missing_database_url)
    assert (result.exit_code, "Cannot use the database at DATABASE_URL" in result.stderr) == (1, True)


async def test_serve_refuses_a_malformed_host(deployment):
    result = await deployment.invoke("serve", "--host", "a..b")
    assert (result.exit_code, "--host 'a..b'" in result.stderr) == (1, True)


async def test_list_runs_shows_the_most_recent_attempt_first(deployment):
    await deployment.invoke("run-analysis", "US", "--date", "2024-06-27")
    await deployment.invoke("run-analysis", "US")

    result = await deployment.invoke("list-runs")

    headings = [line[:13] for line in result.stdout.splitlines() if line.startswith("US")]
    assert headings == ["US 2024-06-28", "US 2024-06-27"]


async def test_list_runs_explains_failed_opinions(deployment):
    deployment.chat_server.responses["A"] = JSONResponse({"error": {"type": "insufficient_quota"}}, 429)
    await deployment.invoke("run-analysis", "US")

    result = await deployment.invoke("list-runs")

    assert "Model A: 1 × Quota exhausted (HTTP 429)" in result.stdout


async def test_list_runs_explains_skipped_assets(deployment):
    deployment.list_asset("NEW", [100.0] * 10)
    await deployment.invoke("run-analysis", "US")

    result = await deployment.invoke("list-runs")

    assert "Skipped 1 for fewer than 50 candles" in result.stdout


async def test_list_runs_filters_by_market(deployment):
    await deployment.invoke("run-analysis", "US")
    assert (await deployment.invoke("list-runs", "--market", "KR")).stdout == "No runs yet.\n"


async def test_check_config_calls_each_model_once_and_exits_0(deployment):
    result = await deployment.invoke("check-config")
    assert (result.exit_code, deployment.chat_server.call_counts) == (0, {"A": 1, "B": 1, "C": 1})


async def test_check_config_reports_every_failure_and_exits_1(deployment):
    (deployment.directory / "AAPL.csv").unlink()
    deployment.chat_server.responses["B"] = JSONResponse({}, 401)

    result = await deployment.invoke("check-config")

    source_line, model_line = list_failed_lines(result)
    assert (result.exit_code, "AAPL.csv" in source_line, "'Model B': HTTP 401" in model_line) == (
        1,
        True,
        True,
    )


async def test_check_config_accepts_a_source_that_lacks_its_first_listed_asset(deployment):
    deployment.list_asset("MSFT")
    (deployment.directory / "AAPL.csv").unlink()

    assert (await deployment.invoke("check-config")).exit_code == 0


async def test_check_config_detects_a_truncated_prompt(deployment):
    deployment.chat_server.responses["A"] = build_completion(prompt_token_count=2050)
    [failed_line] = list_failed_lines(await deployment.invoke("check-config"))
    assert "truncates the prompt" in failed_line
