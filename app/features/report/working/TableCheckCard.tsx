import type { ReactElement } from 'react';

import { Card } from '@/app/components/Card';
import { Icon } from '@/app/components/Icon';
import { LabelledValues } from '@/app/components/LabelledValues';
import { Stack } from '@/app/components/Stack';
import { Text } from '@/app/components/Text';
import { useReportFormat } from '@/app/i18n/useReportFormat';

import type { TableCheckModel } from './describeTableCheck';

export function TableCheckCard({ isConsistent, verdict, values }: TableCheckModel): ReactElement {
  const { t } = useReportFormat();
  const color = isConsistent ? 'success' : 'warning';
  return (
    <Card>
      <Stack direction="row" gap="sm">
        <Icon name={isConsistent ? 'checkmark-circle' : 'alert-circle'} size={20} isInline color={color} />
        <Text variant="bodyStrong" color={color}>
          {verdict}
        </Text>
      </Stack>
      <LabelledValues items={values} />
      <Text variant="caption" color="textMuted">
        {t(isConsistent ? 'tableCheck.hint' : 'tableCheck.advice')}
      </Text>
    </Card>
  );
}
