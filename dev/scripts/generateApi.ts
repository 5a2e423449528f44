/** Writes server/openapi.json and types/api.ts. With --check, fails instead if either is stale. */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { checkServerPackages, exitIfUnmet } from './prerequisites';
import { pythonEnvironment, pythonExecutable, rootDirectory } from './python';

const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const GENERATOR_PATH = path.join(rootDirectory, 'node_modules/openapi-typescript/bin/cli.js');

function generateDocument(): string {
  return execFileSync(pythonExecutable, ['-m', 'viscope_dev.print_openapi'], {
    env: pythonEnvironment,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  }).replaceAll('\r\n', '\n');
}

function generateTypes(document: string): string {
  return execFileSync(process.execPath, [GENERATOR_PATH, '--default-non-nullable=false'], {
    input: document,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

exitIfUnmet(checkServerPackages());

const document = generateDocument();
const contents = { 'server/openapi.json': document, 'types/api.ts': generateTypes(document) };

for (const [relativePath, content] of Object.entries(contents)) {
  const filePath = path.join(rootDirectory, relativePath);
  if (!process.argv.includes('--check')) {
    writeFileSync(filePath, content);
  } else if (readFileSync(filePath, 'utf8') !== content) {
    console.error(`${relativePath} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
