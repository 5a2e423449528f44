import type { workstation as english } from '../en/workstation';

export const workstation: typeof english = {};
