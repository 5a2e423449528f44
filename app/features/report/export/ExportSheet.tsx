import { type ReactElement, useRef, useState } from 'react';

import { Banner } from '@/app/components/Banner';
import { Button } from '@/app/components/Button';
import { Card } from '@/app/components/Card';
import type { IconName } from '@/app/components/Icon';
import { ListGroup } from '@/app/components/ListGroup';
import { ListRow } from '@/app/components/ListRow';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Sheet } from '@/app/components/Sheet';
import { Text } from '@/app/components/Text';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import { useErrorMessage } from '@/app/services/api/useErrorMessage';
import { useAppDispatch } from '@/app/store/hooks';
import type { LibraryRun } from '@/types/library';
import type { Series } from '@/utils/analysis/series';
import { ImportError } from '@/utils/formats/importError';

import { EXPORT_FORMATS, type ExportFormat, exportRuns } from './exportRuns';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'document-text-outline',
  resultsCsv: 'grid-outline',
  pointsCsv: 'analytics-outline',
  bundle: 'archive-outline',
};

interface ExportSheetProps {
  runs: LibraryRun[];
  /** The series that `runs` form; the PDF then opens with it. */
  series?: Series | null;
  isVisible: boolean;
  onClose(): void;
}

export function ExportSheet({ runs, series = null, isVisible, onClose }: ExportSheetProps): ReactElement {
  const reportFormat = useReportFormat();
  const { t } = reportFormat;
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const [progress, setProgress] = useState<number | null>(null);
  const [exportError, setExportError] = useState<unknown>(null);
  const controller = useRef<AbortController | null>(null);

  function closeSheet(): void {
    controller.current?.abort();
    setProgress(null);
    setExportError(null);
    onClose();
  }

  async function startExport(exportFormat: ExportFormat): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    setExportError(null);
    setProgress(0);
    try {
      await dispatch(
        exportRuns({ exportFormat, runs, series, reportFormat, signal, onProgress: setProgress }),
      );
      if (!signal.aborted) closeSheet();
    } catch (error) {
      if (signal.aborted) return;
      setProgress(null);
      setExportError(error);
    }
  }

  return (
    <Sheet isVisible={isVisible} title={t('export.title')} onClose={closeSheet}>
      {exportError !== null && (
        <Banner
          tone="danger"
          title={t('export.failed')}
          message={
            exportError instanceof ImportError
              ? t('export.bundleTooLarge')
              : getErrorMessage(exportError).message
          }
        />
      )}
      {progress === null ? (
        <ListGroup>
          {EXPORT_FORMATS.map((exportFormat) => (
            <ListRow
              key={exportFormat}
              icon={FORMAT_ICONS[exportFormat]}
              title={t(`export.formats.${exportFormat}.title`)}
              subtitle={t(`export.formats.${exportFormat}.detail`)}
              onPress={() => void startExport(exportFormat)}
            />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Text>{t('export.preparing')}</Text>
          <ProgressBar fraction={progress} label={t('export.preparing')} />
          <Button variant="secondary" label={t('common:actions.cancel')} onPress={closeSheet} />
        </Card>
      )}
    </Sheet>
  );
}
