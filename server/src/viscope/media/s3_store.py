from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

import boto3
import structlog
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from viscope.errors import UnavailableError
from viscope.media.store import format_chunk_path
from viscope.settings import Settings

CLIENT_CONFIG = Config(
    connect_timeout=3,
    read_timeout=15,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=40,
)

logger = structlog.get_logger()


@contextmanager
def translate_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        logger.error("media_store_failed", reason=str(error))
        raise UnavailableError("The media bucket is unavailable") from error


class S3MediaStore:
    def __init__(self, settings: Settings) -> None:
        self._bucket = settings.s3_bucket
        self._client = boto3.client(
            "s3",
            endpoint_url=settings.s3_endpoint_url,
            region_name=settings.s3_region,
            aws_access_key_id=settings.s3_access_key_id,
            aws_secret_access_key=settings.s3_secret_access_key.get_secret_value(),
            config=CLIENT_CONFIG,
        )

    def write_chunk(self, key: UUID, chunk_index: int, content: bytes) -> None:
        with translate_s3_errors():
            self._client.put_object(
                Bucket=self._bucket, Key=format_chunk_path(key, chunk_index), Body=content
            )

    def read_chunk(self, key: UUID, chunk_index: int) -> bytes:
        with translate_s3_errors():
            response = self._client.get_object(
                Bucket=self._bucket, Key=format_chunk_path(key, chunk_index)
            )
            content: bytes = response["Body"].read()
            return content

    def delete_chunks(self, key: UUID) -> None:
        paginator = self._client.get_paginator("list_objects_v2")
        with translate_s3_errors():
            for page in paginator.paginate(Bucket=self._bucket, Prefix=f"{key}/"):
                self._delete_objects([item["Key"] for item in page.get("Contents", [])])

    def check_available(self) -> None:
        with translate_s3_errors():
            self._client.head_bucket(Bucket=self._bucket)

    def _delete_objects(self, paths: list[str]) -> None:
        if not paths:
            return
        response = self._client.delete_objects(
            Bucket=self._bucket, Delete={"Objects": [{"Key": path} for path in paths]}
        )
        if response.get("Errors"):
            raise UnavailableError(f"The media bucket kept {len(response['Errors'])} objects")
