const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/findChromium');
const {
  API_URL,
  MAILBOX_URL,
  PREVIEW_PORT,
  PREVIEW_URL,
} = require('./e2e/support/ports');

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    viewport: {width: 390, height: 844},
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: {
    // A development build keeps React's warnings, on which the tests fail.
    command: 'vite build --mode development --logLevel warn && vite preview',
    env: {
      NODE_ENV: 'development',
      PREVIEW_PORT: String(PREVIEW_PORT),
      VITE_API_BASE_URL: API_URL,
      VITE_MAILBOX_URL: MAILBOX_URL,
    },
    url: PREVIEW_URL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
