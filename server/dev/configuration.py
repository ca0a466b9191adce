import os
import secrets
from pathlib import Path

from pydantic import SecretStr

from dayrig.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///dayrig_dev")
API_PORT = int(os.environ.get("API_PORT", "8000"))
# All interfaces by default, so that a phone on the same network reaches the API.
API_HOST = os.environ.get("API_HOST", "0.0.0.0")
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT", "8082"))

# Constant, so that sessions in the development database survive a restart. Production refuses it as too short.
DEVELOPMENT_SECRET_KEY = "development-only-secret-key-0123456789"
TEMPORARY_SECRET_KEY = secrets.token_urlsafe(32)


def create_dev_settings(database_url: str = DATABASE_URL) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr(DEVELOPMENT_SECRET_KEY if database_url == DATABASE_URL else TEMPORARY_SECRET_KEY),
        public_url=os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}"),
        storage_directory=SERVER_DIRECTORY / ".data",
        sign_ups_per_hour=1_000_000,
        email_from_address="dayrig@example.com",
        smtp_host="localhost",
    )
