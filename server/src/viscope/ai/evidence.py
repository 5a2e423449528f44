"""What retrieval hands to the engine and the model: plain values, detached from the database."""

import math
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from viscope.ai.questions.parsing import Question
from viscope.ai.schemas import Citation, CitedField
from viscope.parameters import Liquid, RunParameters
from viscope.runs.analysis_schemas import Analysis
from viscope.runs.models import RunSource, RunState

# Relative 95 % half-width for an analysis that was stored without one.
ASSUMED_HALF_WIDTH = 0.02
# Unnamed liquids of unknown viscosity count as one liquid within a density bin of this width.
DENSITY_BIN_KG_M3 = 50


@dataclass(frozen=True)
class Reference:
    is_imported: bool
    v_terminal: float
    viscosity_pa_s: float


@dataclass(frozen=True, eq=False)
class RunEvidence:
    id: UUID
    display_code: str
    state: RunState
    source: RunSource
    started_at: datetime
    notes: str
    params: RunParameters
    liquid: Liquid
    analysis: Analysis
    leads_with_drag_correction: bool
    thermometer_uncertainty_c: float
    tracking_loss_count: int
    reference: Reference | None

    @property
    def corrected_viscosity_pa_s(self) -> float:
        return self.analysis.drag_corrected_viscosity_pa_s or self.analysis.viscosity_pa_s

    @property
    def viscosity_pa_s(self) -> float:
        """The result that the app shows first."""
        if self.leads_with_drag_correction:
            return self.corrected_viscosity_pa_s
        return self.analysis.viscosity_pa_s

    @property
    def relative_half_width(self) -> float:
        uncertainty = self.analysis.uncertainty
        if uncertainty is None:
            return ASSUMED_HALF_WIDTH
        return uncertainty.viscosity_pa_s / self.analysis.viscosity_pa_s

    @property
    def log_bias(self) -> float:
        """What walls and inertia add to the result; 0 outside the drag table."""
        return math.log(self.viscosity_pa_s) - math.log(self.corrected_viscosity_pa_s)

    @property
    def is_outside_drag_table(self) -> bool:
        return self.analysis.drag_factor is None

    @property
    def diameter_ratio(self) -> float:
        return self.params.ball_diameter_mm / self.params.cylinder_inner_diameter_mm

    @property
    def liquid_key(self) -> tuple[object, ...]:
        liquid = self.liquid
        identity = liquid.name.casefold() or self.params.liquid_id
        return identity or round(liquid.density_kg_m3 / DENSITY_BIN_KG_M3), liquid.viscosity_pa_s

    def create_citation(self, fields: list[CitedField]) -> Citation:
        has_uncertainty = self.analysis.uncertainty is not None
        half_width_pa_s = self.viscosity_pa_s * self.relative_half_width
        return Citation(
            run_id=self.id,
            display_code=self.display_code,
            fields=list(dict.fromkeys(fields)),
            params=self.params,
            liquid=self.liquid,
            viscosity_pa_s=self.viscosity_pa_s,
            half_width_pa_s=half_width_pa_s if has_uncertainty else None,
            state=self.state,
        )


@dataclass(frozen=True)
class Evidence:
    question: Question
    # Newest first, and including `focus_runs`.
    runs: list[RunEvidence]
    # The runs that the question singles out, or else the one that the user came from.
    focus_runs: list[RunEvidence] = field(default_factory=list)
    # Codes in the question that name no readable run with a result.
    missing_codes: list[str] = field(default_factory=list)
    # Whether `runs` are only those that match the question's conditions.
    is_filtered: bool = False
    # Whether older runs were left out.
    is_truncated: bool = False
    # A word that describes runs in the question, but occurs in no run's names or notes.
    unmatched_qualifier: str | None = None
