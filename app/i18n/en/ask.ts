export const ask = { title: 'Ask about your runs' };
