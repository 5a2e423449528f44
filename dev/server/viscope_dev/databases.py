"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from viscope.migrate import migrate_database

DEFAULT_DATABASE_URL = "postgresql+psycopg://viscope:viscope@127.0.0.1:5432/viscope_dev"


def get_development_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


def convert_to_libpq_url(database_url: str) -> str:
    return make_url(database_url).set(drivername="postgresql").render_as_string(hide_password=False)


def connect_to_cluster(database_url: str) -> psycopg.Connection:
    cluster_url = convert_to_libpq_url(replace_database_name(database_url, "postgres"))
    return psycopg.connect(cluster_url, autocommit=True, connect_timeout=5)


def create_database(database_url: str) -> None:
    """Does nothing if the database exists."""
    name = make_url(database_url).database or ""
    with connect_to_cluster(database_url) as connection:
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount == 0:
            statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
            connection.execute(statement.format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with connect_to_cluster(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def open_empty_database() -> Iterator[str]:
    """Yields the URL of a uniquely named database in the development cluster."""
    name = f"viscope_test_{uuid4().hex}"
    database_url = replace_database_name(get_development_database_url(), name)
    create_database(database_url)
    try:
        yield database_url
    finally:
        drop_database(database_url)


@contextmanager
def open_migrated_database() -> Iterator[str]:
    with open_empty_database() as database_url:
        migrate_database(database_url)
        yield database_url
