/** Nominal densities; weighing the ball is more accurate. */
export const BALL_DENSITIES_KG_M3 = {
  chromeSteel: 7810,
  stainlessSteel: 7950,
  tungstenCarbide: 14950,
  alumina: 3900,
  aluminium: 2700,
  glass: 2500,
  ptfe: 2170,
  pom: 1410,
  nylon: 1140,
};

export type BallMaterialId = keyof typeof BALL_DENSITIES_KG_M3;

export const BALL_MATERIAL_IDS = Object.keys(BALL_DENSITIES_KG_M3) as BallMaterialId[];

export function findBallMaterial(densityKgM3: number): BallMaterialId | null {
  return BALL_MATERIAL_IDS.find((id) => BALL_DENSITIES_KG_M3[id] === densityKgM3) ?? null;
}

/** In kg/m³. */
export function calculateBallDensity(massG: number, diameterMm: number): number {
  const volumeM3 = (Math.PI / 6) * (diameterMm / 1000) ** 3;
  return massG / 1000 / volumeM3;
}
