const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./e2e/support/findChromium');

const previewPort = Number(process.env.E2E_PORT ?? 5190);
const baseURL = `http://127.0.0.1:${previewPort}`;

module.exports = defineConfig({
  testDir: 'e2e',
  outputDir: 'build/test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 20_000},
  use: {
    baseURL,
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
    env: {NODE_ENV: 'development', PREVIEW_PORT: String(previewPort)},
    url: baseURL,
    reuseExistingServer: !process.env.CI,
    timeout: 300_000,
  },
});
