import hashlib
from dataclasses import dataclass
from uuid import uuid4

from httpx2 import Response

from tests.support.classroom import Json, read_json
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_reference, build_run, build_track


@dataclass(frozen=True)
class PairedWorkstation:
    """`owner` is the signed-in workstation; the methods act as a phone without an account."""

    owner: ApiClient
    id: str
    pairing_token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.pairing_token}"}

    def send(self, method: str, path: str, body: object = None) -> Response:
        return self.owner.http.request(method, path, json=body, headers=self.headers)

    def start_replay(self, run_id: str | None = None, batch_count: int = 1) -> str:
        content = {
            "run": build_run(id=run_id or str(uuid4()), ownerId=None),
            "attachments": {"references": [build_reference() | {"id": str(uuid4())}], "views": []},
            "mesh": None,
            "batchCount": batch_count,
            "senderName": "Student 1",
        }
        return str(read_json(self.send("POST", "/pairing/replays", content))["replayId"])

    def put_batch(self, replay_id: str, batch_index: int = 0) -> Response:
        return self.send(
            "PUT", f"/pairing/replays/{replay_id}/batches/{batch_index}", build_track()
        )

    def upload_video(self, replay_id: str, content: bytes) -> Json:
        path = f"/pairing/replays/{replay_id}/video"
        read_json(self.send("POST", path, {"sizeBytes": len(content), "contentType": "video/mp4"}))
        response = self.owner.http.put(
            f"{path}/chunks/0",
            params={"sha256": hashlib.sha256(content).hexdigest()},
            content=content,
            headers=self.headers | {"Content-Type": "application/octet-stream"},
        )
        return read_json(response)

    def get_replay_path(self, replay_id: str) -> str:
        return f"/workstations/{self.id}/replays/{replay_id}"


def create_workstation(owner: ApiClient) -> PairedWorkstation:
    pairing = owner.call("POST", "/workstations", {"name": "Projector"})
    return PairedWorkstation(owner, pairing["id"], pairing["pairingToken"])
