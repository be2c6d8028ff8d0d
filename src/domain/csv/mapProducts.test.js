import {buildCatalogText, mapText} from '../../../test/csvFixtures';

async function mapLines(lines, options) {
  return mapText(lines.join('\n'), options);
}

async function listFields(lines, fields, options) {
  const {products} = await mapLines(lines, options);
  return products.map(product => fields.map(field => product[field]));
}

const MAIN_FIELDS = ['name', 'priceMinor', 'unitCostMinor', 'stock', 'active'];

describe('formats', () => {
  test('reads a Square export', async () => {
    const lines = [
      'Token,Item Name,Variation Name,Price,Archived,Default Unit Cost,Current Quantity Barn,New Quantity Barn,Price Barn,Current Quantity Van',
      'A1,Jam,Regular,6.00,N,2.00,4,99,7.00,3',
      'A2,Pie,Slice,4.50,Y,,,,,',
    ];

    expect(await listFields(lines, MAIN_FIELDS)).toEqual([
      ['Jam', 600, 200, 7, true],
      ['Pie – Slice', 450, 0, null, false],
    ]);
  });

  test('reads a Shopify export', async () => {
    const lines = [
      'Handle,Title,Option1 Name,Option1 Value,Option2 Value,Variant Inventory Tracker,Variant Inventory Qty,Variant Price,Cost per item,Image Src,Status',
      'tee,Tee,Size,S,Red,shopify,5,20.00,9.00,1.jpg,draft',
      'tee,,,M,Red,shopify,0,21.00,9.00,,',
      'tee,,,,,,,,,2.jpg,',
      'pin,Pin,Title,Default Title,,,0,3.00,,,active',
    ];

    expect(await listFields(lines, MAIN_FIELDS)).toEqual([
      ['Tee – S / Red', 2000, 900, 5, false],
      ['Tee – M / Red', 2100, 900, 0, false],
      ['Pin', 300, 0, null, true],
    ]);
  });

  test('reads an Etsy export without expanding its variation lists', async () => {
    const lines = [
      'TITLE,DESCRIPTION,PRICE,CURRENCY_CODE,QUANTITY,"VARIATION 1 NAME","VARIATION 1 VALUES"',
      'Mug,"Hand thrown.\n\nDishwasher safe.",28,USD,3,Glaze,"Blue,Green"',
    ];

    expect(await listFields(lines, MAIN_FIELDS)).toEqual([
      ['Mug', 2800, 0, 3, true],
    ]);
  });

  test('reads a Loyverse export', async () => {
    const lines = [
      'Handle,Name,Cost,Track stock,Price [Hall],In stock [Hall],Price [Van],In stock [Van]',
      'cola,Cola,0.80,Y,2.00,19.000,2.50,1.000',
      'bun,Bun,0.30,Y,,-11.000,1.50,',
      'tea,Tea,0.00,N,3.00,,,',
    ];

    expect(await listFields(lines, MAIN_FIELDS)).toEqual([
      ['Cola', 200, 80, 20, true],
      ['Bun', 150, 30, -11, true],
      ['Tea', 300, 0, null, true],
    ]);
  });

  test('reads a SumUp export, whose parent rows are not products', async () => {
    const {products, skippedRows} = await mapLines([
      'Item name,Variations,Price,Regular price (before sale),Track inventory? (Yes/No),Quantity,Category',
      'Scarf,,,,Yes,,Wool',
      ',Grey,30.00,35.00,,0,',
      ',Red,32.00,,,2,',
    ]);

    expect(products).toMatchObject([
      {name: 'Scarf – Grey', priceMinor: 3000, stock: 0, category: 'Wool'},
      {name: 'Scarf – Red', priceMinor: 3200, stock: 2, category: 'Wool'},
    ]);
    expect(skippedRows).toEqual([]);
  });
});

test('prefers a plain header to one with a note in brackets', async () => {
  const lines = ['Name,Price (old),Price,Stock,Stock (min)', 'Jam,5,6,10,2'];

  expect(await listFields(lines, ['priceMinor', 'stock'])).toEqual([[600, 10]]);
});

