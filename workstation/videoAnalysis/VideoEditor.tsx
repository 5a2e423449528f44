import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ConditionsFields } from '@/app/components/conditions/ConditionsFields';
import { useConditionsForm } from '@/app/components/conditions/useConditionsForm';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import { useTheme } from '@/app/theme/ThemeProvider';
import { spacing } from '@/app/theme/tokens';
import { sampleEvenly } from '@/utils/analysis/sampleEvenly';
import { BALL_DENSITIES_KG_M3 } from '@/utils/physics/balls';
import { BUILT_IN_LIQUIDS } from '@/utils/physics/liquids';

import { RangeInput } from '../components/RangeInput';
import { serverApi } from '../store/serverApi';
import { AnalysisOutcome } from './AnalysisOutcome';
import { planAnalysis } from './analysisPlan';
import { CameraCard } from './CameraCard';
import { cameraSchema, type CameraValues } from './cameraSchema';
import { createImportedRun, type ImportedRun } from './importedRun';
import { MarkedFrame } from './MarkedFrame';
import { MarksCard } from './MarksCard';
import { runVideoTask } from './runVideoTask';
import { TaskErrorBanner, TaskProgress } from './TaskFeedback';
import { useFrameImage } from './useFrameImage';
import { useMarks } from './useMarks';
import { useVideoTask } from './useVideoTask';
import { VideoHeading } from './VideoHeading';
import type { VideoDetails } from './videoTasks';

const MAX_DRAWN_POINT_COUNT = 80;
/** The measured values start empty, so that no default passes for a measurement. */
const INITIAL_CONDITIONS = {
  liquid: BUILT_IN_LIQUIDS.castor_oil,
  params: { liquidId: 'castor_oil', ballDensityKgM3: BALL_DENSITIES_KG_M3.chromeSteel },
};

interface VideoEditorProps {
  file: File;
  details: VideoDetails;
  onClose(): void;
  onSaved(): void;
}

/** One video, from marking it to saving its run. */
export function VideoEditor({ file, details, onClose, onSaved }: VideoEditorProps): ReactElement {
  const { t } = useTranslation('videoAnalysis');
  const format = useFormat();
  const { colors } = useTheme();
  const presets = serverApi.useListPresetsQuery().data?.items ?? [];
  const { imageSize, frameRateHz, durationMs } = details;
  const [frameIndex, setFrameIndex] = useState(0);
  const frameCount = Math.round((durationMs * frameRateHz) / 1000);
  // The middle of the frame, so that a rounded timestamp cannot select its neighbour.
  const positionMs = (1000 * (frameIndex + 0.5)) / frameRateHz;
  const frame = useFrameImage(file, positionMs);
  const marks = useMarks(imageSize);
  const conditionsForm = useConditionsForm(INITIAL_CONDITIONS);
  const cameraForm = useForm<CameraValues>({
    resolver: zodResolver(cameraSchema),
    mode: 'onTouched',
    defaultValues: { speed: 'realTime' },
  });
  const task = useVideoTask();
  const [latestRun, setLatestRun] = useState<ImportedRun | null>(null);

  const plan = planAnalysis(details, marks, {
    conditions: useWatch({ control: conditionsForm.control }),
    camera: useWatch({ control: cameraForm.control }),
  });
  // A result belongs to the marks and values that it was computed from.
  const importedRun = JSON.stringify(latestRun?.plan) === JSON.stringify(plan) ? latestRun : null;
  const positionText = `${format.number(frameIndex / frameRateHz, 2)} s`;
  const observations = sampleEvenly(importedRun?.track.observations ?? [], MAX_DRAWN_POINT_COUNT);

  function selectFrame(index: number): void {
    setFrameIndex(index);
    // The camera's motion is measured from the marked frame, so another frame may give a result.
    if (latestRun?.cameraMotion.kind === 'moved') setLatestRun(null);
  }

  function analyseVideo(): void {
    if ('blocker' in plan) return;
    const { setup, timeScale } = plan;
    void task.start(async (control) => {
      const trackedVideo = await runVideoTask('trackBall', { file, setup, timeScale, positionMs }, control);
      setLatestRun(createImportedRun(file.name, plan, trackedVideo));
    });
  }

  function renderAction(): ReactElement {
    if (task.fraction !== null)
      return <TaskProgress label={t('analysing')} fraction={task.fraction} onCancel={task.cancel} />;
    if (importedRun) return <AnalysisOutcome file={file} importedRun={importedRun} onSaved={onSaved} />;
    return (
      <>
        {'blocker' in plan && (
          <Text variant="caption" color="textMuted" align="center" aria-live="polite">
            {t(`blockers.${plan.blocker}`)}
          </Text>
        )}
        <Button label={t('analyse')} disabled={'blocker' in plan} onPress={analyseVideo} />
      </>
    );
  }

  return (
    <Stack flex direction="row" align="stretch" gap="xl" style={styles.editor}>
      <Stack flex gap="sm">
        <VideoHeading fileName={file.name} details={details} onClose={onClose} />
        <MarkedFrame
          {...{ imageSize, marks }}
          uri={frame.uri}
          trackPixels={observations.map(({ pixel }) => pixel)}
        />
        <Stack direction="row">
          <Text variant="caption" color="textMuted">
            {t('position')}
          </Text>
          <Stack flex>
            <RangeInput
              label={t('position')}
              valueText={positionText}
              value={frameIndex}
              min={0}
              max={frameCount - 1}
              step={1}
              onChange={selectFrame}
            />
          </Stack>
          <Text variant="bodyStrong">{positionText}</Text>
        </Stack>
      </Stack>
      <Stack style={styles.sidebar}>
        <ScrollView
          style={[styles.form, { borderColor: colors.border }]}
          contentContainerStyle={styles.fields}
        >
          <MarksCard {...{ imageSize, marks }} uri={frame.uri} />
          <CameraCard form={cameraForm} frameRateHz={frameRateHz} />
          <ConditionsFields form={conditionsForm} presets={presets} />
        </ScrollView>
        {'setup' in plan && plan.conflictingDiameterMm !== null && (
          <Banner
            tone="warning"
            message={t('diameterMismatch', { measured: format.length(plan.conflictingDiameterMm / 1000) })}
          />
        )}
        <TaskErrorBanner error={task.error ?? frame.error} />
        {renderAction()}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  sidebar: { width: 520, maxWidth: '50%' },
  form: { borderBottomWidth: 1 },
  fields: { gap: spacing.md, paddingBottom: spacing.md },
});
