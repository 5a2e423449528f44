import type { Conditions } from '@/types/parameters';

import { createSpline } from './interpolation';
import { BUILT_IN_LIQUIDS, type BuiltInLiquidId, getLiquidViscosity, isBuiltInLiquidId } from './liquids';

const TEMPERATURES_C = [0, 5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55, 60, 65, 70, 75, 80];

/** One Arrhenius coefficient is up to 45 % off over this range, so references use the table. */
const VISCOSITIES_PA_S: Record<BuiltInLiquidId, number[]> = {
  glycerol_100: [
    12.1, 6.6471, 3.8169, 2.2812, 1.4138, 0.90568, 0.59792, 0.40578, 0.28244, 0.20122, 0.14646, 0.10874,
    0.082226, 0.063243, 0.049417, 0.039185, 0.0315,
  ],
  glycerol_99: [
    9.2982, 5.1704, 3.0034, 1.8149, 1.1367, 0.73541, 0.49012, 0.33562, 0.23561, 0.16922, 0.12412, 0.092821,
    0.070674, 0.054715, 0.043019, 0.034312, 0.027737,
  ],
  glycerol_95: [
    3.5609, 2.073, 1.2576, 0.79186, 0.51562, 0.34613, 0.23886, 0.16905, 0.12244, 0.090569, 0.06831, 0.052451,
    0.040945, 0.032454, 0.026091, 0.021253, 0.017526,
  ],
  glycerol_90: [
    1.2809, 0.78489, 0.49972, 0.32926, 0.22375, 0.15635, 0.11205, 0.082166, 0.06153, 0.046967, 0.036487,
    0.028806, 0.023082, 0.018752, 0.015428, 0.012844, 0.010811,
  ],
  glycerol_85: [
    0.5386, 0.3453, 0.22932, 0.15718, 0.11083, 0.080164, 0.059336, 0.044847, 0.034546, 0.027078, 0.021563,
    0.017424, 0.014269, 0.011831, 0.0099217, 0.0084092, 0.0071976,
  ],
  glycerol_80: [
    0.25635, 0.17101, 0.11785, 0.083597, 0.060859, 0.04535, 0.034511, 0.026767, 0.021123, 0.016933, 0.01377,
    0.011347, 0.0094641, 0.0079821, 0.0068018, 0.0058516, 0.0050789,
  ],
  castor_oil: [
    7.1936, 4.0772, 2.4294, 1.5122, 0.97814, 0.6545, 0.45133, 0.31969, 0.23196, 0.17198, 0.13002, 0.10004,
    0.078223, 0.062062, 0.049901, 0.040616, 0.033432,
  ],
  silicone_1000: [
    1.704, 1.5106, 1.3446, 1.2015, 1.0777, 0.97, 0.87599, 0.79361, 0.72115, 0.65721, 0.60058, 0.55027,
    0.50545, 0.46539, 0.42949, 0.39723, 0.36816,
  ],
  silicone_350: [
    0.59639, 0.52869, 0.47061, 0.42054, 0.37719, 0.3395, 0.3066, 0.27776, 0.2524, 0.23002, 0.2102, 0.1926,
    0.17691, 0.16289, 0.15032, 0.13903, 0.12886,
  ],
  water: [
    0.0017911, 0.0015182, 0.0013059, 0.0011376, 0.0010016, 0.00089002, 0.00079722, 0.00071913, 0.00065273,
    0.00059577, 0.00054652, 0.00050362, 0.00046604, 0.0004329, 0.00040355, 0.00037742, 0.00035405,
  ],
};

/**
 * The expected viscosity in Pa·s at the run's temperature: the table's for a built-in liquid, the
 * Arrhenius value for any other, and null for an unknown liquid.
 */
export function getTabulatedViscosity({ params, liquid }: Conditions): number | null {
  const { liquidId, tempC } = params;
  if (!isBuiltInLiquidId(liquidId) || liquid.viscosityPaS !== BUILT_IN_LIQUIDS[liquidId].viscosityPaS) {
    return getLiquidViscosity(liquid, tempC);
  }
  return Math.exp(createSpline(TEMPERATURES_C, VISCOSITIES_PA_S[liquidId].map(Math.log))(tempC));
}

/** |d ln η / dT| of the expected viscosity, in 1/K; null for an unknown liquid. */
export function getTemperatureSensitivity({ params, liquid }: Conditions): number | null {
  const [colder, warmer] = [-0.5, 0.5].map((offsetK) =>
    getTabulatedViscosity({ liquid, params: { ...params, tempC: params.tempC + offsetK } }),
  );
  return colder === null || warmer === null ? null : Math.abs(Math.log(colder / warmer));
}
