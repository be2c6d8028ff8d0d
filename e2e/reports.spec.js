import {
  getButton,
  getChoice,
  getField,
  getFigure,
  getText,
  openApp,
  openTab,
  seedProduct,
} from './support/app';
import {
  chooseCustomRange,
  dragUpByTouch,
  getChart,
  getPageDate,
  seedEventWithSale,
  seedExpenseOnDate,
  seedSaleOnDate,
} from './support/reports';
import {expect, test} from './support/test';

const JUNE = ['2025-06-01', '2025-06-30'];

async function openJuneReport(page) {
  await openTab(page, 'Reports');
  await chooseCustomRange(page, ...JUNE);
}

test.beforeEach(({page}) => openApp(page));

test('acceptance 8: Reports by event lists the more profitable event first', async ({
  page,
}) => {
  const date = await getPageDate(page);
  await seedEventWithSale(page, {
    name: 'Night Market',
    date,
    boothFeeMinor: 6000,
    unitPriceMinor: 10_000,
  });
  await seedEventWithSale(page, {
    name: 'Craft Fair',
    date,
    boothFeeMinor: 500,
    unitPriceMinor: 9500,
  });

  await openTab(page, 'Reports');
  await getChoice(page, 'By event').click();

  // The ranking, then the rows.
  await expect(
    page.getByRole('button', {name: /Night Market|Craft Fair/}),
  ).toHaveText([
    /^1Craft Fair\$90\.00/,
    /^2Night Market\$40\.00/,
    /^Craft Fair.*\$90\.00/,
    /^Night Market.*\$40\.00/,
  ]);
});

test('acceptance 11: Reports says when the range has no sales', async ({
  page,
}) => {
  await seedSaleOnDate(page, {date: '2020-06-12', unitPriceMinor: 800});

  await openTab(page, 'Reports');

  await expect(getText(page, 'No sales in this range')).toBeVisible();
});

test('ranks markets by average profit, with visits and total profit', async ({
  page,
}) => {
  const date = await getPageDate(page);
  await seedEventWithSale(page, {
    name: 'night market',
    date,
    unitPriceMinor: 4000,
  });
  await seedEventWithSale(page, {
    name: 'Night Market',
    date,
    unitPriceMinor: 7000,
  });
  await seedEventWithSale(page, {
    name: 'Craft Fair',
    date,
    unitPriceMinor: 9000,
  });

  await openTab(page, 'Reports');
  await getChoice(page, 'By event').click();
  await getButton(page, 'See all: Best markets').click();

  await expect(getText(page, '$55.00')).toBeVisible();
  await expect(getText(page, /visits? · /)).toHaveText([
    '1 visit · $90.00 total',
    '2 visits · $110.00 total',
  ]);
});

test('shows the expenses of a range with no sales', async ({page}) => {
  await seedExpenseOnDate(page, {date: '2025-06-12', amountMinor: 4500});

  await openJuneReport(page);

  await expect(
    getChart(page, 'Expenses by category chart. Travel, $45.00.'),
  ).toBeVisible();
  await expect(getText(page, 'No sales in this range')).toBeVisible();
});

test('shows the change from the previous period', async ({page}) => {
  await seedSaleOnDate(page, {date: '2025-05-12', unitPriceMinor: 10_000});
  await seedSaleOnDate(page, {date: '2025-06-12', unitPriceMinor: 11_800});

  await openJuneReport(page);

  await expect(page.getByRole('img', {name: 'Profit up 18%'})).toBeVisible();
});

test('shows the values of a touched point', async ({page}) => {
  await seedSaleOnDate(page, {date: '2025-06-05', unitPriceMinor: 800});
  await seedSaleOnDate(page, {
    date: '2025-06-12',
    unitPriceMinor: 1600,
    unitCostMinor: 600,
  });
  await openJuneReport(page);

  await getChart(page, 'Revenue and profit').click({position: {x: 280, y: 60}});

  await expect(page.getByRole('status').filter({hasText: 'Jun 12'})).toHaveText(
    'Thu, Jun 12, 2025Revenue $16.00Profit $10.00',
  );
});

