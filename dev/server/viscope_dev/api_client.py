"""The app's upload protocol in Python, for tests and benchmarks. Each call raises on a refusal."""

import gzip
import hashlib
import json
import math
from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from httpx2 import Client, Response

from viscope.database import JsonObject
from viscope.runs.track_schemas import BATCH_SIZE
from viscope_dev.accounts import Account
from viscope_dev.payloads import build_calibration, build_run, build_track

Track = dict[str, list[Any]]


def slice_track(track: Track, batch_index: int) -> Track:
    start = batch_index * BATCH_SIZE
    return {name: items[start : start + BATCH_SIZE] for name, items in track.items()}


def compress_batch(batch: Track) -> bytes:
    return gzip.compress(json.dumps(batch, separators=(",", ":")).encode(), compresslevel=1)


@dataclass(frozen=True)
class ApiClient:
    http: Client
    account: Account

    def send(self, method: str, path: str, body: object = None, **query: Any) -> Response:  # noqa: ANN401
        """Returns the response whatever its status."""
        headers = self.account.headers
        return self.http.request(method, path, json=body, params=query or None, headers=headers)

    def call(self, method: str, path: str, body: object = None, **query: Any) -> Any:  # noqa: ANN401
        response = self.send(method, path, body, **query).raise_for_status()
        return response.json() if response.content else None

    def upload_calibration(self) -> str:
        return str(self.call("PUT", f"/calibrations/{uuid4()}", build_calibration())["id"])

    def put_run(
        self,
        run_id: str,
        run: JsonObject,
        batch_count: int | None = None,
        upload_id: str | None = None,
    ) -> Response:
        body = {"uploadId": upload_id or str(uuid4()), "run": run, "batchCount": batch_count}
        return self.send("PUT", f"/runs/{run_id}", body)

    def put_batch(self, run_id: str, upload_id: str, batch_index: int, batch: Track) -> Response:
        return self.put_compressed_batch(run_id, upload_id, batch_index, compress_batch(batch))

    def put_compressed_batch(
        self, run_id: str, upload_id: str, batch_index: int, content: bytes
    ) -> Response:
        headers = {"Content-Type": "application/json", "Content-Encoding": "gzip"}
        path = f"/runs/{run_id}/uploads/{upload_id}/batches/{batch_index}"
        return self.http.put(path, content=content, headers=self.account.headers | headers)

    def upload_run(
        self,
        run: JsonObject | None = None,
        track: Track | None = None,
        run_id: str | None = None,
        upload_id: str | None = None,
    ) -> JsonObject:
        run_id, upload_id = run_id or str(uuid4()), upload_id or str(uuid4())
        track = track or build_track()
        batch_count = math.ceil(max(map(len, track.values())) / BATCH_SIZE)
        response = self.put_run(run_id, run or build_run(), batch_count, upload_id)
        for index in response.raise_for_status().json()["missingBatchIndexes"]:
            response = self.put_batch(run_id, upload_id, index, slice_track(track, index))
            response.raise_for_status()
        stored_run: JsonObject = response.json()["run"]
        return stored_run

    def download_track(self, run_id: str) -> Track:
        track: Track = {"points": [], "observations": [], "cameraPath": []}
        for index in range(self.call("GET", f"/runs/{run_id}")["batchCount"]):
            page = self.call("GET", f"/runs/{run_id}/track", batchIndex=index)
            for name, items in track.items():
                items.extend(page[name])
        return track

    def review_run(self, run: JsonObject, decision: str = "accepted", **fields: object) -> Response:
        body = {"decision": decision, "revision": run["revision"], **fields}
        return self.send("POST", f"/runs/{run['id']}/review", body)

    def start_media(self, parent_id: str, size_bytes: int, purpose: str = "video") -> Response:
        content_types = {"video": "video/mp4", "referenceImage": "image/jpeg"}
        body = {
            "purpose": purpose,
            "parentId": parent_id,
            "sizeBytes": size_bytes,
            "contentType": content_types.get(purpose, "application/json"),
        }
        return self.send("POST", "/media", body)

    def put_chunk(
        self, key: str, chunk_index: int, content: bytes, sha256: str | None = None
    ) -> Response:
        return self.http.put(
            f"/media/{key}/chunks/{chunk_index}",
            params={"sha256": sha256 or hashlib.sha256(content).hexdigest()},
            content=content,
            headers={**self.account.headers, "Content-Type": "application/octet-stream"},
        )

    def upload_media(self, parent_id: str, content: bytes, purpose: str = "video") -> str:
        status = self.start_media(parent_id, len(content), purpose).raise_for_status().json()
        size = status["chunkSizeBytes"]
        for index in status["missingChunkIndexes"]:
            chunk = content[index * size : (index + 1) * size]
            self.put_chunk(status["key"], index, chunk).raise_for_status()
        return str(status["key"])
