"""Whether Stokes' law holds, by the warnings that each analysis stores."""

from viscope.ai.engine.comparison import compute_log_ratio
from viscope.ai.engine.drag import describe_drag, find_drag_cause, has_drag_warning
from viscope.ai.engine.formatting import format_change, format_number, format_percent
from viscope.ai.engine.reliability import MIN_NOTABLE_BIAS
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence

MAX_BAR_COUNT = 3


def compute_ladenburg_bias(run: RunEvidence) -> float:
    """Whichever result the run leads with."""
    return compute_log_ratio(run.analysis.viscosity_pa_s, run.corrected_viscosity_pa_s)


def explain_stokes_validity(writer: AnswerWriter, evidence: Evidence) -> None:
    runs = sorted(
        evidence.focus_runs or evidence.runs,
        key=lambda run: (
            has_drag_warning(run),
            run.is_outside_drag_table,
            compute_ladenburg_bias(run),
        ),
        reverse=True,
    )
    worst_run = runs[0]
    warned_count = sum(map(has_drag_warning, runs))
    if warned_count:
        cause = find_drag_cause(worst_run)
        extent = "all" if warned_count == len(runs) else "some"
        writer.set_headline(f"stokes.{extent}.{cause}", cause)
        describe_drag(writer, worst_run)
        writer.cite_fields([worst_run], "analysis.warnings")
        if cause == "inertia" and not worst_run.is_outside_drag_table:
            writer.add_sentence("stokes.laminar")
        if len(runs) > 1:
            valid_count = len(runs) - warned_count
            writer.add_sentence("stokes.count", valid_count=valid_count, count=len(runs))
    else:
        # Just inside the warnings' limits, the bias reaches 14 %.
        if compute_ladenburg_bias(worst_run) > MIN_NOTABLE_BIAS:
            writer.set_headline("stokes.roughly", find_drag_cause(worst_run))
        else:
            writer.set_headline("stokes.holds", "none")
        writer.add_sentence(
            "stokes.withinLimits" if len(runs) > 1 else "stokes.runWithinLimits",
            run=worst_run,
            reynolds=format_number(max(run.analysis.reynolds for run in runs), 2),
            ratio=format_percent(max(run.diameter_ratio for run in runs)),
        )
        if not worst_run.is_outside_drag_table:
            bias = format_change(compute_ladenburg_bias(worst_run))
            writer.add_sentence("stokes.remainingBias", run=worst_run, bias=bias)

    for run in runs[:MAX_BAR_COUNT]:
        writer.cite_fields([run], "analysis.reynolds", "params.ballDiameterMm")
        if not run.is_outside_drag_table and len(runs) > 1:
            label = writer.translate("label.biasOfRun", code=run.display_code)
            writer.add_change_bar(label, compute_ladenburg_bias(run))
