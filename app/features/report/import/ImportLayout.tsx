import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from '@/app/components/Button';
import { IconButton } from '@/app/components/IconButton';
import { Screen } from '@/app/components/Screen';
import { Text } from '@/app/components/Text';
import { useReportFormat } from '@/app/i18n/useReportFormat';

import { FileRow } from '../FileRow';

/** What every kind of import knows about its screen and file. */
export interface ImportSource {
  title: string;
  fileName: string;
  onPickAnother(): void;
}

interface ImportLayoutProps extends PropsWithChildren {
  source: ImportSource;
  fileDetail?: string;
  saveLabel: string;
  /** When set, saving is disabled and this says why. */
  disabledReason?: string;
  /** What will be saved, where the fields that decide it may be scrolled out of view. */
  summary?: string;
  isSaving: boolean;
  onSave(): void;
}

export function ImportLayout({
  source,
  fileDetail,
  saveLabel,
  disabledReason,
  summary,
  isSaving,
  onSave,
  children,
}: ImportLayoutProps): ReactElement {
  const { t } = useReportFormat();
  const footerNote = disabledReason ?? summary;
  return (
    <Screen
      title={source.title}
      footer={
        <>
          {footerNote && (
            <Text variant="caption" color="textMuted" align="center">
              {footerNote}
            </Text>
          )}
          <Button
            label={saveLabel}
            disabled={disabledReason !== undefined}
            isLoading={isSaving}
            onPress={onSave}
          />
        </>
      }
    >
      <FileRow
        title={source.fileName}
        subtitle={fileDetail}
        trailing={
          <IconButton
            icon="folder-open-outline"
            label={t('import.chooseAnother')}
            onPress={source.onPickAnother}
          />
        }
      />

      {children}
    </Screen>
  );
}
