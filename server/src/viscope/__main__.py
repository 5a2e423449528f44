"""The production entry."""

import argparse
import sys

from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from viscope.auth.codes import issue_code
from viscope.auth.schemas import CodeRequest
from viscope.changes.restores import record_restore
from viscope.database import create_database_engine
from viscope.errors import UnavailableError
from viscope.logs import configure_logging
from viscope.migrate import check_migrated, migrate_database
from viscope.serve import run_server
from viscope.settings import Settings


def parse_email(text: str) -> str:
    return CodeRequest(email=text).email


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m viscope")
    commands = parser.add_subparsers(dest="command", required=True)
    commands.add_parser("serve", help="serve the API")
    commands.add_parser("migrate", help="create or upgrade the database schema")
    commands.add_parser("finish-restore", help="migrate a restored backup and notify the phones")
    code_parser = commands.add_parser("issue-code", help="print a sign-in code for an address")
    code_parser.add_argument("email", type=parse_email)
    return parser.parse_args()


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"{str(problem['loc'][0]).upper()}: {problem['msg']}"
            if problem["loc"]
            else problem["msg"].removeprefix("Value error, ")
            for problem in error.errors()
        ]
        sys.exit(f"Invalid settings. {'; '.join(problems)}")


def serve_api(settings: Settings) -> None:
    engine = create_database_engine(settings.database_url)
    with engine.connect() as connection:
        check_migrated(connection)
    engine.dispose()
    run_server(settings, "viscope.serve:create_production_app")


def finish_restore(settings: Settings) -> None:
    migrate_database(settings.database_url)
    with Session(create_database_engine(settings.database_url)) as session, session.begin():
        record_restore(session)


def print_code(settings: Settings, email: str) -> None:
    with Session(create_database_engine(settings.database_url)) as session, session.begin():
        code = issue_code(session, settings, email)
    print(code)


def main() -> None:
    arguments = parse_arguments()
    settings = load_settings()
    configure_logging()
    try:
        if arguments.command == "serve":
            serve_api(settings)
        elif arguments.command == "migrate":
            migrate_database(settings.database_url)
        elif arguments.command == "finish-restore":
            finish_restore(settings)
        else:
            print_code(settings, arguments.email)
    except UnavailableError as error:
        sys.exit(error.message)
    except OperationalError as error:
        sys.exit(f"Cannot use the database at DATABASE_URL: {error.orig}")


if __name__ == "__main__":
    main()
