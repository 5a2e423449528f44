"""Private instances of the services that a large deployment uses."""

import json
import os
import pwd
import shutil
import signal
import subprocess
from pathlib import Path

import boto3
import psycopg
from botocore.exceptions import BotoCoreError, ClientError

from viscope_dev.databases import connect_to_cluster
from viscope_dev.processes import LOOPBACK, ManagedProcess, find_free_port


class RedisProcess(ManagedProcess):
    @property
    def url(self) -> str:
        return f"redis://{LOOPBACK}:{self.port}"

    def build_command(self) -> list[str]:
        return ["redis-server", "--bind", LOOPBACK, "--port", str(self.port), "--save", ""]


def find_postgres_program(name: str) -> str:
    """Debian keeps the server's programs off PATH."""
    debian_paths = sorted(Path("/usr/lib/postgresql").glob(f"*/bin/{name}"))
    return str(debian_paths[-1]) if debian_paths else name


class PostgresCluster(ManagedProcess):
    def __init__(self) -> None:
        super().__init__()
        self.url = f"postgresql+psycopg://viscope@{LOOPBACK}:{self.port}/postgres"
        self._command_prefix = []
        # PostgreSQL refuses to run as root.
        if os.geteuid() == 0:
            user = pwd.getpwnam("nobody")
            shutil.chown(self.directory, user.pw_uid)
            identity = [f"--reuid={user.pw_uid}", f"--regid={user.pw_gid}", "--clear-groups"]
            self._command_prefix = ["setpriv", *identity]
        options = ["--username=viscope", "--auth=trust", "--encoding=UTF8", "--no-sync", "data"]
        subprocess.run(
            [*self._command_prefix, find_postgres_program("initdb"), *options],
            cwd=self.directory,
            check=True,
            capture_output=True,
        )

    def build_command(self) -> list[str]:
        options = ["-D", "data", "-h", LOOPBACK, "-p", str(self.port), "-k", ""]
        return [*self._command_prefix, find_postgres_program("postgres"), *options]

    def is_ready(self) -> bool:
        try:
            connect_to_cluster(self.url).close()
        except psycopg.OperationalError:
            return False
        return True

    def kill(self) -> None:
        """An immediate shutdown: no checkpoint, so the next start recovers as after a crash."""
        self.process.send_signal(signal.SIGQUIT)
        self.process.wait()


class SeaweedFsProcess(ManagedProcess):
    """An S3 server with one bucket. Needs `weed` on PATH."""

    BUCKET = "viscope-media"
    ACCESS_KEY_ID = "test-access-key"
    SECRET_ACCESS_KEY = "test-secret-key"

    def __init__(self) -> None:
        super().__init__()
        self.url = f"http://{LOOPBACK}:{self.port}"
        credentials = {"accessKey": self.ACCESS_KEY_ID, "secretKey": self.SECRET_ACCESS_KEY}
        identity = {"name": "viscope", "credentials": [credentials], "actions": ["Admin"]}
        (self.directory / "s3.json").write_text(json.dumps({"identities": [identity]}))
        self.client = boto3.client(
            "s3",
            endpoint_url=self.url,
            region_name="us-east-1",
            aws_access_key_id=self.ACCESS_KEY_ID,
            aws_secret_access_key=self.SECRET_ACCESS_KEY,
        )

    def build_command(self) -> list[str]:
        services = ["master", "volume", "filer"]
        port_options = [f"{name}.port{suffix}" for name in services for suffix in ("", ".grpc")]
        return [
            *["weed", "server", "-dir=.", f"-ip={LOOPBACK}", f"-ip.bind={LOOPBACK}"],
            *["-master.telemetry=false", "-master.volumeSizeLimitMB=64", "-volume.max=32"],
            *["-volume.minFreeSpace=0", "-s3", "-s3.config=s3.json", f"-s3.port={self.port}"],
            *[f"-s3.ip.bind={LOOPBACK}", "-s3.port.iceberg=0"],
            *[f"-{option}={find_free_port()}" for option in [*port_options, "s3.port.grpc"]],
        ]

    def is_ready(self) -> bool:
        if not super().is_ready():
            return False
        try:
            self.client.create_bucket(Bucket=self.BUCKET)
        except (BotoCoreError, ClientError):
            return False
        return True
