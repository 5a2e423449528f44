import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

import { rootDirectory } from '../python';

const SWIFT_DIRECTORY = path.join(rootDirectory, 'modules/spatial-session/ios');

/** The parser marks unexpected text with an ERROR node, and a missing token with an empty leaf. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

export function checkSwiftSyntax(): void {
  registerDynamicLanguage({ swift });
  const errorLocations = readdirSync(SWIFT_DIRECTORY)
    .filter((name) => name.endsWith('.swift'))
    .flatMap((name) => {
      const root = parse('swift', readFileSync(path.join(SWIFT_DIRECTORY, name), 'utf8')).root();
      return findSyntaxErrors(root).map((node) => `${name}:${node.range().start.line + 1}`);
    });
  assert.deepEqual(errorLocations, [], `Swift syntax errors at ${errorLocations.join(', ')}`);
}
