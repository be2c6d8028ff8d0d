import fc from 'fast-check';
import Papa from 'papaparse';
import {mapText} from '../../../test/csvFixtures';
import {getFractionDigits} from '../currencies';
import {cleanText} from '../text';
import {EXPORT_COLUMNS} from './exportColumns';
import {createCsvFormatter} from './formatCsv';

const RUN_OPTIONS = {seed: 7, numRuns: 100};

function buildText(characters, maxLength) {
  return fc
    .string({unit: fc.constantFrom(...characters), minLength: 1, maxLength})
    .map(cleanText)
    .filter(Boolean);
}

const sheetProduct = fc.record({
  name: buildText('abé🍯 ,;"5%', 60),
  priceMinor: fc.integer({min: 0, max: 100_000_000}),
  stock: fc.option(fc.integer({min: -999_999, max: 999_999})),
});

const sheetStyle = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  prefix: fc.constantFrom('', '\ufeff'),
  locale: fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN'),
  numberStyle: fc.constantFrom('decimal', 'currency'),
  headers: fc.constantFrom(
    ['Name', 'Price', 'Stock'],
    [' ITEM NAME ', 'PRICE (USD)', 'QTY'],
    ['product_name', 'unit_price', 'in_stock'],
  ),
  columnOrder: fc.shuffledSubarray([0, 1, 2], {minLength: 3}),
  hasTitle: fc.boolean(),
  hasEmptyRows: fc.boolean(),
  hasTotals: fc.boolean(),
});

function writeSheet(products, style) {
  const amountFormat = new Intl.NumberFormat(style.locale, {
    style: style.numberStyle,
    currency: 'USD',
    minimumFractionDigits: 2,
  });
  const rows = [
    style.headers,
    ...products.map(({name, priceMinor, stock}) => [
      name,
      amountFormat.format(priceMinor / 100),
      stock?.toLocaleString(style.locale) ?? '',
    ]),
    ...(style.hasTotals ? [['Total', '99', '9']] : []),
  ]
    .map(cells => style.columnOrder.map(index => cells[index]))
    .flatMap(cells => (style.hasEmptyRows ? [cells, ['', '', '']] : [cells]));
  const titleRows = style.hasTitle ? [['Price list, June 2027'], ['']] : [];
  const {delimiter, newline, quotes} = style;
  return (
    style.prefix +
    Papa.unparse([...titleRows, ...rows], {delimiter, newline, quotes})
  );
}

test('reads the same products however the sheet was saved', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(sheetProduct, {minLength: 1}),
      sheetStyle,
      async (products, style) => {
        const mapping = await mapText(writeSheet(products, style));

        expect(mapping.products).toMatchObject(products);
      },
    ),
    RUN_OPTIONS,
  ));

function buildStoredProduct(currency) {
  const amount = fc.nat(1_000_000 * 10 ** getFractionDigits(currency));
  const characters = 'aé🍯 1,;\t"\'=+-@';
  return fc
    .record({
      name: fc.oneof(buildText(characters, 60), fc.constant('Total')),
      category: fc.option(buildText(characters, 40)),
      priceMinor: amount,
      unitCostMinor: amount,
      stock: fc.option(fc.integer({min: -999_999, max: 999_999})),
      lowStockAt: fc.nat(999_999),
      active: fc.boolean(),
      archived: fc.boolean(),
      iconName: fc.option(fc.constant('bee-flower')),
    })
    .map(product => ({...product, trackStock: product.stock !== null}));
}

test.each(['USD', 'JPY', 'KWD'])(
  'reads exported %s products back unchanged',
  currency =>
    fc.assert(
      fc.asyncProperty(
        fc.array(buildStoredProduct(currency), {minLength: 1}),
        fc.constantFrom('.', ','),
        async (products, decimalSeparator) => {
          const csv = createCsvFormatter({currency, decimalSeparator});
          const text =
            csv.formatHeader(EXPORT_COLUMNS.products) +
            csv.formatRows(EXPORT_COLUMNS.products, products);

          expect((await mapText(text, {currency})).products).toEqual(products);
        },
      ),
      RUN_OPTIONS,
    ),
);
