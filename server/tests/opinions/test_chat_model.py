import asyncio
from contextlib import asynccontextmanager

import pytest
from pydantic import ValidationError
from starlette.applications import Starlette
from starlette.responses import JSONResponse, StreamingResponse
from starlette.routing import Route

from polyvane.configuration.models import ModelConfiguration
from polyvane.errors import PolyvaneError
from polyvane.opinions.chat_model import open_chat_models
from polyvane.opinions.failures import ModelCallError, TransientModelError
from tests.support.http_server import serve_on_loopback


def build_configuration(base_url="https://models.example.com/v1", **values):
    return ModelConfiguration(name="Model A", base_url=base_url, model_id="example-model", **values)


@asynccontextmanager
async def open_served_model(create_response, base_path="/v1", **values):
    """Yield a model whose server answers with `create_response()`, and the requests that it receives."""
    requests = []

    async def handle_request(request):
        requests.append({"url": request.url, "headers": request.headers, "body": await request.json()})
        return create_response()

    app = Starlette(routes=[Route("/v1/chat/completions", handle_request, methods=["POST"])])
    async with (
        serve_on_loopback(app) as server_url,
        open_chat_models([build_configuration(server_url + base_path, **values)]) as [model],
    ):
        yield model, requests


def create_completion():
    return JSONResponse({"choices": [{"message": {"content": "answer"}}]})


async def capture_request(**values):
    async with open_served_model(create_completion, **values) as (model, requests):
        await model.complete("prompt")
    return requests[0]


async def test_the_default_body_has_only_the_model_and_one_message():
    request = await capture_request()
    assert request["body"] == {"model": "example-model", "messages": [{"role": "user", "content": "prompt"}]}


async def test_extra_body_is_added_to_the_body():
    assert (await capture_request(extra_body={"max_tokens": 500}))["body"]["max_tokens"] == 500


async def test_the_url_drops_a_trailing_slash_and_keeps_the_query():
    url = (await capture_request(base_path="/v1/?api-version=3"))["url"]
    assert (url.path, url.query) == ("/v1/chat/completions", "api-version=3")


async def test_the_api_key_is_sent_as_a_bearer_token(monkeypatch):
    monkeypatch.setenv("MODEL_KEY", "sk-secret\n")
    assert (await capture_request(api_key_env="MODEL_KEY"))["headers"]["authorization"] == "Bearer sk-secret"


async def test_a_model_without_a_key_sends_no_authorization():
    assert "authorization" not in (await capture_request())["headers"]


@pytest.mark.parametrize("api_key", ["", "sk-secret\nsecond line"])
async def test_an_unusable_key_variable_is_named_without_its_value(monkeypatch, api_key):
    monkeypatch.setenv("MODEL_KEY", api_key)
    with pytest.raises(PolyvaneError, match="MODEL_KEY of model 'Model A'") as raised:
        async with open_chat_models([build_configuration(api_key_env="MODEL_KEY")]):
            pass
    assert "secret" not in str(raised.value)


@pytest.mark.parametrize("values", [{"api_key_env": "sk-pasted-key"}, {"extra_body": {"stream": True}}])
def test_the_configuration_refuses(values):
    with pytest.raises(ValidationError):
        build_configuration(**values)


async def test_keep_alive_lines_do_not_extend_the_deadline():
    async def send_blank_lines():
        while True:
            yield b"\n"
            await asyncio.sleep(0.01)

    async with open_served_model(lambda: StreamingResponse(send_blank_lines()), timeout_seconds=0.2) as (
        model,
        _,
    ):
        with pytest.raises(TransientModelError, match=r"timeout_seconds=0\.2"):
            await model.complete("prompt")


async def test_a_reply_past_1_mb_is_refused_before_it_ends():
    async def send_endless_body():
        yield b"x" * (1024 * 1024 + 1)
        await asyncio.Event().wait()

    async with open_served_model(lambda: StreamingResponse(send_endless_body())) as (model, _):
        with pytest.raises(ModelCallError, match="exceeds the limit of 1048576 bytes"):
            await model.complete("prompt")


async def test_a_refused_connection_is_transient():
    async with serve_on_loopback(Starlette()) as server_url:
        configuration = build_configuration(server_url)
    async with open_chat_models([configuration]) as [model]:
        with pytest.raises(TransientModelError, match="ConnectError"):
            await model.complete("prompt")
