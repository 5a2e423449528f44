"""Each race runs several times; either side may win, but never both."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier
from typing import TypeVar
from uuid import uuid4

from fastapi.testclient import TestClient

from tests.support.accounts import AccountFactory
from tests.support.classroom import Classroom
from tests.support.mailer import FakeMailer
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_run, build_track

ROUND_COUNT = 5

ResultT = TypeVar("ResultT")


def run_concurrently(*actions: Callable[[], ResultT]) -> list[ResultT]:
    barrier = Barrier(len(actions))

    def run_action(action: Callable[[], ResultT]) -> ResultT:
        barrier.wait()
        return action()

    with ThreadPoolExecutor(len(actions)) as executor:
        return list(executor.map(run_action, actions))


def test_accept_against_delete(
    host: ApiClient, participant: ApiClient, classroom: Classroom
) -> None:
    for _ in range(ROUND_COUNT):
        run = participant.upload_run(build_run(roomId=classroom.id))
        path = f"/runs/{run['id']}"

        responses = run_concurrently(
            partial(host.review_run, run), partial(participant.send, "DELETE", path, revision=1)
        )

        responses.append(participant.send("GET", path))
        outcome = tuple(response.status_code for response in responses)
        assert outcome in [(200, 409, 200), (404, 204, 410)]


def test_same_upload_twice_stores_one_run(student: ApiClient) -> None:
    for _ in range(ROUND_COUNT):
        upload = partial(student.upload_run, run_id=str(uuid4()), upload_id=str(uuid4()))

        first_run, second_run = run_concurrently(upload, upload)

        assert first_run == second_run
        assert first_run["revision"] == 1


def test_two_versions_of_one_run_never_mix(student: ApiClient) -> None:
    for _ in range(ROUND_COUNT):
        run_id = str(uuid4())
        commits = []
        for point_count in (4, 5):
            upload_id = str(uuid4())
            student.put_run(run_id, build_run(notes=str(point_count)), 1, upload_id)
            commits.append(
                partial(student.put_batch, run_id, upload_id, 0, build_track(point_count))
            )

        responses = run_concurrently(*commits)

        assert sorted(response.status_code for response in responses) == [200, 404]
        point_count = int(student.call("GET", f"/runs/{run_id}")["notes"])
        assert student.download_track(run_id) == build_track(point_count)


def test_code_verified_twice_signs_in_once(client: TestClient, mailer: FakeMailer) -> None:
    for number in range(ROUND_COUNT):
        email = f"student{number}@example.com"
        client.post("/auth/code", json={"email": email})
        body = {"email": email, "code": mailer.codes[email]}
        verify = partial(client.post, "/auth/verify", json=body)

        responses = run_concurrently(verify, verify)

        assert sorted(response.status_code for response in responses) == [200, 401]


def test_opposite_bulk_reviews_do_not_deadlock(
    host: ApiClient, participant: ApiClient, classroom: Classroom
) -> None:
    for _ in range(ROUND_COUNT):
        runs = [owner.upload_run(build_run(roomId=classroom.id)) for owner in (host, participant)]

        results = run_concurrently(
            partial(host.call, "POST", "/reviews", {"decision": "accepted", "runs": runs}),
            partial(host.call, "POST", "/reviews", {"decision": "rejected", "runs": runs[::-1]}),
        )

        assert sorted(len(result["runs"]) for result in results) == [0, 2]


def test_more_requests_than_threads_and_connections_all_finish(
    client: TestClient, create_account: AccountFactory
) -> None:
    student = ApiClient(client, create_account())

    users = run_concurrently(*[partial(student.call, "GET", "/users/me")] * 100)

    assert len(users) == 100
