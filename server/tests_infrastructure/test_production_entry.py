import json
import socket
import subprocess
import sys
from collections.abc import Iterator
from pathlib import Path
from uuid import uuid4

import pytest
from httpx2 import Response
from websockets.sync.client import connect

from tests.support.sockets import Socket
from viscope.body_limit import MAX_BODY_BYTES
from viscope.database import JsonObject
from viscope.realtime.client_messages import MAX_MESSAGE_LENGTH
from viscope.realtime.connection import CloseCode
from viscope.runs.attachments import MAX_ATTACHMENT_COUNT
from viscope_dev.databases import open_empty_database, open_migrated_database
from viscope_dev.payloads import build_reference
from viscope_dev.processes import LOOPBACK, is_port_open, wait_until
from viscope_dev.server_process import ServerProcess, build_server_environment
from viscope_dev.services import RedisProcess

EMAIL = "student@example.com"


@pytest.fixture(scope="module")
def server(tmp_path_factory: pytest.TempPathFactory) -> Iterator[ServerProcess]:
    """Trusts loopback as its proxy, and has no mail server."""
    workstation_directory = tmp_path_factory.mktemp("workstation")
    (workstation_directory / "index.html").write_text("<title>Workstation</title>")
    environment = {"TRUSTED_PROXIES": LOOPBACK, "WORKSTATION_DIRECTORY": str(workstation_directory)}
    with (
        open_migrated_database() as database_url,
        ServerProcess(database_url, environment=environment) as process,
    ):
        yield process


def run_command(environment: dict[str, str], *arguments: str) -> subprocess.CompletedProcess[str]:
    command = [sys.executable, "-m", "viscope", *arguments]
    return subprocess.run(command, env=environment, capture_output=True, text=True, timeout=60)


def sign_in(server: ServerProcess) -> tuple[str, Response]:
    code = run_command(server.build_environment(), "issue-code", EMAIL.upper()).stdout.strip()
    return code, server.http.post("/auth/verify", json={"email": EMAIL, "code": code})


def wait_for_log_event(server: ServerProcess, text: str) -> JsonObject:
    wait_until(lambda: text in server.read_log(), f"{text} is logged")
    [line] = [line for line in server.read_log().splitlines() if text in line]
    event: JsonObject = json.loads(line)
    return event


def get_logged_address(server: ServerProcess, forwarded_for: str) -> str:
    server.http.request("TRACE", "/health", headers={"X-Forwarded-For": forwarded_for})
    return str(wait_for_log_event(server, '"TRACE"')["client_address"])


@pytest.mark.parametrize(
    ("setting", "message"),
    [({"SECRET_KEY": ""}, "SECRET_KEY: Field required"), ({"WORKER_COUNT": "2"}, "REDIS_URL")],
)
def test_unusable_setting_is_refused_in_one_line(
    server: ServerProcess, setting: dict[str, str], message: str
) -> None:
    result = run_command(server.build_environment() | setting, "serve")

    [line] = result.stderr.splitlines()
    assert (result.returncode, message in line) == (1, True)


def test_empty_database_is_refused_until_migrated(tmp_path: Path) -> None:
    with open_empty_database() as database_url:
        environment = build_server_environment(database_url, tmp_path)
        assert "Run: python -m viscope migrate" in run_command(environment, "serve").stderr

        run_command(environment, "migrate").check_returncode()

        with ServerProcess(database_url) as process:
            assert process.create_client().call("GET", "/runs")["items"] == []


def test_operator_issues_a_code_where_mail_fails(server: ServerProcess) -> None:
    assert server.http.post("/auth/code", json={"email": EMAIL}).json()["code"] == "mail_failed"
    assert sign_in(server)[1].status_code == 200


def test_log_is_json_without_tokens_codes_or_emails(server: ServerProcess) -> None:
    code, response = sign_in(server)
    student = server.create_client()
    key = student.upload_media(student.upload_run()["id"], b"video")
    media_path = student.call("POST", f"/media/{key}/url")["path"]
    student.send("GET", "/runs", q=EMAIL)

    server.http.get(media_path)

    wait_until(lambda: '"/media/{key}"' in server.read_log(), "the download is logged")
    events = [json.loads(line) for line in server.read_log().splitlines()]
    text = json.dumps([event | {"timestamp": None} for event in events])
    secrets = [code, "example.com", "eyJ", response.json()["refreshToken"]]
    assert [secret for secret in secrets if secret in text] == []


def test_trusted_proxy_supplies_the_client_address(server: ServerProcess) -> None:
    assert get_logged_address(server, "198.51.100.9, 192.0.2.7") == "192.0.2.7"


