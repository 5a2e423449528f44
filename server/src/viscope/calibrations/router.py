from fastapi import APIRouter

from viscope.auth.dependencies import CurrentUser
from viscope.calibrations import service
from viscope.calibrations.schemas import CalibrationDetail, CalibrationInput
from viscope.dependencies import DatabaseSession
from viscope.path_parameters import CalibrationId
from viscope.quotas.dependencies import DATA_QUOTA

router = APIRouter(prefix="/calibrations/{calibrationId}", tags=["calibrations"])


@router.get("")
def get_calibration(
    session: DatabaseSession, user: CurrentUser, calibration_id: CalibrationId
) -> CalibrationDetail:
    calibration = service.get_readable_calibration(session, user.id, calibration_id)
    return CalibrationDetail.model_validate(calibration)


@router.put("", dependencies=[DATA_QUOTA])
def put_calibration(
    session: DatabaseSession,
    user: CurrentUser,
    calibration_id: CalibrationId,
    body: CalibrationInput,
) -> CalibrationDetail:
    """A calibration never changes: a repeat returns the stored one."""
    calibration = service.save_calibration(session, user.id, calibration_id, body)
    return CalibrationDetail.model_validate(calibration)


@router.delete("", status_code=204)
def delete_calibration(
    session: DatabaseSession, user: CurrentUser, calibration_id: CalibrationId
) -> None:
    service.remove_calibration(session, user.id, calibration_id)
