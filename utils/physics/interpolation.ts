const STENCIL_SIZE = 4;

/** The cubic through the four `nodes` (ascending) around `x`, evaluated at `x`. */
export function interpolateCubic(nodes: number[], getValue: (index: number) => number, x: number): number {
  const nodeCountBelow = nodes.filter((node) => node <= x).length;
  const start = Math.max(0, Math.min(nodeCountBelow - 2, nodes.length - STENCIL_SIZE));
  let sum = 0;
  for (let index = start; index < start + STENCIL_SIZE; index++) {
    let weight = 1;
    for (let other = start; other < start + STENCIL_SIZE; other++) {
      if (other !== index) weight *= (x - nodes[other]) / (nodes[index] - nodes[other]);
    }
    sum += weight * getValue(index);
  }
  return sum;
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
