import pytest
from pydantic import ValidationError

from viscope.settings import Settings

VALID_ENVIRONMENT = {
    "DATABASE_URL": "postgresql://viscope@db/viscope",
    "SECRET_KEY": "x" * 32,
    "MEDIA_DIRECTORY": "media",
}


def load_settings(monkeypatch: pytest.MonkeyPatch, **environment: str) -> Settings:
    for name in Settings.model_fields:
        monkeypatch.setenv(name.upper(), (VALID_ENVIRONMENT | environment).get(name.upper(), ""))
    return Settings()


@pytest.mark.parametrize(
    ("environment", "message"),
    [
        ({"SECRET_KEY": ""}, "secret_key"),
        ({"SECRET_KEY": "short"}, "secret_key"),
        ({"DATABASE_URL": "sqlite://"}, "database_url"),
        ({"WORKER_COUNT": "2"}, "requires REDIS_URL"),
        ({"MEDIA_DIRECTORY": ""}, "exactly one"),
        ({"MEDIA_DIRECTORY": "", "S3_BUCKET": "media"}, "requires S3_ACCESS_KEY_ID"),
        ({"SMTP_HOST": "mail.example.com"}, "requires MAIL_FROM"),
        ({"S3_ENDPOINT_URL": "s3.example.com"}, "s3_endpoint_url"),
        ({"WORKSTATION_DIRECTORY": "absent-directory"}, "workstation_directory"),
        ({"ALLOWED_EMAIL_DOMAINS": "example.com,@example.org"}, "allowed_email_domains"),
    ],
)
def test_unusable_settings_are_refused(
    monkeypatch: pytest.MonkeyPatch, environment: dict[str, str], message: str
) -> None:
    with pytest.raises(ValidationError, match=message):
        load_settings(monkeypatch, **environment)


def test_lists_are_comma_separated(monkeypatch: pytest.MonkeyPatch) -> None:
    settings = load_settings(monkeypatch, ALLOWED_EMAIL_DOMAINS="Example.com, example.org")

    assert settings.allowed_email_domains == ["example.com", "example.org"]
