"""What a term means, with its value in one of the user's runs."""

from viscope.ai.engine.formatting import (
    format_number,
    format_percent,
    format_speed,
    format_viscosity,
)
from viscope.ai.engine.writer import AnswerWriter
from viscope.ai.evidence import Evidence, RunEvidence
from viscope.ai.questions.vocabulary import Concept
from viscope.ai.schemas import CitedField, NumberStyle


def list_examples(run: RunEvidence, style: NumberStyle) -> dict[Concept, tuple[CitedField, str]]:
    """The field and value of each concept that `run` stores."""
    analysis = run.analysis
    examples: dict[Concept, tuple[CitedField, str]] = {
        "viscosity": ("analysis.viscosityPaS", format_viscosity(run.viscosity_pa_s, style)),
        "speed": ("analysis.vTerminal", format_speed(analysis.v_terminal, style)),
        "reynolds": ("analysis.reynolds", format_number(analysis.reynolds)),
        "stokes": ("analysis.reynolds", format_number(analysis.reynolds)),
        "wallCorrection": (
            "params.cylinderInnerDiameterMm",
            format_number(analysis.wall_correction),
        ),
    }
    if not run.is_outside_drag_table:
        corrected = format_viscosity(run.corrected_viscosity_pa_s, style)
        examples["exactCorrection"] = ("analysis.dragCorrectedViscosityPaS", corrected)
    if analysis.uncertainty is not None:
        examples["uncertainty"] = ("analysis.uncertainty", format_percent(run.relative_half_width))
    return examples


def explain_concept(writer: AnswerWriter, evidence: Evidence) -> None:
    concept = evidence.question.concept or "viscosity"
    writer.set_headline(f"definition.{concept}.headline")
    writer.add_sentence(f"definition.{concept}.detail")
    for run in (evidence.focus_runs or evidence.runs)[:1]:
        if example := list_examples(run, writer.number_style).get(concept):
            field, value = example
            writer.add_sentence(f"definition.{concept}.example", run=run, value=value)
            writer.cite_fields([run], field)
