/** In display units. */
export interface ChartPoint {
  x: number;
  y: number;
  /** Half-length of a vertical error bar. */
  error?: number;
}

export interface ChartSeries {
  id: string;
  /** Shown in the legend when at least two series have one. */
  label?: string;
  /** `dots` suit dense tracks, `markers` a few results, and `rings` the results that are set apart. */
  kind: 'line' | 'dashed' | 'dots' | 'markers' | 'rings';
  color: 'primary' | 'reference' | 'liquid' | 'textMuted' | 'warning' | 'danger' | 'success' | 'text';
  data: ChartPoint[];
}

export type Domain = [min: number, max: number];
