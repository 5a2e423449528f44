import type { ReactElement } from 'react';

import { useWorkstationSelector } from '../store/hooks';
import { selectShownStream } from './liveSlice';
import { LiveTwin } from './LiveTwin';
import { WaitingView } from './WaitingView';

export function LiveView(): ReactElement {
  const stream = useWorkstationSelector(selectShownStream);
  return stream?.run ? <LiveTwin stream={stream} run={stream.run} /> : <WaitingView />;
}
