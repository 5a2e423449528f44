"""JSONB columns hold the API's camelCase shapes."""

from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from viscope.database import Base, JsonObject, get_current_time
from viscope.runs.search_keys import INDEXED_SQL, SEARCH_VECTOR_SQL, SHORT_SUBSTRINGS_SQL

RunState = Literal["draft", "recording", "recorded", "analysed", "accepted", "rejected"]
RunSource = Literal["tracked", "manual", "importedTable", "importedVideo"]
LeadingResult = Literal["ladenburg", "dragCorrected"]

VISCOSITY_SQL = "(analysis ->> 'viscosityPaS')::double precision"
SEARCH_TEXT_SQL = (
    "display_code || ' ' || notes || ' ' || coalesce(liquid ->> 'name', '') || ' ' || "
    "coalesce(params ->> 'liquidId', '')"
)
SORT_COLUMN_NAMES = ["started_at", "ascending_viscosity", "descending_viscosity"]


class Run(Base):
    __tablename__ = "runs"
    __table_args__ = (
        *(
            Index(None, scope_column_name, sort_column_name, "id")
            for scope_column_name in ["owner_id", "room_id"]
            for sort_column_name in SORT_COLUMN_NAMES
        ),
        *(Index(f"ix_runs_{name}", text(sql)) for name, sql in INDEXED_SQL.items()),
        Index(None, "started_at"),
        Index(None, "search_vector", postgresql_using="gin"),
        # A search scans these once for each room, and each scan would read the pending list.
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
            postgresql_with={"fastupdate": "off"},
        ),
        Index(
            "ix_runs_short_substrings",
            text(SHORT_SUBSTRINGS_SQL),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    room_id: Mapped[UUID | None] = mapped_column(ForeignKey("rooms.id", ondelete="SET NULL"))
    calibration_id: Mapped[UUID | None] = mapped_column(ForeignKey("calibrations.id"), index=True)
    display_code: Mapped[str]
    source: Mapped[RunSource]
    state: Mapped[RunState]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    notes: Mapped[str]
    params: Mapped[JsonObject]
    liquid: Mapped[JsonObject]
    scale_marks: Mapped[JsonObject | None]
    events: Mapped[list[JsonObject]]
    manual_timing: Mapped[JsonObject | None]
    window: Mapped[JsonObject | None]
    instrument_uncertainties: Mapped[JsonObject]
    leading_result: Mapped[LeadingResult]
    analysis: Mapped[JsonObject | None]
    video: Mapped[JsonObject | None]
    video_key: Mapped[UUID | None]
    parameter_edits: Mapped[list[JsonObject]]
    review_comment: Mapped[str | None]

    revision: Mapped[int]
    upload_id: Mapped[UUID]
    # The id of the upload that brought the current track.
    track_id: Mapped[UUID]
    batch_count: Mapped[int]
    point_count: Mapped[int]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # Sort keys that put runs without an analysis last in either direction.
    ascending_viscosity: Mapped[float] = mapped_column(
        Computed(f"coalesce({VISCOSITY_SQL}, 1e308)", persisted=True)
    )
    descending_viscosity: Mapped[float] = mapped_column(
        Computed(f"coalesce({VISCOSITY_SQL}, 0)", persisted=True)
    )
    search_text: Mapped[str] = mapped_column(
        Computed(SEARCH_TEXT_SQL, persisted=True), deferred=True
    )
    search_vector: Mapped[str | None] = mapped_column(
        TSVECTOR, Computed(SEARCH_VECTOR_SQL, persisted=True), deferred=True
    )


class RunCoAuthor(Base):
    __tablename__ = "run_co_authors"

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class IdReservation(Base):
    """The id of a live run or view, which its room learns before `owner_id` uploads it."""

    __tablename__ = "id_reservations"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class PendingUpload(Base):
    """A version of a run that waits for the rest of its track."""

    __tablename__ = "pending_uploads"

    run_id: Mapped[UUID] = mapped_column(primary_key=True)
    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    run: Mapped[JsonObject]
    batch_count: Mapped[int]
    min_revision: Mapped[int] = mapped_column(server_default="0")
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class TrackBatch(Base):
    """A slice of a run's current track, or of a pending upload's."""

    __tablename__ = "track_batches"

    run_id: Mapped[UUID] = mapped_column(primary_key=True)
    track_id: Mapped[UUID] = mapped_column(primary_key=True)
    batch_index: Mapped[int] = mapped_column(primary_key=True)
    point_count: Mapped[int]
    # JSON text: it is never queried, and JSONB would turn -0.0 into 0.
    content: Mapped[str]


class RunReference(Base):
    __tablename__ = "run_references"

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    kind: Mapped[Literal["builtIn", "imported"]]
    source: Mapped[str]
    v_terminal: Mapped[float]
    viscosity_pa_s: Mapped[float]
    reynolds: Mapped[float]
    trajectory: Mapped[list[JsonObject]]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class RunView(Base):
    __tablename__ = "run_views"

    run_id: Mapped[UUID] = mapped_column(
        ForeignKey("runs.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    recorded_by: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    scale_marks: Mapped[JsonObject]
    observations: Mapped[list[JsonObject]]
    events: Mapped[list[JsonObject]]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
