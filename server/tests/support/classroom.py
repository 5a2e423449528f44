"""A room with one member in each role, set up through the API."""

from dataclasses import dataclass
from typing import Any
from uuid import uuid4

from httpx2 import Client, Response

from tests.support.accounts import AccountFactory
from viscope_dev.accounts import Account

Json = dict[str, Any]

DEVICE_ID = "phone"
JPEG_BASE64 = "/9j/4AAQSkZJRgABAQ=="
POSE = {"position": {"x": 0.4, "y": 0, "z": 0.2}, "orientation": {"x": 0, "y": 0, "z": 0, "w": 1}}
CAMERA = {
    "pose": POSE,
    "intrinsics": {"fx": 1000, "fy": 1000, "cx": 360, "cy": 640},
    "imageSize": {"width": 720, "height": 1280},
}
CONDITIONS: Json = {
    "params": {
        "liquidId": "castor_oil",
        "tempC": 20,
        "ballDiameterMm": 3,
        "ballDensityKgM3": 7800,
        "cylinderInnerDiameterMm": 40,
        "liquidHeightMm": 260,
    },
    "liquid": {
        "name": "",
        "densityKgM3": 961,
        "viscosityPaS": 0.986,
        "tempCoeff": 6800,
        "refTempC": 20,
        "thermalExpansionPerK": 0.0007,
        "refractiveIndex": 1.48,
    },
}
TASK_FIELDS: Json = {
    "title": "Stokes' law",
    "dueDate": "2030-03-01",
    "conditions": CONDITIONS,
    "leadingResult": "ladenburg",
}
NEW_ROOM: Json = {
    "name": "Bench 1",
    "newSchoolName": "School of Physics",
    "newClassName": "Physics 1B",
    "newTask": TASK_FIELDS,
}


def read_json(response: Response) -> Json:
    assert response.is_success, response.text
    body: Json = response.json()
    return body


def upload_calibration(client: Client, account: Account, quality: float = 0.9) -> str:
    calibration = {
        "centre": {"x": 0, "y": 0, "z": 0},
        "directionUnit": {"x": 1, "y": 0, "z": 0},
        "quality": quality,
        "referenceView": CAMERA,
        "hasDepth": False,
        "createdAt": "2030-01-01T10:00:00.000Z",
    }
    response = client.put(f"/calibrations/{uuid4()}", json=calibration, headers=account.headers)
    return str(read_json(response)["id"])


@dataclass(frozen=True)
class Classroom:
    """`admin` manages the school and is no member of the room; `outsider` has no link to it."""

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
    outsider: Account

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
        body = {"calibrationId": calibration_id, "conditions": CONDITIONS, "deviceId": DEVICE_ID}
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
        outsider=create_account("Outsider"),
    )
    read_json(classroom.join(classroom.participant))
    read_json(classroom.join(classroom.observer, "observer"))
    addition = {"email": classroom.admin.email, "isAdmin": True}
    members_url = f"/organizations/{classroom.school_id}/members"
    read_json(client.post(members_url, json=addition, headers=host.headers))
    return classroom
