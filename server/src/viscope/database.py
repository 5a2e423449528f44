from datetime import UTC, datetime
from typing import Any, Literal
from uuid import UUID

from pydantic_core import from_json, to_json
from sqlalchemy import DateTime, Engine, MetaData, Text, create_engine, func, make_url, select
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session

JsonObject = dict[str, Any]

# Requests hold at most POOL_SIZE connections. The overflow serves what runs beside them:
# rate limits, jobs and WebSockets.
POOL_SIZE = 10
POOL_OVERFLOW = 10


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        datetime: DateTime(timezone=True),
        str: Text,
        Literal: Text,
        JsonObject: JSONB(none_as_null=True),
        list[JsonObject]: JSONB(none_as_null=True),
    }


def create_database_engine(database_url: str) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=POOL_SIZE,
        max_overflow=POOL_OVERFLOW,
        pool_pre_ping=True,
        hide_parameters=True,
        json_serializer=to_json,
        json_deserializer=from_json,
        # JIT compilation takes longer than any query here.
        connect_args={"connect_timeout": 5, "options": "-c timezone=UTC -c jit=off"},
    )


def get_current_time() -> datetime:
    return datetime.now(UTC)


def acquire_lock(session: Session, lock_id: UUID) -> None:
    """Serialises the transactions that name the same `lock_id`, across processes."""
    lock_key = int.from_bytes(lock_id.bytes[8:], signed=True)
    session.execute(select(func.pg_advisory_xact_lock(lock_key)))
