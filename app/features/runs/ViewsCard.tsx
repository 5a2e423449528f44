import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { Card } from '@/app/components/Card';
import { LabelledValues } from '@/app/components/LabelledValues';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';
import type { LabelledValue } from '@/types/report';
import { compareViews } from '@/utils/analysis/compareViews';

import type { LoadedRun } from './RunLoader';

/** Each phone's speed for the same drop; nothing for a run that only one phone saw. */
export function ViewsCard({ run, track, attachments }: LoadedRun): ReactElement | null {
  const { t } = useTranslation(['runs', 'common']);
  const format = useFormat();
  const { scaleMarks, events, params, liquid } = run;
  const comparison = useMemo(
    () => compareViews({ scaleMarks, events, params, liquid }, track, attachments.views),
    [scaleMarks, events, params, liquid, track, attachments.views],
  );
  if (comparison === null) return null;

  const { views, relativeSpread, axisOffset } = comparison;
  const items: LabelledValue[] = views.map(({ vTerminal, angleDeg }, index) => ({
    label:
      index === 0
        ? t('views.thisPhone')
        : `${t('views.otherPhone', { number: index + 1 })} · ${format.number(angleDeg, 0)}°`,
    value: vTerminal === null ? t('common:results.insufficientData') : format.speed(vTerminal),
  }));
  const mismatchedNumbers = views.flatMap(({ match }, index) => (match === 'mismatch' ? index + 1 : []));
  if (relativeSpread !== null)
    items.push({ label: t('views.agreement'), value: format.percent(relativeSpread) });
  if (axisOffset)
    items.push({ label: t('views.offset'), value: format.length(Math.hypot(axisOffset.x, axisOffset.y)) });

  return (
    <>
      <SectionHeader title={t('views.title')} />
      <Card>
        <LabelledValues items={items} />
        {mismatchedNumbers.map((number) => (
          <Banner key={number} tone="warning" message={t('views.mismatch', { number })} />
        ))}
        {axisOffset === null && mismatchedNumbers.length === 0 && (
          <Text variant="caption" color="textMuted">
            {t('views.tooClose')}
          </Text>
        )}
      </Card>
    </>
  );
}
