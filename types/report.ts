import type { ChartSeries, Domain } from './chart';

/** What a result screen and the PDF report both show, already translated and formatted. */
export interface TableModel {
  label: string;
  header: string[];
  rows: { name: string; unit: string; figures: string[] }[];
}

export interface ChartModel {
  /** The y axis's label with its unit. */
  title: string;
  xLabel: string;
  xUnit: string;
  yUnit: string;
  summary: string;
  series: ChartSeries[];
  includesZero: boolean;
  xDomain?: Domain;
  hasIntegerXTicks?: boolean;
}

export interface LabelledValue {
  label: string;
  value: string;
}

export interface HeadlineModel {
  label: string;
  value: string;
  /** The uncertainty and the unit. */
  suffix: string;
  details: LabelledValue[];
}
