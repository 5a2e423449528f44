/** Checks what can be checked of the phone builds without Xcode or the Android SDK. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from './native/autolinking';
import { checkBundles } from './native/bundles';
import { checkPrebuild } from './native/prebuild';
import { checkSwiftSyntax } from './native/swiftSyntax';

const CHECKS: Record<string, (temporaryDirectory: string) => void> = {
  swift: checkSwiftSyntax,
  autolinking: checkAutolinking,
  prebuild: checkPrebuild,
  bundles: checkBundles,
};

const checkNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(CHECKS);
for (const name of checkNames) {
  if (!(name in CHECKS))
    throw new Error(`Unknown check "${name}"; expected ${Object.keys(CHECKS).join(', ')}`);
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'viscope-native-'));
  try {
    CHECKS[name](temporaryDirectory);
    console.log(`${name}: passed`);
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
