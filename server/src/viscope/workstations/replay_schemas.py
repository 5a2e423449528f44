from uuid import UUID

from pydantic import Field

from viscope.media.schemas import MediaUrl
from viscope.realtime.client_messages import TriangleMesh
from viscope.runs.attachment_schemas import RunAttachments
from viscope.runs.schemas import RunContent, RunVideo
from viscope.runs.track_schemas import MAX_BATCH_COUNT
from viscope.schema import Schema


class ReplayRun(RunContent):
    id: UUID
    owner_id: UUID | None
    video: RunVideo | None
    review_comment: str | None = Field(max_length=2_000)


class ReplayContent(Schema):
    run: ReplayRun
    attachments: RunAttachments
    mesh: TriangleMesh | None
    batch_count: int = Field(ge=0, le=MAX_BATCH_COUNT, description="Batches of the run's track.")
    sender_name: str = Field(max_length=100)


class ReplayReceipt(Schema):
    replay_id: UUID


class ReplayDetail(ReplayContent):
    video_url: MediaUrl | None


class ReplayVideoUpload(Schema):
    size_bytes: int = Field(gt=0)
    content_type: str = Field(max_length=100)
