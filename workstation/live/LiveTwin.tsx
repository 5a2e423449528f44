import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Chip } from '@/app/components/Chip';
import { RenderQualityContext } from '@/app/components/scene/ProjectedCanvas';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { MIN_TOUCH_SIZE } from '@/app/theme/tokens';
import type { Tone } from '@/app/theme/tones';
import type { CameraSample } from '@/types/camera';
import type { CaptureStatus } from '@/types/detector';
import type { LiveRun } from '@/types/realtime';
import { analysePoints } from '@/utils/analysis/analysePoints';

import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { EstimateCard, ResultCard } from '../twin/ResultCard';
import { TwinLayout } from '../twin/TwinLayout';
import { TwinScene } from '../twin/TwinScene';
import { VideoPanel } from '../twin/VideoPanel';
import { estimateRunningResult, measureSpeed } from './liveResult';
import { phoneChosen, type PhoneStream, selectOnlineStreams } from './liveSlice';
import { getLiveRenderQuality } from './renderQuality';
import { useLiveReference } from './useLiveReference';

const NO_CAMERA_PATH: CameraSample[] = [];
const STATUS_TONES: Record<CaptureStatus, Tone> = {
  idle: 'neutral',
  armed: 'primary',
  tracking: 'success',
  lost: 'warning',
  done: 'neutral',
};

interface LiveTwinProps {
  stream: PhoneStream;
  run: LiveRun;
}

function LiveFigures({ run, follower }: { run: LiveRun; follower?: LiveRun | null }): ReactElement {
  const leadingResult = useWorkstationSelector((state) => state.live.room?.task.leadingResult ?? 'ladenburg');
  const { conditions, events, scaleMarks, status, points } = run;

  const analysis = useMemo(() => {
    const viewing = scaleMarks && { scaleMarks, hasSecondView: false, isPoseAssumed: false };
    return status === 'done' ? analysePoints(points, { conditions, events, viewing }) : null;
  }, [status, points, conditions, events, scaleMarks]);
  const estimate = useMemo(() => estimateRunningResult(conditions, points), [conditions, points]);
  const followerSpeed = useMemo(() => follower && measureSpeed(follower), [follower]);

  const speed = status === 'done' ? analysis?.vTerminal : estimate?.velocity;
  const secondViewDifference = speed && followerSpeed ? Math.abs(followerSpeed / speed - 1) : null;
  return status === 'done' ? (
    <ResultCard
      analysis={analysis}
      leadingResult={leadingResult}
      secondViewDifference={secondViewDifference}
    />
  ) : (
    <EstimateCard estimate={estimate} secondViewDifference={secondViewDifference} />
  );
}

/** The drop that `stream` is recording, with the frustum of every connected phone. */
export function LiveTwin({ stream, run }: LiveTwinProps): ReactElement {
  const { t } = useTranslation('workstation');
  const format = useFormat();
  const dispatch = useWorkstationDispatch();
  const onlineStreams = useWorkstationSelector(selectOnlineStreams);
  const reference = useLiveReference(run);
  const [isReferenceVisible, setIsReferenceVisible] = useState(true);
  const overlay = isReferenceVisible ? reference : undefined;
  const { mesh, jpegBase64 } = stream;
  const { points } = run;
  const isOnline = onlineStreams.includes(stream);
  const [startMs, cursorMs] = [points.at(0)?.tMs ?? 0, points.at(-1)?.tMs ?? 0];

  const getName = ({ displayName }: PhoneStream, index: number): string =>
    displayName || t('phoneNumber', { number: index + 1 });
  const phones = onlineStreams.flatMap((phone, index) =>
    phone.camera ? [{ id: phone.deviceId, label: getName(phone, index), view: phone.camera }] : [],
  );
  const follower = onlineStreams.find(
    (phone) => run.runId !== null && phone.run?.followedRunId === run.runId,
  );
  const isChoiceOffered = onlineStreams.some((phone) => phone !== stream && phone.run);

  const controls = (
    <Stack direction="row" wrap style={{ minHeight: MIN_TOUCH_SIZE }}>
      <View role="status">
        <Badge tone={STATUS_TONES[run.status]} label={t(`live.statuses.${run.status}`)} />
      </View>
      <Text variant="bodyStrong">{`${format.number((cursorMs - startMs) / 1000, 2)} s`}</Text>
      <Stack flex>
        <Text color="textMuted">{t('live.pointCount', { count: points.length })}</Text>
      </Stack>
      {reference && (
        <Chip
          icon="git-compare-outline"
          label={reference.label}
          isSelected={isReferenceVisible}
          onPress={() => setIsReferenceVisible(!isReferenceVisible)}
        />
      )}
      {isChoiceOffered &&
        onlineStreams.map((phone, index) => (
          <Chip
            key={phone.deviceId}
            icon="phone-portrait-outline"
            label={getName(phone, index)}
            isSelected={phone === stream}
            disabled={!phone.run}
            onPress={() => dispatch(phoneChosen(phone.deviceId))}
          />
        ))}
    </Stack>
  );
  const summary = (
    <>
      <VideoPanel emptyText={t(isOnline ? 'live.waitingForVideo' : 'live.phoneGone')}>
        {isOnline && jpegBase64 ? (
          // React Native Web's Image shows nothing while the next frame loads, which flickers.
          <img
            alt={t('live.video')}
            src={`data:image/jpeg;base64,${jpegBase64}`}
            style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
          />
        ) : null}
      </VideoPanel>
      <LiveFigures run={run} follower={follower?.run} />
    </>
  );

  return (
    <TwinLayout
      scene={
        <RenderQualityContext value={getLiveRenderQuality(run.status)}>
          <TwinScene
            {...{ points, mesh, cursorMs, overlay, phones }}
            run={{ ...run.conditions, scaleMarks: run.scaleMarks }}
            cameraPath={NO_CAMERA_PATH}
          />
        </RenderQualityContext>
      }
      controls={controls}
      summary={summary}
      chart={{ points, events: run.events, originMs: startMs, overlay }}
    />
  );
}
