"""Valid room requests and WebSocket messages for tests and benchmarks."""

from viscope.database import JsonObject
from viscope_dev.payloads import IMAGE_SIZE, build_camera_view, build_conditions

DEVICE_ID = "phone"
JPEG_BASE64 = "/9j/4AAQSkZJRgABAQ=="
RUN_ID = "8f14e45f-ceea-4672-9a36-dedd4bea2543"

TASK_FIELDS: JsonObject = {
    "title": "Stokes' law",
    "dueDate": "2030-03-01",
    "conditions": build_conditions(),
    "leadingResult": "ladenburg",
}
NEW_ROOM: JsonObject = {
    "name": "Bench 1",
    "newSchoolName": "School of Physics",
    "newClassName": "Physics 1B",
    "newTask": TASK_FIELDS,
}


def build_join(channel_id: str) -> JsonObject:
    return {
        "type": "room:join",
        "channelId": channel_id,
        "receivesPoses": True,
        "receivesFrames": True,
    }


def build_pairing(pairing_token: str) -> JsonObject:
    return {
        "type": "auth:pairing",
        "pairingToken": pairing_token,
        "deviceId": DEVICE_ID,
        "displayName": "Student 1",
    }


def build_pose(channel_id: str, t_ms: float = 0) -> JsonObject:
    return {
        "type": "pose",
        "channelId": channel_id,
        "tMs": t_ms,
        "imageSize": IMAGE_SIZE,
        **build_camera_view(),
    }


def build_frame(channel_id: str, t_ms: float = 0, jpeg_base64: str = JPEG_BASE64) -> JsonObject:
    return {"type": "frame", "channelId": channel_id, "tMs": t_ms, "jpegBase64": jpeg_base64}


def build_mesh(channel_id: str) -> JsonObject:
    mesh = {"positions": [0, 0, 0, 1, 0, 0, 0, 1, 0], "indices": [0, 1, 2]}
    return {"type": "mesh", "channelId": channel_id, "mesh": mesh}


def build_run_state(channel_id: str, status: str, followed_run_id: str | None = None) -> JsonObject:
    return {
        "type": "run:state",
        "channelId": channel_id,
        "runId": None if status == "idle" else RUN_ID,
        "status": status,
        "conditions": build_conditions(),
        "scaleMarks": None,
        "events": [],
        "followedRunId": followed_run_id,
    }


def build_points(channel_id: str, start_index: int = 0, point_count: int = 1) -> JsonObject:
    points = [
        {"tMs": index, "x": 0, "y": 0, "z": 0.26 - index * 1e-5, "confidence": 0.9}
        for index in range(start_index, start_index + point_count)
    ]
    return {
        "type": "run:points",
        "channelId": channel_id,
        "runId": RUN_ID,
        "startIndex": start_index,
        "points": points,
    }
