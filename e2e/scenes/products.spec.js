import {
  answerDialog,
  createEmail,
  failRequests,
  openSignedIn,
} from '../support/account';
import {
  closeSheet,
  disableSnackbarTimeout,
  failStatements,
  getButton,
  getChoice,
  getField,
  getText,
  holdStatement,
  openApp,
  openTab,
  runQuery,
  seedProduct,
} from '../support/app';
import {
  fillFields,
  getProductButton,
  openNewProduct,
  openProduct,
  openSetting,
  openStockCount,
} from '../support/products';
import {test} from '../support/scene';

test.beforeEach(({page}) => disableSnackbarTimeout(page));

test('product list', async ({demoPage: page, captureState}) => {
  await openTab(page, 'Products');
  await getProductButton(page, 'Honey jar').waitFor();
  await captureState('products-list');

  await getButton(page, 'More options').click();
  await captureState('products-menu');
  await closeSheet(page);

  await page.getByRole('radio', {name: 'Needs restock'}).click();
  await captureState('products-needs-restock');

  await page.getByRole('button', {name: /^Restock Hot honey/}).click();
  await getButton(page, '+10').click();
  await captureState('products-restock-sheet');
  await closeSheet(page);

  await page.getByRole('searchbox').fill('zzz');
  await captureState('products-no-match');
  await page.getByRole('searchbox').fill('cookies');
  await captureState('products-match-filtered');
});

test('product edit', async ({demoPage: page, captureState}) => {
  await openProduct(page, 'Honey jar');
  await getField(page, 'Name').waitFor();
  await captureState('products-edit');

  await getButton(page, 'Icon').click();
  await captureState('products-icons');
  await closeSheet(page);

  await getButton(page, 'Choose a category').click();
  await captureState('products-categories');
  await closeSheet(page);

  await getField(page, 'Category (optional)').fill('Ho');
  await captureState('products-category-suggestions');
  await getButton(page, 'Honey').click();

  await getButton(page, 'History').click();
  await getText(page, 'Sold').first().waitFor();
  await captureState('products-history');
  await getButton(page, 'Back').click();

  await getButton(page, 'Delete product').click();
  await captureState('products-archive-dialog');
  await getButton(page, 'Archive').click();
  await getChoice(page, 'Archived').click();
  await captureState('products-archived');
  await getProductButton(page, 'Honey jar').click();
  await captureState('products-edit-archived');
});

test('first product', async ({page, captureState}) => {
  await openApp(page);
  await openTab(page, 'Products');
  await getButton(page, 'New product').waitFor();
  await captureState('products-empty');

  await openNewProduct(page);
  await captureState('products-new');

  await getButton(page, 'Change currency').click();
  await captureState('products-currency');
  await page.getByRole('searchbox').fill('swiss');
  await page.getByRole('radio', {name: 'CHF'}).click();
  await captureState('products-currency-dialog');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();

  await fillFields(page, {Price: 'abc', 'In stock': '-1'});
  await getButton(page, 'Save product').click();
  await captureState('products-invalid');

  await fillFields(page, {
    Name: 'Jam',
    Price: '2',
    'Unit cost': '3',
    'In stock': '1',
  });
  await failStatements(page, /INTO products/);
  await getButton(page, 'Save product').click();
  await captureState('products-save-failed');
});

test('stock count', async ({demoPage: page, captureState}) => {
  await openStockCount(page);
  await page.getByRole('textbox', {name: 'Counted Cookies'}).fill('19');
  const giftBoxField = page.getByRole('textbox', {name: 'Counted Gift box'});
  const saveButton = page.getByRole('button', {name: /^Save \d/});
  await giftBoxField.fill('x');
  await saveButton.click();
  await captureState('products-count');

  await giftBoxField.fill('7');
  await saveButton.click();
  await getButton(page, 'Save stock count').waitFor();
  await captureState('products-count-shortage');
});

test('card fee and locked currency', async ({demoPage: page, captureState}) => {
  await openSetting(page, 'Card fee');
  await getField(page, 'Percentage').waitFor();
  await captureState('products-card-fee');
  await getButton(page, 'Back').click();

  await openSetting(page, 'Currency');
  await captureState('products-currency-locked');
});

test('product load error', async ({page, captureState}) => {
  await openApp(page);
  await failStatements(page, /LEFT JOIN product_stock/);
  await page.reload();
  await openTab(page, 'Products');
  await getButton(page, 'Try again').waitFor();
  await captureState('products-error');
});

test('products without stock or sales', async ({page, captureState}) => {
  await openApp(page);
  await openStockCount(page);
  await captureState('products-count-empty');
  await getButton(page, 'Close').click();

  await runQuery(page, 'createProduct', {name: 'Honey jar', priceMinor: 800});
  await openProduct(page, 'Honey jar');
  await getButton(page, 'Delete product').click();
  await captureState('products-delete-dialog');
  await answerDialog(page, 'Cancel');
  await getButton(page, 'History').click();
  await captureState('products-history-empty');
});

test('inactive, untracked and deleted products', async ({
  page,
  captureState,
}) => {
  await openApp(page);
  const productId = await seedProduct(page, {active: false});
  await seedProduct(page, {name: 'Iced tea', trackStock: false});
  await openTab(page, 'Products');
  await captureState('products-inactive');
  await page.getByRole('radio', {name: 'Needs restock'}).click();
  await captureState('products-needs-restock-empty');
  await getChoice(page, 'Archived').click();
  await captureState('products-archived-empty');
  await getChoice(page, 'All 2').click();

  await getProductButton(page, 'Iced tea').click();
  await captureState('products-edit-untracked');
  await getButton(page, 'Back').click();

  const releaseStatement = await holdStatement(page, /^COMMIT/);
  const removal = runQuery(page, 'removeProduct', productId);
  await getProductButton(page, 'Honey jar').click();
  await releaseStatement();
  await removal;
  await getText(page, 'This product was deleted').waitFor();
  await captureState('products-deleted-elsewhere');
});

test('currency change without a sync', async ({page, captureState}) => {
  await openSignedIn(page, createEmail());
  await openSetting(page, 'Currency');
  await failRequests(page, '/sync/pull', {status: 500, code: 'internal'});
  await page.getByRole('searchbox').fill('swiss');
  await page.getByRole('radio', {name: 'CHF'}).click();
  await answerDialog(page, 'Change currency');
  await getText(page, /^Awning has to sync/).waitFor();
  await captureState('products-currency-sync-failed');
});
