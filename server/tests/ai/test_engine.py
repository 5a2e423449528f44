from uuid import uuid4

import pytest

from tests.ai.archives import (
    PLANTED_ARCHIVES,
    ask_question,
    build_archive,
    get_bars,
    get_text,
    list_cited_codes,
    simulate_run,
    upload_runs,
)
from tests.ai.wordings import WORDINGS
from viscope.database import JsonObject
from viscope_dev.api_client import ApiClient
from viscope_dev.payloads import build_reference, build_run

DIFFERENCE = "Why do runs differ?"


def change_run(run: JsonObject, section: str, **values: object) -> JsonObject:
    return run | {section: run[section] | values}


def test_difference_is_split_into_bars_and_cites_runs_and_fields(student: ApiClient) -> None:
    ids = upload_runs(
        student, [simulate_run("9C31"), simulate_run("4F2A", temp_c=24, diameter_mm=4)]
    )

    query = ask_question(student, DIFFERENCE)

    assert get_text(query).startswith("Mostly temperature. Run 4F2A gave 28 % less than run 9C31.")
    assert get_bars(query) == {
        "Temperature": "−29 %",
        "Wall and inertia": "+2.2 %",
        "Unexplained": "0.0 %",
    }
    assert query["citedRunIds"] == [ids["4F2A"], ids["9C31"]]
    assert "params.tempC" in query["explanation"]["citations"][0]["fields"]
    assert {"text": "4F2A", "runId": ids["4F2A"]} in query["explanation"]["segments"]


def test_mistyped_diameter_is_answered_with_the_true_one(student: ApiClient) -> None:
    planted_run = simulate_run("C0DE", diameter_mm=2, typed_diameter_mm=12)
    upload_runs(student, [planted_run, simulate_run("1A1A")])

    text = get_text(ask_question(student, DIFFERENCE))

    assert "C0DE lists a 12 mm ball, but it fell like one of about 2 mm" in text


@pytest.mark.parametrize(
    ("planted_run", "expected_cause"),
    [
        (change_run(simulate_run("C0DE"), "params", tempC=26), "mistypedTemperature"),
        (simulate_run("C0DE", speed_error=-0.13), "unexplained"),
        (simulate_run("C0DE", liquid_id="castor_oil"), "liquid"),
        (
            change_run(
                simulate_run("C0DE", diameter_mm=12),
                "analysis",
                dragFactor=None,
                dragCorrectedViscosityPaS=None,
            ),
            "inertia",
        ),
    ],
)
def test_further_causes_are_named(
    student: ApiClient, planted_run: JsonObject, expected_cause: str
) -> None:
    upload_runs(student, build_archive(planted_run))

    assert ask_question(student, DIFFERENCE)["explanation"]["cause"] == expected_cause


def test_unknown_liquid_gets_no_invented_temperature_figure(student: ApiClient) -> None:
    runs = [simulate_run("1A1A"), simulate_run("2B2B", temp_c=25)]
    upload_runs(student, [change_run(r, "liquid", viscosityPaS=None, tempCoeff=None) for r in runs])

    assert "no temperature data" in get_text(ask_question(student, DIFFERENCE))
    assert "no reference" in get_text(ask_question(student, "Does it match the table?"))


