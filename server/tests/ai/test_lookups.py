import pytest

from tests.ai.archives import (
    PLANTED_ARCHIVES,
    ask_question,
    get_bars,
    get_text,
    list_cited_codes,
    simulate_run,
    upload_runs,
)
from viscope_dev.api_client import ApiClient


def test_stored_result_of_the_last_run_is_reported(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A", temp_c=25), simulate_run("2B2B")])

    query = ask_question(student, "What did I get in my last run?")

    assert get_text(query) == (
        "The viscosity was 1.41 Pa·s. Run 2B2B used the 2 mm ball at 20 °C. "
        "It fell at 9.02 mm/s, which gives 1.41 Pa·s and Re = 0.0161. "
        "The viscosity is uncertain by ±2.0 % at 95 % confidence."
    )
    assert list_cited_codes(query) == ["2B2B"]


def test_stored_result_of_a_biased_run_has_a_caution(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["wall"])

    text = get_text(ask_question(student, "How fast was C0DE?"))

    assert text.startswith("The terminal speed was 159 mm/s.")
    assert "39 % too high" in text


def test_lookup_with_conditions_ignores_the_origin_run(student: ApiClient) -> None:
    oil_runs = [simulate_run(code, liquid_id="castor_oil") for code in ("2B2B", "3D3D")]
    ids = upload_runs(student, [simulate_run("1A1A"), *oil_runs])

    query = ask_question(student, "What did we get for castor oil?", runId=ids["1A1A"])

    assert get_bars(query) == {"3D3D": "0.976 Pa·s", "2B2B": "0.976 Pa·s"}


@pytest.mark.parametrize(
    ("question", "expected_headline"),
    [
        ("What temperature was my last run?", "The temperature was 20 °C."),
        ("How warm was 1A1A?", "The temperature was 25 °C."),
        ("1A1A 的温度是多少？", "The temperature was 25 °C."),
        ("What was the temperature in my runs?", "The temperature ranged from 20 °C to 25 °C."),
        ("What size ball did 2B2B use?", "The ball diameter was 2 mm."),
        ("What did I get at 20 °C?", "The viscosity was 1.41 Pa·s."),
        ("What did 2B2B give with the steel ball?", "The viscosity was 1.41 Pa·s."),
    ],
)
def test_lookup_leads_with_the_requested_value(
    student: ApiClient, question: str, expected_headline: str
) -> None:
    upload_runs(student, [simulate_run("1A1A", temp_c=25), simulate_run("2B2B")])

    assert get_text(ask_question(student, question)).startswith(expected_headline)


@pytest.mark.parametrize("question", ["Who did run 1A1A?", "Whose run is 1A1A?", "1A1A 谁做的？"])
def test_question_about_the_owner_links_to_the_run(student: ApiClient, question: str) -> None:
    upload_runs(student, [simulate_run("1A1A"), simulate_run("2B2B")])

    query = ask_question(student, question)

    assert get_text(query).startswith("I don’t name people in answers. Open run 1A1A")
    assert list_cited_codes(query) == ["1A1A"]


def test_mean_counts_only_runs_under_the_same_conditions(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["temperature"])

    query = ask_question(student, "What is the average?")

    assert get_text(query).startswith(
        "The mean viscosity was 1.41 Pa·s. That is over 3 runs in glycerol at about 20 °C"
    )


def test_mean_omits_rejected_runs(student: ApiClient) -> None:
    ids = upload_runs(student, PLANTED_ARCHIVES["mistypedDiameter"])
    runs = [{"id": ids["C0DE"], "revision": 1}]
    student.call("POST", "/reviews", {"decision": "rejected", "runs": runs})

    query = ask_question(student, "What is the average?")

    assert "C0DE" not in list_cited_codes(query)


def test_several_runs_are_summarised_by_their_extremes(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["temperature"])

    text = get_text(ask_question(student, "Which run was fastest?"))

    assert "run 2B2B is the lowest and run C0DE the highest" in text


def test_definition_quotes_the_value_of_the_latest_run(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A", temp_c=25), simulate_run("2B2B")])

    text = get_text(ask_question(student, "What is the Reynolds number?"))

    assert text.startswith("The Reynolds number compares inertia with viscous drag.")
    assert text.endswith("In run 2B2B it was 0.0161.")


def test_definition_needs_no_run(student: ApiClient) -> None:
    assert ask_question(student, "什么是黏度？", language="zh")["answer"].startswith("黏度是")


def test_figures_follow_the_users_units_and_decimal_separator(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A")])
    style = {"viscosityUnit": "cP", "lengthUnit": "cm", "decimalSeparator": ","}

    text = get_text(ask_question(student, "What did I get?", numberStyle=style))

    assert "It fell at 0,902 cm/s, which gives 1410 cP and Re = 0,0161." in text
