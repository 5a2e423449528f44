import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { ConditionsFields } from '@/app/components/conditions/ConditionsFields';
import { useConditionsForm } from '@/app/components/conditions/useConditionsForm';
import { Screen } from '@/app/components/Screen';
import { navigateBack } from '@/app/components/ScreenHeader';
import { Text } from '@/app/components/Text';
import { useDiscardGuard } from '@/app/components/useDiscardGuard';
import { usePresets, useRunPermissions } from '@/app/features/library/hooks';
import type { Conditions } from '@/types/parameters';
import { applyConditions } from '@/utils/analysis/runUpdates';

import { RunLoader, type LoadedRun } from './RunLoader';
import { saveRunUpdate } from './saveRunUpdate';
import { useAction } from '@/app/store/useAction';

export function EditRunScreen(): ReactElement {
  const { t } = useTranslation('runs');
  return <RunLoader title={t('actions.correct')}>{(loadedRun) => <EditRunForm {...loadedRun} />}</RunLoader>;
}

function EditRunForm({ run, track, attachments }: LoadedRun): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const { canEdit } = useRunPermissions(run);
  const { runThunk, isPending } = useAction();
  const presets = usePresets().data ?? [];
  const form = useConditionsForm({ params: run.params, liquid: run.liquid });
  const markSaved = useDiscardGuard(form.formState.isDirty);

  async function saveConditions(conditions: Conditions): Promise<void> {
    const update = applyConditions(run, track, attachments.views, conditions, new Date().toISOString());
    if (await runThunk(saveRunUpdate(update))) {
      markSaved();
      navigateBack();
    }
  }

  return (
    <Screen
      title={t('actions.correct')}
      subtitle={t('code', { code: run.displayCode })}
      footer={
        <Button
          label={t('common:actions.save')}
          disabled={!canEdit}
          isLoading={isPending}
          onPress={form.handleSubmit(saveConditions)}
        />
      }
    >
      {canEdit ? (
        <Text color="textMuted">{t('edit.intro')}</Text>
      ) : (
        <Banner
          tone="warning"
          message={t(run.state === 'accepted' ? 'actions.frozen' : 'actions.notOwner')}
        />
      )}
      <ConditionsFields form={form} presets={presets} />
    </Screen>
  );
}
