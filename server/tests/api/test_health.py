from fastapi.testclient import TestClient


def test_health_names_the_service(client: TestClient) -> None:
    assert client.get("/health").json() == {"status": "ok", "service": "viscope"}


def test_migrated_server_is_ready(client: TestClient) -> None:
    assert client.get("/health/ready").status_code == 200
