from collections.abc import Iterator, Sequence
from copy import copy
from typing import Any

JsonPath = Sequence[str | int]


def list_paths(value: object, prefix: JsonPath = ()) -> Iterator[JsonPath]:
    """The path of `value` and of everything in it, visiting only the first item of a list."""
    yield prefix
    if isinstance(value, dict):
        for name, item in value.items():
            yield from list_paths(item, (*prefix, name))
    elif isinstance(value, list) and value:
        yield from list_paths(value[0], (*prefix, 0))


def replace_value(document: Any, path: JsonPath, value: object) -> Any:  # noqa: ANN401
    if not path:
        return value
    result = copy(document)
    result[path[0]] = replace_value(document[path[0]], path[1:], value)
    return result
