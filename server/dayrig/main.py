"""Production entry point of the API: `uvicorn dayrig.main:app`."""

from dayrig.app import create_app
from dayrig.providers.registry import load_providers
from dayrig.settings import Settings

settings = Settings()
app = create_app(settings, load_providers(settings))
