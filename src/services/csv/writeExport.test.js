import Papa from 'papaparse';
import {createFakeExportFiles} from '../../../test/createFakeExportFiles';
import {createMemoryServer} from '../../../test/createMemoryServer';
import {createTestPhone} from '../../../test/createTestPhone';
import {
  addActiveEvent,
  addExpense,
  addProduct,
  addSale,
  createTestDatabase,
} from '../../../test/factories';
import {EXPORT_KINDS} from '../../domain/csv/exportColumns';
import {sumBy} from '../../domain/money';
import {deleteSale} from '../../queries/sales';
import {getRangeTotals} from '../../queries/totals';
import {setCardFee} from '../../queries/userSettings';
import {writeExport} from './writeExport';

const RANGE = {startDate: '2027-05-15', endDate: '2027-06-30'};
const REQUEST = {range: RANGE, kinds: EXPORT_KINDS, decimalSeparator: '.'};

let database;
let exportFiles;
let product;

beforeEach(async () => {
  database = await createTestDatabase();
  exportFiles = createFakeExportFiles();
  product = await addProduct(database, {name: '=1+1'});
});

function exportAll(overrides) {
  return writeExport({database, exportFiles}, {...REQUEST, ...overrides});
}

async function exportLines(kind, overrides) {
  const [name] = await exportAll({kinds: [kind], ...overrides});
  return exportFiles.textsByName.get(name).split('\r\n').slice(1, -1);
}

function readRows(name) {
  const text = exportFiles.textsByName.get(name);
  return Papa.parse(text, {header: true, skipEmptyLines: true}).data;
}

function sumColumn(name, header) {
  return sumBy(readRows(name), row => Number(row[header].replace('.', '')));
}

function addSaleAt(soldAt, fields) {
  return addSale(database, product, {
    saleTime: {soldAt, utcOffsetMinutes: -420},
    ...fields,
  });
}

async function addSales(count) {
  for (let index = 0; index < count; index += 1) {
    await addSaleAt('2027-06-12T18:00:00.000Z');
  }
}

async function addSeason() {
  await database.write(setCardFee, {
    cardFeeBasisPoints: 250,
    cardFeeFixedMinor: 10,
  });
  await addSaleAt('2027-05-14T20:00:00.000Z');
  await addSaleAt('2027-05-15T20:00:00.000Z', {discountMinor: 100});
  await addActiveEvent(database, {name: 'Night fair', boothFeeMinor: 2500});
  await addSaleAt('2027-07-01T02:30:00.000Z', {qty: 2, method: 'card'});
  const deletedSale = await addSaleAt('2027-06-12T20:00:00.000Z');
  await database.write(deleteSale, deletedSale.id);
  await addExpense(database, {category: 'materials', includedInUnitCost: true});
}

test('names each file after its contents and dates', async () => {
  expect(await exportAll({kinds: ['saleLines', 'products']})).toEqual([
    'awning-sale-lines-2027-05-15-to-2027-06-30.csv',
    'awning-products-2027-06-12.csv',
  ]);
});

test('writes a row for each month, and their total', async () => {
  await addSeason();

  expect(await exportLines('summary')).toEqual([
    '2027-05,1,7.00,3.00,0.00,4.00,57.1,7.00,0.00,0.00,USD',
    '2027-06,1,16.00,6.00,25.50,-15.50,-96.9,0.00,16.00,0.50,USD',
    'Total,2,23.00,9.00,25.50,-11.50,-50.0,7.00,16.00,0.50,USD',
  ]);
});

test('writes a sale at the date and time where it was made', async () => {
  const {id} = await addSaleAt('2027-07-01T02:30:00.000Z', {
    discountMinor: 100,
  });

  expect(await exportLines('sales')).toEqual([
    `2027-06-30,19:30,,Cash,1,8.00,1.00,7.00,7.00,0.00,0.00,3.00,USD,${id}`,
  ]);
});

test('lists card fees, and labels materials that are in the unit cost', async () => {
  await addSeason();

  expect((await exportLines('expenses')).sort()).toEqual([
    '2027-06-12,Booth fee,Night fair,,25.00,No,25.00,USD',
    '2027-06-12,Materials,,,30.00,Yes,0.00,USD',
    '2027-06-30,Card fees,Night fair,,0.50,No,0.50,USD',
  ]);
});

test('lists each event, and the records without one', async () => {
  await addSeason();

  expect(await exportLines('events')).toEqual([
    'Night fair,2027-06-12,,,Active,1,16.00,6.00,25.50,-15.50,-96.9,0.00,16.00,0.50,USD,',
    'No event,,,,,1,7.00,3.00,0.00,4.00,57.1,7.00,0.00,0.00,USD,',
  ]);
});

test('writes decimal commas with semicolons between columns', async () => {
  expect(await exportLines('products', {decimalSeparator: ','})).toEqual([
    "'=1+1;;8,00;3,00;USD;10;3;Yes;No;",
  ]);
});

test('has columns that add up to the totals of Reports, across pages', async () => {
  await addSeason();
  await addSales(520);

  const [, sales, saleLines, expenses] = await exportAll();

  expect(await database.read(getRangeTotals, RANGE)).toMatchObject({
    saleCount: readRows(sales).length,
    revenueMinor: sumColumn(sales, 'Total'),
    costMinor: sumColumn(saleLines, 'Cost of goods'),
    expensesMinor: sumColumn(expenses, 'Counted in expenses'),
  });
});

test('lets a sale be saved between pages, and includes it in every file', async () => {
  await addSales(260);
  const steps = [];
  let pendingSale;

  const [summary, sales] = await exportAll({
    onProgress() {
      steps.push('page');
      pendingSale ??= addSaleAt('2027-05-20T18:00:00.000Z').then(() =>
        steps.push('sale'),
      );
    },
  });

  expect(steps.slice(0, 3)).toEqual(['page', 'sale', 'page']);
  expect(readRows(sales)).toHaveLength(261);
  expect(readRows(summary).at(-1).Sales).toBe('261');
});

test('fails rather than write files that disagree', async () => {
  const onProgress = () => addSaleAt('2027-05-20T18:00:00.000Z');

  await expect(exportAll({onProgress})).rejects.toMatchObject({
    code: 'exportOutdated',
  });
});

test('leaves no file when it is aborted', async () => {
  const controller = new AbortController();

  await expect(
    exportAll({
      signal: controller.signal,
      onProgress: () => controller.abort(),
    }),
  ).rejects.toThrow('aborted');

  expect(exportFiles.textsByName.size).toBe(0);
});

test('has its files removed at sign-out', async () => {
  const phone = await createTestPhone(createMemoryServer());
  await phone.signIn();
  await writeExport(phone, REQUEST);

  await phone.account.signOut();

  await phone.stop();
  expect(phone.exportFiles.textsByName.size).toBe(0);
});
