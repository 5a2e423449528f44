import type { calibration as english } from '../en/calibration';

export const calibration: typeof english = {};
