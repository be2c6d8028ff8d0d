import {
  answerDialog,
  callApi,
  createEmail,
  failRequests,
  getCodeField,
  getDialog,
  lockCodeEntry,
  openSignedIn,
  openSignIn,
  readWrongCode,
  requestCode,
  seedFrancAccount,
  seedSale,
  submitSignIn,
  waitForDialogButton,
} from '../support/account';
import {
  disableSnackbarTimeout,
  getButton,
  getField,
  openApp,
  seedProduct,
} from '../support/app';
import {API_URL} from '../support/ports';
import {test} from '../support/scene';

test('sign-in', async ({page, captureState}) => {
  const email = createEmail();
  await page.goto('/');
  await getButton(page, 'Use without account').waitFor();
  await captureState('account-welcome');

  await getField(page, 'E-mail address').fill('stall@');
  await getButton(page, 'Send me a code').click();
  await page.getByText('Enter an address like').waitFor();
  await captureState('account-invalid-email');

  await page.route(`${API_URL}/auth/code`, route => route.abort(), {times: 1});
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send me a code').click();
  await page.getByText('Couldn’t reach Awning').waitFor();
  await captureState('account-unreachable');

  await requestCode(page, email);
  await getCodeField(page).fill('48');
  await captureState('account-code');

  await failRequests(page, '/auth/code', {
    status: 429,
    code: 'rate_limited',
    retryAfter: 300,
  });
  await getButton(page, 'Send a new code').click();
  await page.getByText('Too many requests').waitFor();
  await captureState('account-code-rate-limited');

  await getCodeField(page).fill(await readWrongCode(email));
  await page.getByText('Code invalid or expired').waitFor();
  await captureState('account-code-wrong');

  await lockCodeEntry(page, email, 4);
  await captureState('account-code-locked');

  await page.reload();
  await page.getByText('Too many wrong codes').waitFor();
  await captureState('account-welcome-locked');
});

test('a resent code', async ({page, captureState}) => {
  await disableSnackbarTimeout(page);
  await page.goto('/');
  await requestCode(page, createEmail());
  await getButton(page, 'Send a new code').click();
  await page.getByText('New code sent').waitFor();
  await captureState('account-code-resent');
});

test('sign-in conflicts', async ({page, captureState}) => {
  const email = createEmail();
  await openSignedIn(page, email);
  await callApi(page, 'DELETE', '/account');
  await seedProduct(page);
  await page
    .getByRole('heading', {name: 'Sign in again', exact: true})
    .waitFor();
  await captureState('account-expired');

  await submitSignIn(page, createEmail());
  await getDialog(page, 'This phone has another account’s records').waitFor();
  await waitForDialogButton(page, 'Erase and sign in');
  await captureState('account-other-owner');
  await answerDialog(page, 'Cancel');

  await submitSignIn(page, email);
  await getDialog(page, 'Your old account was deleted').waitFor();
  await captureState('account-recreated');

  await answerDialog(page, 'Erase them instead');
  await waitForDialogButton(page, 'Erase and sign in');
  await captureState('account-recreated-erase');
});

test('sign-in in another currency', async ({
  page,
  secondPage,
  captureState,
}) => {
  const email = createEmail();
  await seedFrancAccount(secondPage, email);
  await openApp(page);
  await seedSale(page, await seedProduct(page));
  await openSignIn(page);
  await getField(page, 'E-mail address').waitFor();
  await captureState('account-sign-in-later');

  await submitSignIn(page, email);
  await getDialog(page, 'The currencies don’t match').waitFor();
  await captureState('account-currency-mismatch');
  await answerDialog(page, 'OK');

  await getButton(page, 'Close').click();
  await getButton(page, 'Erase data on this phone').click();
  await answerDialog(page, 'Erase everything');
  await submitSignIn(page, email);
  await getDialog(page, 'Your currency is now CHF').waitFor();
  await captureState('account-currency-adopted');
});
