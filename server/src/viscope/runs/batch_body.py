"""Validates a track batch off the event loop, and keeps the text as it arrived.

A batch as an ordinary body parameter is parsed by the slower `json` module, validated, and
serialised again for storage. That takes over twice as long, during which no pose is relayed.
"""

from dataclasses import dataclass

from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from pydantic_core import from_json

from viscope.errors import InvalidInputError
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


def parse_batch(content: str | bytes) -> RunTrackBatch:
    # `model_validate_json` takes 1.5 GB for 8 MiB of empty objects.
    return RunTrackBatch.model_validate(from_json(content))


def validate_batch(body: bytes) -> ValidatedBatch:
    try:
        point_count = len(parse_batch(body).points)
        return ValidatedBatch(body.decode(), point_count)
    except ValidationError as error:
        detail = error.errors(include_input=False)[0]
    except ValueError as error:
        raise InvalidInputError(f"body: invalid JSON, {error}", "body") from error
    # Outside the handler, so that the parsed input is freed now and not by a garbage collection.
    raise RequestValidationError([{**detail, "loc": ("body", *detail["loc"])}])