describe('names', () => {
  test('shortens the item and keeps the variant', async () => {
    const lines = ['Name,Variant,Price', `${'🍯'.repeat(70)},Large,8`];

    expect(await listFields(lines, ['name'])).toEqual([
      [`${'🍯'.repeat(51)}… – Large`],
    ]);
  });

  test('numbers the names that shortening makes equal', async () => {
    const item = 'a'.repeat(60);
    const lines = ['Name,Price', `${item} red,8`, `${item} blue,8`];

    expect(await listFields(lines, ['name'])).toEqual([
      [`${'a'.repeat(59)}…`],
      [`${'a'.repeat(55)}… (2)`],
    ]);
  });

  test('keeps both of two rows with the same name', async () => {
    const lines = ['Name,Price', 'Card,3', 'Card,5'];

    expect(await listFields(lines, ['name', 'priceMinor'])).toEqual([
      ['Card', 300],
      ['Card', 500],
    ]);
  });
});

describe('numbers', () => {
  test.each([
    ['decimal points', ['Jam;8.50', 'Table;1,234'], 'USD', [850, 123400]],
    ['decimal commas', ['Jam;8,50', 'Table;1.234'], 'EUR', [850, 123400]],
    ['no minor unit', ['Jam;500', 'Table;1,200'], 'JPY', [500, 1200]],
    ['three decimals', ['Jam;1,255'], 'KWD', [1255]],
    ['full-width digits', ['Jam;８．５０'], 'USD', [850]],
  ])('reads a file with %s', async (_, lines, currency, prices) => {
    const rows = await listFields(['Name;Price', ...lines], ['priceMinor'], {
      currency,
    });

    expect(rows.flat()).toEqual(prices);
  });

  test('reads an ambiguous number by the chosen decimal separator', async () => {
    const rows = await listFields(
      ['Name;Price', 'Table;1.234'],
      ['priceMinor'],
      {
        decimalSeparator: ',',
      },
    );

    expect(rows).toEqual([[123400]]);
  });

  test.each(['-3', '−3', '3-', '(3)'])('reads stock %s as -3', async text => {
    const lines = ['Name,Price,Stock', `Jam,8,${text}`];

    expect(await listFields(lines, ['stock'])).toEqual([[-3]]);
  });
});

describe('skipped rows', () => {
  test.each([
    ['Table,1.234,', {reason: 'ambiguous', field: 'price', value: '1.234'}],
    ['Table,8,1.000', {reason: 'ambiguous', field: 'stock', value: '1.000'}],
    ['Table,0.125,', {reason: 'decimalPlaces', value: '0.125'}],
    ['Table,ask,', {reason: 'invalid', value: 'ask'}],
    ['Table,-1,', {reason: 'negative', value: '-1'}],
    ['Table,1000000.01,', {reason: 'tooLarge', field: 'price'}],
    ['Table,8,1000000', {reason: 'tooLarge', field: 'stock'}],
    ['Table,8,2.5', {reason: 'notWhole', value: '2.5'}],
    ['Table,variable,', {reason: 'variablePrice'}],
    ['Table,,4', {reason: 'noPrice'}],
    [',8,4', {reason: 'noName'}],
    ['Table,8,50,', {reason: 'extraCells'}],
    ['TOTAL:,8,4', {reason: 'totals'}],
  ])('skips %s with its row number and reason', async (line, expected) => {
    const lines = ['My stall', 'Name,Price,Stock', 'Jam,8,4', '', line];

    const {skippedRows} = await mapLines(lines);

    expect(skippedRows).toMatchObject([{rowNumber: 5, ...expected}]);
  });

  test('recognises a totals row by its first cell', async () => {
    const {skippedRows} = await mapLines(['SKU,Name,Price', 'Total,,8']);

    expect(skippedRows).toMatchObject([{reason: 'totals'}]);
  });
});

test.each([
  ['Name,Price,Currency\nJam,8,eur', 'USD', 'EUR'],
  ['Name,Price (GBP)\nJam,8', 'USD', 'GBP'],
  ['Name;Price\nJam;8,50 €', 'USD', '€'],
  ['Name,Price\nJam,$8', 'EUR', '$'],
  ['Name,Price\nJam,$8', 'CAD', null],
  ['Name,Price (incl. VAT)\nJam,8', 'USD', null],
])(
  'finds in %j for %s the foreign currency %s',
  async (text, currency, mark) => {
    expect((await mapText(text, {currency})).foreignCurrency).toBe(mark);
  },
);

test('maps 10,000 products', async () => {
  expect((await mapText(buildCatalogText(10_000))).products).toHaveLength(
    10_000,
  );
});

test('refuses 10,001 products', async () => {
  await expect(mapText(buildCatalogText(10_001))).rejects.toMatchObject({
    code: 'tooManyProducts',
  });
});
