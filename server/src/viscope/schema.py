"""The base of every request and response body, and the field types that they share."""

import re
from datetime import UTC, datetime
from typing import Annotated, Any

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel
from pydantic.functional_validators import field_validator

UNSTORABLE_CHARACTERS = re.compile("[\x00\ud800-\udfff]")
MAX_INTEGER = 2**31 - 1


def check_storable(text: str) -> str:
    if UNSTORABLE_CHARACTERS.search(text):
        raise ValueError("must not contain NUL characters or unpaired surrogates")
    return text


class NumericSchema(BaseModel):
    """For bulk data without text, where a Python validator per field would dominate the cost."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )

    def dump_columns(self) -> dict[str, Any]:
        """Values for the columns of the same names; nested values become camelCase JSON."""
        wire_values = self.model_dump(mode="json")
        return {
            name: wire_values[to_camel(name)] if isinstance(value, BaseModel | list) else value
            for name, value in self
        }


class Schema(NumericSchema):
    @field_validator("*")
    @classmethod
    def check_text(cls, value: object) -> object:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str):
                check_storable(item)
        return value


def normalize_instant(instant: datetime) -> datetime:
    if not 1970 <= instant.year <= 9000:
        raise ValueError(f"year must be between 1970 and 9000, got {instant.year}")
    return instant.astimezone(UTC).replace(microsecond=instant.microsecond // 1000 * 1000)


def format_instant(instant: datetime) -> str:
    """Matches JavaScript's `toISOString`, so that an instant survives a round trip unchanged."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


Instant = Annotated[
    AwareDatetime,
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
]
Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=100)]
QueryText = Annotated[str, StringConstraints(max_length=200), AfterValidator(check_storable)]
Count = Annotated[int, Field(ge=0, le=MAX_INTEGER)]
Fraction = Annotated[float, Field(ge=0, le=1)]
