export { RootCrashScreen as ErrorBoundary } from '@/app/features/shell/CrashScreen';
export { RootLayout as default } from '@/app/features/shell/RootLayout';

// A screen that a link opens has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
