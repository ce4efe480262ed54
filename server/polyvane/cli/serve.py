"""`polyvane serve`: the API with its production services."""

from typing import Annotated

import structlog
import typer
import uvicorn
import uvloop

from polyvane.api.application import ApiServices, create_app
from polyvane.api.settings import ApiSettings
from polyvane.auth.services import SignInServices
from polyvane.auth.smtp_mailer import SmtpMailer
from polyvane.billing.stores import open_stores
from polyvane.cli.startup import open_database
from polyvane.clock import get_utc_now
from polyvane.configuration.file import Configuration, load_configuration
from polyvane.errors import PolyvaneError
from polyvane.logs import configure_logging
from polyvane.settings import load_settings

logger = structlog.get_logger(__name__)


def serve(
    port: Annotated[int, typer.Option(min=1, max=65535, help="The TCP port to listen on.")] = 8000,
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
) -> None:
    """Serve the API."""
    require_valid_host(host)
    configure_logging()
    settings = load_settings(ApiSettings)
    configuration = load_configuration(settings.configuration_path)
    uvloop.run(serve_api(settings, configuration, host, port))


def require_valid_host(host: str) -> None:
    # uvicorn reports a name that does not resolve, but not one that the resolver cannot encode.
    try:
        host.encode("idna")
    except UnicodeError:
        raise PolyvaneError(f"--host {host!r} is not a valid host name or IP address") from None


async def serve_api(settings: ApiSettings, configuration: Configuration, host: str, port: int) -> None:
    async with (
        open_stores(configuration.billing, get_utc_now) as stores,
        open_database(settings.database_url, configuration.markets) as engine,
    ):
        services = ApiServices(
            engine=engine,
            clock=get_utc_now,
            token_key=settings.token_key,
            model_names=[model.name for model in configuration.models],
            sign_in=SignInServices(
                mailer=SmtpMailer(settings.smtp_url, settings.sender_address),
                email_hash_key=settings.email_hash_key,
                public_url=str(settings.public_url),
            ),
            stores=stores,
            contact_address=settings.sender_address,
        )
        # An access log would hold client addresses. uvicorn takes a client's address from X-Forwarded-For
        # when the peer is listed in FORWARDED_ALLOW_IPS.
        server_config = uvicorn.Config(
            create_app(services), host=host, port=port, access_log=False, log_config=None
        )
        logger.info("api_starting", host=host, port=port)
        await uvicorn.Server(server_config).serve()
