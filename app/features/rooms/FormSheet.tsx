import type { ReactElement } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Sheet, type SheetProps } from '@/app/components/Sheet';

import { useSubmission } from './useSubmission';

interface FormSheetProps<Values extends FieldValues> extends Omit<SheetProps, 'footer'> {
  form: UseFormReturn<Values>;
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(values: Values): Promise<unknown>;
}

/** A short form. Its owner holds `form`, so closing the sheet keeps what was typed. */
export function FormSheet<Values extends FieldValues>({
  form,
  submitLabel,
  onSubmit,
  children,
  ...sheetProps
}: FormSheetProps<Values>): ReactElement {
  const { attemptSave, failure, clearFailure } = useSubmission();

  async function saveValues(values: Values): Promise<void> {
    await onSubmit(values);
    form.reset();
    sheetProps.onClose();
  }

  function closeSheet(): void {
    clearFailure();
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      onClose={closeSheet}
      footer={
        <>
          {failure && <Banner tone="danger" {...failure} />}
          <Button
            label={submitLabel}
            isLoading={form.formState.isSubmitting}
            onPress={form.handleSubmit((values) => attemptSave(() => saveValues(values)))}
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
