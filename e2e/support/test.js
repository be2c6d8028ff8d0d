import {test as baseTest, expect} from '@playwright/test';

// Chromium itself logs each refused or failed request, which tests cause on purpose.
const NETWORK_ERROR = /^(Failed to load resource|WebSocket connection to)/;

/** Appends each console error and uncaught exception in a browser context to `errors`. */
function collectErrors(context, errors) {
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    if (message.type() === 'error' && !NETWORK_ERROR.test(message.text())) {
      errors.push(message.text());
    }
  });
}

/** Playwright's `test`, failing on any console error. */
export const test = baseTest.extend({
  consoleErrors: [
    async ({context}, use) => {
      const errors = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    {auto: true},
  ],

  /** A blank page with its own storage and network state: another phone. */
  secondPage: async ({browser, consoleErrors}, use) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await use(await context.newPage());
    await context.close();
  },
});

export {expect};
