import {
  disableSnackbarTimeout,
  failStatements,
  getButton,
  getField,
  getFigure,
  getText,
  openApp,
  openTab,
  pickDateTime,
  runQuery,
  seedProduct,
} from './support/app';
import {
  getSaveSaleButton,
  openLatestSale,
  sellForCash,
} from './support/selling';
import {expect, test} from './support/test';

test.beforeEach(async ({page}) => {
  await disableSnackbarTimeout(page);
  await openApp(page);
  await seedProduct(page);
  await sellForCash(page, 'Honey jar', 2);
});

async function openSaleEdit(page) {
  await openLatestSale(page);
  await getButton(page, 'Edit sale').click();
}

test('acceptance 5: deleting a sale restores stock and revenue', async ({
  page,
}) => {
  await openLatestSale(page);

  await getButton(page, 'Delete sale').click();
  await getButton(page, 'Delete').click();

  await expect(getFigure(page, 'Revenue $0.00')).toBeVisible();
  await expect(getButton(page, 'Honey jar, $8.00, 10 in stock')).toBeVisible();
});

test('acceptance 7: changing a cost leaves the profit of a past sale unchanged', async ({
  page,
}) => {
  await openTab(page, 'Products');
  await page.getByRole('button', {name: /^Honey jar/}).click();
  await getField(page, 'Unit cost').fill('7.00');
  await getButton(page, 'Save product').click();
  await expect(page.getByRole('button', {name: /cost \$7\.00/})).toBeVisible();

  await openTab(page, 'Today');
  await openLatestSale(page);

  await expect(getFigure(page, 'Profit on this sale $10.00')).toBeVisible();
});

test('adjusts stock when a quantity is edited', async ({page}) => {
  await openSaleEdit(page);

  await getButton(page, 'One more Honey jar').click();
  await getSaveSaleButton(page).click();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Honey jar, $8.00, 7 in stock')).toBeVisible();
});

test('moves a sale to another event', async ({page}) => {
  await runQuery(page, 'createEvent', {
    name: 'Spring Fair',
    date: '2026-04-18',
  });
  await openSaleEdit(page);

  await page.getByRole('button', {name: /^Event/}).click();
  await page.getByRole('radio', {name: /^Spring Fair/}).click();
  await getSaveSaleButton(page).click();

  await expect(getText(page, 'Sale updated')).toBeVisible();
  await expect(getText(page, 'Spring Fair')).toBeVisible();
});

test('moves a sale to another date and time', async ({page}) => {
  await openSaleEdit(page);

  await page.getByRole('button', {name: /^Date/}).click();
  await pickDateTime(page, '2025-06-12');
  await page.getByRole('button', {name: /^Time/}).click();
  await pickDateTime(page, '19:30');
  await getButton(page, 'Time, 7:30 PM').waitFor();
  await getSaveSaleButton(page).click();

  await expect(getText(page, 'Thu, Jun 12, 2025 · 7:30 PM')).toBeVisible();
});

test('asks before discarding an edit', async ({page}) => {
  await openSaleEdit(page);
  await getButton(page, 'One more Honey jar').click();

  await getButton(page, 'Close').click();
  await getButton(page, 'Keep editing').click();

  await expect(getFigure(page, 'Total $24.00')).toBeVisible();
});

test('keeps an unsaved edit when a reload fails', async ({page}) => {
  await openSaleEdit(page);
  await getButton(page, 'One more Honey jar').click();
  await failStatements(page, /FROM sale_lines/);

  await seedProduct(page, {name: 'Oat soap'});
  await getButton(page, 'Add a product').click();

  await expect(page.getByRole('radio', {name: /^Oat soap/})).toBeVisible();
  await expect(getFigure(page, 'Total $24.00')).toBeVisible();
});

test('lists sales by day', async ({page}) => {
  await getButton(page, 'Recent sales').click();

  await expect(getText(page, '1 sale · $16.00')).toBeVisible();
  await expect(getText(page, '2 × Honey jar')).toBeVisible();
});
