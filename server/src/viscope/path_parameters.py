"""Path parameters are camelCase, like the rest of the API."""

from typing import Annotated
from uuid import UUID

from fastapi import Path

from viscope.schema import MAX_INTEGER

AiQueryId = Annotated[UUID, Path(alias="aiQueryId")]
BatchIndex = Annotated[int, Path(alias="batchIndex", ge=0, le=MAX_INTEGER)]
CalibrationId = Annotated[UUID, Path(alias="calibrationId")]
ChunkIndex = Annotated[int, Path(alias="chunkIndex", ge=0, le=MAX_INTEGER)]
PresetId = Annotated[UUID, Path(alias="presetId")]
ReferenceId = Annotated[UUID, Path(alias="referenceId")]
RunId = Annotated[UUID, Path(alias="runId")]
SimulationId = Annotated[UUID, Path(alias="simulationId")]
UploadId = Annotated[UUID, Path(alias="uploadId")]
ViewId = Annotated[UUID, Path(alias="viewId")]
