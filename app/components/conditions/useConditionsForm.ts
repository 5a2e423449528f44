import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { type DefaultValues, useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type { Conditions } from '@/types/parameters';
import { conditionsSchema } from '@/utils/physics/conditionsSchema';

export type ConditionsForm = UseFormReturn<Conditions>;

/** A field that `initialConditions` leaves out starts empty. */
export function useConditionsForm(initialConditions: DefaultValues<Conditions>): ConditionsForm {
  const form = useForm<Conditions>({
    resolver: zodResolver(conditionsSchema),
    defaultValues: { params: initialConditions.params, liquid: initialConditions.liquid },
  });
  const { control, trigger } = form;
  const values = useWatch({ control });
  // An edit can break or repair another field's rule, so every change validates the whole form.
  useEffect(() => void trigger(), [trigger, values]);
  return form;
}
