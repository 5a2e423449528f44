import type { scene as english } from '../en/scene';

export const scene: typeof english = {};
