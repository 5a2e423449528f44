import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/Banner';
import { useRunPermissions } from '@/app/features/library/hooks';
import { useFormat } from '@/app/i18n/useFormat';
import { useAction } from '@/app/store/useAction';
import type { AnalysisWarning } from '@/types/analysis';
import { getLadenburgBias } from '@/utils/analysis/leadingResult';
import { reanalyseRun } from '@/utils/analysis/runUpdates';

import type { LoadedRun } from './RunLoader';
import { saveRunUpdate } from './saveRunUpdate';
import { useAnalysisMismatch } from './useAnalysisMismatch';

const MODEL_WARNINGS: AnalysisWarning[] = ['stokesAssumptionWeak', 'wallEffectLarge'];

/** The host's comment, the analysis's warnings, and a stored result that does not recompute. */
export function RunNotices(loadedRun: LoadedRun): ReactElement {
  const { run, track, attachments } = loadedRun;
  const { t } = useTranslation(['runs', 'common']);
  const format = useFormat();
  const { canEdit } = useRunPermissions(run);
  const { runThunk } = useAction();
  const mismatch = useAnalysisMismatch(loadedRun);
  const { analysis } = run;

  function describeWarning(warning: AnalysisWarning): string {
    const detail = t(`common:warnings.${warning}.detail`);
    const bias = analysis && getLadenburgBias(analysis);
    if (bias === null || !MODEL_WARNINGS.includes(warning)) return detail;
    return t('result.bias', { warning: detail, difference: format.percent(bias, { signed: true }) });
  }

  const recomputeAction = {
    label: t('result.useRecomputed'),
    onPress: () => void runThunk(saveRunUpdate(reanalyseRun(run, track, attachments.views))),
  };

  return (
    <>
      {run.state === 'rejected' && run.reviewComment ? (
        <Banner
          tone="danger"
          icon="chatbubble-ellipses"
          title={t('result.reviewComment')}
          message={run.reviewComment}
        />
      ) : null}
      {mismatch && (
        <Banner
          tone="warning"
          title={t('result.differsTitle')}
          message={t('result.differsMessage', {
            result: mismatch.recomputed
              ? format.viscosity(mismatch.recomputed.viscosityPaS)
              : t('common:results.insufficientData'),
          })}
          action={canEdit ? recomputeAction : undefined}
        />
      )}
      {analysis?.warnings.map((warning) => (
        <Banner
          key={warning}
          tone="warning"
          title={t(`common:warnings.${warning}.title`)}
          message={describeWarning(warning)}
        />
      ))}
    </>
  );
}
