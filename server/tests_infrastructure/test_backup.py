"""Runs the backup and restore commands that docs/deployment.md gives."""

import os
import re
import subprocess
import sys
from pathlib import Path

from tests_infrastructure.lab_session import TRACK, VIDEO, run_lab_session
from viscope_dev.api_client import ApiClient
from viscope_dev.databases import convert_to_libpq_url, open_empty_database
from viscope_dev.server_process import ServerProcess, build_server_environment

DOCUMENT = (Path(__file__).parents[2] / "docs" / "deployment.md").read_text()


def run_documented_commands(
    heading: str, database_url: str, media_directory: Path, working_directory: Path
) -> None:
    script = re.findall(r"```sh\n(.*?)```", DOCUMENT.split(f"## {heading}\n")[1], re.DOTALL)[0]
    environment = build_server_environment(convert_to_libpq_url(database_url), media_directory)
    environment["PATH"] = f"{Path(sys.executable).parent}{os.pathsep}{environment['PATH']}"
    subprocess.run(["sh", "-ec", script], cwd=working_directory, env=environment, check=True)


def test_backup_of_a_busy_server_restores_every_earlier_run(
    database_url: str, tmp_path: Path
) -> None:
    with ServerProcess(database_url) as server, run_lab_session(server) as session:
        run_ids = list(session.acknowledged_run_ids)
        video_keys = list(session.acknowledged_video_keys)
        run_documented_commands("Backup", database_url, server.media_directory, tmp_path)
        session.wait_for_progress()
        later_cursor = session.student.call("GET", "/changes")["cursor"]

    media_directory = tmp_path / "restored-media"
    with open_empty_database() as restored_url:
        run_documented_commands("Restore", restored_url, media_directory, tmp_path)
        with ServerProcess(restored_url, media_directory) as restored_server:
            host = ApiClient(restored_server.http, session.host.account)

            assert all(host.download_track(run_id) == TRACK for run_id in run_ids)
            assert all(host.send("GET", f"/media/{key}").content == VIDEO for key in video_keys)
            student = ApiClient(restored_server.http, session.student.account)
            new_run = student.upload_run()
            changes = student.call("GET", "/changes", cursor=later_cursor)
            assert changes["runs"] == [new_run]
            assert changes["restoredAt"] is not None
