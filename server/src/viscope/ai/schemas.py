from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from viscope.parameters import Liquid, RunParameters
from viscope.runs.models import RunState
from viscope.schema import Instant, Schema

MAX_QUESTION_LENGTH = 500

Language = Literal["en", "zh"]
Author = Literal["engine", "model"]
Topic = Literal["difference", "effect", "reliability", "stokes", "reference", "advice", "other"]
Parameter = Literal[
    "temperature", "cylinderDiameter", "liquidHeight", "ballDensity", "ballDiameter", "liquid"
]
Quantity = Literal["reynolds", "speed", "viscosity"]
ViscosityUnit = Literal["Pa·s", "mPa·s", "cP"]
LengthUnit = Literal["mm", "cm", "m"]
Cause = Literal[
    "temperature",
    "wall",
    "inertia",
    "liquid",
    "ballSize",
    "ballDensity",
    "tracking",
    "mistypedDiameter",
    "mistypedTemperature",
    "mistypedDensity",
    "liquidOffTable",
    "uncertainty",
    "unexplained",
    "none",
]
CitedField = Literal[
    "params.tempC",
    "params.ballDiameterMm",
    "params.ballDensityKgM3",
    "params.cylinderInnerDiameterMm",
    "params.liquidHeightMm",
    "liquid",
    "analysis.viscosityPaS",
    "analysis.dragCorrectedViscosityPaS",
    "analysis.vTerminal",
    "analysis.reynolds",
    "analysis.uncertainty",
    "analysis.residualRmsM",
    "analysis.pointCount",
    "analysis.warnings",
    "events",
    "source",
    "references",
    "notes",
]


class NumberStyle(Schema):
    viscosity_unit: ViscosityUnit = "Pa·s"
    length_unit: LengthUnit = Field(default="mm", description="Of speeds, per second.")
    decimal_separator: Literal[".", ","] = "."


class AiQuestion(Schema):
    question: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_QUESTION_LENGTH)
    ]
    language: Language = Field(default="en", description="Of the answer.")
    run_id: UUID | None = Field(default=None, description="The run that the user came from.")
    previous_query_id: UUID | None = Field(
        default=None, description="The answer on screen, which the question can follow up."
    )
    number_style: NumberStyle = Field(default_factory=NumberStyle)
    utc_offset_minutes: int = Field(
        default=0, ge=-840, le=840, description="Of the user's clock, for dates in the question."
    )


class AnswerSegment(Schema):
    text: str
    run_id: UUID | None = Field(description="Set where the text is a cited run's code.")


class Contribution(Schema):
    label: str
    magnitude: float = Field(description="Relative length of the bar.")
    value_text: str


class Citation(Schema):
    """A run as it was when the answer was written."""

    run_id: UUID
    display_code: str
    fields: list[CitedField]
    params: RunParameters
    liquid: Liquid
    viscosity_pa_s: float
    half_width_pa_s: float | None
    state: RunState


class Explanation(Schema):
    author: Author
    topic: Topic
    cause: Cause | None = Field(description="The engine's finding; null where it has none.")
    headline: str
    segments: list[AnswerSegment] = Field(description="The text that follows the headline.")
    contributions: list[Contribution]
    citations: list[Citation]
    parameter: Parameter | None = Field(default=None, description="Whose effect is explained.")
    quantity: Quantity | None = Field(default=None, description="That the answer is about.")
    follow_ups: list[str] = Field(default_factory=list, description="Questions to offer next.")

    def get_plain_text(self) -> str:
        return f"{self.headline} {''.join(segment.text for segment in self.segments)}"


class AiQueryDetail(Schema):
    id: UUID
    user_id: UUID
    question: str
    answer: str = Field(description="The explanation as plain text; empty when it is withheld.")
    cited_run_ids: list[UUID]
    explanation: Explanation | None = Field(
        description="Null once a run that it draws on is deleted or no longer readable."
    )
    created_at: Instant
