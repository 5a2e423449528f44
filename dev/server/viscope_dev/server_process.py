import os
import sys
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from typing import Literal

import httpx2
from pydantic import SecretStr
from sqlalchemy.orm import Session

import viscope
from viscope.database import create_database_engine
from viscope.settings import Settings
from viscope_dev.accounts import insert_account
from viscope_dev.api_client import ApiClient
from viscope_dev.processes import LOOPBACK, ManagedProcess

SECRET_KEY = "a-secret-key-that-only-the-tests-use"
SOURCE_DIRECTORY = Path(viscope.__file__).parents[1]
REQUEST_TIMEOUT_SECONDS = 60


def build_server_environment(database_url: str, media_directory: Path) -> dict[str, str]:
    """Inherits no setting, so that a developer's own never reaches a test."""
    inherited = {
        name: value
        for name, value in os.environ.items()
        if name.lower() not in Settings.model_fields
    }
    return inherited | {
        "PYTHONPATH": str(SOURCE_DIRECTORY),
        "AWS_EC2_METADATA_DISABLED": "true",
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "MEDIA_DIRECTORY": str(media_directory),
    }


class ServerProcess(ManagedProcess):
    """The production entry. `environment` holds further settings."""

    def __init__(
        self,
        database_url: str,
        media_directory: Path | None = None,
        environment: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__()
        self.database_url = database_url
        self.media_directory = media_directory or self.directory / "media"
        self.url = f"http://{LOOPBACK}:{self.port}"
        self.http = create_http_client(self.url)
        self._environment = dict(environment or {})
        self._engine = create_database_engine(database_url)

    def build_command(self) -> list[str]:
        return [sys.executable, "-m", "viscope", "serve"]

    def build_environment(self) -> dict[str, str]:
        defaults = build_server_environment(self.database_url, self.media_directory)
        return defaults | {"PORT": str(self.port)} | self._environment

    def is_ready(self) -> bool:
        return super().is_ready() and self.http.get("/health/ready").is_success

    @contextmanager
    def open_session(self) -> Iterator[Session]:
        with Session(self._engine, expire_on_commit=False) as session, session.begin():
            yield session

    def create_client(self, display_name: str = "Student 1") -> ApiClient:
        settings = Settings.model_construct(
            database_url=self.database_url, secret_key=SecretStr(SECRET_KEY)
        )
        with self.open_session() as session:
            return ApiClient(self.http, insert_account(session, settings, display_name))

    def read_memory_mb(self, field_name: Literal["VmRSS", "VmHWM"]) -> float:
        """The current or the peak resident memory, from Linux's /proc."""
        status = Path(f"/proc/{self.pid}/status").read_text()
        return int(status.split(f"{field_name}:")[1].split()[0]) * 1024 / 1e6

    def reset_peak_memory(self) -> float:
        """Returns the current resident memory in MB, from which `VmHWM` starts again."""
        Path(f"/proc/{self.pid}/clear_refs").write_text("5")
        return self.read_memory_mb("VmRSS")

    def __exit__(self, *_: object) -> None:
        self.http.close()
        self._engine.dispose()
        super().__exit__()


def create_http_client(url: str) -> httpx2.Client:
    return httpx2.Client(base_url=url, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False)
