"""Streams an account as a ZIP file, holding a database connection only between writes."""

import io
import zipfile
from collections.abc import Iterable, Iterator
from uuid import UUID

from pydantic_core import to_json
from sqlalchemy import select
from sqlalchemy.orm import Session

from viscope.ai.history import export_queries
from viscope.calibrations.models import Calibration
from viscope.calibrations.schemas import CalibrationDetail
from viscope.context import AppContext
from viscope.media.download import read_byte_range
from viscope.media.models import Media
from viscope.media.schemas import FILE_EXTENSIONS
from viscope.presets.models import Preset
from viscope.presets.schemas import PresetDetail
from viscope.runs.attachments import dump_attachments
from viscope.runs.models import Run
from viscope.runs.serialization import serialize_run
from viscope.runs.tracks import read_batch_content
from viscope.simulations.models import Simulation
from viscope.simulations.schemas import SimulationDetail
from viscope.users.membership_export import export_memberships
from viscope.users.models import User
from viscope.users.service import serialize_user

EXPORT_FORMAT_VERSION = 1

ArchiveEntry = tuple[str, Iterable[bytes]]


class StreamBuffer(io.RawIOBase):
    """Unseekable, which makes `zipfile` write each entry in one pass."""

    def __init__(self) -> None:
        self._parts: list[bytes] = []

    def write(self, content: bytes) -> int:  # type: ignore[override]
        self._parts.append(content)
        return len(content)

    def take_content(self) -> bytes:
        content = b"".join(self._parts)
        self._parts.clear()
        return content


def stream_account_export(context: AppContext, user: User) -> Iterator[bytes]:
    buffer = StreamBuffer()
    with zipfile.ZipFile(buffer, "w") as archive:
        for name, parts in generate_entries(context, user):
            with archive.open(name, "w") as entry:
                for part in parts:
                    entry.write(part)
                    yield buffer.take_content()
    yield buffer.take_content()


def generate_entries(context: AppContext, user: User) -> Iterator[ArchiveEntry]:
    with context.session_factory() as session:
        account = collect_account(session, user)
        run_ids = session.scalars(select(Run.id).where(Run.owner_id == user.id)).all()
        files = session.scalars(
            select(Media).where(Media.owner_id == user.id, Media.is_complete)
        ).all()
    yield "account.json", [to_json(account, indent=2)]
    for run_id in run_ids:
        yield from generate_run_entries(context, user.id, run_id)
    for media in files:
        name = f"media/{media.key}.{FILE_EXTENSIONS[media.content_type]}"
        yield name, read_byte_range(context.media_store, media.key, range(media.size_bytes))


def collect_account(session: Session, user: User) -> dict[str, object]:
    presets = session.scalars(select(Preset).filter_by(owner_id=user.id))
    simulations = session.scalars(select(Simulation).filter_by(owner_id=user.id))
    calibrations = session.scalars(select(Calibration).filter_by(owner_id=user.id))
    return {
        "formatVersion": EXPORT_FORMAT_VERSION,
        "user": serialize_user(session, user),
        "memberships": export_memberships(session, user.id),
        "presets": [PresetDetail.model_validate(row) for row in presets],
        "simulations": [SimulationDetail.model_validate(row) for row in simulations],
        "calibrations": [CalibrationDetail.model_validate(row) for row in calibrations],
        "aiQueries": export_queries(session, user.id),
    }


def generate_run_entries(
    context: AppContext, user_id: UUID, run_id: UUID
) -> Iterator[ArchiveEntry]:
    """Holds one batch at a time. A track that is replaced meanwhile fails the download."""
    with context.session_factory() as session:
        run = session.get(Run, run_id)
        if run is None:
            return
        run_json = to_json(serialize_run(session, user_id, run), indent=2)
        attachments_json = dump_attachments(session, run_id)
    yield f"runs/{run_id}/run.json", [run_json]
    yield f"runs/{run_id}/attachments.json", [attachments_json]
    for batch_index in range(run.batch_count):
        with context.session_factory() as session:
            content = read_batch_content(session, run, batch_index)
        yield f"runs/{run_id}/track-{batch_index:02d}.json", [content.encode()]
