import {
  failStatements,
  getButton,
  getChoice,
  getField,
  getText,
  holdStatement,
  openApp,
  runQuery,
} from '../support/app';
import {openExpenses} from '../support/events';
import {seedExpenseOnDate} from '../support/reports';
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
  await getButton(page, 'Save expense').waitFor({state: 'hidden'});
  await getChoice(page, 'Materials').click();
  await expect(getText(page, 'Nothing in this category')).toBeVisible();
  await captureState('expenses-no-match');

  await getChoice(page, 'Card fees').click();
  await expect(getText(page, 'No card fees yet')).toBeVisible();
  await captureState('expenses-no-card-fees');
});

test('changing an expense', async ({page, captureState}) => {
  await openApp(page);
  await seedExpenseOnDate(page, {
    date: '2024-06-08',
    amountMinor: 9200,
    category: 'materials',
    includedInUnitCost: true,
    note: 'Glass jars and lids',
  });
  await openExpenses(page);
  await expect(getText(page, 'Glass jars and lids')).toBeVisible();
  await captureState('expenses-in-unit-costs');

  await page.getByRole('button', {name: /^Glass jars/}).click();
  await expect(getField(page, 'Amount')).toBeVisible();
  await captureState('expense-edit');

  await getField(page, 'Amount').fill('95');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').waitFor();
  await captureState('expense-discard');
});

test('deleted expense', async ({page, captureState}) => {
  await openApp(page);
  const id = await seedExpenseOnDate(page, {
    date: '2024-06-08',
    amountMinor: 1200,
  });
  await openExpenses(page);
  const row = page.getByRole('button', {name: /^Travel/});
  await row.waitFor();

  // The row is tapped while a delete, as from a sync, is in progress.
  const releaseStatement = await holdStatement(page, /BEGIN/);
  const deletion = runQuery(page, 'deleteExpense', id);
  await row.click();
  await releaseStatement();
  await deletion;
  await expect(getText(page, 'This expense was deleted')).toBeVisible();
  await captureState('expense-deleted');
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
