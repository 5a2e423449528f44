import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { useFormat } from '@/app/i18n/useFormat';
import type { Conditions } from '@/types/parameters';
import { simulateFall } from '@/utils/physics/simulation';

/** A shorter fall spans too few frames at 30 fps for the ten steady points that the analysis needs. */
const MIN_USEFUL_DURATION_MS = 500;

/** What valid `conditions` are likely to give, so that a poor choice of ball shows before the drop. */
export function FallForecast({ conditions }: { conditions: Conditions }): ReactElement | null {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  const fall = simulateFall(conditions);
  if (!fall) return null;

  const durationMs = (1000 * (fall.startHeightM - fall.endHeightM)) / fall.realisticVelocity;
  const isTooFast = durationMs < MIN_USEFUL_DURATION_MS;
  return (
    <>
      <Banner
        tone={isTooFast ? 'warning' : 'primary'}
        icon="speedometer-outline"
        title={t('forecast.title', { seconds: format.significant(durationMs / 1000, 2) })}
        message={t(isTooFast ? 'forecast.tooFast' : 'forecast.advice')}
      />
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
