import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/app/services/api/useErrorMessage';
import { useServices } from '@/app/services/ServicesProvider';
import type { RoomSummary } from '@/types/room';
import { html } from '@/utils/formats/html';
import { createBaseSheetSvg } from '@/utils/vision/restore/baseSheet';

/** The pattern is seeded by the room's id, so a reprint matches and neighbouring benches differ. */
export function usePrintBaseSheet(room: Pick<RoomSummary, 'id' | 'name'>): () => void {
  const { t } = useTranslation('restore');
  const { documentExchange } = useServices();
  const showErrorToast = useErrorToast();

  return () => {
    const title = t('sheet.title', { room: room.name });
    const pattern = { source: createBaseSheetSvg(parseInt(room.id.slice(0, 8), 16)) };
    const page = html`<!doctype html>
      <meta charset="utf-8" />
      <title>${title}</title>
      <style>
        @page {
          margin: 10mm;
        }
        body {
          margin: 0;
          font: 9pt sans-serif;
        }
        p {
          margin: 0 0 2mm;
        }
        svg {
          display: block;
          max-height: 240mm;
        }
      </style>
      <p><strong>${title}</strong> · ${t('sheet.instructions')}</p>
      ${pattern}`;
    documentExchange.print(page.source).catch(showErrorToast);
  };
}
