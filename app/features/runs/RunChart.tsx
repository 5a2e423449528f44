import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/app/components/Button';
import { TrackChart } from '@/app/components/charts/TrackChart';
import type { TrackQuantity } from '@/app/components/charts/trackChartPoints';
import { IconButton } from '@/app/components/IconButton';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { showToast } from '@/app/components/toast';
import { useRunPermissions } from '@/app/features/library/hooks';
import { updateRun } from '@/app/features/library/runThunks';
import { useFormat } from '@/app/i18n/useFormat';
import { useAction } from '@/app/store/useAction';
import { spacing } from '@/app/theme/tokens';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { TimeWindow } from '@/types/analysis';
import type { RunTimeline } from '@/utils/analysis/runTimeline';
import { applyWindow } from '@/utils/analysis/runUpdates';
import { MIN_WINDOW_POINT_COUNT } from '@/utils/analysis/steadyRange';

import type { LoadedRun } from './RunLoader';
import { type WindowSaveResult, WindowSheet } from './WindowSheet';

interface RunChartProps extends LoadedRun {
  quantity: TrackQuantity;
  timeline: RunTimeline;
  cursorMs?: number;
  onCursorChange(tMs: number): void;
}

/** A chart with the terminal window, which the run's owner can drag or type. */
export function RunChart({ run, track, attachments, timeline, ...chartProps }: RunChartProps): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { runThunk } = useAction();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { analysis } = run;
  const { originMs } = timeline;
  const isAdjustable = useRunPermissions(run).canEdit && track.points.length >= MIN_WINDOW_POINT_COUNT;
  const currentWindow = analysis && { startMs: analysis.windowStartMs, endMs: analysis.windowEndMs };

  async function saveWindow(window: TimeWindow | null): Promise<WindowSaveResult> {
    const changes = applyWindow(run, track, attachments.views, window).run;
    if (window !== null && changes.analysis === null) return 'tooShort';
    return (await runThunk(updateRun({ runId: run.id, changes }))) ? 'saved' : 'failed';
  }

  async function saveDraggedWindow(window: TimeWindow): Promise<void> {
    if ((await saveWindow(window)) === 'tooShort') showToast('info', t('viewer.windowTooShort'));
  }

  function describeWindow(): string {
    if (analysis === null) return t('viewer.noWindow');
    const formatTime = (tMs: number): string => format.number((tMs - originMs) / 1000, 2);
    const values = {
      start: formatTime(analysis.windowStartMs),
      end: formatTime(analysis.windowEndMs),
      count: analysis.pointCount,
    };
    if (run.source === 'manual') return t('viewer.timedWindow', values);
    return t(
      analysis.warnings.includes('windowNotSteady') ? 'viewer.unsteadyWindow' : 'viewer.steadyWindow',
      values,
    );
  }

  const canReset = isAdjustable && run.window !== null;
  const isStacked = isLargeText && canReset;
  const openSheetAction = { label: t('viewer.chooseWindow'), onPress: () => setIsSheetVisible(true) };

  return (
    <View style={styles.container}>
      <TrackChart
        {...chartProps}
        originMs={originMs}
        points={track.points}
        events={run.events}
        window={currentWindow}
        onWindowChange={isAdjustable ? saveDraggedWindow : undefined}
      />
      <Stack direction={isStacked ? 'column' : 'row'} gap={isStacked ? 'md' : 'xs'}>
        <Text variant="caption" color="textMuted" style={!isStacked && styles.caption}>
          {describeWindow()}
        </Text>
        {isAdjustable && (
          <Stack direction="row" gap="none" justify="flex-end" style={styles.actions}>
            {canReset && (
              <Button
                variant="ghost"
                isCompact
                label={t('common:actions.reset')}
                onPress={() => saveWindow(null)}
              />
            )}
            {analysis && <IconButton icon="create-outline" {...openSheetAction} />}
          </Stack>
        )}
      </Stack>
      {isAdjustable && !analysis && <Button variant="secondary" isCompact {...openSheetAction} />}
      <WindowSheet
        isVisible={isSheetVisible}
        window={currentWindow ?? timeline.range}
        originMs={originMs}
        onSave={saveWindow}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  caption: { flex: 1 },
  actions: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