def test_forwarded_address_is_ignored_by_default(database_url: str) -> None:
    with ServerProcess(database_url) as process:
        assert get_logged_address(process, "192.0.2.7") == LOOPBACK


def test_workstation_page_is_served(server: ServerProcess) -> None:
    assert "Workstation" in server.http.get("/", follow_redirects=True).text


def test_largest_malformed_bodies_use_bounded_memory(server: ServerProcess) -> None:
    student = server.create_client()
    headers = student.account.headers | {"Content-Type": "application/json"}
    path = f"/runs/{uuid4()}/uploads/{uuid4()}/batches/0"
    baseline_mb = server.reset_peak_memory()

    for item in (b"{}", b"[]", b"0", b'""'):
        items = b",".join([item] * (MAX_BODY_BYTES // (len(item) + 1) - 10))
        response = server.http.put(path, content=b'{"points":[' + items + b"]}", headers=headers)
        assert response.status_code == 422

    assert server.read_memory_mb("VmHWM") - baseline_mb < 300


def test_largest_malformed_message_uses_bounded_memory(server: ServerProcess) -> None:
    items = ",".join(["{}"] * (MAX_MESSAGE_LENGTH // 3 - 20))
    baseline_mb = server.reset_peak_memory()

    with connect(f"ws://{LOOPBACK}:{server.port}/realtime", proxy=None) as connection:
        connection.send(f'{{"type":"auth","token":[{items}]}}')
        assert Socket(connection).wait_for_close() == CloseCode.UNAUTHORIZED

    assert server.read_memory_mb("VmHWM") - baseline_mb < 300


def test_attachments_are_converted_one_at_a_time(server: ServerProcess) -> None:
    student = server.create_client()
    path = f"/runs/{student.upload_run()['id']}"
    trajectory = [{"tMs": index, "z": 0.5} for index in range(30_000)]
    for _ in range(MAX_ATTACHMENT_COUNT):
        reference = build_reference() | {"trajectory": trajectory}
        student.call("PUT", f"{path}/references/{uuid4()}", reference)
    baseline_mb = server.reset_peak_memory()

    attachments = student.call("GET", f"{path}/attachments")

    assert len(attachments["references"]) == MAX_ATTACHMENT_COUNT
    assert server.read_memory_mb("VmHWM") - baseline_mb < 100


def test_interrupted_batch_is_logged_as_a_client_error(server: ServerProcess) -> None:
    head = (
        f"PUT /pairing/replays/{uuid4()}/batches/0 HTTP/1.1\r\nHost: localhost\r\n"
        "Expect: 100-continue\r\nContent-Length: 100\r\n\r\n"
    )
    with socket.create_connection((LOOPBACK, server.port), timeout=30) as connection:
        connection.sendall(head.encode())
        assert connection.recv(1000).startswith(b"HTTP/1.1 100")

    assert wait_for_log_event(server, "/pairing/replays/")["status"] == 400


def test_shutdown_lets_a_running_request_finish(database_url: str) -> None:
    body = b'{"refreshToken":"unknown"}'
    head = (
        "POST /auth/sign-out HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\n"
        f"Expect: 100-continue\r\nContent-Length: {len(body)}\r\n\r\n"
    )
    with (
        ServerProcess(database_url) as process,
        socket.create_connection((LOOPBACK, process.port), timeout=30) as connection,
    ):
        connection.sendall(head.encode())
        assert connection.recv(1000).startswith(b"HTTP/1.1 100")

        process.process.terminate()
        wait_until(lambda: not is_port_open(process.port), "the server stops listening")
        connection.sendall(body)

        assert connection.recv(1000).startswith(b"HTTP/1.1 204")
        process.process.wait(30)


def test_workers_share_rate_limits_and_jobs(database_url: str) -> None:
    with (
        RedisProcess() as redis,
        ServerProcess(database_url, None, {"REDIS_URL": redis.url, "WORKER_COUNT": "2"}) as process,
    ):
        student = process.create_client()
        # A new connection for each request lets either worker take it.
        process.http.headers["Connection"] = "close"
        guess = {"code": "AAAAAA", "role": "observer"}
        responses = [student.send("POST", "/rooms/join", guess) for _ in range(12)]
        assert [response.status_code for response in responses] == [404] * 10 + [429] * 2

        for _ in range(5):
            run_id = student.upload_run()["id"]
            student.upload_media(run_id, b"video")
            student.call("DELETE", f"/runs/{run_id}")
        wait_until(lambda: not any(process.media_directory.iterdir()), "the videos are removed")
        assert "job_failed" not in process.read_log()
