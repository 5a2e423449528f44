import json
import re
from collections.abc import Iterable
from pathlib import Path

import psycopg
import pytest
from alembic import command
from fastapi.testclient import TestClient
from psycopg.rows import dict_row
from sqlalchemy import select

from tests.support.mailer import FakeMailer
from viscope.app import create_app
from viscope.auth.tokens import start_session
from viscope.database import JsonObject
from viscope.migrate import create_alembic_config, migrate_database
from viscope.serve import create_media_store
from viscope.settings import Settings
from viscope.users.models import User
from viscope_dev.databases import convert_to_libpq_url, open_empty_database

FIXTURE_DIRECTORY = Path(__file__).parents[1] / "fixtures"


def test_migrations_match_the_models(migrated_database_url: str) -> None:
    command.check(create_alembic_config(migrated_database_url))


def assert_contains(actual: object, expected: object) -> None:
    """Fields that were added after the fixture was made do not matter."""
    if isinstance(expected, dict) and isinstance(actual, dict):
        for name, value in expected.items():
            assert_contains(actual[name], value)
    elif isinstance(expected, list) and isinstance(actual, list):
        for actual_item, expected_item in zip(actual, expected, strict=True):
            assert_contains(actual_item, expected_item)
    else:
        assert actual == expected


def read_rows(database_url: str, tables: Iterable[str]) -> dict[str, list[JsonObject]]:
    with psycopg.connect(convert_to_libpq_url(database_url), row_factory=dict_row) as connection:
        return {
            table: connection.execute(f"SELECT * FROM {table} ORDER BY {table}").fetchall()
            for table in tables
        }


@pytest.mark.parametrize("revision", ["0002", "0004"])
def test_earlier_database_is_upgraded_whole(settings: Settings, revision: str) -> None:
    dump = (FIXTURE_DIRECTORY / f"database_{revision}.sql").read_bytes()
    tables = set(re.findall(r"INSERT INTO public\.(\w+)", dump.decode()))
    expected_responses = json.loads((FIXTURE_DIRECTORY / f"responses_{revision}.json").read_bytes())
    with open_empty_database() as database_url:
        migrate_database(database_url, revision)
        with psycopg.connect(convert_to_libpq_url(database_url)) as connection:
            connection.execute(dump)
        expected_rows = read_rows(database_url, tables)

        migrate_database(database_url)

        assert_contains(read_rows(database_url, tables), expected_rows)
        fixture_settings = settings.model_copy(
            update={"database_url": database_url, "media_directory": FIXTURE_DIRECTORY / "media"}
        )
        app = create_app(fixture_settings, FakeMailer(), create_media_store(fixture_settings))
        with app.state.context.session_factory.begin() as session:
            teacher_id = session.scalar(select(User.id).where(User.display_name == "Teacher"))
            token = start_session(session, settings, teacher_id).token
        with TestClient(app, headers={"Authorization": f"Bearer {token}"}) as client:
            for path, expected in expected_responses.items():
                response = client.get(path).raise_for_status()
                assert_contains(response.text if "/media/" in path else response.json(), expected)
