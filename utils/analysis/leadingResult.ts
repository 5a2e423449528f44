import type { Analysis } from '@/types/analysis';
import type { LeadingResult, Run } from '@/types/run';

export interface ViscosityResult {
  kind: LeadingResult;
  viscosityPaS: number;
  /** Of the 95 % interval; null when the stored analysis has no uncertainty. */
  halfWidthPaS: number | null;
}

/** Null for the drag-corrected result of a run outside the drag table. */
export function getViscosityResult(analysis: Analysis, kind: LeadingResult): ViscosityResult | null {
  const field = kind === 'ladenburg' ? 'viscosityPaS' : 'dragCorrectedViscosityPaS';
  const viscosityPaS = analysis[field];
  return viscosityPaS === null
    ? null
    : { kind, viscosityPaS, halfWidthPaS: analysis.uncertainty?.[field] ?? null };
}

export function hasAnalysis<Item extends Pick<Run, 'analysis'>>(
  run: Item,
): run is Item & { analysis: Analysis } {
  return run.analysis !== null;
}

/** The result that the run's owner or task chose, or Ladenburg's where that one does not exist. */
export function getLeadingViscosity(run: {
  analysis: Analysis;
  leadingResult: LeadingResult;
}): ViscosityResult;
export function getLeadingViscosity(run: Pick<Run, 'analysis' | 'leadingResult'>): ViscosityResult | null;
export function getLeadingViscosity({
  analysis,
  leadingResult,
}: Pick<Run, 'analysis' | 'leadingResult'>): ViscosityResult | null {
  return (
    analysis && (getViscosityResult(analysis, leadingResult) ?? getViscosityResult(analysis, 'ladenburg'))
  );
}

export function getOtherResultKind(kind: LeadingResult): LeadingResult {
  return kind === 'ladenburg' ? 'dragCorrected' : 'ladenburg';
}

/** The relative difference of Ladenburg's viscosity from the drag-corrected one; null without the latter. */
export function getLadenburgBias({ viscosityPaS, dragCorrectedViscosityPaS }: Analysis): number | null {
  return dragCorrectedViscosityPaS === null ? null : viscosityPaS / dragCorrectedViscosityPaS - 1;
}
