import pytest

from tests.support.classroom import Classroom
from viscope.database import JsonObject
from viscope.runs import word_search
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_analysis, build_conditions, build_run


def list_codes(caller: ApiClient, **query: object) -> str:
    """Follows the cursor through all pages, and joins the runs' one-letter codes."""
    page = caller.call("GET", "/runs", limit=2, **query)
    codes = "".join(run["displayCode"] for run in page["items"])
    if page["nextCursor"] is None:
        return codes
    return codes + list_codes(caller, **{**query, "cursor": page["nextCursor"]})


@pytest.fixture
def _archive(host: ApiClient, participant: ApiClient, classroom: Classroom) -> None:
    castor_oil = {**build_conditions()["params"], "liquidId": "castor_oil"}
    runs: list[tuple[ApiClient, str, float | None, JsonObject]] = [
        (host, "1", 3.0, {"notes": "100% pure 甘油"}),
        (participant, "2", 1.0, {"roomId": classroom.id, "params": castor_oil}),
        (host, "3", None, {"roomId": classroom.id, "state": "recorded"}),
        (participant, "4", 2.0, {"roomId": classroom.id}),
        (participant, "5", 4.0, {}),
    ]
    for owner, code, viscosity, fields in runs:
        analysis = viscosity and build_analysis(viscosityPaS=viscosity)
        started_at = f"2026-03-0{code}T09:00:00Z"
        run = build_run(displayCode=code, startedAt=started_at, analysis=analysis, **fields)
        owner.put_run(f"00000000-0000-4000-8000-00000000000{code}", run, 0).raise_for_status()


@pytest.mark.usefixtures("_archive")
def test_sorts_merge_own_and_room_runs_across_pages(host: ApiClient) -> None:
    expected = {"newest": "4321", "oldest": "1234", "viscosityHigh": "1423", "viscosityLow": "2413"}

    assert {sort: list_codes(host, sort=sort) for sort in expected} == expected


@pytest.mark.usefixtures("_archive")
def test_scope_selects_own_or_hosted_runs(host: ApiClient, participant: ApiClient) -> None:
    assert list_codes(host, scope="mine") == "31"
    assert list_codes(host, scope="hosted", state="analysed") == "42"
    assert list_codes(participant, scope="hosted") == ""


@pytest.mark.usefixtures("_archive")
def test_filters_narrow_the_archive(host: ApiClient, classroom: Classroom) -> None:
    dates = {"startedFrom": "2026-03-02T09:00:00Z", "startedBefore": "2026-03-04T09:00:00Z"}

    assert list_codes(host, liquidId="castor_oil") == "2"
    assert list_codes(host, state=["recorded", "accepted"]) == "3"
    assert list_codes(host, roomId=classroom.id) == "432"
    assert list_codes(host, taskId=classroom.task_id) == "432"
    assert list_codes(host, **dates) == "32"


@pytest.mark.usefixtures("_archive")
def test_search_matches_every_word_literally(host: ApiClient) -> None:
    expected = {"PURE 甘油": "1", "student castor": "2", "bench 4": "4", "%": "1", "' OR 1=1": ""}

    assert {text: list_codes(host, q=text) for text in expected} == expected


@pytest.mark.parametrize("max_rare_count", [0, 10], ids=["common", "rare"])
def test_short_word_matches_adjacent_characters(
    student: ApiClient, monkeypatch: pytest.MonkeyPatch, max_rare_count: int
) -> None:
    monkeypatch.setattr(word_search, "MAX_RARE_WORD_MATCH_COUNT", max_rare_count)
    student.upload_run(build_run(displayCode="7", notes="有气泡\nQZ a\\b"))
    student.upload_run(build_run(displayCode="8", notes="气温 泡"))
    expected = {"气泡": "7", "温": "8", "泡气": "", "qZ": "7", "泡q": "", "\\b": "7", "_": "78"}

    assert {word: "".join(sorted(list_codes(student, q=word))) for word in expected} == expected


def test_runs_of_the_same_instant_appear_once_each(student: ApiClient) -> None:
    for code in "ABCDE":
        student.upload_run(build_run(displayCode=code))

    assert sorted(list_codes(student)) == list("ABCDE")


def test_cursor_of_another_sort_is_refused(student: ApiClient) -> None:
    for _ in range(2):
        student.upload_run()
    cursor = student.call("GET", "/runs", limit=1, sort="viscosityLow")["nextCursor"]

    assert student.send("GET", "/runs", cursor=cursor).json()["field"] == "cursor"
