import assert from 'node:assert/strict';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { rootDirectory } from '../python';
import { runExpo } from './runExpo';

const PREBUILD_INPUTS = ['app.config.ts', 'app.json', 'assets', 'modules', 'package.json'];
const IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'];
const ANDROID_PERMISSIONS = ['CAMERA', 'INTERNET', 'VIBRATE'];

function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

/** Generates both native projects from a copy, because prebuild also rewrites package.json. */
export function checkPrebuild(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(rootDirectory, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(rootDirectory, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
    'junction',
  );
  runExpo('cli', ['prebuild', '--no-install'], projectDirectory);
  const readOutput = (name: string): string => readFileSync(path.join(projectDirectory, name), 'utf8');

  const infoPlist = readOutput('ios/Viscope/Info.plist');
  const chineseStrings = readOutput('ios/Viscope/Supporting/zh-Hans.lproj/InfoPlist.strings');
  assert.deepEqual(findCaptures(infoPlist, /<key>(\w+UsageDescription)</g), IOS_USAGE_KEYS);
  assert.deepEqual(findCaptures(chineseStrings, /(\w+UsageDescription)/g), IOS_USAGE_KEYS);
  assert.match(infoPlist, /NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  assert.match(infoPlist, /NSAllowsLocalNetworking<\/key>\s*<true\/>/);
  assert.match(infoPlist, /<string>viscope<\/string>/);

  const manifest = readOutput('android/app/src/main/AndroidManifest.xml');
  const requestedPermission = /<uses-permission android:name="[\w.]+\.(\w+)"(?![^>]*tools:node="remove")/g;
  assert.deepEqual(findCaptures(manifest, requestedPermission), ANDROID_PERMISSIONS);
  assert.match(manifest, /android:usesCleartextTraffic="true"/);
  assert.match(manifest, /android:scheme="viscope"/);
  assert.match(readOutput('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=\d+$/m);
}
