import {randomBytes} from 'node:crypto';
import {
  getButton,
  getField,
  getText,
  openTab,
  runQuery,
  seedProduct,
} from './app';
import {API_URL, MAILBOX_URL, PREVIEW_URL} from './ports';
import {expect} from './test';

/** All tests share one server, so each needs an address of its own. */
export function createEmail() {
  return `stall-${randomBytes(4).toString('hex')}@example.com`;
}

/** The code in the last message that the server sent to `email` over SMTP. */
export async function readCode(email) {
  const response = await fetch(
    `${MAILBOX_URL}/?to=${encodeURIComponent(email)}`,
  );
  return (await response.json()).code;
}

export async function readWrongCode(email) {
  return (await readCode(email)) === '000000' ? '111111' : '000000';
}

export function getCodeField(page) {
  return getField(page, '6-digit code');
}

/** From the Sign-in screen to the code screen. */
export async function requestCode(page, email) {
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send me a code').click();
  await getCodeField(page).waitFor();
}

/** From the Sign-in screen, up to and including the correct code. */
export async function submitSignIn(page, email) {
  await requestCode(page, email);
  await getCodeField(page).fill(await readCode(email));
}

/** Enters wrong codes until the entry locks. `attemptCount` is the number of tries that are left. */
export async function lockCodeEntry(page, email, attemptCount = 5) {
  const wrongCode = await readWrongCode(email);
  for (let attempt = 1; attempt <= attemptCount; attempt += 1) {
    await getCodeField(page).clear();
    await getCodeField(page).fill(wrongCode);
    const message =
      attempt < attemptCount ? /^Code invalid/ : /^Too many wrong/;
    await getText(page, message).waitFor();
  }
}

/** Waits for the status icon on Today, or the status line in Settings. */
export function waitForSyncStatus(page, status, options) {
  return getButton(page, `Backup: ${status}`)
    .or(page.getByRole('heading', {name: status, exact: true}))
    .waitFor(options);
}

/** Waits until the server has accepted every record, on any screen. */
export function waitForBackup(page) {
  return expect
    .poll(() => page.evaluate(() => globalThis.readQuery('countDirtyRecords')))
    .toBe(0);
}

/** Opens a fresh install, signs in, and waits on Today for the first sync. */
export async function openSignedIn(page, email) {
  await page.goto('/');
  await submitSignIn(page, email);
  await waitForSyncStatus(page, 'Synced');
}

/** Opens Sign-in on a phone that is past its first screen. */
export async function openSignIn(page) {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign in').click();
}

/** @returns {Promise<string|null>} The token in the preview's stand-in for the keychain. */
export function readToken(page) {
  return page.evaluate(() => {
    const tokenKey = Object.keys(localStorage).find(key =>
      key.endsWith(':session:token'),
    );
    return tokenKey ? JSON.parse(localStorage.getItem(tokenKey)) : null;
  });
}

/** Calls the API with the phone's token, without the phone's knowledge. */
export async function callApi(page, method, path) {
  return fetch(API_URL + path, {
    method,
    headers: {Authorization: `Bearer ${await readToken(page)}`},
  });
}

/** Revokes the phone's token, and makes it sync so that it receives the 401. */
export async function expireSession(page) {
  await callApi(page, 'DELETE', '/auth/session');
  await runQuery(page, 'getUserSettings');
  await expect.poll(() => readToken(page)).toBeNull();
}

/** Answers requests to an API path with an error of the HTTP contract, until `unrouteAll`. */
export function failRequests(page, path, {status, code, retryAfter}) {
  return page.route(`${API_URL}${path}*`, route =>
    route.fulfill({
      status,
      json: {code, message: code},
      headers: {
        'Access-Control-Allow-Origin': PREVIEW_URL,
        'Access-Control-Expose-Headers': 'Retry-After',
        ...(retryAfter && {'Retry-After': String(retryAfter)}),
      },
    }),
  );
}

export function getDialog(page, title) {
  return page.getByRole('alertdialog', {name: title});
}

export function answerDialog(page, label) {
  return getButton(page.getByRole('alertdialog'), label).click();
}

/** The buttons of a follow-up dialog are disabled at first, to ignore a double tap. */
export function waitForDialogButton(page, label) {
  return expect(getButton(page.getByRole('alertdialog'), label)).toBeEnabled();
}

export function seedSale(page, productId) {
  return runQuery(page, 'createSale', {
    method: 'cash',
    lines: [{productId, qty: 1, unitPriceMinor: 800, unitCostMinor: 300}],
  });
}

/** Gives the account a sale in Swiss francs, which no test's locale uses. */
export async function seedFrancAccount(page, email) {
  await openSignedIn(page, email);
  await runQuery(page, 'changeAccountCurrency', 'CHF');
  await seedSale(page, await seedProduct(page));
  await waitForBackup(page);
}
