import { router } from 'expo-router';

import { hasSeenGuideRecord } from '@/app/features/guide/hasSeenGuide';
import { useAppDispatch } from '@/app/store/hooks';
import type { Conditions } from '@/types/parameters';

import { draftSet } from './benchSlice';
import { getRunStepHref } from './runRoutes';

interface StartRunOptions {
  /** Prefills the form in place of the last values. */
  conditions?: Conditions;
  roomId?: string;
}

/** Opens the set-up form, by way of the guide the first time on this phone. */
export function useStartRun(): (options?: StartRunOptions) => void {
  const dispatch = useAppDispatch();
  return ({ conditions, roomId } = {}) => {
    dispatch(draftSet(conditions ? { params: conditions.params, liquid: conditions.liquid } : null));
    void dispatch(hasSeenGuideRecord.load())
      .catch(() => null)
      .then((hasSeenGuide) =>
        router.push(
          hasSeenGuide
            ? getRunStepHref('/setup', roomId ?? null)
            : { pathname: '/guide', params: { next: 'setup', ...(roomId && { roomId }) } },
        ),
      );
  };
}
