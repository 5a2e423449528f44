"""Fills a database with a school's worth of runs, faster than the API could."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import text

from viscope.runs.models import Run
from viscope_dev.api_client import ApiClient
from viscope_dev.classroom import create_room, join_room
from viscope_dev.server_process import ServerProcess

ROOM_COUNT = 200
HOSTED_ROOM_COUNT = 20
JOINED_ROOM_COUNT = 3
STUDENT_COUNT = 500

# Every tenth run is the researcher's own; the rest are spread over the students and rooms.
VARIED_COLUMNS = {
    "id": "gen_random_uuid()",
    "owner_id": "CASE WHEN n % 10 = 0 THEN :researcher_id "
    f"ELSE (CAST(:student_ids AS uuid[]))[1 + n / 10 % {STUDENT_COUNT}] END",
    "room_id": "CASE WHEN n % 10 > 0 "
    f"THEN (CAST(:room_ids AS uuid[]))[1 + n / 10 % {ROOM_COUNT}] END",
    "display_code": "upper(left(md5(n::text), 4))",
    "state": "CASE WHEN n % 3 = 0 THEN 'analysed' ELSE 'accepted' END",
    "started_at": "started_at - n * interval '5 minutes'",
    "notes": "'Drop ' || n",
    "params": "jsonb_set(params, '{tempC}', to_jsonb(15 + n % 23))",
    "analysis": "jsonb_set(analysis, '{viscosityPaS}', to_jsonb(0.5 + n % 997 / 1000.0))",
    "batch_count": "0",
    "point_count": "0",
}


@dataclass(frozen=True)
class LargeArchive:
    student: ApiClient
    researcher: ApiClient
    teacher: ApiClient
    admin: ApiClient


def create_rooms(host: ApiClient, task_id: str, room_count: int) -> list[dict[str, str]]:
    return [
        host.call("POST", "/rooms", {"name": f"Bench {number}", "taskId": task_id})
        for number in range(room_count)
    ]


def create_large_archive(server: ServerProcess, run_count: int) -> LargeArchive:
    student, researcher, teacher, admin = map(
        server.create_client, ["Student", "Researcher", "Teacher", "Admin"]
    )
    first_room = create_room(admin)
    other_room_count = ROOM_COUNT - 1
    rooms = [first_room, *create_rooms(admin, first_room["task"]["id"], other_room_count)]
    for room in rooms[:HOSTED_ROOM_COUNT]:
        join_room(teacher, room)
        admin.call("POST", f"/rooms/{room['id']}/host", {"userId": str(teacher.account.id)})
    for room in rooms[:JOINED_ROOM_COUNT]:
        join_room(student, room)
    classmates = [server.create_client(f"Student {n}") for n in range(1, STUDENT_COUNT)]

    names = [f'"{column.name}"' for column in Run.__table__.columns if column.computed is None]
    values = [VARIED_COLUMNS.get(name.strip('"'), name) for name in names]
    statement = text(
        f"INSERT INTO runs ({', '.join(names)}) SELECT {', '.join(values)} "
        "FROM runs, generate_series(1, :copy_count) AS n WHERE id = :template_id"
    )
    parameters = {
        "template_id": UUID(researcher.upload_run()["id"]),
        "copy_count": run_count - 1,
        "researcher_id": researcher.account.id,
        "student_ids": [client.account.id for client in [student, *classmates]],
        "room_ids": [UUID(room["id"]) for room in rooms],
    }
    with server.open_session() as session:
        session.execute(statement, parameters)
    with server.open_session() as session:
        session.connection(execution_options={"isolation_level": "AUTOCOMMIT"}).exec_driver_sql(
            "VACUUM ANALYZE"
        )
    return LargeArchive(student, researcher, teacher, admin)
