import {SNACKBAR_DURATION_MS} from '../../src/theme/tokens';

export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function getField(scope, name) {
  return scope.getByRole('textbox', {name, exact: true});
}

export function getChoice(scope, name) {
  return scope.getByRole('radio', {name, exact: true});
}

/** A Figure or ValueRow, by its label and value: `getFigure(page, 'Revenue $16.00')`. */
export function getFigure(scope, name) {
  return scope.getByRole('group', {name, exact: true});
}

/** Text on the focused screen. Screens in the background stay in the page. */
export function getText(page, text) {
  return page
    .getByText(text, {exact: true})
    .and(page.locator(':not([aria-hidden="true"] *)'));
}

export function openTab(page, name) {
  return page.getByRole('tab', {name}).click();
}

/** Presses the backdrop of the open sheet, in a corner that the sheet never covers. */
export function closeSheet(page) {
  return getButton(page.getByRole('dialog'), 'Close').click({
    position: {x: 8, y: 8},
  });
}

/** Keeps each snackbar open, so that a slow machine cannot miss it. Call it before opening the app. */
export function disableSnackbarTimeout(page) {
  return page.addInitScript(durationMs => {
    const {setTimeout} = globalThis;
    globalThis.setTimeout = (callback, delayMs, ...args) =>
      delayMs === durationMs ? 0 : setTimeout(callback, delayMs, ...args);
  }, SNACKBAR_DURATION_MS);
}

/** Opens the app on Today. A fresh install continues without an account. */
export async function openApp(page) {
  await page.goto('/');
  const skipButton = getButton(page, 'Use without account');
  const todayTab = page.getByRole('tab', {name: 'Today'});
  await skipButton.or(todayTab).waitFor();
  if (await skipButton.isVisible()) {
    await skipButton.click();
  }
  await todayTab.waitFor();
}

export async function openDemo(page, variant = '') {
  await page.goto(`/?demo=${variant}`);
  await page.getByRole('tab', {name: 'Today'}).waitFor({timeout: 90_000});
}

/** Runs a function of src/queries/ in the page, to set up records. */
export function runQuery(page, name, ...args) {
  return page.evaluate(call => globalThis.runQuery(...call), [name, ...args]);
}

/** @returns {Promise<string>} The product id. */
export function seedProduct(page, fields) {
  return runQuery(page, 'createProduct', {
    name: 'Honey jar',
    priceMinor: 800,
    unitCostMinor: 300,
    stock: 10,
    ...fields,
  });
}

/** Completes the date or time picker that the previous action opened. */
export async function pickDateTime(page, text) {
  await page.getByLabel(/^Picked (date|time)$/).fill(text);
  await getButton(page, 'Set').click();
}

function installStatementFault({source, flags}) {
  globalThis.failingSqlPattern = new RegExp(source, flags);
  const {postMessage} = Worker.prototype;
  Worker.prototype.postMessage = function (request) {
    const isFailing = globalThis.failingSqlPattern?.test(request.sql);
    postMessage.call(
      this,
      isFailing ? {...request, sql: 'INVALID SQL'} : request,
    );
  };
}

/** Makes SQLite reject the statements that match `pattern`, in this page and after a reload. */
export async function failStatements(page, pattern) {
  // addInitScript passes its argument as JSON, which has no regular expressions.
  const {source, flags} = pattern;
  await page.addInitScript(installStatementFault, {source, flags});
  await page.evaluate(installStatementFault, {source, flags});
}

export function stopFailingStatements(page) {
  return page.evaluate(() => {
    globalThis.failingSqlPattern = null;
  });
}

/** Holds back a SQL statement that matches `pattern`, until the returned function is called. */
export async function holdStatement(page, pattern) {
  await page.evaluate(sqlPattern => {
    const {postMessage} = Worker.prototype;
    const releasePromise = new Promise(resolve => {
      globalThis.releaseStatement = resolve;
    });
    Worker.prototype.postMessage = async function (request) {
      if (sqlPattern.test(request.sql)) {
        await releasePromise;
      }
      postMessage.call(this, request);
    };
  }, pattern);
  return () => page.evaluate(() => globalThis.releaseStatement());
}
