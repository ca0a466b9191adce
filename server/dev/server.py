import logging
import time
from collections.abc import Callable
from functools import partial
from threading import Thread

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dayrig.app import create_app
from dayrig.runtime import SessionFactory
from dayrig.services import background
from dayrig.settings import Settings
from dev.configuration import API_HOST, API_PORT, PREVIEW_PORT
from dev.demo.seed import seed_demo_business
from dev.fakes.registry import create_fake_providers
from dev.fakes.routes import create_fake_service_router
from dev.message_viewer import create_message_viewer


def create_dev_app(settings: Settings) -> FastAPI:
    providers = create_fake_providers(settings, webhook_url=f"http://127.0.0.1:{API_PORT}/webhooks/payments")
    app = create_app(settings, providers)
    app.include_router(create_message_viewer(providers))
    app.include_router(create_fake_service_router(providers))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=rf"http://[^/]+:{PREVIEW_PORT}",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app


def run_periodically(function: Callable[[], None], interval_seconds: float) -> None:
    while True:
        try:
            function()
        except Exception:
            logging.exception("A background function raised an exception")
        time.sleep(interval_seconds)


def start_worker_threads(session_factory: SessionFactory) -> None:
    """Run the worker's functions in this process, where they share the fakes' memory and need no Redis."""
    schedule = [(partial(background.drain_outbox, session_factory), background.OUTBOX_POLL_SECONDS / 4)] + [
        (partial(background.run_scan, session_factory, name), background.SCAN_INTERVAL_SECONDS)
        for name in background.PERIODIC_SCANS
    ]
    for arguments in schedule:
        Thread(target=run_periodically, args=arguments, daemon=True).start()


def run_dev_server(settings: Settings, on_ready: Callable[[], None] = lambda: None) -> None:
    app = create_dev_app(settings)
    seed_demo_business(app)
    start_worker_threads(app.state.session_factory)
    on_ready()
    uvicorn.run(app, host=API_HOST, port=API_PORT, log_level="warning", timeout_graceful_shutdown=2)
