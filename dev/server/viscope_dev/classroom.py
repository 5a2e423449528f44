from typing import Literal

from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient


def create_room(host: ApiClient, name: str = "Bench 1") -> JsonObject:
    body = {
        "name": name,
        "newSchoolName": "Example University",
        "newClassName": "Physics Lab",
        "newTask": {
            "title": "Viscosity of glycerol",
            "dueDate": None,
            "conditions": None,
            "leadingResult": "ladenburg",
        },
    }
    room: JsonObject = host.call("POST", "/rooms", body)
    return room


def join_room(
    member: ApiClient, room: JsonObject, role: Literal["participant", "observer"] = "participant"
) -> None:
    member.call("POST", "/rooms/join", {"code": room["joinCode"], "role": role})
