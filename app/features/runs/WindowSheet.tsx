import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/app/components/Button';
import { FormNumberField } from '@/app/components/FormFields';
import { Sheet } from '@/app/components/Sheet';
import { Text } from '@/app/components/Text';
import type { TimeWindow } from '@/types/analysis';

export type WindowSaveResult = 'saved' | 'tooShort' | 'failed';

interface WindowSheetProps {
  isVisible: boolean;
  window: TimeWindow;
  /** The `tMs` that is shown as 0 s. */
  originMs: number;
  onSave(window: TimeWindow): Promise<WindowSaveResult>;
  onClose(): void;
}

/** Half of the last digit shown, so that a point whose time rounds to a typed limit is inside the window. */
const ROUNDING_MARGIN_MS = 5;

const ERROR_KEYS = {
  required: 'common:validation.required',
  wrongOrder: 'viewer.windowOrder',
  tooShort: 'viewer.windowTooShort',
} as const;

/** The messages are keys of `ERROR_KEYS`. */
const windowSchema = z
  .object({ startS: z.number('required'), endS: z.number('required') })
  .refine(({ startS, endS }) => startS < endS, { path: ['endS'], message: 'wrongOrder' });

/** Typed entry of the terminal window, the alternative to dragging its handles. */
export function WindowSheet({
  isVisible,
  window,
  originMs,
  onSave,
  onClose,
}: WindowSheetProps): ReactElement {
  const { t } = useTranslation(['runs', 'common']);
  const toSeconds = (tMs: number): number => Number(((tMs - originMs) / 1000).toFixed(2));
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(windowSchema),
    values: { startS: toSeconds(window.startMs), endS: toSeconds(window.endMs) },
  });

  async function saveWindow({ startS, endS }: z.infer<typeof windowSchema>): Promise<void> {
    const result = await onSave({
      startMs: originMs + startS * 1000 - ROUNDING_MARGIN_MS,
      endMs: originMs + endS * 1000 + ROUNDING_MARGIN_MS,
    });
    if (result === 'saved') onClose();
    if (result === 'tooShort') setError('endS', { message: result });
  }

  const fieldProps = {
    control,
    unit: 's',
    translateError: (code: string) => t(ERROR_KEYS[code as keyof typeof ERROR_KEYS]),
  };
  return (
    <Sheet
      isVisible={isVisible}
      title={t('viewer.chooseWindow')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:actions.save')}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(saveWindow)}
        />
      }
    >
      <Text color="textMuted">{t('viewer.windowHint')}</Text>
      <FormNumberField {...fieldProps} name="startS" label={t('common:chart.windowStart')} />
      <FormNumberField {...fieldProps} name="endS" label={t('common:chart.windowEnd')} />
    </Sheet>
  );
}
