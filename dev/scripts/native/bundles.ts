import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
/** Source maps name files from the project's root. This one proves the form of those paths. */
const REQUIRED_SOURCE = '/app/services/deviceServices.ts';
const FORBIDDEN_SOURCE = /^\/(dev|test|workstation)\/|^\/(app|utils)\/.*\.test\.tsx?$/;

function readBundleSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) => JSON.parse(readFileSync(path.join(bundleDirectory, name), 'utf8')).sources as string[],
    );
}

export function checkBundles(outputDirectory: string): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo('cli', [
    'export',
    ...platformOptions,
    '--source-maps',
    '--no-bytecode',
    '--output-dir',
    outputDirectory,
  ]);
  for (const platform of PLATFORMS) {
    const sources = readBundleSources(path.join(outputDirectory, '_expo/static/js', platform));
    assert.ok(sources.includes(REQUIRED_SOURCE), `The ${platform} bundle lacks ${REQUIRED_SOURCE}`);
    const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
    assert.deepEqual(forbiddenSources, [], `The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
}
