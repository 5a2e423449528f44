from tests.support.workstations import create_workstation
from viscope.workstations.service import MAX_WORKSTATIONS_PER_USER
from viscope_dev.api_client import ApiClient


def test_a_pairing_token_names_its_workstation(student: ApiClient) -> None:
    assert create_workstation(student).send("GET", "/pairing").json()["name"] == "Projector"


def test_a_pairing_token_cannot_read_runs(student: ApiClient) -> None:
    assert create_workstation(student).send("GET", "/runs").status_code == 401


def test_an_account_token_is_no_pairing_token(student: ApiClient) -> None:
    create_workstation(student)

    assert student.send("GET", "/pairing").status_code == 401


def test_another_user_cannot_renew_a_pairing_token(
    student: ApiClient, other_user: ApiClient
) -> None:
    path = f"/workstations/{create_workstation(student).id}/pairing-token"

    assert other_user.send("POST", path).status_code == 404


def test_a_workstation_past_the_limit_is_refused(student: ApiClient) -> None:
    for _ in range(MAX_WORKSTATIONS_PER_USER):
        create_workstation(student)

    response = student.send("POST", "/workstations", {"name": "Projector"})

    assert (response.status_code, response.json()["code"]) == (409, "too_many_workstations")
