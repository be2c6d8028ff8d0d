import {
  closeSheet,
  disableSnackbarTimeout,
  failStatements,
  getButton,
  getChoice,
  getField,
  getText,
  openApp,
  runQuery,
  seedProduct,
  stopFailingStatements,
} from '../support/app';
import {crashProductList} from '../support/crash';
import {expect, test} from '../support/scene';
import {
  addToCart,
  getSaveSaleButton,
  openLatestSale,
  openPayment,
  openQuantitySheet,
} from '../support/selling';

test.beforeEach(({page}) => disableSnackbarTimeout(page));

test('Today while selling', async ({demoPage: page, captureState}) => {
  await captureState('today');
  await addToCart(page, 'Honey jar', 2);
  await addToCart(page, 'Cookies');
  await captureState('today-cart');
  await failStatements(page, /INTO sales/);
  await getButton(page, 'Cash').click();
  await getText(page, /^Couldn’t save/).waitFor();
  await captureState('today-save-failed');
  await stopFailingStatements(page);
  await getButton(page, 'Cash').click();
  await getButton(page, 'Undo').waitFor();
  await captureState('today-saved');
  await addToCart(page, 'Hot honey', 4);
  await captureState('today-past-stock');
  await openQuantitySheet(page, 'Honey jar');
  await captureState('today-quantity-sheet');
  await closeSheet(page);
  await getButton(page, 'Amount').click();
  await getButton(page, 'Add to sale').click();
  await captureState('today-amount-sheet-invalid');
  await closeSheet(page);
  await getButton(page, 'Search products').click();
  await page.getByRole('searchbox').fill('marmalade');
  await captureState('today-no-match');
});

test('Today on a new phone', async ({page, captureState}) => {
  await openApp(page);
  await captureState('today-no-products');
  const eventId = await runQuery(page, 'createEvent', {
    name: 'Spring Fair',
    date: '2026-04-18',
    boothFeeMinor: 3000,
  });
  await getButton(page, 'Start an event').click();
  await captureState('today-start-event-sheet');
  await closeSheet(page);
  await seedProduct(page, {active: false});
  await captureState('today-no-active-products');
  await seedProduct(page, {name: 'Oat soap'});
  await getButton(page, 'Recent sales').click();
  await captureState('sales-empty');
  await getButton(page, 'Go to Today').click();
  await runQuery(page, 'startEvent', eventId);
  await captureState('today-overdue-event');
  await failStatements(page, /FROM daily_sales/);
  await seedProduct(page, {name: 'Lip balm'});
  await captureState('today-load-error');
  await failStatements(page, /PRAGMA/);
  await page.reload();
  await getButton(page, 'Try again').waitFor();
  await captureState('startup-error');
});

test('Payment', async ({demoPage: page, captureState}) => {
  await addToCart(page, 'Honey jar', 2);
  await addToCart(page, 'Cookies');
  await openPayment(page);
  await getChoice(page, 'Exact').click();
  await captureState('payment-cash');
  await getChoice(page, 'Other').click();
  await getField(page, 'Cash received').fill('5');
  await captureState('payment-cash-short');
  await page.getByRole('button', {name: /^Price of Honey jar/}).click();
  await captureState('payment-price-sheet');
  await closeSheet(page);
  await getButton(page, 'Add discount').click();
  await getChoice(page, 'Percent').click();
  await getField(page, 'Percent off').fill('10');
  await captureState('payment-discount-sheet');
  await getButton(page, 'Apply').click();
  await getChoice(page, 'Mixed').click();
  await getField(page, 'Cash part').fill('99999999');
  await captureState('payment-mixed-rejected');
  await getField(page, 'Cash part').fill('5');
  await failStatements(page, /INTO sales/);
  await getSaveSaleButton(page).click();
  await getText(page, /^Couldn’t save/).waitFor();
  await captureState('payment-save-failed');
});

test('A discounted sale past the stock', async ({
  demoPage: page,
  captureState,
}) => {
  await addToCart(page, 'Hot honey', 4);
  await addToCart(page, 'Oat soap');
  await openPayment(page);
  await getButton(page, 'Add discount').click();
  await getField(page, 'Amount off').fill('2');
  await getButton(page, 'Apply').click();
  await getChoice(page, 'Card').click();
  await captureState('payment-card-past-stock');
  await page.getByRole('button', {name: /^Discount/}).click();
  await getField(page, 'Amount off').fill('99999999');
  await getButton(page, 'Apply').click();
  await captureState('payment-discount-too-large');
  await closeSheet(page);
  await getButton(page, 'Close').click();
  await captureState('today-cart-discounted');
  await getButton(page, 'Clear cart').click();
  await captureState('today-cart-cleared');
  await getButton(page, 'Undo').click();
  const latestSale = page.getByRole('button', {name: /^Sale of/}).first();
  const previousLabel = await latestSale.getAttribute('aria-label');
  await openPayment(page);
  await getChoice(page, 'Mixed').click();
  await getField(page, 'Cash part').fill('5');
  await getSaveSaleButton(page).click();
  await expect(latestSale).not.toHaveAccessibleName(previousLabel);
  await latestSale.click();
  await captureState('sale-detail-mixed');
});

test('Sales', async ({demoPage: page, captureState}) => {
  await getButton(page, 'Recent sales').click();
  await captureState('sales');
  await getButton(page, 'Back').click();
  await openLatestSale(page);
  await captureState('sale-detail');
  await getButton(page, 'Delete sale').click();
  await captureState('sale-delete-dialog');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Edit sale').click();
  await captureState('sale-edit');
  await getButton(page, 'Add a product').click();
  await captureState('sale-edit-product-sheet');
  await page.getByRole('radio', {name: /^Cookies/}).click();
  await getButton(page, 'Close').click();
  await captureState('sale-edit-discard-dialog');
  await getButton(page, 'Discard').click();
  const [sale] = await runQuery(page, 'listSales');
  await runQuery(page, 'deleteSale', sale.id);
  await captureState('sale-deleted-elsewhere');
});

test('a crash', async ({page, consoleErrors, captureState}) => {
  await openApp(page);
  await seedProduct(page);
  await addToCart(page, 'Honey jar');
  await crashProductList(page, consoleErrors);
  await captureState('crash');
});
