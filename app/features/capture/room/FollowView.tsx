import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CameraPill } from '@/app/components/camera/CameraPill';
import { showToast } from '@/app/components/toast';
import { useConnectionStatus } from '@/app/features/rooms/RealtimeProvider';
import type { CalibratedBase } from '@/app/features/setup/benchSlice';
import { getRestoreHref } from '@/app/features/setup/runRoutes';
import { WorkstationPill } from '@/app/features/streaming/WorkstationPill';
import { useServices } from '@/app/services/ServicesProvider';
import { useAppDispatch } from '@/app/store/hooks';
import type { Conditions } from '@/types/parameters';
import type { RoomDetail } from '@/types/room';
import { MIN_WINDOW_POINT_COUNT } from '@/utils/analysis/steadyRange';

import { CapturePanel, type CaptureProblem } from '../CapturePanel';
import { DropCounter } from '../DropCounter';
import { TrackingLayers } from '../TrackingLayers';
import { useBaseProblem } from '../useBaseProblem';
import { useCaptureObservers } from '../useCaptureObservers';
import { useCaptureStatus, useDropTracker } from '../useDropTracker';
import type { DropSource } from '../useRunPublisher';
import { followDrop } from './followDrop';
import { queueView } from './pendingViews';
import { useIsAligned } from './useRoomProblem';

/** How long this phone keeps looking for the ball after the recording phone has finished. */
const END_TIMEOUT_MS = 3000;

export interface FollowedRun {
  runId: string;
  conditions: Conditions;
  recorderName: string;
  hasEnded: boolean;
}

interface FollowViewProps {
  room: RoomDetail;
  base: CalibratedBase;
  conditions: Conditions;
  /** Null while an observer waits for a drop. Mount a new instance for each run. */
  run: FollowedRun | null;
  onFinish(): void;
}

export function FollowView({ room, base, conditions, run, onFinish }: FollowViewProps): ReactElement {
  const { t } = useTranslation(['roomCapture', 'capture']);
  const { spatialSession, crashReporter } = useServices();
  const dispatch = useAppDispatch();
  const [viewId] = useState(randomUUID);
  const { scaleMarks } = base;
  const tracker = useDropTracker(conditions, scaleMarks);
  const status = useCaptureStatus(tracker);
  const problem = useFollowProblem(room, base, conditions);
  const runId = run?.runId ?? null;

  const source = useMemo<DropSource>(
    () => ({
      subscribeToUpdates: (listener) =>
        tracker.subscribeToUpdates((update) =>
          listener({ ...update, run: update.status === 'idle' ? null : { id: viewId } }),
        ),
    }),
    [tracker, viewId],
  );
  const workstationStatus = useCaptureObservers(source, {
    roomId: room.myRole && room.id,
    calibrationId: base.calibrationId,
    conditions,
    scaleMarks,
    followedRunId: runId,
  });

  const followRun = useEffectEvent(async (followedRunId: string) => {
    try {
      const track = await followDrop(spatialSession, tracker);
      if (track.observations.length >= MIN_WINDOW_POINT_COUNT) {
        await dispatch(queueView(followedRunId, { ...track, id: viewId, scaleMarks }));
        showToast('success', t('follow.saved'));
      } else {
        showToast('info', t('follow.missed'));
      }
    } catch (error) {
      crashReporter.reportError(error);
      showToast('error', t('follow.failed'));
    }
    onFinish();
  });
  useEffect(() => {
    if (runId === null) return;
    void followRun(runId);
    return () => tracker.stop();
  }, [runId, tracker]);

  const isOverdue = run?.hasEnded === true && status !== 'tracking';
  useEffect(() => {
    if (!isOverdue) return;
    const timer = setTimeout(() => tracker.stop(), END_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOverdue, tracker]);

  return (
    <>
      <TrackingLayers tracker={tracker}>
        <CameraPill icon="eye-outline" label={t('follow.pill')} />
        <WorkstationPill status={workstationStatus} />
      </TrackingLayers>
      <CapturePanel
        conditions={conditions}
        hint={run ? t('follow.following', { name: run.recorderName }) : t('follow.waiting')}
        problem={run ? null : problem}
        shutter={run && { variant: 'stop', label: t('capture:stop'), onPress: () => tracker.stop() }}
        trailing={<DropCounter subscribe={tracker.subscribeToUpdates} />}
      />
    </>
  );
}

function useFollowProblem(
  room: RoomDetail,
  base: CalibratedBase,
  conditions: Conditions,
): CaptureProblem | null {
  const { t } = useTranslation('roomCapture');
  const baseProblem = useBaseProblem(base, conditions).problem;
  const isAligned = useIsAligned(room, base);
  const isConnected = useConnectionStatus() === 'connected';
  const action = { label: t('room.align'), onPress: () => router.replace(getRestoreHref(room.id)) };
  if (!isConnected) return { title: t('room.reconnecting.title'), message: t('watch.reconnecting') };
  if (!isAligned) return { title: t('room.notAligned.title'), message: t('room.notAligned.message'), action };
  return baseProblem && { ...baseProblem, action };
}
