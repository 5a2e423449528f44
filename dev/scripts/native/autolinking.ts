import assert from 'node:assert/strict';

import { runExpo } from './runExpo';

const MODULE_CLASSES = {
  apple: 'SpatialSessionModule',
  android: 'expo.modules.spatialsession.SpatialSessionModule',
};

export function checkAutolinking(): void {
  for (const [platform, className] of Object.entries(MODULE_CLASSES)) {
    const resolution = runExpo('autolinking', ['resolve', '--platform', platform, '--json']);
    assert.ok(
      resolution.includes(`"${className}"`),
      `Autolinking for ${platform} does not find ${className}`,
    );
  }
}
