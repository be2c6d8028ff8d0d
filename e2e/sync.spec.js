import {
  createEmail,
  openSignedIn,
  openSignIn,
  seedSale,
  submitSignIn,
  waitForBackup,
  waitForSyncStatus,
} from './support/account';
import {
  getButton,
  getFigure,
  getText,
  openApp,
  seedProduct,
} from './support/app';
import {API_URL} from './support/ports';
import {getProductButton} from './support/products';
import {sellForCash} from './support/selling';
import {expect, test} from './support/test';

const IDLE_DURATION_MS = 60 * 60_000;

async function openTwoPhones(page, secondPage) {
  const email = createEmail();
  await openSignedIn(page, email);
  await seedProduct(page);
  await openSignedIn(secondPage, email);
  await getProductButton(secondPage, 'Honey jar').waitFor();
}

/** Returns a function that waits until the live socket has signaled the phone's cursor. */
function trackSignals(page) {
  let syncedAt = null;
  page.on('websocket', socket =>
    socket.on('framereceived', ({payload}) => {
      ({syncedAt} = JSON.parse(payload));
    }),
  );
  const readCursor = () =>
    page.evaluate(() => globalThis.readQuery('getSyncCursor'));
  return () =>
    expect.poll(async () => (await readCursor()) === syncedAt).toBe(true);
}

test('acceptance 9: an offline sale syncs after reconnecting and reaches a second phone', async ({
  page,
  secondPage,
  context,
}) => {
  const email = createEmail();
  await openSignedIn(page, email);
  await seedProduct(page);
  await waitForBackup(page);
  await context.setOffline(true);
  await sellForCash(page, 'Honey jar');
  await expect(getFigure(page, 'Revenue $8.00')).toBeVisible();
  await getButton(page, 'Backup: Not synced — will retry').click();
  await expect(getText(page, '1 change safe on this phone')).toBeVisible();

  await context.setOffline(false);

  await expect(getText(page, 'Synced')).toBeVisible();
  await openSignedIn(secondPage, email);
  await expect(getFigure(secondPage, 'Revenue $8.00')).toBeVisible();
});

test('shows a sale on the other phone without anyone touching it', async ({
  page,
  secondPage,
}) => {
  await openTwoPhones(page, secondPage);

  await sellForCash(page, 'Honey jar');

  await expect(getFigure(secondPage, 'Revenue $8.00')).toBeVisible();
});

test('sends no requests from idle phones', async ({page, secondPage}) => {
  const phones = [page, secondPage];
  await Promise.all(phones.map(phone => phone.clock.install()));
  const signalWaits = phones.map(trackSignals);
  await openTwoPhones(page, secondPage);
  await Promise.all(signalWaits.map(waitForSignal => waitForSignal()));
  await Promise.all(phones.map(phone => waitForSyncStatus(phone, 'Synced')));
  const requestUrls = [];
  for (const phone of phones) {
    phone.on('request', request => requestUrls.push(request.url()));
    phone.on('websocket', socket => requestUrls.push(socket.url()));
  }

  await Promise.all(
    phones.map(phone => phone.clock.fastForward(IDLE_DURATION_MS)),
  );

  // A sync that a timer started would show as "Syncing…" until its request had been sent.
  await Promise.all(phones.map(phone => waitForSyncStatus(phone, 'Synced')));
  const apiHost = new URL(API_URL).host;
  expect(requestUrls.filter(url => url.includes(apiHost))).toEqual([]);
});

test('uploads the records made without an account at sign-in', async ({
  page,
  secondPage,
}) => {
  const email = createEmail();
  await openApp(page);
  await seedSale(page, await seedProduct(page));
  await openSignIn(page);

  await submitSignIn(page, email);

  await openSignedIn(secondPage, email);
  await expect(getFigure(secondPage, 'Revenue $8.00')).toBeVisible();
});
