import type { ReportFormat } from '@/app/i18n/useReportFormat';
import { ImportError } from '@/utils/formats/importError';

export function describeImportError({ t }: ReportFormat, error: unknown): string {
  if (!(error instanceof ImportError)) return t('import.unreadable');
  const { line, value } = error.details;
  return t(`import.errors.${error.code}`, { line, value });
}
