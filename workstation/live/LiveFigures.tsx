import { type ReactElement, useMemo } from 'react';

import type { LiveRun } from '@/types/realtime';
import { analysePoints } from '@/utils/analysis/analysePoints';

import { useWorkstationSelector } from '../store/hooks';
import { EstimateCard, ResultCard } from '../twin/ResultCard';
import { estimateRunningResult, measureSpeed } from './liveResult';

interface LiveFiguresProps {
  run: LiveRun;
  /** The same drop as a second phone sees it. */
  followerRun?: LiveRun | null;
}

/** The running estimate during a drop, and the result after it. */
export function LiveFigures({ run, followerRun }: LiveFiguresProps): ReactElement {
  const leadingResult = useWorkstationSelector((state) => state.live.room?.task.leadingResult ?? 'ladenburg');
  const { conditions, events, scaleMarks, status, points } = run;

  const analysis = useMemo(() => {
    const viewing = scaleMarks && { scaleMarks, hasSecondView: false, isPoseAssumed: false };
    return status === 'done' ? analysePoints(points, { conditions, events, viewing }) : null;
  }, [status, points, conditions, events, scaleMarks]);
  const estimate = useMemo(() => estimateRunningResult(conditions, points), [conditions, points]);
  const followerSpeed = useMemo(() => followerRun && measureSpeed(followerRun), [followerRun]);

  const speed = status === 'done' ? analysis?.vTerminal : estimate?.velocity;
  const secondViewDifference = speed && followerSpeed ? Math.abs(followerSpeed / speed - 1) : null;
  return status === 'done' ? (
    <ResultCard {...{ analysis, leadingResult, secondViewDifference }} />
  ) : (
    <EstimateCard {...{ estimate, secondViewDifference }} />
  );
}
