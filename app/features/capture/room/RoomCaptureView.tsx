import { router } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '@/app/components/MenuSheet';
import { selectDeviceId } from '@/app/features/account/accountSlice';
import { useLiveRuns } from '@/app/features/rooms/roomHooks';
import { roomsApi } from '@/app/features/rooms/roomsApi';
import type { CalibratedBase } from '@/app/features/setup/benchSlice';
import { getRestoreHref, getRunStepHref } from '@/app/features/setup/runRoutes';
import { useAppSelector } from '@/app/store/hooks';
import type { Conditions } from '@/types/parameters';
import type { RoomDetail } from '@/types/room';

import { CaptureView } from '../CaptureView';
import { useBaseProblem } from '../useBaseProblem';
import { type FollowedRun, FollowView } from './FollowView';
import { findLeadingRun } from './leadingRun';
import { useIsAligned, useRoomProblem } from './useRoomProblem';

interface RoomCaptureViewProps {
  room: RoomDetail;
  base: CalibratedBase;
  conditions: Conditions;
}

/** Records for the room; while another phone does, an aligned idle phone follows that drop instead. */
export function RoomCaptureView({ room, base, conditions }: RoomCaptureViewProps): ReactElement {
  const { t } = useTranslation(['roomCapture', 'capture']);
  const deviceId = useAppSelector(selectDeviceId);
  const [checkArm] = roomsApi.useCheckArmMutation();
  const problem = useRoomProblem(room, base, conditions);
  const isAligned = useIsAligned(room, base);
  const baseProblem = useBaseProblem(base, conditions).problem;
  const [isBusy, setIsBusy] = useState(false);
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [followedRun, setFollowedRun] = useState<FollowedRun | null>(null);
  const lastFollowedRunId = useRef<string | null>(null);
  const setup = useMemo(() => ({ conditions, roomId: room.id }), [conditions, room.id]);

  useLiveRuns(room.id, (runs) => {
    if (followedRun) {
      const hasEnded = !runs.some(({ runId, status }) => runId === followedRun.runId && status !== 'done');
      if (hasEnded !== followedRun.hasEnded) setFollowedRun({ ...followedRun, hasEnded });
      return;
    }
    // A detector must see the ball enter, so a drop that is already under way is not followed.
    const run = findLeadingRun(runs);
    if (run?.status !== 'armed' || run.runId === lastFollowedRunId.current) return;
    if (isBusy || !isAligned || baseProblem) return;
    lastFollowedRunId.current = run.runId;
    const { runId, sender } = run;
    setFollowedRun({ runId, conditions: run.conditions, recorderName: sender.displayName, hasEnded: false });
  });

  if (followedRun || (room.recordingBlock === 'observer' && !isBusy)) {
    return (
      <FollowView
        key={followedRun?.runId}
        room={room}
        base={base}
        conditions={followedRun?.conditions ?? conditions}
        run={followedRun}
        onFinish={() => setFollowedRun(null)}
      />
    );
  }

  const openCalibration = (): void => router.replace(getRunStepHref('/calibrate', room.id));
  return (
    <>
      <CaptureView
        setup={setup}
        base={base}
        room={{
          problem,
          leadingResult: room.task.leadingResult,
          authorise: () => checkArm({ roomId: room.id, deviceId }).unwrap(),
          onCalibrate: room.anchor ? () => setIsMenuVisible(true) : openCalibration,
          onBusyChange: setIsBusy,
        }}
      />
      <MenuSheet
        isVisible={isMenuVisible}
        title={t('capture:calibrate')}
        onClose={() => setIsMenuVisible(false)}
        items={[
          {
            label: t('room.align'),
            icon: 'scan-outline',
            onPress: () => router.replace(getRestoreHref(room.id)),
          },
          { label: t('room.newAnchor'), icon: 'locate-outline', onPress: openCalibration },
        ]}
      />
    </>
  );
}
