import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { useFormat } from '@/app/i18n/useFormat';
import { useAppSelector } from '@/app/store/hooks';

import { selectFall } from './simulationSlice';

/** The explanations behind the status line of `FallSummary`. */
export function ModelWarnings(): ReactElement | null {
  const { t } = useTranslation(['simulation', 'common']);
  const format = useFormat();
  const fall = useAppSelector(selectFall);
  if (!fall) return null;

  return (
    <>
      {fall.isStokesFarOff && (
        <Banner
          tone="danger"
          title={t('farOff.title', { ratio: format.significant(fall.vTerminal / fall.realisticVelocity, 2) })}
          message={t('farOff.detail')}
        />
      )}
      {fall.warnings.map((warning) => (
        <Banner
          key={warning}
          tone="warning"
          title={t(`common:warnings.${warning}.title`)}
          message={t(`common:warnings.${warning}.detail`)}
        />
      ))}
    </>
  );
}
