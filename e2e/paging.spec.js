import {getChoice, getText, openApp, openTab} from './support/app';
import {openEvent, openExpenses, seedActiveEvent} from './support/events';
import {seedExpenseOnDate, seedSaleOnDate} from './support/reports';
import {expect, test} from './support/test';

// More than one page: 50 rows, or 12 months of expenses.
const ROW_COUNT = 52;
const MONTH_COUNT = 14;

test.beforeEach(({page}) => openApp(page));

/** Calls `seedRecord(index)` for each index, in order. */
async function seedRecords(recordCount, seedRecord) {
  for (let index = 0; index < recordCount; index += 1) {
    await seedRecord(index);
  }
}

function scrollUntilVisible(page, locator) {
  return expect(async () => {
    await page.mouse.move(195, 420);
    await page.mouse.wheel(0, 2000);
    await expect(locator).toBeInViewport({timeout: 500});
  }).toPass({timeout: 60_000});
}

test('scrolls to the oldest event', async ({page}) => {
  await seedRecords(ROW_COUNT, index =>
    seedActiveEvent(page, {
      name: `Market ${index}`,
      date: `${1970 + index}-06-08`,
    }),
  );
  await openTab(page, 'Events');

  await scrollUntilVisible(page, getText(page, 'Market 0'));
});

test('scrolls to the first sale of an event', async ({page}) => {
  await seedActiveEvent(page);
  await seedRecords(ROW_COUNT, index =>
    seedSaleOnDate(page, {
      date: index === 0 ? '2024-06-07' : '2024-06-08',
      unitPriceMinor: 800,
    }),
  );
  await openEvent(page, /Active/);
  await getChoice(page, 'Sales 52').click();

  await scrollUntilVisible(page, getText(page, 'Fri, Jun 7, 2024'));
});

test('scrolls to the oldest month of expenses', async ({page}) => {
  await seedRecords(MONTH_COUNT, index =>
    seedExpenseOnDate(page, {date: `${2010 + index}-06-08`, amountMinor: 1200}),
  );
  await openExpenses(page);

  await scrollUntilVisible(page, getText(page, 'June 2010'));
});
