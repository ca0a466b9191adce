from pathlib import Path
from typing import Annotated, Literal

from pydantic import AfterValidator, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Process configuration. Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: int = 10
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    storage_directory: Path

    email_from_address: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    smtp_ca_file: Path | None = None

    # Each value has the form `package.module:factory`. An unset value disables the capability.
    sms_sender_factory: str | None = None
    push_sender_factory: str | None = None
    payment_gateway_factory: str | None = None
    accounting_sync_factory: str | None = None
