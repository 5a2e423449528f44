import { createContext, useContext, type PropsWithChildren, type ReactElement } from 'react';

import type { ColorScheme } from '@/types/preferences';

import { colorsByScheme, type Colors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: Colors;
}

const themes: Record<ColorScheme, Theme> = {
  light: { scheme: 'light', colors: colorsByScheme.light },
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
};

const ThemeContext = createContext(themes.light);

export function ThemeProvider({
  scheme,
  children,
}: PropsWithChildren<{ scheme: ColorScheme }>): ReactElement {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
