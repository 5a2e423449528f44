import { useFormat } from '@/app/i18n/useFormat';

/** Rounds down, so that a quality which blocks Arm never reads as 0.60. */
export function useQualityText(quality: number): string {
  return useFormat().number(Math.floor(quality * 100 + 1e-9) / 100, 2);
}
