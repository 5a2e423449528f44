from typing import Literal

from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient


def create_room(
    host: ApiClient, task_title: str = "Viscosity of glycerol", conditions: JsonObject | None = None
) -> JsonObject:
    body = {
        "name": "Bench 1",
        "newSchoolName": "Example University",
        "newClassName": "Physics Lab",
        "newTask": {
            "title": task_title,
            "dueDate": None,
            "conditions": conditions,
            "leadingResult": "ladenburg",
        },
    }
    room: JsonObject = host.call("POST", "/rooms", body)
    return room


def join_room(
    member: ApiClient, room: JsonObject, role: Literal["participant", "observer"] = "participant"
) -> None:
    member.call("POST", "/rooms/join", {"code": room["joinCode"], "role": role})
