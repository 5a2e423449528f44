import { loadRunAttachments, loadRunTrack } from '@/app/features/library/runThunks';
import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { AppThunk } from '@/app/store/types';
import type { LibraryRun } from '@/types/library';
import { completeAnalysis } from '@/utils/analysis/runUpdates';
import type { Series } from '@/utils/analysis/series';
import { writePointsCsv, writeResultsCsv } from '@/utils/formats/csvExport';
import { checkImportSize } from '@/utils/formats/importError';
import { type RunRecord, writeBundle } from '@/utils/formats/jsonFiles';

import { MAX_DETAILED_RUN_COUNT, renderReport } from '../pdf/renderReport';

export const EXPORT_FORMATS = ['pdf', 'resultsCsv', 'pointsCsv', 'bundle'] as const;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

interface ExportRequest {
  exportFormat: ExportFormat;
  runs: LibraryRun[];
  series: Series | null;
  reportFormat: ReportFormat;
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

function loadRecords(
  runs: LibraryRun[],
  { signal, onProgress }: ExportRequest,
): AppThunk<RunRecord<LibraryRun>[]> {
  return async (dispatch) => {
    const records: RunRecord<LibraryRun>[] = [];
    for (const run of runs) {
      const [track, attachments] = await Promise.all([
        dispatch(loadRunTrack(run.id)),
        dispatch(loadRunAttachments(run.id)),
      ]);
      if (signal.aborted) throw new Error(`Export cancelled after ${records.length} of ${runs.length} runs`);
      records.push({
        run: completeAnalysis(run, track, attachments.views),
        track,
        attachments,
      });
      onProgress(records.length / runs.length);
    }
    return records;
  };
}

/** Builds the file and opens the share sheet. Throws an `ImportError` for a bundle too large to import again. */
export function exportRuns(request: ExportRequest): AppThunk {
  return async (dispatch, _getState, { documentExchange }) => {
    const { exportFormat, runs, series, reportFormat } = request;
    const baseName = `viscope-${runs.length === 1 ? runs[0].displayCode : 'series'}`;
    switch (exportFormat) {
      case 'pdf': {
        const records = await dispatch(loadRecords(runs.slice(0, MAX_DETAILED_RUN_COUNT), request));
        const html = renderReport(reportFormat, {
          runs,
          records,
          series,
          createdAt: new Date().toISOString(),
        });
        return documentExchange.sharePdf({ name: `${baseName}.pdf`, html });
      }
      case 'resultsCsv': {
        const namedRuns = runs.map((run) => ({
          ...run,
          liquidName: reportFormat.format.liquidName(run),
          ownerName: run.serverDetails?.ownerName ?? null,
        }));
        return documentExchange.shareText({
          name: `${baseName}-results.csv`,
          mimeType: 'text/csv',
          text: writeResultsCsv(namedRuns),
        });
      }
      case 'pointsCsv': {
        const records = await dispatch(loadRecords(runs, request));
        const text = writePointsCsv(records.map(({ run, track }) => ({ run, points: track.points })));
        return documentExchange.shareText({ name: `${baseName}-points.csv`, mimeType: 'text/csv', text });
      }
      case 'bundle': {
        const text = writeBundle(await dispatch(loadRecords(runs, request)));
        checkImportSize(new TextEncoder().encode(text).length);
        return documentExchange.shareText({ name: `${baseName}.json`, mimeType: 'application/json', text });
      }
    }
  };
}
