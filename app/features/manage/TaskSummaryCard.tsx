import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { Divider } from '@/app/components/Divider';
import { LabelledValues } from '@/app/components/LabelledValues';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { TubeThumbnail } from '@/app/components/TubeIllustration';
import { useFormat } from '@/app/i18n/useFormat';
import { useIsLargeText } from '@/app/theme/useIsLargeText';
import type { Conditions } from '@/types/parameters';
import type { TaskFields } from '@/types/room';

function ConditionsSummary({ conditions }: { conditions: Conditions }): ReactElement {
  const { t } = useTranslation('manage');
  const format = useFormat();
  const isLargeText = useIsLargeText();
  const { params } = conditions;
  return (
    <Stack direction="row">
      {!isLargeText && <TubeThumbnail />}
      <Stack flex gap="none">
        <Text variant="bodyStrong">{format.runTitle(conditions)}</Text>
        <Text variant="caption" color="textMuted">
          {t('task.apparatus', {
            ball: format.ball(params),
            diameter: format.length(params.cylinderInnerDiameterMm / 1000),
            height: format.length(params.liquidHeightMm / 1000),
          })}
        </Text>
      </Stack>
    </Stack>
  );
}

export function TaskSummaryCard({ task }: { task: TaskFields }): ReactElement {
  const { t } = useTranslation(['manage', 'common']);
  const format = useFormat();
  const { dueDate, conditions, leadingResult } = task;
  return (
    <Card>
      {conditions && (
        <>
          <ConditionsSummary conditions={conditions} />
          <Divider />
        </>
      )}
      <LabelledValues
        items={[
          { label: t('task.dueDate'), value: dueDate ? format.date(dueDate) : t('task.noDueDate') },
          { label: t('task.leadingResult'), value: t(`common:results.${leadingResult}`) },
        ]}
      />
    </Card>
  );
}
