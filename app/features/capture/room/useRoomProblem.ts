import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { submitAnchor } from '@/app/features/calibration/useAnchorSharing';
import { useRoomAccess } from '@/app/features/rooms/roomHooks';
import { roomsApi } from '@/app/features/rooms/roomsApi';
import { type CalibratedBase, setupMadeSolo } from '@/app/features/setup/benchSlice';
import { getRestoreHref } from '@/app/features/setup/runRoutes';
import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useAppDispatch } from '@/app/store/hooks';
import type { Conditions } from '@/types/parameters';
import type { RecordingBlock, RoomDetail } from '@/types/room';

import type { CaptureProblem } from '../CapturePanel';

type RoomBlock = Exclude<RecordingBlock, 'observer'> | 'proposed';

/**
 * The server's restore state can stem from an earlier session, so the phone counts as aligned only while
 * its own base is the room's anchor too.
 */
export function useIsAligned(room: RoomDetail, base: CalibratedBase): boolean {
  const { restoreState } = useRoomAccess(room);
  return restoreState?.isAligned === true && room.anchor?.calibration.id === base.calibrationId;
}

/** The room's reason to block Arm for a host or participant, with its recovery action. */
export function useRoomProblem(
  room: RoomDetail,
  base: CalibratedBase,
  conditions: Conditions,
): CaptureProblem | null {
  const { t } = useTranslation('roomCapture', { keyPrefix: 'room' });
  const dispatch = useAppDispatch();
  const showErrorToast = useErrorToast();
  const [resumeRoom] = roomsApi.useResumeRoomMutation();
  const { recordingBlock } = useRoomAccess(room);
  const isAligned = useIsAligned(room, base);

  function findBlock(): RoomBlock | null {
    if (recordingBlock && recordingBlock !== 'notAligned' && recordingBlock !== 'observer')
      return recordingBlock;
    if (room.anchorProposal?.calibration.id === base.calibrationId) return 'proposed';
    return isAligned ? null : 'notAligned';
  }

  function getAction(block: RoomBlock): CaptureProblem['action'] {
    if (block === 'notAligned')
      return { label: t('align'), onPress: () => router.replace(getRestoreHref(room.id)) };
    if (block === 'noAnchor') {
      return {
        label: t('share'),
        onPress: () => dispatch(submitAnchor(room.id, base.calibrationId, conditions)).catch(showErrorToast),
      };
    }
    if (block === 'paused' && room.myRole === 'host') {
      return {
        label: t('resume'),
        onPress: () => resumeRoom({ roomId: room.id }).unwrap().catch(showErrorToast),
      };
    }
    return {
      label: t('recordSolo'),
      onPress: () => {
        dispatch(setupMadeSolo());
        router.setParams({ roomId: undefined });
      },
    };
  }

  const block = findBlock();
  if (!block) return null;
  const message = t(block === 'paused' && room.myRole === 'host' ? 'paused.forHost' : `${block}.message`);
  return { title: t(`${block}.title`), message, action: getAction(block) };
}
