from typing import Annotated

from fastapi import APIRouter, Query
from sqlalchemy import select

from viscope.auth.dependencies import CurrentUser
from viscope.dependencies import DatabaseSession
from viscope.pagination import Page, PageQuery, SortOrder, fetch_page
from viscope.path_parameters import PresetId
from viscope.presets.models import Preset
from viscope.presets.schemas import PresetDetail, PresetInput
from viscope.presets.service import PRESETS, save_preset
from viscope.quotas.dependencies import DATA_QUOTA, DELETION_RATE_LIMIT

router = APIRouter(prefix="/presets", tags=["presets"])

NEWEST_FIRST = SortOrder(Preset.updated_at, Preset.id, is_descending=True)


@router.get("")
def list_presets(
    session: DatabaseSession, user: CurrentUser, query: Annotated[PageQuery, Query()]
) -> Page[PresetDetail]:
    statement = select(Preset).where(Preset.owner_id == user.id)
    return fetch_page(session, statement, NEWEST_FIRST, query, PresetDetail.model_validate)


@router.get("/{presetId}")
def get_preset(session: DatabaseSession, user: CurrentUser, preset_id: PresetId) -> PresetDetail:
    return PresetDetail.model_validate(PRESETS.get_row(session, user.id, preset_id))


@router.put("/{presetId}", dependencies=[DATA_QUOTA])
def put_preset(
    session: DatabaseSession, user: CurrentUser, preset_id: PresetId, body: PresetInput
) -> PresetDetail:
    """Keeps and returns the version with the later `updatedAt`."""
    return PresetDetail.model_validate(save_preset(session, user.id, preset_id, body))


@router.delete("/{presetId}", status_code=204, dependencies=[DELETION_RATE_LIMIT])
def delete_preset(session: DatabaseSession, user: CurrentUser, preset_id: PresetId) -> None:
    PRESETS.delete_row(session, user.id, preset_id)
