import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { type Format, useFormat } from './useFormat';

/** What the `describe…` functions need to word a result, for a screen or for the PDF report. */
export interface ReportFormat {
  t: TFunction<['report', 'common']>;
  format: Format;
  language: string;
}

export function useReportFormat(): ReportFormat {
  const { t, i18n } = useTranslation(['report', 'common']);
  const format = useFormat();
  return useMemo(() => ({ t, format, language: i18n.language }), [t, format, i18n.language]);
}
