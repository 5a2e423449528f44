import { addWeeks } from 'date-fns/addWeeks';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConditionsFields } from '@/app/components/conditions/ConditionsFields';
import { ListGroup } from '@/app/components/ListGroup';
import { SelectRow } from '@/app/components/SelectRow';
import { SwitchRow } from '@/app/components/SwitchRow';
import { usePresets } from '@/app/features/library/hooks';
import { NameField } from '@/app/features/rooms/NameField';
import { useServices } from '@/app/services/ServicesProvider';
import { spacing } from '@/app/theme/tokens';

import type { TaskForm } from './useTaskForm';

const LEADING_RESULTS = ['ladenburg', 'dragCorrected'] as const;
const MARK_DIRTY = { shouldDirty: true };

export function TaskTitleField({ taskForm }: { taskForm: TaskForm }): ReactElement {
  const { t } = useTranslation('manage');
  return (
    <NameField
      control={taskForm.form.control}
      name="title"
      label={t('task.titleLabel')}
      placeholder={t('task.titlePlaceholder')}
    />
  );
}

/** The optional fields of a task. */
export function TaskOptionFields({
  taskForm: { form, conditionsForm },
}: {
  taskForm: TaskForm;
}): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const { DatePicker } = useServices();
  const presets = usePresets().data ?? [];
  const [dueDate, leadingResult, hasConditions] = useWatch({
    control: form.control,
    name: ['dueDate', 'leadingResult', 'hasConditions'],
  });

  function setDueDate(date: Date | null): void {
    form.setValue('dueDate', date && formatISO(date, { representation: 'date' }), MARK_DIRTY);
  }

  return (
    <>
      <ListGroup>
        <SwitchRow
          icon="calendar-outline"
          title={t('task.hasDueDate')}
          value={dueDate !== null}
          onChange={(hasDueDate) => setDueDate(hasDueDate ? addWeeks(new Date(), 1) : null)}
        />
        {dueDate !== null && (
          <View style={styles.datePicker}>
            <DatePicker
              accessibilityLabel={t('task.dueDate')}
              value={parseISO(dueDate)}
              onChange={setDueDate}
            />
          </View>
        )}
        <SelectRow
          icon="calculator-outline"
          label={t('task.leadingResult')}
          options={LEADING_RESULTS.map((value) => ({ value, label: t(`common:results.${value}`) }))}
          value={leadingResult}
          onChange={(value) => form.setValue('leadingResult', value, MARK_DIRTY)}
        />
        <SwitchRow
          icon="beaker-outline"
          title={t('task.hasConditions')}
          subtitle={t('task.conditionsHint')}
          value={hasConditions}
          onChange={(value) => form.setValue('hasConditions', value, MARK_DIRTY)}
        />
      </ListGroup>
      {hasConditions && <ConditionsFields form={conditionsForm} presets={presets} />}
    </>
  );
}

const styles = StyleSheet.create({
  datePicker: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
