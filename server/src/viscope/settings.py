from pathlib import Path
from typing import Annotated, Literal, Self, TypeVar

from pydantic import BeforeValidator, DirectoryPath, Field, SecretStr, model_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def split_commas(value: object) -> object:
    if isinstance(value, str):
        return [item.strip().lower() for item in value.split(",") if item.strip()]
    return value


ItemT = TypeVar("ItemT")

CommaSeparated = Annotated[list[ItemT], NoDecode, BeforeValidator(split_commas)]
Domain = Annotated[str, Field(pattern=r"^[\w-]+(\.[\w-]+)+$")]
Port = Annotated[int, Field(ge=1, le=65535)]


class Settings(BaseSettings):
    """Read from environment variables of the same names; docs/deployment.md describes each."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)

    host: str = "127.0.0.1"
    port: Port = 8000
    worker_count: int = Field(default=1, ge=1)
    redis_url: str | None = Field(default=None, pattern=r"^(rediss?|unix)://", repr=False)
    trusted_proxies: CommaSeparated[str] = []
    cors_origins: CommaSeparated[str] = []
    workstation_directory: DirectoryPath | None = None

    allowed_email_domains: CommaSeparated[Domain] = []
    smtp_host: str | None = None
    smtp_port: Port = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_from: str | None = None

    media_directory: Path | None = None
    s3_bucket: str | None = None
    s3_endpoint_url: str | None = Field(default=None, pattern=r"^https?://")
    s3_region: str = "us-east-1"
    s3_access_key_id: str | None = None
    s3_secret_access_key: SecretStr = SecretStr("")
    storage_quota_bytes: int = Field(default=5_000_000_000, gt=0)
    data_quota_bytes: int = Field(default=5_000_000_000, gt=0)

    ai_base_url: str | None = Field(default=None, pattern=r"^https?://", repr=False)
    ai_model: str = ""
    ai_api_key: SecretStr = SecretStr("")
    # The app gives a request 20 s.
    ai_timeout_seconds: float = Field(default=12, gt=0, le=18)

    job_interval_seconds: float = Field(default=2, gt=0)
    heartbeat_interval_seconds: float = Field(default=10, gt=0)

    @model_validator(mode="after")
    def check_combinations(self) -> Self:
        if self.worker_count > 1 and self.redis_url is None:
            raise ValueError(f"WORKER_COUNT={self.worker_count} requires REDIS_URL")
        if (self.media_directory is None) == (self.s3_bucket is None):
            raise ValueError("Set exactly one of MEDIA_DIRECTORY and S3_BUCKET")
        if self.s3_bucket and not (self.s3_access_key_id and self.s3_secret_access_key):
            raise ValueError("S3_BUCKET requires S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
        if self.smtp_host and not self.mail_from:
            raise ValueError("SMTP_HOST requires MAIL_FROM")
        if self.ai_base_url and not self.ai_model:
            raise ValueError("AI_BASE_URL requires AI_MODEL")
        return self
