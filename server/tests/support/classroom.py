"""A room with one member in each role, set up through the API."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from httpx2 import Client, Response

from tests.support.accounts import AccountFactory
from viscope_dev.accounts import Account
from viscope_dev.payloads import build_calibration, build_conditions
from viscope_dev.realtime_payloads import DEVICE_ID, NEW_ROOM

Json = dict[str, Any]


def read_json(response: Response) -> Json:
    assert response.is_success, response.text
    body: Json = response.json()
    return body


def upload_calibration(client: Client, account: Account, quality: float = 0.9) -> str:
    calibration = build_calibration() | {"quality": quality}
    response = client.put(f"/calibrations/{uuid4()}", json=calibration, headers=account.headers)
    return str(read_json(response)["id"])


@dataclass(frozen=True)
class Classroom:
    """`admin` manages the school and is no member of the room; `non_member` has no link to it."""

    client: Client
    id: str
    join_code: str
    task_id: str
    class_id: str
    school_id: str
    host: Account
    participant: Account
    observer: Account
    admin: Account
    non_member: Account

    def request(
        self, account: Account, method: str, path: str = "", body: Json | None = None
    ) -> Response:
        """`path` is relative to the room."""
        url = f"/rooms/{self.id}{path}"
        return self.client.request(method, url, json=body, headers=account.headers)

    def get_detail(self, account: Account | None = None) -> Json:
        return read_json(self.request(account or self.host, "GET"))

    def join(self, account: Account, role: str = "participant") -> Response:
        body = {"code": self.join_code, "role": role}
        return self.client.post("/rooms/join", json=body, headers=account.headers)

    def submit_anchor(self, account: Account, quality: float = 0.9) -> Response:
        calibration_id = upload_calibration(self.client, account, quality)
        body = {
            "calibrationId": calibration_id,
            "conditions": build_conditions(),
            "deviceId": DEVICE_ID,
        }
        return self.request(account, "PUT", "/anchor", body)

    def report_restore(self, account: Account, **overrides: object) -> Response:
        report = {
            "deviceId": DEVICE_ID,
            "calibrationId": self.get_detail()["anchor"]["calibration"]["id"],
            "result": "exact",
            "confidence": 0.9,
            "reasons": [],
            "isRecalibrated": False,
        }
        return self.request(account, "PUT", "/restore-state", report | overrides)

    def arm(self, account: Account, device_id: str = DEVICE_ID) -> Response:
        return self.request(account, "POST", "/arm", {"deviceId": device_id})

    def align_members(self) -> None:
        read_json(self.submit_anchor(self.host))
        read_json(self.report_restore(self.participant))
        read_json(self.report_restore(self.observer))


def create_classroom(client: Client, create_account: AccountFactory) -> Classroom:
    host = create_account("Teacher")
    room = read_json(client.post("/rooms", json=NEW_ROOM, headers=host.headers))
    classroom = Classroom(
        client=client,
        id=room["id"],
        join_code=room["joinCode"],
        task_id=room["task"]["id"],
        class_id=room["task"]["schoolClass"]["id"],
        school_id=room["task"]["school"]["id"],
        host=host,
        participant=create_account("Student 1"),
        observer=create_account("Student 2"),
        admin=create_account("Admin"),
        non_member=create_account("Non-member"),
    )
    read_json(classroom.join(classroom.participant))
    read_json(classroom.join(classroom.observer, "observer"))
    addition = {"email": classroom.admin.email, "isAdmin": True}
    members_url = f"/organizations/{classroom.school_id}/members"
    read_json(client.post(members_url, json=addition, headers=host.headers))
    return classroom
