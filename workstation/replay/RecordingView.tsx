import type { ReactElement } from 'react';

import { QueryFallback } from '../components/QueryFallback';
import { serverApi } from '../store/serverApi';
import { getRecordingId, type RecordingSource } from '../store/viewSlice';
import { TwinSkeleton } from '../twin/TwinSkeleton';
import { ReplayView } from './ReplayView';

/** The server's media URLs last 15 minutes, and a projector can show one replay for longer. */
const VIDEO_URL_RENEWAL_INTERVAL_MS = 10 * 60_000;

export function RecordingView({ source }: { source: RecordingSource }): ReactElement {
  const query = serverApi.useGetRecordingQuery(source, { pollingInterval: VIDEO_URL_RENEWAL_INTERVAL_MS });
  return query.currentData ? (
    <ReplayView key={getRecordingId(source)} recording={query.currentData} />
  ) : (
    <QueryFallback query={query} skeleton={<TwinSkeleton />} />
  );
}
