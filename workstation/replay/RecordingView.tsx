import type { ReactElement } from 'react';

import { QueryFallback } from '../shell/QueryFallback';
import { serverApi } from '../store/serverApi';
import type { RecordingSource } from '../store/viewSlice';
import { ReplayView } from './ReplayView';

export function RecordingView({ source }: { source: RecordingSource }): ReactElement {
  const query = serverApi.useGetRecordingQuery(source);
  const key = source.kind === 'archive' ? source.runId : source.replayId;
  return query.currentData ? (
    <ReplayView key={key} recording={query.currentData} />
  ) : (
    <QueryFallback query={query} />
  );
}
