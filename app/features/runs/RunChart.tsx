import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { TrackChart } from '@/app/components/charts/TrackChart';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { showToast } from '@/app/components/toast';
import { useRunPermissions } from '@/app/features/library/hooks';
import { updateRun } from '@/app/features/library/runThunks';
import { useFormat } from '@/app/i18n/useFormat';
import { spacing } from '@/app/theme/tokens';
import type { TimeWindow } from '@/types/analysis';
import { applyWindow } from '@/utils/analysis/runUpdates';

import type { LoadedRun } from './RunLoader';
import { useAction } from '@/app/store/useAction';

interface RunChartProps extends LoadedRun {
  quantity: 'velocity' | 'height';
  originMs: number;
  cursorMs?: number;
  onCursorChange(tMs: number): void;
}

/** A chart with the terminal window, which the run's owner can drag. */
export function RunChart({ run, track, attachments, ...chartProps }: RunChartProps): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const format = useFormat();
  const { runThunk } = useAction();
  const { analysis } = run;
  const isManual = run.source === 'manual';
  const isAdjustable = useRunPermissions(run).canEdit && !isManual;

  async function saveWindow(window: TimeWindow | null): Promise<void> {
    const changes = applyWindow(run, track, attachments.views, window).run;
    if (window !== null && changes.analysis === null) {
      showToast('info', t('viewer.windowTooShort'));
    } else {
      await runThunk(updateRun({ runId: run.id, changes }));
    }
  }

  const formatTime = (tMs: number): string => format.number((tMs - chartProps.originMs) / 1000, 2);
  const caption = analysis
    ? t(isManual ? 'viewer.timedWindow' : 'viewer.steadyWindow', {
        start: formatTime(analysis.windowStartMs),
        end: formatTime(analysis.windowEndMs),
        count: analysis.pointCount,
      })
    : t('viewer.noWindow');

  return (
    <View style={styles.container}>
      <TrackChart
        {...chartProps}
        points={track.points}
        events={run.events}
        window={analysis && { startMs: analysis.windowStartMs, endMs: analysis.windowEndMs }}
        onWindowChange={isAdjustable ? saveWindow : undefined}
      />
      <Stack direction="row" justify="space-between" style={styles.caption}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        {isAdjustable && run.window !== null && (
          <Button
            variant="ghost"
            isCompact
            label={t('common:actions.reset')}
            onPress={() => saveWindow(null)}
            style={styles.reset}
          />
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  caption: { marginTop: spacing.sm },
  reset: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
