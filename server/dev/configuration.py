import os
from pathlib import Path

from pydantic import SecretStr

from dayrig.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
DATABASE_URL = os.environ.get("DATABASE_URL", "postgresql:///dayrig_dev")
API_PORT = int(os.environ.get("API_PORT", "8000"))
# All interfaces by default, so that a phone on the same network reaches the API.
API_HOST = os.environ.get("API_HOST", "0.0.0.0")
PREVIEW_PORT = int(os.environ.get("PREVIEW_PORT", "8082"))


def create_dev_settings(database_url: str = DATABASE_URL) -> Settings:
    return Settings(
        database_url=database_url,
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        public_url=os.environ.get("PUBLIC_URL", f"http://localhost:{API_PORT}"),
        storage_directory=SERVER_DIRECTORY / ".data",
        email_from_address="dayrig@example.com",
        smtp_host="localhost",
    )
