export const LANGUAGES = ['system', 'en', 'zh'] as const;
