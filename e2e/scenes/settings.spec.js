import {
  answerDialog,
  createEmail,
  expireSession,
  failRequests,
  getDialog,
  openSignedIn,
  openSignIn,
  seedFrancAccount,
  seedSale,
  submitSignIn,
  waitForDialogButton,
  waitForSyncStatus,
} from '../support/account';
import {
  disableSnackbarTimeout,
  getButton,
  getText,
  openApp,
  openTab,
  seedProduct,
} from '../support/app';
import {API_URL} from '../support/ports';
import {fillFields, openSetting} from '../support/products';
import {test} from '../support/scene';

/** Leaves pushes unanswered until the returned function is called. */
async function holdPushes(page) {
  let releasePushes;
  const releasePromise = new Promise(resolve => {
    releasePushes = resolve;
  });
  await page.route(`${API_URL}/sync/push`, async route => {
    await releasePromise;
    await route.continue();
  });
  return releasePushes;
}

test('settings, from no account to the first backup', async ({
  demoPage: page,
  captureState,
}) => {
  await openTab(page, 'Settings');
  await getButton(page, 'Sign in').waitFor();
  await captureState('settings-no-account');

  await getButton(page, 'Erase data on this phone').click();
  await captureState('settings-erase');
  await answerDialog(page, 'Cancel');

  const releasePushes = await holdPushes(page);
  await openSignIn(page);
  await submitSignIn(page, createEmail());
  await page.getByText(/^Sent \d/).waitFor();
  await captureState('settings-uploading');

  releasePushes();
  await waitForSyncStatus(page, 'Synced', {timeout: 90_000});
  await captureState('settings-synced');
});

test('sync problems', async ({page, secondPage, context, captureState}) => {
  const email = createEmail();
  await openSignedIn(page, email);
  await openTab(page, 'Settings');

  await seedProduct(page, {name: 'Honey '.repeat(11)});
  await waitForSyncStatus(page, 'Some records aren’t synced');
  await captureState('settings-rejected');

  await failRequests(page, '/sync/push', {
    status: 426,
    code: 'unsupported_schema_version',
  });
  await getButton(page, 'Sync now').click();
  await waitForSyncStatus(page, 'Not synced — update Awning');
  await captureState('settings-update-required');
  await page.unrouteAll();

  await context.setOffline(true);
  await seedSale(page, await seedProduct(page));
  await waitForSyncStatus(page, 'Not synced — will retry');
  await captureState('settings-failed');

  await seedFrancAccount(secondPage, email);
  await context.setOffline(false);
  await waitForSyncStatus(page, 'Not synced — different currency');
  await captureState('settings-currency-mismatch');

  await expireSession(page);
  await getButton(page, 'Not now').click();
  await waitForSyncStatus(page, 'Not synced — sign in again');
  await captureState('settings-expired');

  await getButton(page, 'Delete account and cloud data').click();
  await captureState('settings-delete-expired');
  await answerDialog(page, 'Cancel');

  await getButton(page, 'Sign out').click();
  await waitForDialogButton(page, 'Erase and sign out');
  await captureState('settings-sign-out-expired');
});

test('sign-out and account deletion', async ({page, context, captureState}) => {
  await openSignedIn(page, createEmail());
  await openTab(page, 'Settings');
  await context.setOffline(true);
  await seedProduct(page);

  await getButton(page, 'Sign out').click();
  await captureState('settings-sign-out');
  await answerDialog(page, 'Sign out');
  await getDialog(page, '2 changes aren’t backed up').waitFor();
  await waitForDialogButton(page, 'Sign out anyway');
  await captureState('settings-sign-out-unsynced');
  await answerDialog(page, 'Keep my changes');

  await getButton(page, 'Delete account and cloud data').click();
  await captureState('settings-delete');
  await answerDialog(page, 'Continue');
  await waitForDialogButton(page, 'Delete everything');
  await captureState('settings-delete-choice');
  await answerDialog(page, 'Delete account only');
  await getDialog(page, 'Couldn’t delete your account').waitFor();
  await captureState('settings-delete-failed');
  await answerDialog(page, 'OK');

  await holdPushes(page);
  await context.setOffline(false);
  await getButton(page, 'Sign out').click();
  await answerDialog(page, 'Sign out');
  await getDialog(page, 'Signing out…').waitFor();
  await captureState('settings-signing-out');
});

test('a deleted account', async ({page, captureState}) => {
  await disableSnackbarTimeout(page);
  await openSignedIn(page, createEmail());
  await openSetting(page, 'Delete account');
  await answerDialog(page, 'Continue');
  await answerDialog(page, 'Delete account only');
  await getText(page, /^Account deleted/).waitFor();
  await captureState('settings-account-deleted');
});

test('currency problems', async ({page, captureState}) => {
  await disableSnackbarTimeout(page);
  await openSignedIn(page, createEmail());
  await openSetting(page, 'Currency');
  await page.getByRole('searchbox').fill('doubloon');
  await captureState('settings-currency-no-match');

  await expireSession(page);
  await page.getByRole('searchbox').fill('swiss');
  await page.getByRole('radio', {name: 'CHF'}).click();
  await answerDialog(page, 'Change currency');
  await getText(page, 'Sign in again to change the currency.').waitFor();
  await captureState('settings-currency-expired');
});

test('an invalid card fee', async ({page, captureState}) => {
  await openApp(page);
  await openSetting(page, 'Card fee');
  await fillFields(page, {Percentage: '101', 'Fixed amount': 'abc'});
  await getButton(page, 'Save card fee').click();
  await getText(page, /^Enter 0 to 100/).waitFor();
  await captureState('settings-card-fee-invalid');
});
