import type { restore as english } from '../en/restore';

export const restore: typeof english = {};
