import AxeBuilder from '@axe-core/playwright';
import {openDemo} from './app';
import {test as baseTest, expect} from './test';

const BLOCKING_IMPACTS = ['serious', 'critical'];
const QUIET_PERIOD_MS = 250;

/** Resolves when the page has stopped changing, as after an animation or a new layout. */
function waitUntilSettled(page) {
  return page.evaluate(
    quietPeriodMs =>
      new Promise(resolve => {
        const observer = new MutationObserver(restartTimer);
        let timeoutId;
        function finish() {
          observer.disconnect();
          resolve();
        }
        function restartTimer() {
          clearTimeout(timeoutId);
          timeoutId = setTimeout(finish, quietPeriodMs);
        }
        observer.observe(document.body, {
          attributes: true,
          childList: true,
          subtree: true,
        });
        restartTimer();
        // A spinner never stops.
        setTimeout(finish, quietPeriodMs * 12);
      }),
    QUIET_PERIOD_MS,
  );
}

async function expectAccessible(page, stateName) {
  await waitUntilSettled(page);
  const {violations} = await new AxeBuilder({page}).analyze();
  const descriptions = violations
    .filter(({impact}) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
  expect.soft(descriptions, `axe violations in ${stateName}`).toEqual([]);
}

async function saveScreenshots(
  page,
  directory,
  stateName,
  {viewports, colorSchemes},
) {
  const originalViewport = page.viewportSize();
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({colorScheme});
    for (const viewport of viewports) {
      await page.setViewportSize(viewport);
      await waitUntilSettled(page);
      await page.screenshot({
        path: `${directory}/${stateName}.${colorScheme}.${viewport.width}.png`,
      });
    }
  }
  await page.emulateMedia({colorScheme: 'light'});
  await page.setViewportSize(originalViewport);
  await waitUntilSettled(page);
}

/**
 * A scene walks through screen states and calls `captureState(name)` at each. In `npm test` that
 * checks the state with axe; in `npm run screenshots` it saves images. Scenes also run with other
 * locales and longer names, so they find controls by the start of a name and never by an amount.
 */
export const test = baseTest.extend({
  screenshotMatrix: [null, {option: true}],
  demoVariant: ['', {option: true}],

  demoPage: async ({page, demoVariant}, use) => {
    await openDemo(page, demoVariant);
    await use(page);
  },

  captureState: async ({page, screenshotMatrix}, use, testInfo) => {
    testInfo.slow();
    const directory = `build/screenshots/${testInfo.project.name}`;
    await use(stateName =>
      screenshotMatrix
        ? saveScreenshots(page, directory, stateName, screenshotMatrix)
        : expectAccessible(page, stateName),
    );
  },
});

export {expect};
