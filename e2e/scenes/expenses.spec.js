import {
  failStatements,
  getButton,
  getChoice,
  getField,
  getText,
  openApp,
} from '../support/app';
import {openExpenses} from '../support/events';
import {expect, test} from '../support/scene';

test('expenses', async ({demoPage: page, captureState}) => {
  await openExpenses(page);
  await captureState('expenses-list');

  await page
    .getByRole('button', {name: /^Booth fee/})
    .first()
    .click();
  await expect(getField(page, 'Amount')).toBeVisible();
  await captureState('expense-booth-fee');

  await getButton(page, 'Delete expense').click();
  await captureState('expense-delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Close').click();

  await getButton(page, 'New expense').click();
  await getField(page, 'Amount').fill('92');
  await getChoice(page, 'Materials').click();
  await captureState('expense-new');

  await page.getByRole('button', {name: /^Event \(optional\)/}).click();
  await captureState('expense-event-sheet');
  await page
    .getByRole('radio', {name: /^Riverside/})
    .first()
    .click();

  await getChoice(page, 'Booth fee').click();
  await expect(getButton(page, 'Open booth fee')).toBeVisible();
  await captureState('expense-existing-booth-fee');
});

test('first expense', async ({page, captureState}) => {
  await openApp(page);
  await openExpenses(page);
  await expect(getText(page, 'No expenses yet')).toBeVisible();
  await captureState('expenses-empty');

  await getButton(page, 'New expense').click();
  await getField(page, 'Amount').fill('0');
  await getButton(page, 'Save expense').click();
  await expect(getText(page, 'Enter more than zero')).toBeVisible();
  await captureState('expense-invalid');

  await getField(page, 'Amount').fill('12');
  await getButton(page, 'Save expense').click();
  await getChoice(page, 'Card fees').click();
  await expect(getText(page, 'Nothing in this category')).toBeVisible();
  await captureState('expenses-no-match');
});

test('expense failures', async ({page, captureState}) => {
  await openApp(page);
  await failStatements(page, /INTO expenses|GROUP BY month/);
  await openExpenses(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('expenses-error');

  await getButton(page, 'New expense').click();
  await getField(page, 'Amount').fill('12');
  await getButton(page, 'Save expense').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('expense-save-failed');
});
