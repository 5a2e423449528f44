import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { ParameterEditList } from '@/app/components/runs/ParameterEditList';
import { SectionHeader } from '@/app/components/SectionHeader';
import { Sheet } from '@/app/components/Sheet';
import { Text } from '@/app/components/Text';
import { useFormat } from '@/app/i18n/useFormat';

import type { Recording } from './fetchRecording';

interface RunDetailsSheetProps {
  recording: Recording;
  onClose(): void;
}

/** What a reviewer reads beside the result: the warnings, the set-up, the notes and the corrections. */
export function RunDetailsSheet({
  recording: { run, recorderName },
  onClose,
}: RunDetailsSheetProps): ReactElement {
  const { t } = useTranslation(['workstation', 'common', 'runs']);
  const format = useFormat();
  const { cylinderInnerDiameterMm, liquidHeightMm } = run.params;

  return (
    <Sheet isVisible title={t('runName', { code: run.displayCode })} onClose={onClose}>
      {run.reviewComment ? (
        <Banner
          tone="danger"
          icon="chatbubble-ellipses"
          title={t('details.reviewComment')}
          message={run.reviewComment}
        />
      ) : null}
      {run.analysis?.warnings.map((warning) => (
        <Banner
          key={warning}
          tone="warning"
          title={t(`common:warnings.${warning}.title`)}
          message={t(`common:warnings.${warning}.detail`)}
        />
      ))}
      <ListGroup>
        <ListRow icon="water-outline" title={format.runTitle(run)} subtitle={format.ball(run.params)} />
        <ListRow
          icon="resize-outline"
          title={t('details.cylinder', { diameter: format.length(cylinderInnerDiameterMm / 1000) })}
          subtitle={t('details.liquidHeight', { height: format.length(liquidHeightMm / 1000) })}
        />
        <ListRow
          icon="time-outline"
          title={format.dateTime(run.startedAt)}
          subtitle={recorderName || undefined}
        />
      </ListGroup>
      {run.notes ? (
        <>
          <SectionHeader title={t('details.notes')} />
          <Text selectable>{run.notes}</Text>
        </>
      ) : null}
      <ParameterEditList edits={run.parameterEdits} />
    </Sheet>
  );
}
