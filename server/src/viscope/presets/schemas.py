from uuid import UUID

from viscope.parameters import Liquid, RunParameters
from viscope.schema import Instant, Name, Schema


class PresetInput(Schema):
    name: Name
    liquid: Liquid
    params: RunParameters | None
    updated_at: Instant


class PresetDetail(PresetInput):
    id: UUID
