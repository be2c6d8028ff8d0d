import {
  answerDialog,
  callApi,
  createEmail,
  expireSession,
  getDialog,
  openSignedIn,
  seedSale,
  submitSignIn,
  waitForBackup,
  waitForSyncStatus,
} from './support/account';
import {
  closeSheet,
  disableSnackbarTimeout,
  getButton,
  getFigure,
  getText,
  openApp,
  openTab,
  seedProduct,
} from './support/app';
import {getProductButton, openSetting} from './support/products';
import {addToCart, getCart} from './support/selling';
import {expect, test} from './support/test';

/** @returns {Promise<string>} The address of an account with one synced sale of $8.00. */
async function openWithSale(page) {
  const email = createEmail();
  await openSignedIn(page, email);
  await seedSale(page, await seedProduct(page));
  await waitForBackup(page);
  return email;
}

async function startAction(page, name) {
  await openTab(page, 'Settings');
  await getButton(page, name).click();
}

async function deleteAccount(page, choice) {
  await startAction(page, 'Delete account and cloud data');
  await answerDialog(page, 'Continue');
  await answerDialog(page, choice);
}

async function expectNoRecords(page) {
  await expect(getText(page, 'Add your first product')).toBeVisible();
  await expect(getFigure(page, 'Revenue $0.00')).toBeVisible();
  await expect(getCart(page)).toBeHidden();
}

function getSignInHeading(page) {
  return page.getByRole('heading', {name: 'Sign in again', exact: true});
}

test('leaves nothing of one account for the next after a sign-out', async ({
  page,
}) => {
  await openWithSale(page);
  await addToCart(page, 'Honey jar');

  await startAction(page, 'Sign out');
  await answerDialog(page, 'Sign out');
  await submitSignIn(page, createEmail());

  await waitForSyncStatus(page, 'Synced');
  await expectNoRecords(page);
});

test('keeps unsynced changes when the vendor declines to lose them', async ({
  page,
  context,
}) => {
  await openSignedIn(page, createEmail());
  await context.setOffline(true);
  await seedProduct(page);
  await startAction(page, 'Sign out');
  await answerDialog(page, 'Sign out');
  await getDialog(page, '2 changes aren’t backed up').waitFor();

  await answerDialog(page, 'Keep my changes');

  await openTab(page, 'Today');
  await expect(getProductButton(page, 'Honey jar')).toBeVisible();
});

test('erases unsynced changes with "Sign out anyway"', async ({
  page,
  context,
}) => {
  await openSignedIn(page, createEmail());
  await context.setOffline(true);
  await seedProduct(page);
  await startAction(page, 'Sign out');
  await answerDialog(page, 'Sign out');

  await answerDialog(page, 'Sign out anyway');

  await getButton(page, 'Use without account').click();
  await expectNoRecords(page);
});

test('deletes the cloud records and the phone’s with "Delete everything"', async ({
  page,
}) => {
  const email = await openWithSale(page);

  await deleteAccount(page, 'Delete everything');

  await submitSignIn(page, email);
  await waitForSyncStatus(page, 'Synced');
  await expectNoRecords(page);
});

test('keeps the phone’s records with "Delete account only"', async ({page}) => {
  await openWithSale(page);

  await deleteAccount(page, 'Delete account only');

  await expect(getText(page, 'No account')).toBeVisible();
  await openTab(page, 'Today');
  await expect(getFigure(page, 'Revenue $8.00')).toBeVisible();
});

test('does not let a double tap answer both deletion questions', async ({
  page,
}) => {
  await page.clock.install();
  await openSignedIn(page, createEmail());
  await startAction(page, 'Delete account and cloud data');
  await getDialog(page, 'Delete your account?').waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);

  await answerDialog(page, 'Continue');

  await expect(getButton(page, 'Delete everything')).toBeDisabled();
});

test('erases a phone that has no account', async ({page}) => {
  await openApp(page);
  await seedSale(page, await seedProduct(page));
  await addToCart(page, 'Honey jar');

  await startAction(page, 'Erase data on this phone');
  await answerDialog(page, 'Erase everything');

  await getButton(page, 'Use without account').click();
  await expectNoRecords(page);
});

test.describe('after a 401', () => {
  test('opens Sign-in only once the cart is empty', async ({page}) => {
    await page.clock.install();
    await openWithSale(page);
    await addToCart(page, 'Honey jar');

    await expireSession(page);

    await waitForSyncStatus(page, 'Not synced — sign in again');
    await page.clock.fastForward(60_000);
    await getButton(page, 'Cash').click();
    await expect(getSignInHeading(page)).toBeVisible();
  });

  test('opens Sign-in only once a form is closed', async ({page}) => {
    await page.clock.install();
    await openSignedIn(page, createEmail());
    await getButton(page, 'New product').click();

    await expireSession(page);

    await page.clock.fastForward(60_000);
    await expect(getSignInHeading(page)).toBeHidden();
    await page.getByRole('button', {name: /^(Back|Close)$/}).click();
    await expect(getSignInHeading(page)).toBeVisible();
  });

  test('opens Sign-in only once a sheet is closed', async ({page}) => {
    await page.clock.install();
    await openWithSale(page);
    await getButton(page, 'Amount').click();

    await expireSession(page);

    await page.clock.fastForward(60_000);
    await expect(getSignInHeading(page)).toBeHidden();
    await closeSheet(page);
    await expect(getSignInHeading(page)).toBeVisible();
  });

  test('signs out only after a warning about the backup', async ({page}) => {
    await openWithSale(page);
    await expireSession(page);
    await getButton(page, 'Not now').click();
    await startAction(page, 'Sign out');

    await answerDialog(page, 'Erase and sign out');

    await expect(getButton(page, 'Use without account')).toBeVisible();
  });

  test('offers Sign-in in place of an account deletion', async ({page}) => {
    await openSignedIn(page, createEmail());
    await expireSession(page);
    await getButton(page, 'Not now').click();
    await startAction(page, 'Delete account and cloud data');

    await answerDialog(page, 'Sign in');

    await expect(getSignInHeading(page)).toBeVisible();
  });

  test('offers Sign-in in place of a currency change', async ({page}) => {
    await disableSnackbarTimeout(page);
    await openSignedIn(page, createEmail());
    await openSetting(page, 'Currency');
    await expireSession(page);
    await page.getByRole('radio', {name: 'EUR'}).click();
    await answerDialog(page, 'Change currency');

    await getButton(page.getByRole('status'), 'Sign in').click();

    await expect(getSignInHeading(page)).toBeVisible();
  });

  test('goes on selling when Sign-in is dismissed', async ({page}) => {
    await openWithSale(page);
    await expireSession(page);

    await getButton(page, 'Not now').click();
    await addToCart(page, 'Honey jar');
    await getButton(page, 'Cash').click();

    await expect(getFigure(page, 'Revenue $16.00')).toBeVisible();
  });

  test('erases the phone before another address signs in', async ({page}) => {
    await openWithSale(page);
    await expireSession(page);
    await submitSignIn(page, createEmail());

    await answerDialog(page, 'Erase and sign in');

    await waitForSyncStatus(page, 'Synced');
    await expectNoRecords(page);
  });

  test('uploads the records to a recreated account when asked to', async ({
    page,
    secondPage,
  }) => {
    const email = await openWithSale(page);
    await callApi(page, 'DELETE', '/account');
    await page.reload();
    await submitSignIn(page, email);

    await answerDialog(page, 'Add my records');

    await openSignedIn(secondPage, email);
    await expect(getFigure(secondPage, 'Revenue $8.00')).toBeVisible();
  });
});
