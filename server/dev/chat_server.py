"""A chat-completions stand-in for the demo models: `python -m dev.chat_server --port 8080`.

Its `base_url` is `http://127.0.0.1:<port>/v1`, and each `model_id` is one of `create_demo_models`.
"""

import asyncio

import typer
import uvicorn
from starlette.applications import Starlette
from starlette.requests import Request
from starlette.responses import JSONResponse
from starlette.routing import Route

from dev.models import create_demo_models


def create_chat_app(reply_delay_seconds: float = 0) -> Starlette:
    models = {model.model_id: model for model in create_demo_models()}

    async def create_completion(request: Request) -> JSONResponse:
        body = await request.json()
        if body["model"] not in models:
            message = f"Unknown model={body['model']!r}; this server has: {', '.join(models)}"
            return JSONResponse({"error": {"message": message, "code": "model_not_found"}}, status_code=404)
        reply, _ = await asyncio.gather(
            models[body["model"]].complete(body["messages"][-1]["content"]),
            asyncio.sleep(reply_delay_seconds),
        )
        message_fields = {"role": "assistant", "content": reply.content}
        return JSONResponse(
            {
                "object": "chat.completion",
                "model": body["model"],
                "choices": [{"index": 0, "message": message_fields, "finish_reason": "stop"}],
                "usage": {
                    "prompt_tokens": reply.prompt_token_count,
                    "completion_tokens": reply.completion_token_count,
                },
            }
        )

    return Starlette(routes=[Route("/v1/chat/completions", create_completion, methods=["POST"])])


def serve_demo_models(port: int = 8080, reply_delay_seconds: float = 0) -> None:
    uvicorn.run(create_chat_app(reply_delay_seconds), host="127.0.0.1", port=port, log_level="warning")


if __name__ == "__main__":
    typer.run(serve_demo_models)
