from pathlib import Path
from typing import Annotated, Literal
from urllib.parse import urlsplit

from pydantic import AfterValidator, PositiveInt, SecretStr, field_validator
from pydantic_core import PydanticCustomError
from pydantic_settings import BaseSettings, SettingsConfigDict

# 256 bits in base64, the key size that HS256 requires.
MIN_SECRET_LENGTH = 43
MIN_SECRET_DISTINCT_CHARACTERS = 12


class Settings(BaseSettings):
    """Process configuration. Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str
    database_pool_size: PositiveInt = 10
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr
    public_url: Annotated[str, AfterValidator(lambda url: url.rstrip("/"))]
    storage_directory: Path
    # Per client IP address.
    sign_ups_per_hour: PositiveInt = 10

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


class ProductionSettings(Settings):
    @field_validator("secret_key")
    @classmethod
    def validate_secret_key(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_SECRET_DISTINCT_CHARACTERS:
            message = "Must be at least {length} random characters, such as the output of secrets.token_urlsafe(32)"
            raise PydanticCustomError("weak_secret", message, {"length": MIN_SECRET_LENGTH})
        return secret_key

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, public_url: str) -> str:
        parts = urlsplit(public_url)
        if not parts.hostname or public_url != f"https://{parts.netloc}":
            raise PydanticCustomError("not_https_origin", "Must be an https URL without a path")
        return public_url