test('ranks products by units or by profit', async ({page}) => {
  const date = await getPageDate(page);
  const balmId = await seedProduct(page, {name: 'Lip balm'});
  const honeyId = await seedProduct(page, {name: 'Honey jar'});
  await seedSaleOnDate(page, {
    date,
    productId: balmId,
    qty: 3,
    unitPriceMinor: 100,
  });
  await seedSaleOnDate(page, {date, productId: honeyId, unitPriceMinor: 800});
  const names = getText(page, /^(Lip balm|Honey jar)$/);

  await openTab(page, 'Reports');
  await expect(names).toHaveText(['Lip balm', 'Honey jar']);
  await getChoice(page, 'Most profitable').click();

  await expect(names).toHaveText(['Honey jar', 'Lip balm']);
});

test('opens a day’s totals and expenses from its row', async ({page}) => {
  await seedSaleOnDate(page, {date: '2025-06-05', unitPriceMinor: 800});
  await seedSaleOnDate(page, {date: '2025-06-12', unitPriceMinor: 1600});
  await seedExpenseOnDate(page, {
    date: '2025-06-12',
    amountMinor: 450,
    note: 'Parking',
  });
  await openJuneReport(page);

  await page.getByRole('button', {name: /^Thu, Jun 12, 2025/}).click();
  await getChoice(page, 'Expenses 1').click();

  await expect(getFigure(page, 'Profit $11.50')).toBeVisible();
  await expect(getText(page, 'Parking')).toBeVisible();
});

test('opens the sales with no event from their row', async ({page}) => {
  const date = '2025-06-12';
  await seedSaleOnDate(page, {
    date,
    unitPriceMinor: 800,
    description: 'Neighbour',
  });
  await seedEventWithSale(page, {
    name: 'Craft Fair',
    date,
    unitPriceMinor: 9000,
  });
  await openJuneReport(page);
  await getChoice(page, 'By event').click();

  await page.getByRole('button', {name: /^No event/}).click();

  await expect(page.getByRole('button', {name: /Cash/})).toHaveText([
    /Neighbour.*\$8\.00/,
  ]);
  await expect(getFigure(page, 'Profit $8.00')).toBeVisible();
});

test('adds an expense with no event within the range', async ({page}) => {
  await seedSaleOnDate(page, {date: '2025-06-12', unitPriceMinor: 800});
  await openJuneReport(page);
  await getChoice(page, 'By event').click();
  await page.getByRole('button', {name: /^No event/}).click();

  await getButton(page, 'Add expense').click();
  await getField(page, 'Amount').fill('3');
  await getButton(page, 'Save expense').click();

  await expect(getFigure(page, 'Profit $5.00')).toBeVisible();
});

test('shows the expenses of a day without sales in its row', async ({page}) => {
  await seedExpenseOnDate(page, {date: '2025-06-12', amountMinor: 450});

  await openJuneReport(page);

  await expect(getText(page, 'No sales · $4.50 expenses')).toBeVisible();
});

test('scrolls the report when a finger drags over a chart', async ({page}) => {
  await seedSaleOnDate(page, {date: '2025-06-12', unitPriceMinor: 800});
  await seedExpenseOnDate(page, {date: '2025-06-12', amountMinor: 450});
  await openJuneReport(page);

  await dragUpByTouch(page, getChart(page, 'Revenue and profit'));

  await expect(getChoice(page, 'By day')).not.toBeInViewport();
  await expect(
    page.getByRole('status').filter({hasText: 'Jun 12'}),
  ).toBeHidden();
});

test('opens Export with the chosen range', async ({page}) => {
  await openJuneReport(page);

  await getButton(page, 'Export this range').click();

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getText(page, /Jun 1, 2025 – Jun 30, 2025/)).toBeVisible();
});
