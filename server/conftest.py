"""Fixtures of tests/ and tests_infrastructure/."""

import gc
import logging
import shutil
from collections.abc import Iterator
from pathlib import Path

import hypothesis
import psycopg
import pytest
import structlog
from fastapi import FastAPI
from fastapi.testclient import TestClient
from psycopg import sql
from pydantic import SecretStr

from tests.support.accounts import AccountFactory
from tests.support.classroom import Classroom, create_classroom
from tests.support.mailer import FakeMailer
from viscope.app import create_app
from viscope.context import AppContext
from viscope.database import JsonObject
from viscope.media.directory_store import DirectoryMediaStore
from viscope.models import metadata
from viscope.serve import GC_THRESHOLD
from viscope.settings import Settings
from viscope_dev.accounts import Account, insert_account
from viscope_dev.api_client import ApiClient
from viscope_dev.databases import convert_to_libpq_url, open_migrated_database
from viscope_dev.payloads import build_run

gc.set_threshold(GC_THRESHOLD)
structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
pytest.register_assert_rewrite("tests.media.contract")

hypothesis.settings.register_profile(
    "quick",
    max_examples=12,
    derandomize=True,
    database=None,
    deadline=None,
    suppress_health_check=list(hypothesis.HealthCheck),
)
hypothesis.settings.register_profile(
    "thorough", hypothesis.settings.get_profile("quick"), max_examples=300
)
hypothesis.settings.load_profile("quick")


@pytest.fixture(scope="session")
def migrated_database_url() -> Iterator[str]:
    with open_migrated_database() as database_url:
        yield database_url


@pytest.fixture(scope="session")
def database_connection(migrated_database_url: str) -> Iterator[psycopg.Connection]:
    libpq_url = convert_to_libpq_url(migrated_database_url)
    with psycopg.connect(libpq_url, autocommit=True) as connection:
        # The crash tests have a cluster of their own, so no commit here has to wait for the disk.
        statement = sql.SQL("ALTER DATABASE {} SET synchronous_commit = off")
        connection.execute(statement.format(sql.Identifier(connection.info.dbname)))
        connection.execute("SET synchronous_commit = off")
        yield connection


@pytest.fixture
def database_url(migrated_database_url: str, database_connection: psycopg.Connection) -> str:
    """The session's database, emptied. DELETE is much faster than TRUNCATE on a few rows."""
    tables = reversed(metadata.sorted_tables)
    database_connection.execute(";".join(f"DELETE FROM {table.name}" for table in tables))
    return migrated_database_url


@pytest.fixture(scope="session")
def media_directory(tmp_path_factory: pytest.TempPathFactory) -> Path:
    return tmp_path_factory.mktemp("media")


@pytest.fixture(scope="session")
def settings(migrated_database_url: str, media_directory: Path) -> Settings:
    return Settings(
        database_url=migrated_database_url,
        secret_key=SecretStr("a-secret-key-that-only-the-tests-use"),
        media_directory=media_directory,
        redis_url=None,
        cors_origins=["https://lab.example.com"],
        # Tests run jobs themselves.
        job_interval_seconds=3600,
    )


@pytest.fixture(scope="session")
def mailer() -> FakeMailer:
    return FakeMailer()


@pytest.fixture(scope="session")
def shared_app(settings: Settings, mailer: FakeMailer, media_directory: Path) -> FastAPI:
    """Built once, because compiling its routes and queries takes longer than most tests."""
    return create_app(settings, mailer, DirectoryMediaStore(media_directory))


@pytest.fixture
def app(
    shared_app: FastAPI,
    database_url: str,
    settings: Settings,
    mailer: FakeMailer,
    media_directory: Path,
) -> Iterator[FastAPI]:
    """The app with no rows, mail or media. Changes to its settings end with the test."""
    mailer.codes.clear()
    for directory in media_directory.iterdir():
        shutil.rmtree(directory)
    original_values = dict(settings)
    yield shared_app
    for name, value in original_values.items():
        setattr(settings, name, value)


@pytest.fixture
def client(app: FastAPI) -> Iterator[TestClient]:
    with TestClient(app) as test_client:
        yield test_client


@pytest.fixture
def context(app: FastAPI, client: TestClient) -> AppContext:
    app_context: AppContext = app.state.context
    return app_context


@pytest.fixture
def create_account(context: AppContext) -> AccountFactory:
    def create_named_account(name: str = "Student 1") -> Account:
        with context.session_factory.begin() as session:
            return insert_account(session, context.settings, name)

    return create_named_account


@pytest.fixture
def student(client: TestClient, create_account: AccountFactory) -> ApiClient:
    return ApiClient(client, create_account("Student 1"))


@pytest.fixture
def other_user(client: TestClient, create_account: AccountFactory) -> ApiClient:
    return ApiClient(client, create_account("Other user"))


@pytest.fixture
def classroom(client: TestClient, create_account: AccountFactory) -> Classroom:
    return create_classroom(client, create_account)


@pytest.fixture
def host(client: TestClient, classroom: Classroom) -> ApiClient:
    return ApiClient(client, classroom.host)


@pytest.fixture
def participant(client: TestClient, classroom: Classroom) -> ApiClient:
    return ApiClient(client, classroom.participant)


@pytest.fixture
def observer(client: TestClient, classroom: Classroom) -> ApiClient:
    return ApiClient(client, classroom.observer)


@pytest.fixture
def room_run(participant: ApiClient, classroom: Classroom) -> JsonObject:
    return participant.upload_run(build_run(roomId=classroom.id))
