import type { ReportFormat } from '@/app/i18n/useReportFormat';
import type { ChartPoint, ChartSeries } from '@/types/chart';
import type { ChartModel } from '@/types/report';
import type { AnalysedRun } from '@/types/series';
import { getLeadingViscosity } from '@/utils/analysis/leadingResult';
import {
  type DiameterSeries,
  getUncorrectedViscosity,
  type RepeatSeries,
  selectLeadingValue,
  type Series,
  type TemperatureSeries,
} from '@/utils/analysis/series';
import { getInverseTemperatureOffset } from '@/utils/physics/liquids';
import { getDiameterRatio } from '@/utils/physics/stokes';

const CURVE_POINT_COUNT = 40;

type Axes = Pick<ChartModel, 'title' | 'yUnit' | 'xLabel' | 'xUnit' | 'xDomain' | 'hasIntegerXTicks'>;

/** `measured` are all the runs' points, for the summary. */
function createChart(
  { t, format }: ReportFormat,
  axes: Axes,
  measured: ChartPoint[],
  series: ChartSeries[],
): ChartModel {
  const values = measured.map(({ y }) => y);
  const [min, max] = [Math.min(...values), Math.max(...values)].map((value) => format.significant(value, 3));
  return {
    ...axes,
    series,
    includesZero: false,
    summary: t('series.chartSummary', { title: axes.title, count: measured.length, min, max }),
  };
}

function createMarkers({ t }: ReportFormat, data: ChartPoint[]): ChartSeries {
  return { id: 'measured', label: t('series.measured'), kind: 'markers', color: 'primary', data };
}

function createCurve(label: string, start: number, end: number, getY: (x: number) => number): ChartSeries {
  const xs = Array.from(
    { length: CURVE_POINT_COUNT },
    (_, index) => start + ((end - start) * index) / (CURVE_POINT_COUNT - 1),
  );
  return { id: 'curve', label, kind: 'dashed', color: 'reference', data: xs.map((x) => ({ x, y: getY(x) })) };
}

function getResultPoint(
  { format }: ReportFormat,
  { leadingResult }: Series,
  { analysis }: AnalysedRun,
  x: number,
): ChartPoint {
  const { factor } = format.scales.viscosity;
  const result = getLeadingViscosity({ analysis, leadingResult });
  return { x, y: result.viscosityPaS * factor, error: (result.halfWidthPaS ?? 0) * factor };
}

function describeViscosityAxis({ t, format }: ReportFormat): Pick<Axes, 'title' | 'yUnit'> {
  const { unit } = format.scales.viscosity;
  return { title: `${t('common:quantities.viscosity')} (${unit})`, yUnit: unit };
}

function describeRepeats(reportFormat: ReportFormat, series: RepeatSeries): ChartModel[] {
  const { t, format } = reportFormat;
  const points = series.runs.map((run, index) => getResultPoint(reportFormat, series, run, index + 1));
  const isOutlier = (_: ChartPoint, index: number): boolean =>
    series.outlierRunIds.includes(series.runs[index].id);
  const mean = selectLeadingValue(series.means, series.leadingResult).value * format.scales.viscosity.factor;
  const outliers: ChartSeries = {
    id: 'outliers',
    label: t('series.outlier'),
    kind: 'rings',
    color: 'warning',
    data: points.filter(isOutlier),
  };
  const [xStart, xEnd] = [0.5, points.length + 0.5];
  return [
    createChart(
      reportFormat,
      {
        ...describeViscosityAxis(reportFormat),
        xLabel: t('series.runNumber'),
        xUnit: '',
        xDomain: [xStart, xEnd],
        hasIntegerXTicks: true,
      },
      points,
      [
        createMarkers(
          reportFormat,
          points.filter((point, index) => !isOutlier(point, index)),
        ),
        createCurve(t('series.meanLine'), xStart, xEnd, () => mean),
        ...(outliers.data.length > 0 ? [outliers] : []),
      ],
    ),
  ];
}

function describeDiameters(
  reportFormat: ReportFormat,
  { runs, viscosityPaS, wallCoefficient }: DiameterSeries,
): ChartModel[] {
  const { t, format } = reportFormat;
  const { unit, factor } = format.scales.viscosity;
  const points = runs.map((run) => ({
    x: getDiameterRatio(run.params),
    y: getUncorrectedViscosity(run) * factor,
    error: (run.analysis.uncertainty?.viscosityPaS ?? 0) * run.analysis.wallCorrection * factor,
  }));
  const intercept = { x: 0, y: viscosityPaS.value * factor, error: viscosityPaS.halfWidth * factor };
  return [
    createChart(
      reportFormat,
      { title: t('series.uncorrected', { unit }), yUnit: unit, xLabel: t('series.ratio'), xUnit: '' },
      points,
      [
        createMarkers(reportFormat, points),
        createCurve(
          t('series.fit'),
          0,
          Math.max(...points.map(({ x }) => x)),
          (ratio) => intercept.y / (1 - wallCoefficient.value * ratio),
        ),
        { id: 'intercept', label: 'd/D = 0', kind: 'rings', color: 'reference', data: [intercept] },
      ],
    ),
  ];
}

function describeTemperatures(reportFormat: ReportFormat, series: TemperatureSeries): ChartModel[] {
  const { t, format } = reportFormat;
  const { refTempC, viscosityPaS, tempCoeff, residuals } = selectLeadingValue(
    series.fits,
    series.leadingResult,
  );
  const points = series.runs.map((run) => getResultPoint(reportFormat, series, run, run.params.tempC));
  const residualPoints = points.map(({ x, y, error = 0 }, index) => ({
    x,
    y: 100 * residuals[index],
    error: (100 * error) / y,
  }));
  const [start, end] = [Math.min(...points.map(({ x }) => x)), Math.max(...points.map(({ x }) => x))];
  const getFittedViscosity = (tempC: number): number =>
    viscosityPaS.value *
    format.scales.viscosity.factor *
    Math.exp(tempCoeff.value * getInverseTemperatureOffset(tempC, refTempC));
  const axes: Omit<Axes, 'title' | 'yUnit'> = {
    xLabel: t('common:quantities.temperature'),
    xUnit: '°C',
    xDomain: [start - 1, end + 1],
  };
  return [
    createChart(reportFormat, { ...axes, ...describeViscosityAxis(reportFormat) }, points, [
      createMarkers(reportFormat, points),
      createCurve(t('series.fit'), start, end, getFittedViscosity),
    ]),
    createChart(reportFormat, { ...axes, title: t('series.residuals'), yUnit: '%' }, residualPoints, [
      // The legend of the first chart serves both.
      { ...createMarkers(reportFormat, residualPoints), label: undefined },
      createCurve(t('series.fit'), start, end, () => 0),
    ]),
  ];
}

export function describeSeriesCharts(reportFormat: ReportFormat, series: Series): ChartModel[] {
  switch (series.kind) {
    case 'repeats':
      return describeRepeats(reportFormat, series);
    case 'diameters':
      return describeDiameters(reportFormat, series);
    case 'temperatures':
      return describeTemperatures(reportFormat, series);
  }
}
