import type { Format } from '@/app/i18n/useFormat';
import type { HeadlineModel } from '@/types/report';

export function describeViscosityFigures(
  format: Format,
  viscosityPaS: number,
  halfWidthPaS: number | null,
): Pick<HeadlineModel, 'value' | 'suffix'> {
  const { value, uncertainty, unit } = format.viscosityParts(viscosityPaS, halfWidthPaS);
  return { value, suffix: uncertainty === null ? unit : `± ${uncertainty} ${unit}` };
}
