import { type ReactElement, useState } from 'react';

import { IconButton } from '@/app/components/IconButton';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import type { LibraryRun } from '@/types/library';

import { ExportSheet } from './ExportSheet';

/** A header action that opens the export sheet. */
export function ExportButton({ runs }: { runs: LibraryRun[] }): ReactElement {
  const { t } = useReportFormat();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <>
      <IconButton icon="share-outline" label={t('export.title')} onPress={() => setIsVisible(true)} />
      <ExportSheet runs={runs} isVisible={isVisible} onClose={() => setIsVisible(false)} />
    </>
  );
}
