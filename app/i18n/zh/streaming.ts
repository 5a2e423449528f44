import type { streaming as english } from '../en/streaming';

export const streaming: typeof english = {};
