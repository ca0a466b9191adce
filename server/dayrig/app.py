from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio import Semaphore
from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.staticfiles import StaticFiles

from dayrig.providers.registry import Providers
from dayrig.routes import api, health, public, webhooks
from dayrig.routes.body_limit import BodyLimitMiddleware
from dayrig.routes.error_handlers import register_error_handlers
from dayrig.routes.response_headers import ResponseHeadersMiddleware
from dayrig.runtime import create_database_engine, create_session_factory
from dayrig.services.live_subscriptions import run_listener
from dayrig.services.live_updates import register_change_publisher
from dayrig.services.rendering import STATIC_DIRECTORY
from dayrig.settings import Settings


def create_app(settings: Settings, providers: Providers) -> FastAPI:
    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[dict[str, object]]:
        async with run_listener(settings.database_url) as registry:
            yield {"subscription_registry": registry}

    # The interactive documentation pages are off because they load scripts from another host.
    app = FastAPI(
        title="Dayrig API",
        version="1",
        docs_url=None,
        redoc_url=None,
        generate_unique_id_function=lambda route: route.name,
        lifespan=run_lifespan,
    )
    engine = create_database_engine(settings.database_url, settings.database_pool_size)
    app.state.session_factory = create_session_factory(engine, settings, providers)
    app.state.database_semaphore = Semaphore(settings.database_pool_size)
    register_change_publisher(app.state.session_factory)

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    # Without the header, iOS keeps API responses in its on-disk URL cache and may reuse them.
    app.add_middleware(ResponseHeadersMiddleware, headers={"Cache-Control": "no-store"})
    register_error_handlers(app)

    app.include_router(api.router)
    app.include_router(public.router)
    app.include_router(webhooks.router)
    app.include_router(health.router)
    # Without `no-cache`, a browser reuses a file of the previous release without checking its ETag.
    static_files = ResponseHeadersMiddleware(StaticFiles(directory=STATIC_DIRECTORY), {"Cache-Control": "no-cache"})
    app.mount("/static", static_files)
    return app
