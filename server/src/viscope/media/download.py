import re
from collections.abc import Iterable, Iterator
from itertools import chain
from uuid import UUID

from fastapi import Request, Response
from fastapi.responses import StreamingResponse

from viscope.errors import ApiError
from viscope.media.schemas import CHUNK_SIZE_BYTES
from viscope.media.store import MediaStore

SINGLE_RANGE = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")


class RangeNotSatisfiableError(ApiError):
    status_code = 416
    code = "range_not_satisfiable"

    def __init__(self, header: str, size_bytes: int) -> None:
        super().__init__(f"Range {header} selects none of the {size_bytes} bytes", "Range")
        self.headers["Content-Range"] = f"bytes */{size_bytes}"


def parse_range(header: str, size_bytes: int) -> range | None:
    """Returns None for anything but one byte range; RFC 9110 lets a server ignore those."""
    match = SINGLE_RANGE.fullmatch(header)
    if match is None:
        return None
    first, last = match.groups()
    if first:
        byte_range = range(int(first), min(int(last) + 1, size_bytes) if last else size_bytes)
    else:
        byte_range = range(max(size_bytes - int(last or 0), 0), size_bytes)
    if not byte_range:
        raise RangeNotSatisfiableError(header, size_bytes)
    return byte_range


def read_byte_range(store: MediaStore, key: UUID, byte_range: range) -> Iterator[bytes]:
    first_index = byte_range.start // CHUNK_SIZE_BYTES
    last_index = (byte_range.stop - 1) // CHUNK_SIZE_BYTES
    for chunk_index in range(first_index, last_index + 1):
        offset = chunk_index * CHUNK_SIZE_BYTES
        content = store.read_chunk(key, chunk_index)
        yield content[max(byte_range.start - offset, 0) : byte_range.stop - offset]


def create_download_response(
    request: Request, store: MediaStore, key: UUID, size_bytes: int, content_type: str
) -> Response:
    requested_range = parse_range(request.headers.get("range", ""), size_bytes)
    byte_range = requested_range or range(size_bytes)
    headers = {
        "Accept-Ranges": "bytes",
        "Cache-Control": "private, max-age=900",
        "Content-Length": str(len(byte_range)),
        "ETag": f'"{key}"',
        "Vary": "Authorization",
        "X-Content-Type-Options": "nosniff",
    }
    if requested_range:
        headers["Content-Range"] = f"bytes {byte_range.start}-{byte_range.stop - 1}/{size_bytes}"
    content: Iterable[bytes] = []
    if request.method == "GET":
        chunks = read_byte_range(store, key, byte_range)
        # Reading one chunk before the headers leave makes a failed store a 503, not a broken 200.
        content = chain([next(chunks)], chunks)
    return StreamingResponse(content, 206 if requested_range else 200, headers, content_type)
