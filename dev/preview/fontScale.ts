import { Dimensions } from 'react-native';

import { getScenario } from './scenario';

/** A browser has no system text size. This listener runs first, so the app's listeners see the scenario's. */
export function reportScenarioFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = getScenario().fontScale;
  });
}
