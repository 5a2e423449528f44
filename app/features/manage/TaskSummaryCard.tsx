import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { LabelledValues } from '@/app/components/LabelledValues';
import { useFormat } from '@/app/i18n/useFormat';
import type { TaskFields } from '@/types/room';

export function TaskSummaryCard({ task }: { task: TaskFields }): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const format = useFormat();
  const { dueDate, conditions, leadingResult } = task;
  const conditionItems = conditions
    ? [
        { label: t('common:quantities.liquid'), value: format.runTitle(conditions) },
        { label: t('task.ball'), value: format.ball(conditions.params) },
        {
          label: t('common:quantities.cylinderInnerDiameter'),
          value: format.length(conditions.params.cylinderInnerDiameterMm / 1000),
        },
        {
          label: t('common:quantities.liquidHeight'),
          value: format.length(conditions.params.liquidHeightMm / 1000),
        },
      ]
    : [];
  return (
    <Card>
      <LabelledValues
        items={[
          { label: t('task.dueDate'), value: dueDate ? format.date(dueDate) : t('task.noDueDate') },
          ...conditionItems,
          { label: t('task.leadingResult'), value: t(`common:results.${leadingResult}`) },
        ]}
      />
    </Card>
  );
}
