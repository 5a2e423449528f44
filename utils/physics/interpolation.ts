/** The slope at each node that makes the second derivative continuous, with not-a-knot ends. */
function solveSplineSlopes(widths: number[], secants: number[]): number[] {
  const last = widths.length;
  const getEndTerm = (outer: number, inner: number): number =>
    ((3 * widths[outer] + 2 * widths[inner]) * widths[inner] * secants[outer] +
      widths[outer] ** 2 * secants[inner]) /
    (widths[outer] + widths[inner]);
  const rows = [
    { below: 0, diagonal: widths[1], above: widths[0] + widths[1], term: getEndTerm(0, 1) },
    ...widths.slice(1).map((width, index) => ({
      below: width,
      diagonal: 2 * (widths[index] + width),
      above: widths[index],
      term: 3 * (width * secants[index] + widths[index] * secants[index + 1]),
    })),
    {
      below: widths[last - 1] + widths[last - 2],
      diagonal: widths[last - 2],
      above: 0,
      term: getEndTerm(last - 1, last - 2),
    },
  ];
  // The Thomas algorithm for a tridiagonal system.
  for (let index = 1; index <= last; index++) {
    const factor = rows[index].below / rows[index - 1].diagonal;
    rows[index].diagonal -= factor * rows[index - 1].above;
    rows[index].term -= factor * rows[index - 1].term;
  }
  return rows.reduceRight<number[]>(
    (slopes, { above, diagonal, term }) => [(term - above * (slopes[0] ?? 0)) / diagonal, ...slopes],
    [],
  );
}

/** The cubic spline through `values` at four or more ascending `nodes`. */
export function createSpline(nodes: number[], values: number[]): (x: number) => number {
  const widths = nodes.slice(1).map((node, index) => node - nodes[index]);
  const secants = widths.map((width, index) => (values[index + 1] - values[index]) / width);
  const slopes = solveSplineSlopes(widths, secants);
  return (x) => {
    let index = 0;
    while (index < widths.length - 1 && x > nodes[index + 1]) index++;
    const fraction = (x - nodes[index]) / widths[index];
    const bend =
      (slopes[index] - secants[index]) * (1 - fraction) - (slopes[index + 1] - secants[index]) * fraction;
    return values[index] + (x - nodes[index]) * (secants[index] + (1 - fraction) * bend);
  };
}

const BISECTION_STEP_COUNT = 44;

/** The x between `low` and `high` at which the increasing function `evaluate` equals `target`. */
export function solveIncreasing(
  evaluate: (x: number) => number,
  target: number,
  low: number,
  high: number,
): number {
  for (let step = 0; step < BISECTION_STEP_COUNT; step++) {
    const middle = (low + high) / 2;
    if (evaluate(middle) < target) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}
