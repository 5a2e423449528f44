from collections.abc import Iterator
from uuid import uuid4

import pytest
from fastapi import FastAPI
from pydantic import SecretStr

from tests.media.contract import MediaStoreContract
from tests.support.mailer import FakeMailer
from viscope.app import create_app
from viscope.errors import UnavailableError
from viscope.serve import create_media_store
from viscope.settings import Settings
from viscope_dev.services import SeaweedFsProcess


@pytest.fixture(scope="module")
def s3_settings(settings: Settings) -> Iterator[Settings]:
    with pytest.MonkeyPatch.context() as patch:
        patch.setenv("AWS_EC2_METADATA_DISABLED", "true")
        with SeaweedFsProcess() as seaweedfs:
            yield settings.model_copy(
                update={
                    "media_directory": None,
                    "s3_bucket": seaweedfs.BUCKET,
                    "s3_endpoint_url": seaweedfs.url,
                    "s3_access_key_id": seaweedfs.ACCESS_KEY_ID,
                    "s3_secret_access_key": SecretStr(seaweedfs.SECRET_ACCESS_KEY),
                }
            )


@pytest.fixture(scope="module")
def shared_app(s3_settings: Settings, mailer: FakeMailer) -> FastAPI:
    return create_app(s3_settings, mailer, create_media_store(s3_settings))


class TestS3Store(MediaStoreContract):
    pass


def test_wrong_credentials_make_the_store_unavailable(s3_settings: Settings) -> None:
    wrong_settings = s3_settings.model_copy(update={"s3_secret_access_key": SecretStr("wrong")})
    store = create_media_store(wrong_settings)

    with pytest.raises(UnavailableError):
        store.check_available()
    with pytest.raises(UnavailableError):
        store.write_chunk(uuid4(), 0, b"video")
