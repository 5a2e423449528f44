import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import { analyseRun } from '@/utils/analysis/analyseRun';
import { hasAnalysisChanged } from '@/utils/analysis/analysisMismatch';

import { ErrorBanner } from '../components/QueryFallback';
import { RunBadges } from '../components/RunBadges';
import { ToolButton } from '../components/ToolButton';
import { ReviewActions } from '../review/ReviewActions';
import type { Recording } from './fetchRecording';
import { OverlaySelect } from './OverlaySelect';
import { RunDetailsSheet } from './RunDetailsSheet';
import type { OverlayChoice } from './useOverlay';

/** Shows nothing when the raw observations give the stored result. */
function RecomputationBanner({
  recording: { run, track, views },
}: {
  recording: Recording;
}): ReactElement | null {
  const { t } = useTranslation(['runs', 'common']);
  const format = useFormat();
  const { analysis } = useMemo(() => analyseRun(run, track, views), [run, track, views]);
  if (!hasAnalysisChanged(run.analysis, analysis)) return null;

  const result = analysis ? format.viscosity(analysis.viscosityPaS) : t('common:results.insufficientData');
  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        title={t('result.differsTitle')}
        message={t('result.differsMessage', { result })}
      />
    </View>
  );
}

interface ReplayToolbarProps {
  recording: Recording;
  overlayChoice: OverlayChoice;
}

/** Who recorded the run and how far its review is, with the actions on it. */
export function ReplayToolbar({ recording, overlayChoice }: ReplayToolbarProps): ReactElement {
  const { t } = useTranslation('workstation');
  const { colors } = useTheme();
  const [areDetailsVisible, setAreDetailsVisible] = useState(false);
  const { run, archivedRun, recorderName } = recording;

  return (
    <View style={[styles.toolbar, { borderColor: colors.border }]}>
      <Stack direction="row" gap="none" wrap>
        <Stack direction="row" gap="xs" style={styles.origin}>
          <RunBadges run={run} />
          <Text variant="caption" color="textMuted" numberOfLines={1} style={styles.recorder}>
            {recorderName}
          </Text>
        </Stack>
        <Stack direction="row" gap="sm">
          {' '}
          <ToolButton
            icon="information-circle-outline"
            label={t('details.title')}
            onPress={() => setAreDetailsVisible(true)}
          />
          <OverlaySelect {...overlayChoice} />
          {archivedRun && <ReviewActions run={archivedRun} />}
        </Stack>{' '}
      </Stack>
      <RecomputationBanner recording={recording} />
      {overlayChoice.error !== undefined && (
        <View style={styles.banner}>
          <ErrorBanner error={overlayChoice.error} />
        </View>
      )}
      {areDetailsVisible && (
        <RunDetailsSheet recording={recording} onClose={() => setAreDetailsVisible(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    borderBottomWidth: 1,
    paddingLeft: spacing.xl,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
  },
  origin: { flexGrow: 1, minHeight: spacing.xxl },
  recorder: { flexGrow: 1, width: 80, paddingLeft: spacing.xs },
  banner: { paddingVertical: spacing.sm },
});
