import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { ListRow } from '@/app/components/ListRow';
import { PagedListGroup } from '@/app/components/PagedListGroup';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Text } from '@/app/components/Text';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { useAction } from '@/app/store/useAction';
import { getLeadingViscosity } from '@/utils/analysis/leadingResult';
import type { BundleEntry } from '@/utils/formats/bundleSchema';

import { ImportLayout, type ImportSource } from './ImportLayout';
import { importBundleEntry } from './importThunks';

export function BundleImport({
  source,
  entries,
}: {
  source: ImportSource;
  entries: BundleEntry[];
}): ReactElement {
  const { t, format } = useReportFormat();
  const { runThunk, isPending } = useAction();
  // Fixed for this file, so that a retry after a failure does not duplicate the runs already stored.
  const [runIds] = useState(() => entries.map(() => randomUUID()));
  const [savedCount, setSavedCount] = useState(0);
  const count = entries.length;

  async function saveRuns(): Promise<void> {
    const isSaved = await runThunk(async (dispatch) => {
      for (const [index, entry] of entries.entries()) {
        await dispatch(importBundleEntry(runIds[index], entry));
        setSavedCount(index + 1);
      }
    });
    if (!isSaved) return;
    router.replace(
      count === 1 ? `/runs/${runIds[0]}` : { pathname: '/series', params: { runIds: runIds.join(',') } },
    );
  }

  return (
    <ImportLayout
      source={source}
      fileDetail={t('runCount', { count })}
      saveLabel={t('import.saveBundle', { count })}
      isSaving={isPending}
      onSave={() => void saveRuns()}
    >
      {isPending && <ProgressBar fraction={savedCount / count} label={t('import.saveBundle', { count })} />}
      <Text variant="caption" color="textMuted">
        {t('import.bundleHint')}
      </Text>
      <PagedListGroup
        items={[...entries.entries()]}
        renderRow={([index, { run }]) => {
          const result = getLeadingViscosity(run);
          return (
            <ListRow
              key={runIds[index]}
              title={format.runTitle(run)}
              subtitle={`${t('runCode', { code: run.displayCode })} · ${format.ball(run.params)}`}
              value={result ? format.viscosity(result.viscosityPaS) : t('common:results.noResult')}
            />
          );
        }}
      />
    </ImportLayout>
  );
}
