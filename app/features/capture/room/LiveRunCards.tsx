import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Card } from '@/app/components/Card';
import { Chart } from '@/app/components/charts/Chart';
import { Divider } from '@/app/components/Divider';
import { RunScene } from '@/app/components/scene/RunScene';
import type { ScenePhone } from '@/app/components/scene/sceneModel';
import { Stack } from '@/app/components/Stack';
import { Stat } from '@/app/components/Stat';
import { Text } from '@/app/components/Text';
import { useAnnouncement } from '@/app/components/useAnnouncement';
import { useFormat } from '@/app/i18n/useFormat';
import type { Tone } from '@/app/theme/tones';
import type { ChartSeries } from '@/types/chart';
import type { CaptureStatus } from '@/types/detector';
import { estimateLiveSpeed } from '@/utils/analysis/liveSpeed';
import { fitTerminalVelocity } from '@/utils/analysis/terminalFit';

import type { LeadingRun } from './leadingRun';

const STATUS_TONES: Record<CaptureStatus, Tone> = {
  idle: 'neutral',
  armed: 'danger',
  tracking: 'success',
  lost: 'warning',
  done: 'primary',
};
const NO_CAMERA_PATH = [] as const;

export function LiveRunCards({ run, phones }: { run: LeadingRun; phones: ScenePhone[] }): ReactElement {
  const { t } = useTranslation(['roomCapture', 'capture', 'common']);
  const format = useFormat();
  const { status, points, events, conditions, scaleMarks, sender } = run;
  const statusText = t(`capture:status.${status}`);
  useAnnouncement(statusText);

  const velocity = useMemo(
    () =>
      status === 'done'
        ? fitTerminalVelocity(points, { events })?.vTerminal
        : estimateLiveSpeed(points)?.velocity,
    [status, points, events],
  );
  const speed = velocity === undefined ? { value: '–' } : format.speedParts(velocity);
  const startMs = points[0]?.tMs ?? 0;
  const endMs = points.at(-1)?.tMs ?? 0;
  const { factor, unit } = format.scales.length;
  const series = useMemo<ChartSeries[]>(() => {
    const data = points.map(({ tMs, z }) => ({ x: (tMs - startMs) / 1000, y: z * factor }));
    return [{ id: 'height', kind: 'dots', color: 'primary', data }];
  }, [points, startMs, factor]);

  return (
    <>
      <Card>
        <Stack direction="row" align="flex-start">
          <Stack gap="none" flex>
            <Text variant="heading">{format.runTitle(conditions)}</Text>
            <Text variant="caption" color="textMuted">
              {`${format.ball(conditions.params)} · ${sender.displayName}`}
            </Text>
          </Stack>
          <Stack role="status" testID="capture-status">
            <Badge label={statusText} tone={STATUS_TONES[status]} />
          </Stack>
        </Stack>
        <Divider />
        <Stack direction="row" justify="space-between" wrap>
          <Stat label={t(`common:quantities.${status === 'done' ? 'terminalSpeed' : 'speed'}`)} {...speed} />
          <Stat
            label={t('common:quantities.time')}
            value={format.number((endMs - startMs) / 1000, 1)}
            unit="s"
          />
          <Stat label={t('watch.points')} value={format.number(points.length, 0)} />
        </Stack>
      </Card>
      <Card style={styles.sceneCard}>
        <RunScene
          run={{ ...conditions, scaleMarks }}
          points={points}
          cameraPath={NO_CAMERA_PATH}
          mesh={null}
          phones={phones}
          cursorMs={endMs}
          style={styles.scene}
        />
      </Card>
      {points.length > 1 && (
        <Card>
          <Chart
            title={t('watch.heightAxis', { unit })}
            xUnit="s"
            summary={t('watch.chartSummary')}
            series={series}
            includesZero
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ sceneCard: { padding: 0, overflow: 'hidden' }, scene: { height: 340 } });
