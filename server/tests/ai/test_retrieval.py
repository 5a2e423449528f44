from datetime import date, timedelta

import pytest

from tests.ai.archives import ask_question, list_cited_codes, simulate_run, upload_runs
from tests.support.classroom import Classroom
from viscope.ai.questions.dates import Period, extract_periods
from viscope.database import get_current_time
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_run


@pytest.fixture
def run_ids(participant: ApiClient, host: ApiClient, classroom: Classroom) -> dict[str, str]:
    """The participant has every run but the last two, which are the host's in their room."""
    yesterday = (get_current_time() - timedelta(days=1)).isoformat()
    own_runs = [
        simulate_run("1A1A", notes="Bubbles clung to it"),
        simulate_run("2B2B", temp_c=30, notes="表面有气泡"),
        simulate_run("3C3C", liquid_id="castor_oil", startedAt="2026-03-02T23:30:00Z"),
        simulate_run("4444", liquid_id="castor_oil", diameter_mm=4, startedAt=yesterday),
    ]
    room_runs = [simulate_run(code, temp_c=25, roomId=classroom.id) for code in ("5E5E", "6F6F")]
    return upload_runs(participant, own_runs) | upload_runs(host, room_runs)


def test_question_selects_the_runs_that_it_names(
    participant: ApiClient, classroom: Classroom, run_ids: dict[str, str], subtests: pytest.Subtests
) -> None:
    room = classroom.get_detail()
    expected_codes = {
        "for run 1a1a and 4444": {"1A1A", "4444"},
        f"for {run_ids['2B2B']}": {"2B2B"},
        "in castor oil": {"3C3C", "4444"},
        "蓖麻油": {"3C3C", "4444"},
        "at 25 °C": {"5E5E", "6F6F"},
        "30度": {"2B2B"},
        "for the 4 mm ball": {"4444"},
        "for my glycerine runs": {"1A1A", "2B2B"},
        "for my last run": {"4444"},
        "我最近两次": {"3C3C", "4444"},
        "for my first run": {"1A1A"},
        "for my second run": {"2B2B"},
        "for yesterday's run": {"4444"},
        "on 2 March 2026": {"3C3C"},
        "for the run with the bubble": {"1A1A"},
        "有气泡的那次": {"2B2B"},
        f"in {room['name']}": {"5E5E", "6F6F"},
        f"in the task {room['task']['title']}": {"5E5E", "6F6F"},
        "for Teacher's runs": {"5E5E", "6F6F"},
    }
    for phrase, expected in expected_codes.items():
        query = ask_question(participant, f"Is the flow laminar {phrase}?")

        with subtests.test(phrase):
            assert set(list_cited_codes(query)) == expected


def test_dates_follow_the_users_clock(participant: ApiClient, run_ids: dict[str, str]) -> None:
    query = ask_question(participant, "Was the flow laminar on 2026-03-03?", utcOffsetMinutes=480)

    assert query["citedRunIds"] == [run_ids["3C3C"]]


@pytest.mark.parametrize(
    ("text", "start", "end"),
    [
        ("last week", date(2026, 2, 23), date(2026, 3, 2)),
        ("上个月", date(2026, 2, 1), date(2026, 3, 1)),
        ("on monday", date(2026, 3, 2), date(2026, 3, 3)),
        ("上周一", date(2026, 2, 23), date(2026, 2, 24)),
        ("3 days ago", date(2026, 3, 1), date(2026, 3, 2)),
        ("dec 24th", date(2025, 12, 24), date(2025, 12, 25)),
        ("1月8日", date(2026, 1, 8), date(2026, 1, 9)),
        ("since february", date(2026, 2, 1), date(2026, 3, 5)),
        ("from 5 jan to 9 jan", date(2026, 1, 5), date(2026, 1, 10)),
    ],
)
def test_period_is_read_relative_to_today(text: str, start: date, end: date) -> None:
    assert extract_periods(text, today=date(2026, 3, 4))[0] == [Period(start, end)]


def test_run_that_the_user_came_from_is_the_subject(
    participant: ApiClient, run_ids: dict[str, str]
) -> None:
    query = ask_question(participant, "Why is this one different?", runId=run_ids["3C3C"])

    assert list_cited_codes(query) == ["3C3C", "4444"]


def test_conditions_without_a_match_are_reported(
    participant: ApiClient, run_ids: dict[str, str]
) -> None:
    query = ask_question(participant, "Why do the silicone oil runs differ?")

    assert query["answer"].startswith("No run matches that.")


def test_word_that_describes_no_run_is_reported_as_ignored(
    participant: ApiClient, run_ids: dict[str, str]
) -> None:
    query = ask_question(participant, "Why do the honey runs differ?")

    assert "mention “honey”, so I ignored that word" in query["answer"]


def test_position_beyond_the_archive_is_reported(
    participant: ApiClient, run_ids: dict[str, str]
) -> None:
    assert "no analysed run #5" in ask_question(participant, "Is my fifth run good?")["answer"]


def test_decimal_comma_is_read_where_the_user_writes_one(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A", temp_c=20), simulate_run("2B2B", temp_c=20.8)])

    query = ask_question(
        student, "What did I get at 20,8 °C?", numberStyle={"decimalSeparator": ","}
    )

    assert list_cited_codes(query) == ["2B2B"]


def test_run_without_a_result_is_reported(student: ApiClient) -> None:
    run_id = student.upload_run(build_run(state="recorded", analysis=None))["id"]

    query = ask_question(student, "Is this run reliable?", runId=run_id)

    assert "no analysed run 4F2A" in query["answer"]


def test_another_users_runs_are_never_retrieved(
    other_user: ApiClient, run_ids: dict[str, str], classroom: Classroom
) -> None:
    own_ids = upload_runs(other_user, [simulate_run("7A7A"), simulate_run("8B8B")])
    phrases = ["", "1A1A", run_ids["5E5E"], "with bubbles", "at 25 °C", "Bench 1", "Teacher"]

    queries = [ask_question(other_user, f"Why do runs differ {phrase}?") for phrase in phrases]

    assert {id_ for query in queries for id_ in query["citedRunIds"]} == set(own_ids.values())


def test_search_operators_in_a_question_are_plain_text(
    participant: ApiClient, run_ids: dict[str, str]
) -> None:
    query = ask_question(participant, "Why do runs differ ' & | !(:* \\ %_ {run} [[x]] 31 feb")

    assert query["explanation"]["topic"] == "difference"
