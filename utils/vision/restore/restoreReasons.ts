import type { RestoreReason } from '@/types/restore';

/** The bench was not recognised, so the placement is the user's tap with an arbitrary heading. */
export const BENCH_REASONS = [
  'benchFeatureless',
  'benchDiffers',
  'matchAmbiguous',
] as const satisfies RestoreReason[];

/** Without a heading there is nothing for the host to confirm: the phone has to be aligned by hand. */
export function isHeadingKnown(reasons: readonly string[]): boolean {
  return !BENCH_REASONS.some((reason) => reasons.includes(reason));
}
