"""The development entry: prints sign-in codes instead of mailing them, and seeds sample data."""

import argparse
import logging
import sys
from pathlib import Path

import psycopg
from pydantic import SecretStr
from sqlalchemy import make_url

from viscope.app import create_app
from viscope.auth.mailer import Language
from viscope.logs import configure_logging
from viscope.migrate import migrate_database
from viscope.serve import create_media_store, run_server
from viscope.settings import Settings
from viscope_dev.databases import create_database, get_development_database_url
from viscope_dev.sample_class import SAMPLE_NAMES, seed_sample_class

SECRET_KEY = SecretStr("development-only-secret-key-of-viscope")
MEDIA_ROOT_DIRECTORY = Path(__file__).parents[3] / ".cache" / "media"


class PrintingMailer:
    def send_code(self, email: str, code: str, language: Language) -> None:
        print(f"Sign-in code for {email}: {code}", flush=True)


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m viscope_dev")
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--database-url", default=get_development_database_url())
    parser.add_argument("--cors-origin", action="append", default=[], help="may be repeated")
    parser.add_argument("--workstation-directory", type=Path)
    parser.add_argument("--no-seed", action="store_true", help="do not add the sample class")
    return parser.parse_args()


def prepare_database(database_url: str) -> None:
    try:
        create_database(database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({reason}). Start it and set "
            "DATABASE_URL to a role that may create databases, or create the default role: "
            """psql -d postgres -c "CREATE ROLE viscope LOGIN CREATEDB PASSWORD 'viscope'\""""
        )
    migrate_database(database_url)


def main() -> None:
    arguments = parse_arguments()
    configure_logging(logging.WARNING)
    prepare_database(arguments.database_url)
    settings = Settings(
        database_url=arguments.database_url,
        secret_key=SECRET_KEY,
        host=arguments.host,
        port=arguments.port,
        cors_origins=arguments.cors_origin,
        workstation_directory=arguments.workstation_directory,
        media_directory=MEDIA_ROOT_DIRECTORY / str(make_url(arguments.database_url).database),
    )
    app = create_app(settings, PrintingMailer(), create_media_store(settings))
    if not arguments.no_seed:
        seed_sample_class(app)
        print(f"Sample accounts: {', '.join(SAMPLE_NAMES)}. Their sign-in codes appear here.")
    run_server(settings, lambda: app)


if __name__ == "__main__":
    main()
