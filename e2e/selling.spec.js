import {
  disableSnackbarTimeout,
  failStatements,
  getButton,
  getChoice,
  getField,
  getFigure,
  getText,
  openApp,
  runQuery,
  seedProduct,
  stopFailingStatements,
} from './support/app';
import {crashProductList} from './support/crash';
import {getProductButton} from './support/products';
import {
  addToCart,
  getCart,
  sellForCash,
  setCartQuantity,
} from './support/selling';
import {expect, test} from './support/test';

test.beforeEach(async ({page}) => {
  await disableSnackbarTimeout(page);
  await openApp(page);
  await seedProduct(page);
});

test('acceptance 2: a cash sale changes revenue, cost, profit and stock', async ({
  page,
}) => {
  await sellForCash(page, 'Honey jar', 2);

  await expect(getFigure(page, 'Revenue $16.00')).toBeVisible();
  await expect(getFigure(page, 'Cost of goods $6.00')).toBeVisible();
  await expect(getFigure(page, 'Profit $10.00')).toBeVisible();
  await expect(getButton(page, 'Honey jar, $8.00, 8 in stock')).toBeVisible();
});

test('keeps a sale after a restart', async ({page}) => {
  await sellForCash(page, 'Honey jar');

  await page.reload();

  await expect(getFigure(page, 'Profit $5.00')).toBeVisible();
});

test('keeps the cart after a restart', async ({page}) => {
  await addToCart(page, 'Honey jar', 2);
  await expect
    .poll(() => runQuery(page, 'getStoredCart', 'USD'))
    .toMatchObject({lines: [{qty: 2}]});

  await page.reload();

  await expect(getButton(page, 'Charge $16.00')).toBeVisible();
});

for (const method of ['Cash', 'Card']) {
  test(`saves one sale when ${method} is tapped twice`, async ({page}) => {
    await addToCart(page, 'Honey jar');

    await getButton(page, method).dblclick();

    await expect(
      getText(page, `Saved · $8.00 ${method.toLowerCase()}`),
    ).toBeVisible();
    expect(await runQuery(page, 'listSales')).toHaveLength(1);
  });
}

test('Undo deletes the sale and refills the cart', async ({page}) => {
  await sellForCash(page, 'Honey jar', 2);

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Charge $16.00')).toBeVisible();
  await expect(getFigure(page, 'Revenue $0.00')).toBeVisible();
});

test('offers no Undo when the next sale starts during the save', async ({
  page,
}) => {
  await addToCart(page, 'Honey jar', 2);
  const buttons = [
    await getButton(page, 'Cash').elementHandle(),
    await getProductButton(page, 'Honey jar').elementHandle(),
  ];

  await page.evaluate(
    elements => elements.forEach(element => element.click()),
    buttons,
  );

  await expect(getFigure(page, 'Revenue $16.00')).toBeVisible();
  await expect(getButton(page, 'Charge $8.00')).toBeVisible();
  await expect(getButton(page, 'Undo')).toBeHidden();
});

test('Undo refills a cleared cart', async ({page}) => {
  await addToCart(page, 'Honey jar', 2);
  await getButton(page, 'Clear cart').click();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, 'Charge $16.00')).toBeVisible();
});

test('returns to Today with the cart after a crash', async ({
  page,
  consoleErrors,
}) => {
  await addToCart(page, 'Honey jar', 2);
  await crashProductList(page, consoleErrors);

  await getButton(page, 'Back to Today').click();

  await expect(getButton(page, 'Charge $16.00')).toBeVisible();
});

test('does not move the tiles at the first sale', async ({page}) => {
  await getProductButton(page, 'Honey jar').hover();
  const expectedBox = await getProductButton(page, 'Honey jar').boundingBox();

  await sellForCash(page, 'Honey jar');

  await expect(getFigure(page, 'Revenue $8.00')).toBeVisible();
  expect(await getProductButton(page, 'Honey jar').boundingBox()).toEqual(
    expectedBox,
  );
});

