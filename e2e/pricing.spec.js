import {
  getButton,
  getField,
  getFigure,
  getText,
  openApp,
  openTab,
  runQuery,
  seedProduct,
} from './support/app';
import {
  chooseCurrency,
  fillFields,
  getProductButton,
  openNewProduct,
  openSetting,
  saveProduct,
} from './support/products';
import {expect, test} from './support/test';

test.beforeEach(({page}) => openApp(page));

test('takes only whole yen after the first product form changes the currency', async ({
  page,
}) => {
  await openNewProduct(page);
  await fillFields(page, {Name: 'Honey jar', Price: '500.5'});
  await getButton(page, 'Change currency').click();
  await chooseCurrency(page, 'JPY');

  await getButton(page, 'Save product').click();
  await expect(page.getByRole('alert')).toHaveText(
    'Use a whole amount, with no decimal places',
  );
  await getField(page, 'Price').fill('500');
  await saveProduct(page);

  await expect(getProductButton(page, 'Honey jar')).toContainText('¥500');
});

test('keeps the displayed prices and empties the cart on a currency change', async ({
  page,
}) => {
  await seedProduct(page);
  await getProductButton(page, 'Honey jar').click();
  await expect(getButton(page, 'Cash')).toBeVisible();

  await openSetting(page, 'Currency');
  await chooseCurrency(page, 'JPY');

  await openTab(page, 'Today');
  await expect(getProductButton(page, 'Honey jar')).toHaveAccessibleName(
    /¥8\b/,
  );
  await expect(getButton(page, 'Cash')).toBeHidden();
});

test('locks the currency after the first sale', async ({page}) => {
  await runQuery(page, 'createSale', {
    method: 'cash',
    lines: [{productId: null, qty: 1, unitPriceMinor: 800, unitCostMinor: 0}],
  });

  await openSetting(page, 'Currency');

  await expect(getText(page, 'Your currency is USD')).toBeVisible();
});

test('charges a saved card fee on the next card sale', async ({page}) => {
  await seedProduct(page);
  await openSetting(page, 'Card fee');
  await fillFields(page, {Percentage: '2.6', 'Fixed amount': '0.10'});
  await getButton(page, 'Save card fee').click();

  await openTab(page, 'Today');
  await getProductButton(page, 'Honey jar').click();
  await getButton(page, 'Card').click();

  await expect(getFigure(page, 'Expenses $0.31')).toBeVisible();
});
