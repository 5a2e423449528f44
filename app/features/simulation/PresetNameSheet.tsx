import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { FormTextField } from '@/app/components/FormFields';
import { Sheet } from '@/app/components/Sheet';
import { showToast } from '@/app/components/toast';
import { useConfirmDiscard } from '@/app/components/useConfirmDiscard';
import { savePreset } from '@/app/features/library/presetThunks';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppDispatch } from '@/app/store/hooks';
import type { Preset } from '@/types/parameters';
import { CONDITION_LIMITS } from '@/utils/physics/conditionsSchema';

const presetNameSchema = z.object({ name: z.string().trim().min(1).max(CONDITION_LIMITS.maxNameLength) });

/** Without `id` it is a new preset, and `name` is a suggestion. */
export type PresetDraft = Pick<Preset, 'name' | 'liquid' | 'params'> & { id?: string };

interface PresetNameSheetProps {
  draft: PresetDraft;
  onClose(): void;
}

/** Names a new preset or renames one. */
export function PresetNameSheet({ draft, onClose }: PresetNameSheetProps): ReactElement {
  const { t } = useTranslation(['simulation', 'common']);
  const dispatch = useAppDispatch();
  const confirmDiscard = useConfirmDiscard();
  const getErrorMessage = useErrorMessage();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(presetNameSchema),
    defaultValues: { name: draft.name },
  });
  const { errors, isDirty, isSubmitting } = formState;

  const submitName = handleSubmit(async ({ name }) => {
    try {
      await dispatch(
        savePreset({ id: draft.id, name, params: draft.params, liquid: { ...draft.liquid, name } }),
      );
      showToast('success', t('presets.saved'));
      onClose();
    } catch (error) {
      setError('root', { message: getErrorMessage(error).message });
    }
  });

  async function closeSheet(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      isVisible
      title={t(draft.id ? 'presets.renameTitle' : 'saveAsPreset')}
      onClose={closeSheet}
      footer={<Button label={t('common:actions.save')} isLoading={isSubmitting} onPress={submitName} />}
    >
      {errors.root && <Banner tone="danger" title={t('presets.saveFailed')} message={errors.root.message} />}
      <FormTextField
        autoFocus
        selectTextOnFocus
        control={control}
        name="name"
        label={t('presets.name')}
        translateError={() => t('presets.nameError', { max: CONDITION_LIMITS.maxNameLength })}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