test('warns past stock and still sells', async ({page}) => {
  await setCartQuantity(page, 'Honey jar', 12);
  await expect(getCart(page)).toContainText('Only 10 in stock: Honey jar.');

  await getButton(page, 'Cash').click();

  await expect(getButton(page, 'Honey jar, $8.00, −2 in stock')).toBeVisible();
});

test('sells a custom amount with its cost', async ({page}) => {
  await getButton(page, 'Amount').click();
  await getField(page, 'Amount').fill('12,50');
  await getField(page, 'Cost (optional)').fill('2');
  await getButton(page, 'Add to sale').click();

  await getButton(page, 'Card').click();

  await expect(getFigure(page, 'Profit $10.50')).toBeVisible();
});

test('filters the tiles by category', async ({page}) => {
  await seedProduct(page, {name: 'Oat soap', category: 'Skin care'});

  await getChoice(page, 'Skin care').click();

  await expect(getProductButton(page, 'Oat soap')).toBeVisible();
  await expect(getProductButton(page, 'Honey jar')).toBeHidden();
});

test('keeps the cart when the sale cannot be saved', async ({page}) => {
  await addToCart(page, 'Honey jar');
  await failStatements(page, /INTO stock_moves/);

  await getButton(page, 'Cash').click();

  await expect(page.getByRole('status')).toContainText('Couldn’t save');
  await expect(getButton(page, 'Charge $8.00')).toBeVisible();
});

test('offers a retry when the database cannot open, and keeps its records', async ({
  page,
}) => {
  await failStatements(page, /PRAGMA/);
  await page.reload();
  await expect(getText(page, 'Couldn’t open your records')).toBeVisible();
  await stopFailingStatements(page);

  await getButton(page, 'Try again').click();

  await expect(getProductButton(page, 'Honey jar')).toBeVisible();
});

test('starts a new daily log at midnight', async ({page}) => {
  await page.clock.install({time: '2027-06-12T23:50:00-07:00'});
  await page.reload();
  await sellForCash(page, 'Honey jar');
  await expect(getFigure(page, 'Revenue $8.00')).toBeVisible();

  await page.clock.fastForward('15:00');

  await expect(getFigure(page, 'Revenue $0.00')).toBeVisible();
});

test.describe('with an active event whose last day has passed', () => {
  test.beforeEach(async ({page}) => {
    const eventId = await runQuery(page, 'createEvent', {
      name: 'Spring Fair',
      date: '2026-04-18',
      boothFeeMinor: 700,
    });
    await runQuery(page, 'startEvent', eventId);
  });

  test('shows what is left to break even', async ({page}) => {
    await sellForCash(page, 'Honey jar');

    await expect(getText(page, '$2.00 to break even')).toBeVisible();
  });

  test('offers to end the event', async ({page}) => {
    await getButton(page, 'End event').click();

    await expect(page.getByRole('heading', {name: 'End event'})).toBeVisible();
  });

  test('keeps the display on only while Today is shown', async ({page}) => {
    await expect(page.locator('body')).toHaveAttribute(
      'data-keep-awake',
      'true',
    );

    await page.getByRole('tab', {name: 'Products'}).click();

    await expect(page.locator('body')).toHaveAttribute(
      'data-keep-awake',
      'false',
    );
  });
});

test('closes the search when the sale is saved', async ({page}) => {
  await seedProduct(page, {name: 'Oat soap'});
  await getButton(page, 'Search products').click();
  await page.getByRole('searchbox').fill('honey');

  await sellForCash(page, 'Honey jar');

  await expect(getProductButton(page, 'Oat soap')).toBeVisible();
});

// At size 0, the grid would render a tile for every product.
test('keeps the size of Today under another screen', async ({page}) => {
  await getProductButton(page, 'Honey jar').waitFor();

  await getButton(page, 'Recent sales').click();

  await getText(page, 'No sales yet').waitFor();
  const tile = page.getByLabel(/^Honey jar/);
  await expect(tile).toBeHidden();
  expect(await tile.evaluate(node => node.offsetWidth)).toBeGreaterThan(0);
});
