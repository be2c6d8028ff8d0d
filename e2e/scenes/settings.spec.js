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
  waitForSyncStatus,
} from '../support/account';
import {getButton, openTab, seedProduct} from '../support/app';
import {API_URL} from '../support/ports';
import {test} from '../support/scene';

/** Leaves pushes unanswered until the returned function is called. */
async function holdPushes(page) {
  let releasePushes;
  const release = new Promise(resolve => {
    releasePushes = resolve;
  });
  await page.route(`${API_URL}/sync/push`, async route => {
    await release;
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

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Erase and sign out').click({trial: true});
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
  await captureState('settings-sign-out-unsynced');
  await answerDialog(page, 'Keep my changes');

  await getButton(page, 'Delete account and cloud data').click();
  await captureState('settings-delete');
  await answerDialog(page, 'Continue');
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
