import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { Timeline } from '@/app/components/playback/Timeline';
import { findSampleAt } from '@/app/components/scene/timeline';
import { usePlayback } from '@/app/components/scene/usePlayback';
import { Screen } from '@/app/components/Screen';
import { navigateBack } from '@/app/components/ScreenHeader';
import { SegmentedControl } from '@/app/components/SegmentedControl';
import { SliderField } from '@/app/components/SliderField';
import { Text } from '@/app/components/Text';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { useFormat } from '@/app/i18n/useFormat';
import { useAction } from '@/app/store/useAction';
import type { Tube } from '@/types/geometry';
import type { ManualTiming } from '@/types/run';
import { applyManualTiming } from '@/utils/analysis/runUpdates';
import { projectThroughWall } from '@/utils/geometry/locate';

import type { LoadedRun } from '../RunLoader';
import { RunVideoLoader } from '../RunVideoLoader';
import { saveRunUpdate } from '../saveRunUpdate';
import { MarkVideo } from './MarkVideo';

type MarkName = keyof ManualTiming;

const MARK_NAMES: MarkName[] = ['start', 'end'];

/** The marks start this share of the column away from its ends, where the ball is not steady. */
const END_MARGIN_FRACTION = 0.2;
const PLAYBACK_RATE = 0.5;

export function ManualTimingForm({
  run,
  track,
  attachments,
  tube,
}: LoadedRun & { tube: Tube }): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const format = useFormat();
  const { runThunk, isPending } = useAction();
  const videoHeight = useWindowDimensions().height * 0.27;
  const { liquidHeightMm } = run.params;
  const { cameraPath } = track;
  const range = { startMs: cameraPath[0].tMs, endMs: cameraPath[cameraPath.length - 1].tMs };
  const playback = usePlayback({ ...range, rate: PLAYBACK_RATE });

  const [activeMark, setActiveMark] = useState<MarkName>('start');
  const [heightsMm, setHeightsMm] = useState({
    start: Math.round(liquidHeightMm * (1 - END_MARGIN_FRACTION)),
    end: Math.round(liquidHeightMm * END_MARGIN_FRACTION),
  });
  const [timing, setTiming] = useState<Partial<ManualTiming>>({});
  const markSaved = useDiscardGuard(timing.start !== undefined || timing.end !== undefined);

  const frame = findSampleAt(cameraPath, playback.cursorMs) ?? cameraPath[0];
  const markPixel = projectThroughWall(tube, frame, {
    x: 0,
    y: 0,
    z: tube.floorZ + heightsMm[activeMark] / 1000,
  });
  const { start, end } = timing;
  const update = start && end ? applyManualTiming(run, track, attachments.views, { start, end }) : null;
  const analysis = update?.run.analysis;

  const isMarkOnFrame = timing[activeMark]?.tMs === frame.tMs;

  function moveMark(heightMm: number): void {
    setHeightsMm({ ...heightsMm, [activeMark]: heightMm });
    setTiming({ ...timing, [activeMark]: undefined });
  }

  function recordMarkTime(): void {
    playback.pause();
    if (markPixel !== null) {
      setTiming({ ...timing, [activeMark]: { ...frame, pixel: markPixel, confidence: 1 } });
      const hasLaterEndMark = end !== undefined && end.tMs > frame.tMs;
      if (!hasLaterEndMark) setActiveMark('end');
    }
  }

  async function saveTiming(): Promise<void> {
    if (update && (await runThunk(saveRunUpdate(update)))) {
      markSaved();
      navigateBack();
    }
  }

  function describeMark(name: MarkName): string {
    const tMs = timing[name]?.tMs;
    return tMs === undefined
      ? t('manual.notSet')
      : t('manual.markValue', {
          height: format.length(heightsMm[name] / 1000),
          time: format.number((tMs - range.startMs) / 1000, 2),
        });
  }

  return (
    <Screen
      title={t('manual.title')}
      footer={
        <>
          {!(analysis && isMarkOnFrame) && (
            <Button
              variant={analysis ? 'secondary' : 'primary'}
              icon="locate"
              label={t('manual.setMark')}
              onPress={recordMarkTime}
            />
          )}
          {analysis && (
            <Button
              label={t('manual.save', { speed: format.speed(analysis.vTerminal) })}
              isLoading={isPending}
              onPress={saveTiming}
            />
          )}
        </>
      }
    >
      {update && !analysis && <Banner tone="warning" message={t('manual.wrongOrder')} />}
      <Card>
        <SegmentedControl
          label={t('manual.mark')}
          options={MARK_NAMES.map((name) => ({ value: name, label: t(`manual.${name}`) }))}
          value={activeMark}
          onChange={setActiveMark}
        />
        <RunVideoLoader run={run} height={videoHeight}>
          {(source) => (
            <MarkVideo
              {...source}
              markPixel={markPixel}
              cursorMs={frame.tMs}
              isPlaying={playback.isPlaying}
              rate={PLAYBACK_RATE}
              style={{ height: videoHeight }}
            />
          )}
        </RunVideoLoader>
        <Timeline playback={playback} range={range} originMs={range.startMs} frames={cameraPath} />
        <Text variant="caption" color="textMuted">
          {t('manual.advice')}
        </Text>
        <SliderField
          label={t('manual.height')}
          unit="mm"
          value={heightsMm[activeMark]}
          min={0}
          max={liquidHeightMm}
          step={0.5}
          decimals={1}
          onChange={moveMark}
        />
      </Card>
      <ListGroup>
        {MARK_NAMES.map((name) => (
          <ListRow
            key={name}
            icon={timing[name] ? 'checkmark-circle' : 'ellipse-outline'}
            tone={timing[name] ? 'success' : 'neutral'}
            title={t(`manual.${name}`)}
            subtitle={describeMark(name)}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