def test_difference_in_speed_is_explained_by_the_ball(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A"), simulate_run("2B2B", diameter_mm=4)])

    query = ask_question(student, "Why was 2B2B faster than 1A1A?")

    assert get_bars(query) == {
        "Ball size": "+300 %",
        "Wall and inertia": "−12 %",
        "Unexplained": "0.0 %",
    }


def test_trend_uses_only_runs_that_differ_in_the_parameter(student: ApiClient) -> None:
    runs = [simulate_run(f"{d}A1A", diameter_mm=d) for d in (1, 2, 4)]
    upload_runs(student, [*runs, simulate_run("5B5B", diameter_mm=5, temp_c=30)])

    query = ask_question(student, "How does ball size affect speed?")

    assert "exponent 1.9" in get_text(query)
    assert sorted(list_cited_codes(query)) == ["1A1A", "2A1A", "4A1A"]


def test_trend_without_variation_says_what_is_missing(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["none"])

    text = get_text(ask_question(student, "How does ball size affect Re?"))

    assert "needs two runs that differ only in ball diameter" in text


def test_imported_reference_at_another_temperature_is_recognised(student: ApiClient) -> None:
    run_id = student.upload_run(simulate_run("1A1A", temp_c=25))["id"]
    student.call("PUT", f"/runs/{run_id}/references/{uuid4()}", build_reference())

    text = get_text(ask_question(student, "Why is it off the reference?", runId=run_id))

    assert text.startswith("Mostly temperature.")
    assert "fits the liquid at 20 °C, but the run was at 25 °C" in text


def test_offset_that_all_runs_share_is_attributed_to_the_liquid(student: ApiClient) -> None:
    upload_runs(student, [simulate_run(f"{d}A1A", diameter_mm=d, speed_error=0.2) for d in (2, 4)])

    query = ask_question(student, "Why is my viscosity too low?")

    assert query["explanation"]["cause"] == "liquidOffTable"


def test_thin_glycerol_is_attributed_to_water_before_the_diameter(student: ApiClient) -> None:
    upload_runs(student, [simulate_run(code, speed_error=0.5) for code in ("1A1A", "2B2B")])

    for question in ("Does it match the table?", "What should I change next time?"):
        assert ask_question(student, question)["explanation"]["cause"] == "liquidOffTable"


def test_extrapolated_liquid_data_are_flagged(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A", temp_c=5)])

    assert "extrapolated" in get_text(ask_question(student, "Does it match the table?"))


def test_large_bias_without_a_warning_qualifies_stokes_law(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A", diameter_mm=1, temp_c=27, liquid_id="glycerol_85")])

    text = get_text(ask_question(student, "Does Stokes' law hold?"))

    assert text.startswith("Stokes’ law holds only roughly.")


def test_empty_archive_says_so_and_lists_what_can_be_answered(student: ApiClient) -> None:
    query = ask_question(student, DIFFERENCE)

    assert query["answer"].startswith("There are no results to explain yet.")
    assert "which run is least reliable" in query["answer"]
    assert query["citedRunIds"] == []


@pytest.mark.parametrize("size", [1e-300, 1e300])
def test_extreme_stored_values_get_an_answer(student: ApiClient, size: float) -> None:
    run = change_run(build_run(), "analysis", viscosityPaS=size, vTerminal=size, reynolds=size)
    run = change_run(change_run(run, "liquid", tempCoeff=size), "params", tempC=30)
    upload_runs(student, [run, simulate_run("1A1A")])

    for questions in WORDINGS.values():
        assert ask_question(student, questions[0])["answer"]


def test_residual_bar_is_named_after_its_cause(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["tracking"])

    assert get_bars(ask_question(student, DIFFERENCE)) == {"Tracking": "−8.8 %"}


def test_temperatures_a_fraction_of_a_degree_apart_give_no_trend(student: ApiClient) -> None:
    upload_runs(
        student, [simulate_run("1A1A", 20.4), simulate_run("2B2B", 20.6, speed_error=-0.03)]
    )

    text = get_text(ask_question(student, "How does temperature affect viscosity?"))

    assert "needs two runs that differ only in temperature" in text


def test_temperatures_a_fraction_of_a_degree_apart_are_comparable(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A", 20.4), simulate_run("2B2B", 20.6, diameter_mm=4)])

    text = get_text(ask_question(student, "How does ball size affect speed?"))

    assert "Across 2 comparable runs" in text


def test_only_run_far_from_its_reference_is_not_called_sound(student: ApiClient) -> None:
    upload_runs(student, [simulate_run("1A1A", diameter_mm=4, typed_diameter_mm=5)])

    query = ask_question(student, "Is my run reliable?")

    assert query["explanation"]["cause"] == "mistypedDiameter"


def test_question_about_a_named_run_does_not_rank_the_others(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["tracking"])

    query = ask_question(student, "Is there any problem with 1A1A?")

    assert get_text(query).startswith("This run looks sound. Run 1A1A")


def test_flow_above_the_reynolds_limit_is_still_called_laminar(student: ApiClient) -> None:
    upload_runs(student, PLANTED_ARCHIVES["inertia"])

    assert "still laminar" in get_text(ask_question(student, "Was the flow turbulent?"))
