import type { simulation as english } from '../en/simulation';

export const simulation: typeof english = {};
