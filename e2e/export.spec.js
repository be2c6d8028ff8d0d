import {
  failStatements,
  getButton,
  getChoice,
  getFigure,
  getText,
  holdStatement,
  openApp,
  openTab,
  runQuery,
  seedProduct,
} from './support/app';
import {chooseFile, openExport, openImport, shareFiles} from './support/csv';
import {expect, test} from './support/test';

test.beforeEach(async ({page}) => {
  await page.clock.setFixedTime('2027-03-10T20:00:00Z');
  await openApp(page);
});

async function seedSales(page, timestamps) {
  const productId = await seedProduct(page);
  for (const soldAt of timestamps) {
    await runQuery(page, 'createSale', {
      lines: [{productId, qty: 2, unitPriceMinor: 800, unitCostMinor: 300}],
      method: 'cash',
      saleTime: {soldAt, utcOffsetMinutes: -480},
    });
  }
}

function findText(textsByName, prefix) {
  return Object.entries(textsByName).find(([name]) =>
    name.startsWith(prefix),
  )[1];
}

test('exports last year, up to its last local evening', async ({page}) => {
  await seedSales(page, [
    '2027-01-01T05:00:00.000Z',
    '2027-01-01T20:00:00.000Z',
  ]);
  await openExport(page);

  await getChoice(page, 'Last year').click();
  const files = await shareFiles(page, 6);

  expect(files['awning-summary-2026-01-01-to-2026-12-31.csv']).toContain(
    '\r\nTotal,1,16.00,6.00,0.00,10.00,62.5,',
  );
});

test('exports the sales of every year', async ({page}) => {
  await seedSales(page, [
    '2024-11-02T20:00:00.000Z',
    '2027-01-01T20:00:00.000Z',
  ]);
  await openExport(page);

  await getChoice(page, 'All time').click();
  const files = await shareFiles(page, 6);

  expect(files['awning-summary-2024-11-02-to-2027-03-10.csv']).toContain(
    '\r\nTotal,2,32.00,',
  );
});

test('extends All time to a sale that arrives later', async ({page}) => {
  await openExport(page);
  await getChoice(page, 'All time').click();

  await seedSales(page, ['2024-11-02T20:00:00.000Z']);

  await expect(getText(page, 'Nov 2, 2024 – Mar 10')).toBeVisible();
});

test('starts from the range of Reports, with the same profit', async ({
  page,
}) => {
  await seedSales(page, [
    '2027-03-01T20:00:00.000Z',
    '2027-03-09T20:00:00.000Z',
  ]);
  await openTab(page, 'Reports');
  await getChoice(page, '7 days').click();
  await expect(getFigure(page, 'Revenue $16.00')).toBeVisible();

  await getButton(page, 'Export this range').click();

  await expect(getText(page, '1 sale')).toBeVisible();
  expect(
    findText(await shareFiles(page, 6), 'awning-summary-2027-03-04'),
  ).toContain('\r\nTotal,1,16.00,');
});

test('shares only the files that are switched on', async ({page}) => {
  await openExport(page);

  for (const name of [
    /^Monthly profit/,
    /^Items sold/,
    /^Events/,
    /^Products/,
  ]) {
    await page.getByRole('switch', {name}).click();
  }

  expect(Object.keys(await shareFiles(page, 2)).sort()).toEqual([
    'awning-expenses-2027-01-01-to-2027-03-10.csv',
    'awning-sales-2027-01-01-to-2027-03-10.csv',
  ]);
});

test('exports products that an empty phone imports unchanged', async ({
  page,
  secondPage,
}) => {
  const products = [
    {name: '=1+1', priceMinor: 1999, stock: -2, archived: true},
    {name: 'Crème 🍯, "raw"', category: '@home', active: false, lowStockAt: 0},
  ];
  for (const product of products) {
    await seedProduct(page, product);
  }
  await openExport(page);
  const text = findText(await shareFiles(page, 6), 'awning-products');

  await openApp(secondPage);
  await openImport(secondPage);
  await chooseFile(secondPage, text);
  await getButton(secondPage, 'Add 2 products').click();

  await expect(getText(secondPage, 'Added 2 products')).toBeVisible();
  expect(await runQuery(secondPage, 'listProducts')).toMatchObject(products);
});

test('shares nothing after Cancel', async ({page}) => {
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await openExport(page);
  const releaseStatement = await holdStatement(page, /AS event_name/);
  await getButton(page, 'Share 6 files').click();

  await getButton(page, 'Cancel').click();
  await releaseStatement();

  await expect(getButton(page, 'Share 6 files')).toBeVisible();
  expect(downloads).toEqual([]);
});

test('says so when the export fails', async ({page}) => {
  await openExport(page);
  await failStatements(page, /AS event_name/);

  await getButton(page, 'Share 6 files').click();

  await expect(page.getByText('Couldn’t export.')).toBeVisible();
});
