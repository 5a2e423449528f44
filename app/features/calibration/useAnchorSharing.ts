import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/app/components/ConfirmProvider';
import { selectDeviceId } from '@/app/features/account/accountSlice';
import { uploadCalibration } from '@/app/features/library/calibrationThunks';
import { roomsApi, storeRoom } from '@/app/features/rooms/roomsApi';
import type { CalibratedBase } from '@/app/features/setup/benchSlice';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useAppDispatch } from '@/app/store/hooks';
import type { AppThunk } from '@/app/store/types';
import type { Conditions } from '@/types/parameters';
import type { RoomDetail } from '@/types/room';
import { assessCalibration, MIN_CALIBRATION_QUALITY } from '@/utils/vision/calibrationQuality';

/** Makes a calibration the room's anchor, or proposes it when a participant would replace one. */
export function submitAnchor(roomId: string, calibrationId: string, conditions: Conditions): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(uploadCalibration(calibrationId));
    const submission = { roomId, calibrationId, conditions, deviceId: selectDeviceId(getState()) };
    dispatch(storeRoom(await dispatch(roomsApi.endpoints.setAnchor.initiate(submission)).unwrap()));
  };
}

type ShareAnchor = (
  room: RoomDetail,
  base: Omit<CalibratedBase, 'roomId'>,
  conditions: Conditions,
) => Promise<boolean>;

/** The returned function resolves to whether to go on to capture, and rejects when a replacement fails. */
export function useAnchorSharing(): ShareAnchor {
  const { t } = useTranslation('calibration');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const showErrorToast = useErrorToast();

  return async (room, base, conditions) => {
    // The capture screen explains a quality that is too low to share.
    if (assessCalibration({ ...base, conditions }).quality < MIN_CALIBRATION_QUALITY) return true;
    const submission = submitAnchor(room.id, base.calibrationId, conditions);
    if (!room.anchor) {
      // After a failure, the capture screen offers to share it again or to record solo.
      await dispatch(submission).catch(showErrorToast);
      return true;
    }
    const question = room.myRole === 'host' ? 'replace' : 'propose';
    const isConfirmed = await confirm({
      title: t(`${question}.title`),
      message: t(`${question}.message`),
      confirmLabel: t(`${question}.confirm`),
    });
    if (isConfirmed) await dispatch(submission);
    return isConfirmed;
  };
}
