from functools import cache
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from viscope.errors import UnavailableError

ALEMBIC_CONFIG_PATH = Path(__file__).parents[2] / "alembic.ini"


def create_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str, revision: str = "head") -> None:
    command.upgrade(create_alembic_config(database_url), revision)


@cache
def get_head_revision() -> str | None:
    return ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()


def check_migrated(connection: Connection) -> None:
    revision = MigrationContext.configure(connection).get_current_revision()
    if revision != get_head_revision():
        raise UnavailableError(
            f"The database is at revision {revision}, expected {get_head_revision()}. "
            "Run: python -m viscope migrate"
        )
