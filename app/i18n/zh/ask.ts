import type { ask as english } from '../en/ask';

export const ask: typeof english = { title: '就你的实验提问' };
