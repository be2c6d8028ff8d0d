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
  getProductButton,
  openProduct,
  openStockCount,
} from './support/products';
import {expect, test} from './support/test';

test.beforeEach(({page}) => openApp(page));

test('counts stock and records the missing units as an expense', async ({
  page,
}) => {
  await seedProduct(page, {name: 'Honey jar', stock: 10, unitCostMinor: 300});
  await seedProduct(page, {name: 'Lip balm', stock: 5});
  await openStockCount(page);

  await getField(page, 'Counted Honey jar').fill('7');
  await page.keyboard.press('Enter');
  await page.keyboard.type('6');
  await getButton(page, 'Save 2 counts').click();
  await page.getByRole('switch', {name: 'Record as an expense'}).click();
  await getButton(page, 'Save stock count').click();

  await expect(getProductButton(page, 'Honey jar')).toContainText('7 in stock');
  await expect(getProductButton(page, 'Lip balm')).toContainText('6 in stock');
  await openTab(page, 'Today');
  await expect(getFigure(page, 'Expenses $9.00')).toBeVisible();
});

test('names an invalid count that the search hides', async ({page}) => {
  await seedProduct(page, {name: 'Honey jar'});
  await seedProduct(page, {name: 'Lip balm'});
  await openStockCount(page);
  await getField(page, 'Counted Honey jar').fill('1000000');
  await page.getByRole('searchbox').fill('balm');

  await getButton(page, 'Save 1 count').click();

  await expect(getText(page, 'Check the count of Honey jar')).toBeVisible();
});

test('keeps a low row in view above a keyboard', async ({page}) => {
  for (const name of ['Candle', 'Honey jar', 'Lip balm', 'Soap', 'Tea']) {
    await seedProduct(page, {name});
  }
  await openStockCount(page);
  await getField(page, 'Counted Tea').click();

  await page.setViewportSize({width: 390, height: 400});

  await expect(getField(page, 'Counted Tea')).toBeInViewport({ratio: 1});
});

test('loads older stock history on scrolling', async ({page}) => {
  const productId = await seedProduct(page, {stock: 10});
  for (let index = 0; index < 55; index += 1) {
    await runQuery(page, 'restockProduct', {productId, quantity: 1});
  }
  await openProduct(page, 'Honey jar');
  await getButton(page, 'History').click();
  await getText(page, 'Restocked').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getText(page, 'Counted 10')).toBeInViewport({timeout: 1000});
  }).toPass();
});
