import io
import json
import zipfile

from sqlalchemy import func, select, update

from tests.ai.archives import ask_question, simulate_run, upload_runs
from tests.support.classroom import Classroom
from viscope.ai.models import AiQuery
from viscope.ai.service import QUESTION_LIMIT
from viscope.context import AppContext
from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient

QUESTION = "Why do runs differ?"


def export_queries(caller: ApiClient) -> list[JsonObject]:
    archive = zipfile.ZipFile(io.BytesIO(caller.send("GET", "/users/me/export").content))
    queries: list[JsonObject] = json.loads(archive.read("account.json"))["aiQueries"]
    return queries


def assert_withheld(caller: ApiClient, query: JsonObject) -> None:
    expected = query | {"answer": "", "citedRunIds": [], "explanation": None}
    assert caller.call("GET", "/ai/queries")["items"] == [expected]
    assert caller.call("GET", f"/ai/queries/{query['id']}") == expected
    assert export_queries(caller) == [expected]


def test_history_is_paged_newest_first(student: ApiClient) -> None:
    queries = [ask_question(student, f"{QUESTION} {'!' * index}") for index in range(3)]

    first_page = student.call("GET", "/ai/queries", limit=2)
    second_page = student.call("GET", "/ai/queries", limit=2, cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page["items"] == queries[::-1]


def test_explanation_of_a_deleted_run_is_withheld(student: ApiClient) -> None:
    ids = upload_runs(student, [simulate_run("1A1A"), simulate_run("2B2B", temp_c=25)])
    query = ask_question(student, QUESTION)

    student.call("DELETE", f"/runs/{ids['2B2B']}")

    assert_withheld(student, query)


def test_explanation_is_withheld_after_removal_from_the_room(
    host: ApiClient, observer: ApiClient, classroom: Classroom
) -> None:
    upload_runs(host, [simulate_run(code, roomId=classroom.id) for code in ("1A1A", "2B2B")])
    query = ask_question(observer, QUESTION)
    assert len(query["citedRunIds"]) == 2

    host.call("DELETE", f"/rooms/{classroom.id}/members/{observer.account.id}")

    assert_withheld(observer, query)


def test_explanation_stored_without_follow_ups_still_opens(
    student: ApiClient, context: AppContext
) -> None:
    upload_runs(student, [simulate_run("1A1A"), simulate_run("2B2B", temp_c=25)])
    query = ask_question(student, QUESTION)
    original_keys = [
        "author",
        "topic",
        "cause",
        "headline",
        "segments",
        "contributions",
        "citations",
    ]
    with context.session_factory.begin() as session:
        explanation = {key: query["explanation"][key] for key in original_keys}
        session.execute(update(AiQuery).values(explanation=explanation))

    assert student.call("GET", "/ai/queries")["items"][0]["answer"] == query["answer"]


def test_one_query_is_deleted(student: ApiClient) -> None:
    kept, deleted = ask_question(student, QUESTION), ask_question(student, QUESTION)

    student.call("DELETE", f"/ai/queries/{deleted['id']}")

    assert student.call("GET", "/ai/queries")["items"] == [kept]


def test_clearing_history_leaves_other_users(student: ApiClient, other_user: ApiClient) -> None:
    ask_question(student, QUESTION)
    kept = ask_question(other_user, QUESTION)

    student.call("DELETE", "/ai/queries")

    assert (export_queries(student), export_queries(other_user)) == ([], [kept])


def test_account_deletion_removes_history(student: ApiClient, context: AppContext) -> None:
    ask_question(student, QUESTION)

    student.call("DELETE", "/users/me")

    with context.session_factory() as session:
        assert session.scalar(select(func.count()).select_from(AiQuery)) == 0


def test_questions_are_rate_limited_per_user(
    student: ApiClient, other_user: ApiClient, context: AppContext
) -> None:
    for _ in range(QUESTION_LIMIT.max_count):
        context.rate_limiter.consume(QUESTION_LIMIT, str(student.account.id))

    responses = [c.send("POST", "/ai/ask", {"question": QUESTION}) for c in (student, other_user)]

    assert [response.status_code for response in responses] == [429, 200]


def test_blank_or_overlong_question_is_refused(student: ApiClient) -> None:
    responses = [student.send("POST", "/ai/ask", {"question": text}) for text in (" ", "a" * 501)]

    assert [response.json()["field"] for response in responses] == ["question", "question"]
