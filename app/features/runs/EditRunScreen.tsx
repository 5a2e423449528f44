import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/Button';
import { ConditionsFields } from '@/app/components/conditions/ConditionsFields';
import { useConditionsForm } from '@/app/components/conditions/useConditionsForm';
import { Screen } from '@/app/components/Screen';
import { navigateBack } from '@/app/components/ScreenHeader';
import { Text } from '@/app/components/Text';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { usePresets } from '@/app/features/library/hooks';
import { useAction } from '@/app/store/useAction';
import type { Conditions } from '@/types/parameters';
import { applyConditions } from '@/utils/analysis/runUpdates';

import { RunLoader, type LoadedRun } from './RunLoader';
import { saveRunUpdate } from './saveRunUpdate';
import { UnavailableScreen } from './UnavailableScreen';
import { useEditRestriction } from './useEditRestriction';

export function EditRunScreen(): ReactElement {
  const { t } = useTranslation('runs');
  return <RunLoader title={t('actions.correct')}>{(loadedRun) => <EditRunForm {...loadedRun} />}</RunLoader>;
}

function EditRunForm({ run, track, attachments }: LoadedRun): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const restriction = useEditRestriction(run);
  const { runThunk, isPending } = useAction();
  const presets = usePresets().data ?? [];
  const form = useConditionsForm({ params: run.params, liquid: run.liquid });
  const markSaved = useDiscardGuard(restriction === null && form.formState.isDirty);

  async function saveConditions(conditions: Conditions): Promise<void> {
    const update = applyConditions(run, track, attachments.views, conditions, new Date().toISOString());
    if (await runThunk(saveRunUpdate(update))) {
      markSaved();
      navigateBack();
    }
  }

  if (restriction)
    return <UnavailableScreen title={t('actions.correct')} runId={run.id} reason={restriction} />;
  return (
    <Screen
      title={t('actions.correct')}
      subtitle={t('code', { code: run.displayCode })}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={isPending}
          onPress={form.handleSubmit(saveConditions)}
        />
      }
    >
      <Text color="textMuted">{t('edit.intro')}</Text>
      <ConditionsFields form={form} presets={presets} />
    </Screen>
  );
}
