const {defineConfig} = require('@playwright/test');
const baseConfig = require('./playwright.config');

const SMALL_PHONE = {width: 320, height: 568};
const PHONE = {width: 390, height: 844};
const TABLET = {width: 820, height: 1180};

function defineVariant(name, viewports, colorSchemes, options) {
  return {name, use: {screenshotMatrix: {viewports, colorSchemes}, ...options}};
}

module.exports = defineConfig({
  ...baseConfig,
  testDir: 'e2e/scenes',
  timeout: 600_000,
  projects: [
    defineVariant('default', [SMALL_PHONE, PHONE, TABLET], ['light', 'dark']),
    defineVariant('limits', [SMALL_PHONE, PHONE], ['light'], {
      demoVariant: 'limits',
    }),
    defineVariant('german', [SMALL_PHONE, PHONE], ['light'], {locale: 'de-DE'}),
    defineVariant('yen', [PHONE], ['light'], {locale: 'ja-JP'}),
  ],
});
