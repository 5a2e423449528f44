import { type Href, router } from 'expo-router';

import { isSameColumn, type RunSetup, selectBench, setupRepeated } from '@/app/features/setup/benchSlice';
import { getRunStepHref } from '@/app/features/setup/runRoutes';
import { useLocatedBase } from '@/app/features/setup/useLocatedBase';
import { useAppDispatch, useAppSelector } from '@/app/store/hooks';
import type { Conditions } from '@/types/parameters';

export interface RepeatDrop {
  conditions: Conditions;
  /** False when the drop begins with a new calibration. */
  isBaseLocated: boolean;
  start(): void;
}

/** Returns a function that makes `setup` current, with its temperature unconfirmed, and gives the next step. */
function usePrepareRepeat(): (setup: RunSetup) => Href {
  const dispatch = useAppDispatch();
  const currentSetup = useAppSelector(selectBench).setup;
  const base = useLocatedBase();
  return (setup) => {
    dispatch(setupRepeated(setup));
    const isCalibrated = base && currentSetup && isSameColumn(currentSetup.conditions, setup.conditions);
    return getRunStepHref(isCalibrated || setup.roomId !== null ? '/capture' : '/calibrate', setup.roomId);
  };
}

/** Replaces a run's detail screen with another drop under the same conditions. */
export function useDropAnother(): (run: Conditions & { roomId: string | null }) => void {
  const prepareRepeat = usePrepareRepeat();
  return ({ params, liquid, roomId }) =>
    router.replace(prepareRepeat({ conditions: { params, liquid }, roomId }));
}

/** The latest set-up since the app was opened; null before the first calibration. */
export function useRepeatDrop(): RepeatDrop | null {
  const { setup, base } = useAppSelector(selectBench);
  const isBaseLocated = useLocatedBase() !== null;
  const prepareRepeat = usePrepareRepeat();
  if (!setup || !base) return null;
  return { conditions: setup.conditions, isBaseLocated, start: () => router.push(prepareRepeat(setup)) };
}
