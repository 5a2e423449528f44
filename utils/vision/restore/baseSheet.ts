/** A4, less the margin that printers leave. */
const SHEET_MM = { width: 190, height: 250 };
const DISC_COUNT = 900;
const GREYS = ['#1c1c1c', '#666', '#aaa', '#fff'];

/** A linear congruential generator, so that one seed always prints the same sheet. */
function createRandom(seed: number): () => number {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/**
 * A printable pattern to stand the cylinder on when the bench is featureless. Overlapping discs of many
 * sizes match at one heading only. Give each bench its own `seed`, so that their sheets differ.
 */
export function createBaseSheetSvg(seed: number): string {
  const { width, height } = SHEET_MM;
  const getRandom = createRandom(seed);
  const discs = Array.from({ length: DISC_COUNT }, (_, index) => {
    const radiusMm = 2 + 14 * (1 - index / DISC_COUNT) ** 3;
    const [x, y] = [getRandom() * width, getRandom() * height];
    return `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radiusMm.toFixed(1)}" fill="${GREYS[index % GREYS.length]}"/>`;
  });
  const centre = `<g transform="translate(${width / 2} ${height / 2})" stroke="#000" stroke-width="0.5"><circle r="22" fill="#fff"/><path d="M-8 0h16M0 -8v16"/></g>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}mm" height="${height}mm" viewBox="0 0 ${width} ${height}">${discs.join('')}${centre}</svg>`;
}
