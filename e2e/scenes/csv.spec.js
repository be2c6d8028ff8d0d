import {
  failStatements,
  getButton,
  getChoice,
  getText,
  holdStatement,
  openApp,
  stopFailingStatements,
} from '../support/app';
import {chooseFile, holdFileRead, openExport, openImport} from '../support/csv';
import {expect, test} from '../support/scene';

const PRODUCT_LIST_SQL = /LEFT JOIN product_stock/;

const CATALOG = `Item Name,Variation Name,Category,Price,Default Unit Cost,Current Quantity Barn,Archived
Wildflower honey,Small,Honey,8.00,3.00,24,N
Wildflower honey,Large,Honey,14.00,5.00,12,N
Hand-dipped beeswax taper candles in a recycled gift box,Set of twelve,Candles,1000000.00,9.00,-2,N
Gift wrap,Regular,,2.00,,,N
Winter balm,Regular,Body care,6.00,2.00,0,Y
Honeycomb,Regular,Honey,variable,,,N
Pollen,Regular,Pantry,9.00,,2.5,N
Total,,,39.00,,,`;

test('import', async ({page, captureState}) => {
  await openApp(page);
  await openImport(page);
  await captureState('import-intro');

  const releaseFileRead = await holdFileRead(page);
  await chooseFile(page, CATALOG, 'catalog-2027-06-12.csv');
  await expect(getText(page, 'Reading your file…')).toBeVisible();
  await captureState('import-reading');

  await releaseFileRead();
  await expect(getButton(page, 'Add 5 products')).toBeVisible();
  await captureState('import-preview');
  await getChoice(page, 'Skipped').click();
  await captureState('import-skipped');
  await getChoice(page, 'Columns').click();
  await captureState('import-columns');
  await page.getByRole('button', {name: /^Decimal mark/}).click();
  await captureState('import-decimal-mark');
  await page.getByRole('radio', {name: /^Point/}).click();

  await getChoice(page, 'To add').click();
  const releaseStatement = await holdStatement(page, /INTO products/);
  await getButton(page, 'Add 5 products').click();
  await captureState('import-adding');
  await releaseStatement();
  await expect(getText(page, 'Added 5 products')).toBeVisible();

  await openImport(page);
  await chooseFile(page, CATALOG.split('\n').slice(0, 3).join('\n'));
  await expect(getText(page, 'Nothing new to add')).toBeVisible();
  await captureState('import-nothing-new');
});

test('import problems', async ({page, captureState}) => {
  await openApp(page);
  await openImport(page);
  await chooseFile(page, Buffer.from('Name,Price\nCrème,8', 'latin1'));
  await expect(getButton(page, 'Choose another file')).toBeVisible();
  await captureState('import-refused');

  await chooseFile(page, 'Artikel;Preis;Lager\nHonig;8,50;4');
  await expect(page.getByText('Choose the columns')).toBeVisible();
  await captureState('import-needs-columns');
  await page.getByRole('button', {name: /^Price/}).click();
  await captureState('import-column-sheet');
  await page.getByRole('radio', {name: /^Preis/}).click();

  await chooseFile(page, `Name,Price\n${'Jam,6\n'.repeat(10_002)}`);
  await expect(page.getByText('over 10,000 products')).toBeVisible();
  await captureState('import-too-many');

  await chooseFile(page, 'Name,Price\nMug,ask');
  await expect(getText(page, 'No products to add')).toBeVisible();
  await captureState('import-all-skipped');

  await chooseFile(page, 'Title,Price,Currency code\nMug,28,CHF');
  await expect(getButton(page, 'Add 1 product')).toBeVisible();
  await captureState('import-other-currency');
  await getChoice(page, 'Skipped').click();
  await captureState('import-none-skipped');
  await getButton(page, 'Add 1 product').click();
  await captureState('import-currency-dialog');

  await failStatements(page, /INTO products/);
  await page.getByRole('button', {name: /^Add as/}).click();
  await expect(page.getByText('Couldn’t save')).toBeVisible();
  await captureState('import-failed');
});

test('import while the products load', async ({page, captureState}) => {
  await openApp(page);
  await failStatements(page, PRODUCT_LIST_SQL);
  await page.reload();
  await openImport(page);
  await chooseFile(page, CATALOG);
  await expect(getText(page, 'Couldn’t load this')).toBeVisible();
  await captureState('import-load-error');

  await stopFailingStatements(page);
  await holdStatement(page, PRODUCT_LIST_SQL);
  await getButton(page, 'Try again').click();
  await expect(getText(page, '100%')).toBeVisible();
  await captureState('import-checking');
});

test('export', async ({demoPage: page, captureState}) => {
  await openExport(page);
  await captureState('export');

  await page.getByRole('button', {name: /^Number format/}).click();
  await captureState('export-number-format');
  await page.getByRole('radio', {name: /^1234,50/}).click();

  await holdStatement(page, /AS event_name/);
  await getButton(page, 'Share 6 files').click();
  await captureState('export-progress');
});

test('export problems', async ({page, captureState}) => {
  await openApp(page);
  await openExport(page);
  await expect(page.getByText('No sales in this range.')).toBeVisible();
  await captureState('export-no-sales');

  await failStatements(page, /FROM daily_sales/);
  await getChoice(page, 'Last year').click();
  await getButton(page, 'Share 6 files').click();
  await expect(page.getByText('Couldn’t export.')).toBeVisible();
  await captureState('export-failed');
});

test('export with no file chosen', async ({page, captureState}) => {
  await openApp(page);
  await openExport(page);
  await expect(getButton(page, 'Share 6 files')).toBeVisible();
  for (const fileSwitch of await page.getByRole('switch').all()) {
    await fileSwitch.click();
  }
  await expect(getButton(page, 'Choose a file to share')).toBeDisabled();
  await captureState('export-no-files');
});
