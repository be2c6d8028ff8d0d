import {
  disableSnackbarTimeout,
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
  addToCart,
  getSaveSaleButton,
  openPayment,
  setCartQuantity,
} from './support/selling';
import {expect, test} from './support/test';

test.beforeEach(async ({page}) => {
  await disableSnackbarTimeout(page);
  await openApp(page);
  await seedProduct(page, {name: 'Gift box', priceMinor: 1000});
  await addToCart(page, 'Gift box', 2);
  await openPayment(page);
});

async function applyDiscount(page, {kind, label, text}) {
  await getButton(page, 'Add discount').click();
  await getChoice(page, kind).click();
  await getField(page, label).fill(text);
  await getButton(page, 'Apply').click();
}

test('acceptance 3: a mixed payment rejects too much cash and saves a valid split', async ({
  page,
}) => {
  await getChoice(page, 'Mixed').click();
  await getField(page, 'Cash part').fill('25.00');
  await expect(
    getText(page, 'The cash part must be less than $20.00'),
  ).toBeVisible();
  await expect(getSaveSaleButton(page)).toBeDisabled();

  await getField(page, 'Cash part').fill('5.00');
  await expect(getFigure(page, 'Card part $15.00')).toBeVisible();
  await getSaveSaleButton(page).click();

  await expect(getFigure(page, 'Revenue $20.00')).toBeVisible();
  expect(await runQuery(page, 'listSales')).toMatchObject([
    {method: 'mixed', cashMinor: 500, cardMinor: 1500},
  ]);
});

test('keeps the cash field, the card part and Save in view above a keyboard on a small phone', async ({
  page,
}) => {
  await getChoice(page, 'Mixed').click();
  await getField(page, 'Cash part').fill('5');

  await page.setViewportSize({width: 320, height: 300});

  await expect(getField(page, 'Cash part')).toBeInViewport({ratio: 1});
  await expect(getFigure(page, 'Card part $15.00')).toBeInViewport({
    ratio: 1,
  });
  await expect(getSaveSaleButton(page)).toBeInViewport({ratio: 1});
});

test('saves one sale when Save is tapped twice', async ({page}) => {
  await getSaveSaleButton(page).dblclick();

  await expect(getText(page, 'Saved · $20.00 cash')).toBeVisible();
  expect(await runQuery(page, 'listSales')).toHaveLength(1);
});

test('shows the change to give', async ({page}) => {
  await getChoice(page, '$50').click();

  await expect(getFigure(page, 'Change to give $30.00')).toBeVisible();
});

test('keeps the change in view above a keyboard', async ({page}) => {
  await getChoice(page, 'Other').click();
  await getField(page, 'Cash received').fill('25');

  await page.setViewportSize({width: 320, height: 300});

  await expect(getFigure(page, 'Change to give $5.00')).toBeInViewport({
    ratio: 1,
  });
});

test('saves an edited line price', async ({page}) => {
  await page.getByRole('button', {name: /^Price of Gift box/}).click();
  await getField(page, 'Price each').fill('7.5');
  await getButton(page, 'Set price').click();

  await getSaveSaleButton(page).click();

  await expect(getFigure(page, 'Revenue $15.00')).toBeVisible();
});

for (const discount of [
  {kind: 'Amount', label: 'Amount off', text: '3'},
  {kind: 'Percent', label: 'Percent off', text: '15'},
  {kind: 'New total', label: 'New total', text: '17'},
]) {
  test(`stores a discount typed as "${discount.kind}" as an amount`, async ({
    page,
  }) => {
    await applyDiscount(page, discount);

    await getButton(page, 'Save sale · $17.00').click();

    await expect(getFigure(page, 'Revenue $17.00')).toBeVisible();
    expect(await runQuery(page, 'listSales')).toMatchObject([
      {discountMinor: 300},
    ]);
  });
}

test('refuses a discount above the subtotal', async ({page}) => {
  await applyDiscount(page, {kind: 'Amount', label: 'Amount off', text: '21'});

  await expect(
    getText(page, 'This can’t be more than the subtotal, $20.00'),
  ).toBeVisible();
});

test('keeps a discount in the cart when Payment is closed', async ({page}) => {
  await applyDiscount(page, {kind: 'Amount', label: 'Amount off', text: '3'});
  await expect(getFigure(page, 'Total $17.00')).toBeVisible();

  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Charge $17.00')).toBeVisible();
});

test('explains a discount that exceeds a cart reduced on Today', async ({
  page,
}) => {
  await applyDiscount(page, {kind: 'Amount', label: 'Amount off', text: '15'});
  await expect(getFigure(page, 'Total $5.00')).toBeVisible();
  await getButton(page, 'Close').click();
  await setCartQuantity(page, 'Gift box', 1);

  await openPayment(page);

  await expect(
    getText(page, 'The discount can’t be more than the subtotal.'),
  ).toBeVisible();
});

test('closes when a change of currency empties the cart', async ({page}) => {
  await getSaveSaleButton(page).waitFor();

  await runQuery(page, 'adoptCurrency', 'JPY');

  await expect(getButton(page, 'Gift box, ¥10, 10 in stock')).toBeVisible();
});
