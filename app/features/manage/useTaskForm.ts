import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { type ConditionsForm, useConditionsForm } from '@/app/components/conditions/useConditionsForm';
import { nameSchema } from '@/app/features/rooms/nameSchema';
import { FIRST_CONDITIONS } from '@/app/features/setup/lastConditions';
import type { TaskFields } from '@/types/room';

const schema = z.object({
  title: nameSchema,
  dueDate: z.iso.date().nullable(),
  leadingResult: z.enum(['ladenburg', 'dragCorrected']),
  hasConditions: z.boolean(),
});

const EMPTY_TASK: TaskFields = { title: '', dueDate: null, conditions: null, leadingResult: 'ladenburg' };

export interface TaskForm {
  form: UseFormReturn<z.infer<typeof schema>>;
  conditionsForm: ConditionsForm;
  isDirty: boolean;
  /** Resolves to null, with the errors shown, when a field is invalid. */
  readFields(): Promise<TaskFields | null>;
}

export function useTaskForm({
  title,
  dueDate,
  leadingResult,
  conditions,
}: TaskFields = EMPTY_TASK): TaskForm {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { title, dueDate, leadingResult, hasConditions: conditions !== null },
  });
  const conditionsForm = useConditionsForm(conditions ?? FIRST_CONDITIONS);

  async function readFields(): Promise<TaskFields | null> {
    let fields: TaskFields | null = null;
    await form.handleSubmit(async ({ hasConditions, ...values }) => {
      if (!hasConditions) fields = { ...values, conditions: null };
      else await conditionsForm.handleSubmit((conditions) => (fields = { ...values, conditions }))();
    })();
    return fields;
  }

  // Both are read on every render, because reading is what subscribes to them.
  const isDirty = [form.formState.isDirty, conditionsForm.formState.isDirty].includes(true);
  return { form, conditionsForm, isDirty, readFields };
}
