"""Why one ball fell faster: speed grows with d² and buoyant weight, and falls with K and η."""

from viscope.ai.engine.comparison import (
    compare_runs,
    compute_log_ratio,
    rank_causes,
    select_notable_terms,
)
from viscope.ai.engine.diagnosis import compute_buoyancy_term, describe_finding, diagnose_comparison
from viscope.ai.engine.formatting import compute_factor, format_number, format_percent, format_speed
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence
from viscope.ai.schemas import Cause, CitedField

FIELDS: dict[Cause, CitedField] = {
    "ballSize": "params.ballDiameterMm",
    "ballDensity": "params.ballDensityKgM3",
    "wall": "params.cylinderInnerDiameterMm",
    "temperature": "params.tempC",
    "liquid": "liquid",
}


def compute_speed_log_ratio(run: RunEvidence, base: RunEvidence) -> float:
    return compute_log_ratio(run.analysis.v_terminal, base.analysis.v_terminal)


def get_drag_factor(run: RunEvidence) -> float:
    return run.analysis.drag_factor or run.analysis.wall_correction


def select_pair(evidence: Evidence) -> tuple[RunEvidence, RunEvidence]:
    runs = evidence.focus_runs if len(evidence.focus_runs) > 1 else evidence.runs
    fastest = max(runs, key=lambda run: run.analysis.v_terminal)
    run = evidence.focus_runs[0] if 0 < len(evidence.focus_runs) <= 2 else fastest
    peers = [peer for peer in runs if peer is not run]
    return run, max(peers, key=lambda peer: abs(compute_speed_log_ratio(run, peer)))


def explain_speed_difference(writer: AnswerWriter, evidence: Evidence) -> None:
    writer.quantity = "speed"
    run, base = select_pair(evidence)
    comparison = compare_runs(run, base)
    diameters_mm = run.params.ball_diameter_mm, base.params.ball_diameter_mm
    terms: dict[Cause, float] = {
        "ballSize": 2 * compute_log_ratio(*diameters_mm),
        "ballDensity": compute_buoyancy_term(run, base),
        "wall": -compute_log_ratio(get_drag_factor(run), get_drag_factor(base)),
        "temperature": -comparison.temperature,
        "liquid": -comparison.liquid,
    }
    total = compute_speed_log_ratio(run, base)
    finding = diagnose_comparison(comparison)

    speed, base_speed = (
        format_speed(each.analysis.v_terminal, writer.number_style) for each in (run, base)
    )
    writer.add_sentence("speed.total", run=run, base=base, speed=speed, base_speed=base_speed)
    writer.cite_fields([run, base], "analysis.vTerminal")
    sizes = select_notable_terms(terms, total, comparison.best_tolerance)
    for cause in rank_causes(sizes):
        writer.add_sentence(f"speed.{cause}", factor=format_number(compute_factor(terms[cause])))
        writer.cite_fields([run, base], FIELDS[cause])
    if finding is None:
        key = "withinUncertainty.residual" if sizes else "withinUncertainty.total"
        writer.add_sentence(key, tolerance=format_percent(comparison.tolerance))
    else:
        describe_finding(writer, finding)
        sizes[finding.cause] = abs(comparison.residual)
    main_cause = rank_causes(sizes)[0] if sizes else "none"
    writer.set_headline(f"headline.{main_cause}", main_cause)

    writer.add_contribution_bars(
        {"drag" if cause == "wall" else cause: term for cause, term in terms.items()},
        residual=total - sum(terms.values()),
        residual_cause=finding.cause if finding else None,
    )
