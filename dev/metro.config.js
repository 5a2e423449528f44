const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const phoneConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

// Metro ignores files outside the project unless they are listed here.
config.watchFolders = ['app', 'assets', 'node_modules', 'types', 'utils'].map((directory) =>
  path.resolve(__dirname, '..', directory),
);

module.exports = config;
