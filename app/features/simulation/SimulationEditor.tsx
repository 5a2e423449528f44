import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/app/components/Badge';
import { Button } from '@/app/components/Button';
import { useArSupport } from '@/app/components/camera/useArSupport';
import { Card } from '@/app/components/Card';
import { Screen } from '@/app/components/Screen';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useStartRun } from '@/app/features/setup/useStartRun';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppDispatch, useAppSelector, useAppStore } from '@/app/store/hooks';
import { spacing } from '@/app/theme/tokens';
import type { Conditions } from '@/types/parameters';

import { ChartRangeSelect } from './ChartRangeSelect';
import { LiquidControls } from './LiquidControls';
import { ModelWarnings } from './ModelWarnings';
import { PARAMETER_FIELDS, PARAMETER_QUANTITIES } from './parameterControls';
import { ParameterSlider } from './ParameterSlider';
import { PinControl } from './PinControl';
import { PlaybackSpeedSelect } from './PlaybackSpeedSelect';
import { PresetList } from './PresetList';
import { type PresetDraft, PresetNameSheet } from './PresetNameSheet';
import { PreviewCard } from './PreviewCard';
import { selectConditions, selectFall, selectValidationIssues, simulationOpened } from './simulationSlice';
import { useArchiveSimulation } from './useArchiveSimulation';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/** In points at normal text size. A shorter screen has no room for the sliders under a fixed preview. */
const MIN_HEIGHT_FOR_FIXED_PREVIEW = 740;

/** Without `initialConditions` it continues from the last simulation. */
export function SimulationEditor({ initialConditions }: { initialConditions?: Conditions }): ReactElement {
  const { t } = useTranslation(['simulation', 'common']);
  const format = useFormat();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const startRun = useStartRun();
  const lacksAr = useArSupport() === false;
  const { saveToArchive, saveChangesToArchive } = useArchiveSimulation();
  const invalidPath = useAppSelector((state) => selectValidationIssues(state).at(0)?.path);
  const invalidField = PARAMETER_FIELDS.find((field) => invalidPath === `params.${field}`);
  const isValid = invalidPath === undefined;
  const hasResult = useAppSelector((state) => selectFall(state) !== null);
  const [presetDraft, setPresetDraft] = useState<PresetDraft | null>(null);
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isPreviewFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_PREVIEW;

  useLayoutEffect(() => {
    if (initialConditions) dispatch(simulationOpened(initialConditions));
  }, [dispatch, initialConditions]);

  function openPresetDraft(): void {
    const conditions = selectConditions(store.getState());
    setPresetDraft({ ...conditions, name: format.runTitle(conditions) });
  }

  function startRealRun(): void {
    saveChangesToArchive();
    startRun({ conditions: selectConditions(store.getState()) });
  }

  const footer = (
    <>
      {invalidField && (
        <Text variant="caption" color="textMuted" align="center">
          {t('disabledReason', { quantity: t(`common:quantities.${PARAMETER_QUANTITIES[invalidField]}`) })}
        </Text>
      )}
      {lacksAr && (
        <Text variant="caption" color="textMuted" align="center">
          {t('needsAr')}
        </Text>
      )}
      <Stack direction="row" align="stretch">
        <Button
          variant="secondary"
          label={t('saveAsPreset')}
          disabled={!isValid}
          style={styles.action}
          onPress={openPresetDraft}
        />
        <Button
          label={t('useForRealRun')}
          disabled={!isValid || lacksAr}
          style={styles.action}
          onPress={startRealRun}
        />
      </Stack>
    </>
  );

  return (
    <Screen
      title={t('title')}
      headerActions={<Badge tone="warning" label={t('trendOnly')} />}
      footer={footer}
      isScrollable={false}
    >
      {isPreviewFixed && (
        <View style={[styles.fixedPreview, isKeyboardVisible && styles.hidden]}>
          <PreviewCard />
        </View>
      )}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {!isPreviewFixed && <PreviewCard />}
        <PinControl />
        <Card style={styles.controls}>
          <LiquidControls />
          {PARAMETER_FIELDS.map((field) => (
            <ParameterSlider key={field} field={field} />
          ))}
          <PlaybackSpeedSelect />
          <ChartRangeSelect />
        </Card>
        <ModelWarnings />
        <PresetList onRename={setPresetDraft} />
        <Button
          variant="ghost"
          icon="archive-outline"
          label={t('archive.save')}
          disabled={!hasResult}
          onPress={saveToArchive}
        />
        <Text variant="caption" color="textMuted" align="center">
          {t('disclaimer')}
        </Text>
      </ScrollView>
      {presetDraft && <PresetNameSheet draft={presetDraft} onClose={() => setPresetDraft(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  fixedPreview: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  action: { flex: 1, paddingHorizontal: spacing.xs },
  hidden: { display: 'none' },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl, gap: spacing.sm },
  controls: { paddingVertical: spacing.sm, gap: spacing.xs },
});
