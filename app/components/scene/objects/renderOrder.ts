/** The translucent surfaces are concentric, so sorting them by distance cannot order them. */
export const RENDER_ORDER = {
  scan: 0,
  bench: 1,
  glassBack: 2,
  liquidBack: 3,
  liquidSurface: 4,
  halo: 5,
  immersed: 6,
  liquidFront: 7,
  glassFront: 8,
  annotation: 9,
} as const;
