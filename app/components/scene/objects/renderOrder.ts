/** The translucent surfaces are concentric, so sorting them by distance cannot order them. */
export const RENDER_ORDER = {
  scan: 0,
  bench: 1,
  glassBack: 2,
  liquidBack: 3,
  liquidSurface: 4,
  immersed: 5,
  liquidFront: 6,
  glassFront: 7,
  annotation: 8,
} as const;
