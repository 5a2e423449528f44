import type { ReactElement } from 'react';

import { Button } from '@/app/components/Button';
import { EmptyState } from '@/app/components/EmptyState';
import { ProgressBar } from '@/app/components/ProgressBar';
import { Screen } from '@/app/components/Screen';
import { useReportFormat } from '@/app/i18n/useReportFormat';
import type { PartialReference } from '@/utils/analysis/references';
import type { Table } from '@/utils/formats/readTable';

import { BundleImport } from './BundleImport';
import { describeImportError } from './describeImportError';
import type { ImportSource } from './ImportLayout';
import { useImportFile } from './useImportFile';

interface ImportFailureProps extends Omit<ImportSource, 'fileName'> {
  /** Null when the picker itself failed. */
  fileName: string | null;
  message: string;
}

export function ImportFailure({ title, fileName, message, onPickAnother }: ImportFailureProps): ReactElement {
  const { t } = useReportFormat();
  return (
    <Screen
      title={title}
      footer={<Button icon="folder-open-outline" label={t('import.chooseAnother')} onPress={onPickAnother} />}
    >
      <EmptyState
        icon="alert-circle-outline"
        tone="warning"
        title={fileName === null ? t('import.pickFailed') : t('import.failed', { name: fileName })}
        message={message}
      />
    </Screen>
  );
}

interface FileImportProps {
  title: string;
  emptyTitle: string;
  emptyMessage: string;
  renderTable(source: ImportSource, table: Table): ReactElement;
  renderReference(source: ImportSource, reference: PartialReference): ReactElement;
}

/** Choosing and reading a file, up to the screen for what it holds. */
export function FileImport({
  title,
  emptyTitle,
  emptyMessage,
  renderTable,
  renderReference,
}: FileImportProps): ReactElement {
  const reportFormat = useReportFormat();
  const { t } = reportFormat;
  const { state, pickFile, cancelReading } = useImportFile();
  const onPickAnother = (): void => void pickFile();

  switch (state.status) {
    case 'idle':
      return (
        <Screen
          title={title}
          footer={
            <Button icon="folder-open-outline" label={t('import.chooseFile')} onPress={onPickAnother} />
          }
        >
          <EmptyState icon="download-outline" title={emptyTitle} message={emptyMessage} />
        </Screen>
      );
    case 'reading':
      return (
        <Screen
          title={title}
          footer={<Button variant="secondary" label={t('common:actions.cancel')} onPress={cancelReading} />}
        >
          <EmptyState icon="document-text-outline" title={t('import.reading', { name: state.fileName })}>
            <ProgressBar fraction={state.progress} label={t('import.reading', { name: state.fileName })} />
          </EmptyState>
        </Screen>
      );
    case 'failed':
      return (
        <ImportFailure
          title={title}
          fileName={state.fileName}
          message={describeImportError(reportFormat, state.error)}
          onPickAnother={onPickAnother}
        />
      );
    case 'read': {
      const { fileName, content } = state;
      const source = { title, fileName, onPickAnother };
      if (content.kind === 'bundle') return <BundleImport source={source} entries={content.entries} />;
      return content.kind === 'table'
        ? renderTable(source, content.table)
        : renderReference(source, content.reference);
    }
  }
}
