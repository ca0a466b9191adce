import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dayrig.app import create_app
from dayrig.settings import Settings
from dev import error_pages
from dev.configuration import API_HOST, API_PORT, PREVIEW_PORT
from dev.fakes.registry import create_fake_providers
from dev.fakes.routes import create_fake_service_router
from dev.message_viewer import create_message_viewer
from dev.worker_threads import run_worker_threads

# Longer than any client keeps an idle connection, so none is closed just as a client reuses it.
KEEP_ALIVE_SECONDS = 600


def create_dev_app(settings: Settings) -> FastAPI:
    providers = create_fake_providers(settings, webhook_url=f"http://127.0.0.1:{API_PORT}/webhooks/payments")
    app = create_app(settings, providers)
    app.include_router(create_message_viewer(providers))
    app.include_router(create_fake_service_router(providers))
    app.include_router(error_pages.router)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=rf"http://[^/]+:{PREVIEW_PORT}",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def run_dev_server(app: FastAPI) -> None:
    with run_worker_threads(app.state.session_factory):
        uvicorn.run(
            app,
            host=API_HOST,
            port=API_PORT,
            log_level="warning",
            timeout_graceful_shutdown=2,
            timeout_keep_alive=KEEP_ALIVE_SECONDS,
        )
