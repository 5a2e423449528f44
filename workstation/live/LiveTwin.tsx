import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/app/components/Chip';
import { RenderQualityContext } from '@/app/components/scene/ProjectedCanvas';
import type { CameraSample } from '@/types/camera';
import type { LiveRun } from '@/types/realtime';

import { PillSelect } from '../components/PillSelect';
import { useWorkstationDispatch, useWorkstationSelector } from '../store/hooks';
import { TwinLayout } from '../twin/TwinLayout';
import { TwinScene } from '../twin/TwinScene';
import { VideoPanel } from '../twin/VideoPanel';
import { getLiveRenderQuality } from '../twin/webGl';
import { LiveFigures } from './LiveFigures';
import { phoneChosen, type PhoneStream, selectOnlineStreams } from './liveSlice';
import { LiveStatusBar } from './LiveStatusBar';
import { useLiveReference } from './useLiveReference';

const NO_CAMERA_PATH: CameraSample[] = [];
const PHONE_SELECT_WIDTH = 130;

interface LiveTwinProps {
  stream: PhoneStream;
  run: LiveRun;
}

/** The drop that `stream` is recording, with the frustum of every connected phone. */
export function LiveTwin({ stream, run }: LiveTwinProps): ReactElement {
  const { t } = useTranslation('workstation');
  const dispatch = useWorkstationDispatch();
  const onlineStreams = useWorkstationSelector(selectOnlineStreams);
  const { streams, isReconnecting } = useWorkstationSelector((state) => state.live);
  const reference = useLiveReference(run);
  const [isReferenceVisible, setIsReferenceVisible] = useState(true);
  const overlay = isReferenceVisible ? reference : undefined;
  const { mesh, jpegBase64 } = stream;
  const { points } = run;
  const isOnline = !isReconnecting && onlineStreams.includes(stream);
  const [startMs, cursorMs] = [points.at(0)?.tMs ?? 0, points.at(-1)?.tMs ?? 0];

  const getPhoneName = (phone: PhoneStream): string =>
    phone.displayName || t('phoneNumber', { number: streams.indexOf(phone) + 1 });
  const phones = onlineStreams.flatMap((phone) =>
    phone.camera ? [{ id: phone.deviceId, label: getPhoneName(phone), view: phone.camera }] : [],
  );
  const follower = onlineStreams.find(
    (phone) => run.runId !== null && phone.run?.followedRunId === run.runId,
  );
  const phoneOptions = streams
    .filter((phone) => phone === stream || (phone.run && onlineStreams.includes(phone)))
    .map((phone) => ({ value: phone.deviceId, label: getPhoneName(phone) }));
  const offlineText = t(isReconnecting ? 'live.obstacles.offline.title' : 'live.phoneGone');

  const controls = (
    <LiveStatusBar run={run} isOnline={isOnline}>
      {reference && (
        <Chip
          label={reference.label}
          isSelected={isReferenceVisible}
          onPress={() => setIsReferenceVisible(!isReferenceVisible)}
        />
      )}
      {phoneOptions.length > 1 && (
        <PillSelect
          label={t('live.shownPhone')}
          options={phoneOptions}
          value={stream.deviceId}
          maxWidth={PHONE_SELECT_WIDTH}
          onChange={(deviceId) => dispatch(phoneChosen(deviceId))}
        />
      )}
    </LiveStatusBar>
  );
  const summary = (
    <>
      <VideoPanel emptyText={isOnline ? t('live.waitingForVideo') : offlineText}>
        {isOnline && jpegBase64 ? (
          // React Native Web's Image shows nothing while the next frame loads, which flickers.
          <img
            alt={t('live.video')}
            src={`data:image/jpeg;base64,${jpegBase64}`}
            style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
          />
        ) : null}
      </VideoPanel>
      <LiveFigures run={run} followerRun={follower?.run} />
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
