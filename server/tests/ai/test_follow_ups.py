import pytest

from tests.ai.archives import (
    PLANTED_ARCHIVES,
    ask_question,
    list_cited_codes,
    simulate_run,
    upload_runs,
)
from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient


def ask_follow_up(caller: ApiClient, previous_question: str, question: str) -> JsonObject:
    previous_query = ask_question(caller, previous_question)
    return ask_question(caller, question, previousQueryId=previous_query["id"])


def list_follow_ups(caller: ApiClient, question: str) -> list[str]:
    follow_ups: list[str] = ask_question(caller, question)["explanation"]["followUps"]
    return follow_ups


def test_offered_questions_follow_from_the_cause_and_name_its_run(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["inertia"])

    assert list_follow_ups(student, "Why do runs differ?") == [
        "How does ball diameter affect Re?",
        "Is Stokes’ law valid for run C0DE?",
        "Does run C0DE match the reference?",
    ]


def test_unrecognised_question_is_offered_the_nearest_one_first(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["none"])

    follow_ups = list_follow_ups(student, "Where are the tubes stored?")

    assert follow_ups[0] == "How does cylinder diameter affect speed?"


def test_no_comparison_is_offered_for_a_single_run(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A")])

    assert not any("differ" in text for text in list_follow_ups(student, "What did I get?"))


def test_empty_archive_is_offered_questions_that_need_no_run(student: ApiClient) -> None:
    assert list_follow_ups(student, "Why do runs differ?") == [
        "How does temperature affect viscosity?",
        "How does ball diameter affect speed?",
    ]


@pytest.mark.parametrize("question", ["Was it laminar?", "它的雷诺数是多少？", "and the speed?"])
def test_follow_up_is_about_the_run_of_the_previous_answer(
    student: ApiClient, question: str
) -> None:
    upload_runs(student, PLANTED_ARCHIVES["wall"])

    query = ask_follow_up(student, "Which run is least reliable?", question)

    assert list_cited_codes(query) == ["C0DE"]


@pytest.mark.parametrize("question", ["What about 1A1A?", "那 1A1A 呢？"])
def test_continuation_repeats_the_previous_topic(student: ApiClient, question: str) -> None:
    upload_runs(student, PLANTED_ARCHIVES["wall"])

    query = ask_follow_up(student, "Does C0DE match the table?", question)

    assert (query["explanation"]["topic"], list_cited_codes(query)) == ("reference", ["1A1A"])


def test_continuation_keeps_the_parameter_of_an_effect(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["temperature"])

    query = ask_follow_up(student, "How does ball size affect speed?", "And Re?")

    assert query["explanation"]["headline"] == "Larger ball, much higher Re."


def test_continuation_on_another_subject_is_out_of_scope(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["temperature"])

    query = ask_follow_up(student, "How does ball size affect speed?", "What about pizza?")

    assert query["citedRunIds"] == []


def test_repeated_code_means_the_run_that_the_previous_answer_cited(student: ApiClient) -> None:
    cited_id = student.upload_run(simulate_run("1A1A", temp_c=30))["id"]
    student.upload_run(simulate_run("1A1A"))

    query = ask_follow_up(student, "What did I get at 30 °C?", "Is run 1A1A reliable?")

    assert query["citedRunIds"] == [cited_id]


def test_another_users_query_is_not_followed_up(student: ApiClient, other_user: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["wall"])
    foreign_query = ask_question(student, "Which run is least reliable?")

    query = ask_question(other_user, "Was it laminar?", previousQueryId=foreign_query["id"])

    assert query["answer"].startswith("There are no results to explain yet.")
