from uuid import UUID

from pydantic import NonNegativeFloat

from viscope.parameters import Conditions
from viscope.schema import Instant, Schema


class SimulationSummary(Schema):
    v_terminal: NonNegativeFloat
    re: NonNegativeFloat


class SimulationInput(Conditions):
    created_at: Instant
    result_summary: SimulationSummary


class SimulationDetail(SimulationInput):
    id: UUID
