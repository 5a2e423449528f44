const { readdirSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const utilsDirectory = path.join(__dirname, 'utils');
const utilsPaths = readdirSync(utilsDirectory, { recursive: true }).map((name) =>
  path.join(utilsDirectory, name),
);

// Inline requires evaluate a module at its first use, so start-up does not pay for three or @stdlib. They
// also add a call to each use of an import, which the per-pixel and per-point loops in utils/ must not pay.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: { blockList: Object.fromEntries(utilsPaths.map((filePath) => [filePath, true])) },
  },
});

module.exports = config;
