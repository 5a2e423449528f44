"""Validates a track batch straight from its bytes, and keeps the text as it arrived.

A batch as an ordinary body parameter is parsed into dictionaries on the event loop, validated, and
serialised again for storage. That takes over three times as long, during which no pose is relayed.
"""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from viscope.runs.track_schemas import RunTrackBatch

BATCH_BODY_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {"application/json": {"schema": {"$ref": "#/components/schemas/RunTrackBatch"}}},
    }
}


@dataclass(frozen=True)
class ValidatedBatch:
    content: str
    point_count: int


async def read_body(request: Request) -> bytes:
    return await request.body()


# Must be a route's first dependency, so that a slow sender holds no database connection.
BatchBody = Annotated[bytes, Depends(read_body)]


def validate_batch(body: bytes) -> ValidatedBatch:
    try:
        batch = RunTrackBatch.model_validate_json(body)
    except ValidationError as error:
        detail = error.errors(include_input=False)[0]
        raise RequestValidationError([{**detail, "loc": ("body", *detail["loc"])}]) from error
    return ValidatedBatch(body.decode(), len(batch.points))
