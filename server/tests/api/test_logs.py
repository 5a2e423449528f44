from viscope.logs import redact_event
from viscope_dev.api_client import ApiClient


def test_emails_and_tokens_in_an_exception_are_redacted(student: ApiClient) -> None:
    text = f"Key (email)=(a.b+c@example.com) with {student.account.token}"

    event = redact_event(None, "error", {"exception": text, "status": 500})

    assert event == {"exception": "Key (email)=([redacted]) with [redacted]", "status": 500}
