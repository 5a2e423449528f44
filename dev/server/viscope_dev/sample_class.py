"""A teacher, three students and their runs. dev/scripts/generateSampleRuns.ts makes the data."""

import json
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

from fastapi import FastAPI
from fastapi.testclient import TestClient
from sqlalchemy import select

from viscope.context import AppContext
from viscope.database import JsonObject, get_current_time
from viscope.users.models import User
from viscope_dev.accounts import insert_account
from viscope_dev.api_client import ApiClient
from viscope_dev.classroom import create_room, join_room
from viscope_dev.payloads import build_run

SAMPLE_RUNS_PATH = Path(__file__).parents[1] / "fixtures" / "sampleRuns.json"
SAMPLE_NAMES = {
    "teacher@example.com": "Teacher",
    "student1@example.com": "Student 1",
    "student2@example.com": "Student 2",
    "student3@example.com": "Student 3",
}
ACCEPTED_RUN_COUNT = 3


def seed_sample_class(app: FastAPI) -> None:
    """Does nothing once the database has a user."""
    context: AppContext = app.state.context
    with context.session_factory.begin() as session:
        if session.scalar(select(User.id).limit(1)) is not None:
            return
        accounts = [
            insert_account(session, context.settings, name, email)
            for email, name in SAMPLE_NAMES.items()
        ]
    samples = json.loads(SAMPLE_RUNS_PATH.read_text())
    with TestClient(app) as http:
        teacher, *students = (ApiClient(http, account) for account in accounts)
        conditions = {name: samples[1][name] for name in ("params", "liquid")}
        room = create_room(teacher, "Viscosity of castor oil", conditions)
        for student in students:
            join_room(student, room)
        for index, sample in enumerate(samples):
            age = timedelta(minutes=10 * (len(samples) - index))
            run = upload_sample(students[index % 2], room["id"], sample, age)
            if index < ACCEPTED_RUN_COUNT:
                teacher.review_run(run).raise_for_status()


def upload_sample(
    student: ApiClient, room_id: str, sample: JsonObject, age: timedelta
) -> JsonObject:
    run_id = str(uuid4())
    track = {"points": sample.pop("points"), "observations": [], "cameraPath": []}
    run = build_run(
        **sample,
        displayCode=run_id[:4].upper(),
        roomId=room_id,
        source="importedTable",
        startedAt=(get_current_time() - age).isoformat(),
        notes="Simulated sample data",
        scaleMarks=None,
        events=[],
        video=None,
    )
    return student.upload_run(run, track, run_id)
