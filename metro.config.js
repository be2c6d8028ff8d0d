const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Directories with no app source. Blocking them keeps Metro from crawling and
// watching them, and makes an import from dev/ or test/ a bundling error.
const BLOCKED_DIRECTORIES = [
  '.dev',
  'android',
  'bench',
  'build',
  'coverage',
  'dev',
  'e2e',
  'ios',
  'playwright-report',
  'server',
  'test',
  'test-results',
  'vendor',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory) + path.sep;
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...BLOCKED_DIRECTORIES.map(createDirectoryPattern),
    ].flat(),
  },
});
