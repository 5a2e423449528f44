from uuid import UUID

from sqlalchemy.orm import Session

from viscope.changes.owned_resources import OwnedResource
from viscope.presets.models import Preset
from viscope.presets.schemas import PresetInput

PRESETS = OwnedResource("preset", Preset)


def save_preset(session: Session, owner_id: UUID, preset_id: UUID, body: PresetInput) -> Preset:
    stored_preset = PRESETS.lock_row(session, owner_id, preset_id)
    if stored_preset is not None and stored_preset.updated_at > body.updated_at:
        return stored_preset
    return PRESETS.save_row(session, Preset(id=preset_id, owner_id=owner_id, **body.dump_columns()))
