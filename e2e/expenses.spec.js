import {
  getButton,
  getChoice,
  getField,
  getFigure,
  getText,
  openApp,
  runQuery,
  seedProduct,
} from './support/app';
import {
  openEvent,
  openEventOption,
  openExpenses,
  seedActiveEvent,
  seedHoneySale,
} from './support/events';
import {expect, test} from './support/test';

test.beforeEach(({page}) => openApp(page));

test('opens the one booth fee when its category is chosen for the event', async ({
  page,
}) => {
  await seedActiveEvent(page, {boothFeeMinor: 3000});
  await openEvent(page, /Active/);
  await getButton(page, 'Add expense').click();

  await getChoice(page, 'Booth fee').click();
  await expect(getField(page, 'Amount')).toHaveValue('30.00');
  await expect(getButton(page, 'Event, Riverside')).toBeDisabled();
  await getField(page, 'Amount').fill('35');
  await getButton(page, 'Save expense').click();

  await openEventOption(page, 'Edit event');
  await expect(getField(page, 'Booth fee')).toHaveValue('35.00');
});

test('lists materials in unit costs without counting them', async ({page}) => {
  await seedActiveEvent(page, {boothFeeMinor: 3000});
  await openEvent(page, /Active/);

  await getButton(page, 'Add expense').click();
  await getField(page, 'Amount').fill('92');
  await getChoice(page, 'Materials').click();
  await page.getByRole('switch', {name: 'Already in my unit costs'}).click();
  await getButton(page, 'Save expense').click();

  await getChoice(page, 'Expenses 2').click();
  await expect(
    page.getByRole('button', {name: 'Already in unit costs'}),
  ).toContainText('$92.00');
  await expect(getFigure(page, 'Expenses $30.00')).toBeVisible();
});

test('filters the list down to card fees', async ({page}) => {
  await runQuery(page, 'setCardFee', {
    cardFeeBasisPoints: 260,
    cardFeeFixedMinor: 10,
  });
  await seedActiveEvent(page, {boothFeeMinor: 3000});
  await seedHoneySale(page, await seedProduct(page), {method: 'card'});
  await openExpenses(page);
  await expect(getText(page, 'June 2024')).toBeVisible();

  await getChoice(page, 'Card fees').click();

  // The row and the total of its month.
  await expect(getText(page, '$0.31')).toHaveCount(2);
  await expect(getText(page, 'June 2024')).toBeHidden();
});

test('leads from an empty list of card fees to the setting', async ({page}) => {
  await seedActiveEvent(page, {boothFeeMinor: 3000});
  await openExpenses(page);
  await getChoice(page, 'Card fees').click();

  await getButton(page, 'Set card fee').click();

  await expect(getField(page, 'Percentage')).toBeVisible();
});

test('adds an expense in the category that the list shows', async ({page}) => {
  await seedActiveEvent(page, {boothFeeMinor: 3000});
  await openExpenses(page);
  await getChoice(page, 'Travel').click();

  await getButton(page, 'New expense').click();
  await getField(page, 'Amount').fill('12');
  await getButton(page, 'Save expense').click();

  await expect(page.getByRole('button', {name: /^Travel/})).toContainText(
    '$12.00',
  );
});

test('opens an expense once when its row is tapped twice', async ({page}) => {
  await seedActiveEvent(page, {boothFeeMinor: 3000});
  await openExpenses(page);

  // Both clicks arrive before the form covers the row, as during a phone's transition.
  await page.getByRole('button', {name: /^Booth fee/}).evaluate(row => {
    row.click();
    row.click();
  });
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'New expense')).toBeVisible();
});

test('deletes an edited expense without asking to discard', async ({page}) => {
  await runQuery(page, 'saveExpense', {
    amountMinor: 1200,
    category: 'travel',
    date: '2024-06-08',
  });
  await openExpenses(page);
  await page.getByRole('button', {name: /^Travel/}).click();
  await getField(page, 'Amount').fill('13');

  await getButton(page, 'Delete expense').click();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'No expenses yet')).toBeVisible();
});
