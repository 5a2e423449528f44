import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/app/components/Card';
import { LabelledValues } from '@/app/components/LabelledValues';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { SectionHeader } from '@/app/components/SectionHeader';
import { useRunPermissions } from '@/app/features/library/hooks';
import { useFormat } from '@/app/i18n/useFormat';
import type { LabelledValue } from '@/types/report';
import { getRunTimeline } from '@/utils/analysis/runTimeline';
import { getLiquidDensity } from '@/utils/physics/liquids';

import type { LoadedRun } from './RunLoader';

/** The conditions, authors and key events of a run. */
export function RunMetadata({ run, track }: LoadedRun): ReactElement {
  const { t } = useTranslation(['runs', 'common', 'report']);
  const format = useFormat();
  const { canEdit } = useRunPermissions(run);
  const { params, serverDetails } = run;
  const { originMs } = getRunTimeline(run, track);
  const editAction = { label: t('common:actions.edit'), onPress: () => router.push(`/runs/${run.id}/edit`) };
  const items: LabelledValue[] = [
    { label: t('common:quantities.liquid'), value: format.liquidName(run) },
    { label: t('common:quantities.temperature'), value: format.temperature(params.tempC) },
    {
      label: t('common:quantities.liquidDensity'),
      value: format.density(getLiquidDensity(run.liquid, params.tempC)),
    },
    { label: t('facts.ball'), value: format.ball(params) },
    { label: t('common:quantities.ballDensity'), value: format.density(params.ballDensityKgM3) },
    {
      label: t('common:quantities.cylinderInnerDiameter'),
      value: format.length(params.cylinderInnerDiameterMm / 1000),
    },
    { label: t('common:quantities.liquidHeight'), value: format.length(params.liquidHeightMm / 1000) },
    { label: t('facts.recorded'), value: format.dateTime(run.startedAt) },
  ];
  if (serverDetails?.roomName) {
    const authorNames = [
      serverDetails.ownerName,
      ...serverDetails.coAuthors.map(({ displayName }) => displayName),
    ];
    items.push(
      { label: t('facts.room'), value: serverDetails.roomName },
      { label: t('facts.authors'), value: authorNames.join(t('report:listSeparator')) },
    );
  }

  return (
    <>
      <SectionHeader title={t('facts.setup')} action={canEdit ? editAction : undefined} />
      <Card>
        <LabelledValues items={items} />
      </Card>
      {run.events.length > 0 && (
        <>
          <SectionHeader title={t('facts.events')} />
          <ListGroup>
            {run.events.map(({ kind, tMs }) => (
              <ListRow
                key={`${kind} ${tMs}`}
                title={t(`common:events.${kind}`)}
                value={`${format.number((tMs - originMs) / 1000, 2)} s`}
              />
            ))}
          </ListGroup>
        </>
      )}
    </>
  );
}
