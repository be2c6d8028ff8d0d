import {
  createEmail,
  failRequests,
  getCodeField,
  lockCodeEntry,
  readCode,
  readToken,
  readWrongCode,
  requestCode,
} from './support/account';
import {getButton, getField, getText, openApp, openTab} from './support/app';
import {API_URL} from './support/ports';
import {expect, test} from './support/test';

const LOCK_MESSAGE = /^Too many wrong codes\. Try again in \d+:\d\d\.$/;

test('acceptance 10: a wrong code is refused and creates no session', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await requestCode(page, email);

  await getCodeField(page).fill(await readWrongCode(email));

  await expect(getText(page, 'Code invalid or expired')).toBeVisible();
  expect(await readToken(page)).toBeNull();
  await page.reload();
  await expect(getButton(page, 'Use without account')).toBeVisible();
});

test('does not ask to sign in again after "Use without account"', async ({
  page,
}) => {
  await openApp(page);

  await page.reload();

  await openTab(page, 'Settings');
  await expect(getText(page, 'No account')).toBeVisible();
});

test('signs in with a resent code, pasted inside a sentence', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await requestCode(page, email);
  await getButton(page, 'Send a new code').click();
  await page.getByText('New code sent').waitFor();

  await getCodeField(page).fill(`Your code is ${await readCode(email)}.`);

  await openTab(page, 'Settings');
  await expect(getText(page, email)).toBeVisible();
});

test('keeps the code for a retry when the server is unreachable', async ({
  page,
}) => {
  const email = createEmail();
  await page.goto('/');
  await requestCode(page, email);
  await page.route(`${API_URL}/auth/verify`, route => route.abort());
  await getCodeField(page).fill(await readCode(email));
  await page.getByText('Couldn’t reach Awning').waitFor();
  await page.unrouteAll();

  await getButton(page, 'Sign in').click();

  await expect(page.getByRole('tab', {name: 'Today'})).toBeVisible();
});

test.describe('while the server does not answer', () => {
  test.beforeEach(async ({page}) => {
    await page.route(`${API_URL}/auth/code`, () => {});
    await page.goto('/');
    await getField(page, 'E-mail address').fill('stall@example.com');
    await getButton(page, 'Send me a code').click();
  });

  test('times out and keeps the address', async ({page}) => {
    await expect(page.getByText('Couldn’t reach Awning')).toBeVisible({
      timeout: 60_000,
    });
    await expect(getField(page, 'E-mail address')).toHaveValue(
      'stall@example.com',
    );
  });

  test('opens Today with "Use without account"', async ({page}) => {
    await getButton(page, 'Use without account').click();

    await expect(page.getByRole('tab', {name: 'Today'})).toBeVisible();
  });
});

test('says how long to wait after too many requests', async ({page}) => {
  await page.goto('/');
  await failRequests(page, '/auth/code', {
    status: 429,
    code: 'rate_limited',
    retryAfter: 130,
  });
  await getField(page, 'E-mail address').fill(createEmail());

  await getButton(page, 'Send me a code').click();

  await expect(
    getText(page, 'Too many requests. Try again in 3 minutes.'),
  ).toBeVisible();
});

test.describe('after five wrong codes', () => {
  test.beforeEach(async ({page}) => {
    const email = createEmail();
    await page.goto('/');
    await requestCode(page, email);
    await lockCodeEntry(page, email);
  });

  test('keeps the lock and its countdown across a restart', async ({page}) => {
    await page.reload();

    await expect(getText(page, LOCK_MESSAGE)).toBeVisible();
    await expect(getButton(page, 'Send me a code')).toBeDisabled();
  });

  test('unlocks the code entry after 10 minutes', async ({page}) => {
    await expect(getCodeField(page)).not.toBeEditable();

    await page.clock.setSystemTime(Date.now() + 600_000);

    await expect(getCodeField(page)).toBeEditable();
  });
});

test('the wide preview shows the sign-in code beside the phone', async ({
  page,
}) => {
  await page.setViewportSize({width: 1280, height: 900});
  await page.goto('/');

  await requestCode(page.frameLocator('iframe'), createEmail());

  // Parallel tests share the mailbox, so the latest message may be another test's.
  await expect(
    page.getByRole('region', {name: 'Latest e-mail'}).getByText(/^\d{6}$/),
  ).toBeVisible();
});
