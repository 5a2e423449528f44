import type { Analysis, ReferenceValues } from '@/types/analysis';

export interface ComparisonRow {
  quantity: 'speed' | 'viscosity' | 'dragCorrectedViscosity' | 'reynolds';
  measured: number;
  reference: number;
  /** (measured − reference)/reference. */
  difference: number;
}

/** A reference has one true viscosity. A second run has one for each method, so that like is compared with like. */
export type ComparedValues = ReferenceValues & Partial<Pick<Analysis, 'dragCorrectedViscosityPaS'>>;

export function compareWithReference(analysis: Analysis, reference: ComparedValues): ComparisonRow[] {
  const { dragCorrectedViscosityPaS = reference.viscosityPaS } = reference;
  const createRow = (
    quantity: ComparisonRow['quantity'],
    measured: number | null,
    referenceValue: number | null,
  ): ComparisonRow[] =>
    measured === null || referenceValue === null
      ? []
      : [{ quantity, measured, reference: referenceValue, difference: measured / referenceValue - 1 }];
  return [
    ...createRow('speed', analysis.vTerminal, reference.vTerminal),
    ...createRow('viscosity', analysis.viscosityPaS, reference.viscosityPaS),
    ...createRow('dragCorrectedViscosity', analysis.dragCorrectedViscosityPaS, dragCorrectedViscosityPaS),
    ...createRow('reynolds', analysis.reynolds, reference.reynolds),
  ];
}
