import './page.css';

import { useLayoutEffect } from 'react';

import { colorsByScheme } from '@/app/theme/colors';
import type { ColorScheme } from '@/types/preferences';

/** Gives the theme to the style sheets, and to what the browser draws itself: scroll bars and drop-down lists. */
export function usePageStyle(scheme: ColorScheme): void {
  useLayoutEffect(() => {
    const { background, surface, text, border, primary, primaryTint } = colorsByScheme[scheme];
    const variables = { background, surface, text, border, primary, 'primary-tint': primaryTint };
    const { style } = document.documentElement;
    style.colorScheme = scheme;
    for (const [name, value] of Object.entries(variables)) style.setProperty(`--${name}`, value);
  }, [scheme]);
}
