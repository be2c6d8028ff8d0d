import {
  failStatements,
  getButton,
  getChoice,
  getText,
  openApp,
  runQuery,
  seedProduct,
  stopFailingStatements,
} from './support/app';
import {chooseFile, chooseOption, openImport} from './support/csv';
import {expect, test} from './support/test';

const CATALOG = 'Name,Price,Cost,Stock\nHoney jar,8.50,3,12\nLip balm,4,,';

test.beforeEach(({page}) => openApp(page));

async function addProducts(page, countText) {
  await getButton(page, `Add ${countText}`).click();
  await expect(getText(page, `Added ${countText}`)).toBeVisible();
  return runQuery(page, 'listProducts');
}

test('previews a file from the empty Today, and then sells from it', async ({
  page,
}) => {
  await getButton(page, 'Import from a file').click();

  await chooseFile(page, CATALOG);

  await expect(getText(page, '12 in stock · Cost $3.00')).toBeVisible();
  expect(await runQuery(page, 'listProducts')).toEqual([]);
  await addProducts(page, '2 products');
  await expect(
    page.getByRole('button', {name: /Honey jar.*\$8\.50/}),
  ).toBeVisible();
});

test('lets the user choose the columns of translated headers', async ({
  page,
}) => {
  await openImport(page);
  await chooseFile(
    page,
    'Artikel;Preis;Lager [Hof];Lager [Markt]\nHonig;8,50;4;3',
  );
  await expect(getButton(page, 'Add products')).toBeDisabled();

  await chooseOption(page, 'Name', 'Artikel');
  await chooseOption(page, 'Price', 'Preis');
  await chooseOption(page, 'Stock', 'Lager .Hof. \\+');

  await expect(getText(page, '1 to add · 0 skipped')).toBeVisible();
  expect(await addProducts(page, '1 product')).toMatchObject([
    {name: 'Honig', priceMinor: 850, stock: 7},
  ]);
});

test('gives each skipped row its number and reason', async ({page}) => {
  await seedProduct(page);
  await openImport(page);
  await chooseFile(page, `${CATALOG}\n\nCandle,ask,,`);

  await getButton(page, 'See why').click();

  await expect(getText(page, 'Row 5 · Candle')).toBeVisible();
  await expect(page.getByText('Price “ask” isn’t a number.')).toBeVisible();
  await expect(getText(page, 'Row 2 · Honey jar')).toBeVisible();
  await expect(page.getByText('You already have this product.')).toBeVisible();
});

test('reads an ambiguous price once the decimal mark is chosen', async ({
  page,
}) => {
  await openImport(page);
  await chooseFile(page, 'Name;Price\nOak table;1.234');
  await expect(getText(page, '0 to add · 1 skipped')).toBeVisible();

  await getChoice(page, 'Columns').click();
  await chooseOption(page, 'Decimal mark', 'Comma');

  expect(await addProducts(page, '1 product')).toMatchObject([
    {priceMinor: 123400},
  ]);
});

test('asks before it adds prices in another currency', async ({page}) => {
  await openImport(page);
  await chooseFile(page, 'Title,Price,Currency code\nMug,28,EUR');
  await expect(
    page.getByText('prices are in EUR, but you sell in USD'),
  ).toBeVisible();

  await getButton(page, 'Add 1 product').click();
  await getButton(page, 'Cancel').click();

  expect(await runQuery(page, 'listProducts')).toEqual([]);
});

test('refuses a file that is not UTF-8, and then takes another', async ({
  page,
}) => {
  await openImport(page);

  await chooseFile(page, Buffer.from('Name,Price\nCrème,8', 'latin1'));

  await expect(getText(page, 'This file isn’t saved as UTF-8')).toBeVisible();
  await chooseFile(page, CATALOG);
  await expect(getButton(page, 'Add 2 products')).toBeEnabled();
});

test('refuses more than 10,000 products', async ({page}) => {
  await openImport(page);

  await chooseFile(page, `Name,Price\n${'Jam,6\n'.repeat(10_002)}`);

  await expect(
    getText(page, 'This file has over 10,000 products'),
  ).toBeVisible();
});

test('keeps the preview after a failed save, for another try', async ({
  page,
}) => {
  await openImport(page);
  await chooseFile(page, CATALOG);
  await failStatements(page, /INTO stock_moves/);

  await getButton(page, 'Add 2 products').click();

  await expect(
    page.getByText('Couldn’t save, and nothing was changed.'),
  ).toBeVisible();
  await stopFailingStatements(page);
  expect(await addProducts(page, '2 products')).toHaveLength(2);
});
