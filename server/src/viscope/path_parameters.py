"""Path parameters are camelCase, like the rest of the API."""

from typing import Annotated
from uuid import UUID

from fastapi import Path

from viscope.schema import MAX_INTEGER

AiQueryId = Annotated[UUID, Path(alias="aiQueryId")]
BatchIndex = Annotated[int, Path(alias="batchIndex", ge=0, le=MAX_INTEGER)]
CalibrationId = Annotated[UUID, Path(alias="calibrationId")]
ChunkIndex = Annotated[int, Path(alias="chunkIndex", ge=0, le=MAX_INTEGER)]
OrganizationId = Annotated[UUID, Path(alias="organizationId")]
PresetId = Annotated[UUID, Path(alias="presetId")]
ReferenceId = Annotated[UUID, Path(alias="referenceId")]
RestoreStateId = Annotated[UUID, Path(alias="stateId")]
RoomId = Annotated[UUID, Path(alias="roomId")]
RunId = Annotated[UUID, Path(alias="runId")]
SimulationId = Annotated[UUID, Path(alias="simulationId")]
TaskId = Annotated[UUID, Path(alias="taskId")]
UploadId = Annotated[UUID, Path(alias="uploadId")]
UserId = Annotated[UUID, Path(alias="userId")]
ViewId = Annotated[UUID, Path(alias="viewId")]
