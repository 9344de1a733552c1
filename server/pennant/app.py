import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Any

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.json_schema import models_json_schema

from pennant.account.router import router as account_router
from pennant.admin.club.router import managed_clubs_router
from pennant.admin.club.router import router as admin_club_router
from pennant.admin.documents.router import router as admin_documents_router
from pennant.admin.dues.router import router as admin_dues_router
from pennant.admin.events.router import router as admin_events_router
from pennant.admin.member_export.router import router as member_export_router
from pennant.admin.member_import.router import register_import_error_handler
from pennant.admin.member_import.router import router as member_import_router
from pennant.admin.members.router import router as admin_members_router
from pennant.admin.news.router import router as admin_news_router
from pennant.admin.resources.router import router as admin_resources_router
from pennant.api_docs.page import API_DESCRIPTION, mount_docs_page
from pennant.auth.router import router as auth_router
from pennant.bookings.router import reminders_router
from pennant.bookings.router import router as bookings_router
from pennant.calendar_feed.router import router as calendar_feed_router
from pennant.clubs.router import router as clubs_router
from pennant.core.body_limits import BodyLimitMiddleware
from pennant.core.context import AppContext, Integrations, create_context
from pennant.core.error_handlers import register_error_handlers
from pennant.core.health import router as health_router
from pennant.core.logs import RequestLogMiddleware
from pennant.core.schemas import ErrorResponse
from pennant.core.settings import Settings
from pennant.core.signals import listen_for_signals
from pennant.documents.router import router as documents_router
from pennant.dues.router import router as dues_router
from pennant.events.router import router as events_router
from pennant.family.dependants_router import router as dependants_router
from pennant.family.membership_router import router as membership_router
from pennant.home.router import router as home_router
from pennant.jobs import run_jobs
from pennant.news.router import router as news_router
from pennant.notifications.hub import SocketHub
from pennant.notifications.router import router as devices_router
from pennant.notifications.schemas import SOCKET_MESSAGE_MODELS
from pennant.notifications.websocket import router as websocket_router
from pennant.payments.router import router as payments_router
from pennant.webhooks.router import router as webhooks_router

# With Python's much lower default, the collector runs during most requests.
GC_ALLOCATION_THRESHOLD = 20_000

# FastAPI tries the routes in order, so the most frequent ones come first.
ROUTERS = (
    health_router,
    home_router,
    bookings_router,
    news_router,
    events_router,
    dues_router,
    payments_router,
    documents_router,
    membership_router,
    dependants_router,
    reminders_router,
    devices_router,
    clubs_router,
    account_router,
    calendar_feed_router,
    websocket_router,
    auth_router,
    webhooks_router,
    managed_clubs_router,
    admin_club_router,
    member_import_router,
    member_export_router,
    admin_news_router,
    admin_events_router,
    admin_documents_router,
    admin_members_router,
    admin_resources_router,
    admin_dues_router,
)


class PennantApi(FastAPI):
    def openapi(self) -> dict[str, Any]:
        """Add the WebSocket's messages, which no route references, for the app's types."""
        document = super().openapi()
        _, socket_schemas = models_json_schema(
            [(model, "serialization") for model in SOCKET_MESSAGE_MODELS],
            ref_template="#/components/schemas/{model}",
        )
        document["components"]["schemas"].update(socket_schemas["$defs"])
        return document


@asynccontextmanager
async def run_background_services(app: FastAPI) -> AsyncIterator[dict[str, SocketHub]]:
    # Full collections would otherwise pause the worker to traverse every object of the imports.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    context: AppContext = app.state.context
    hub = SocketHub(context.session_factory)
    listener = asyncio.create_task(
        listen_for_signals(
            context.settings.database_url, hub.handle_listener_connect, hub.handle_signal
        )
    )
    try:
        async with run_jobs(context):
            yield {"socket_hub": hub}
    finally:
        listener.cancel()
        await asyncio.wait([listener])
        await context.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes and middleware, which is enough to generate the OpenAPI document."""
    app = PennantApi(
        title="Pennant",
        version="1.0.0",
        description=API_DESCRIPTION,
        lifespan=run_background_services,
        responses={"4XX": {"model": ErrorResponse, "description": "Refused"}},
        docs_url=None,
        redoc_url=None,
    )
    app.add_middleware(GZipMiddleware, minimum_size=1024, compresslevel=4)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    register_error_handlers(app)
    register_import_error_handler(app)
    for router in ROUTERS:
        app.include_router(router)
    mount_docs_page(app)
    return app


def create_app(settings: Settings, integrations: Integrations) -> FastAPI:
    app = create_api()
    app.state.context = create_context(settings, integrations)
    return app
