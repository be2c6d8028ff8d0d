import {
  closeSheet,
  failStatements,
  getButton,
  getChoice,
  getText,
  openApp,
  openTab,
  runQuery,
} from '../support/app';
import {seedActiveEvent} from '../support/events';
import {
  chooseCustomRange,
  getChart,
  getPageDate,
  scrollToHeading,
  seedExpenseOnDate,
  seedSaleOnDate,
} from '../support/reports';
import {expect, test} from '../support/scene';

test('reports by day', async ({demoPage: page, captureState}) => {
  await openTab(page, 'Reports');
  await getChart(page, 'Revenue and profit').waitFor();
  await captureState('reports-by-day');
  await getChart(page, 'Revenue and profit').click();
  await captureState('reports-touched-point');
  await scrollToHeading(page, /^Expenses/);
  await captureState('reports-expenses');
  await scrollToHeading(page, 'Day by day');
  await captureState('reports-day-rows');

  await page
    .getByRole('button', {name: /\d\d sales, revenue/})
    .first()
    .click();
  await page.getByRole('radio', {name: /^Sales \d+/}).waitFor();
  await captureState('reports-day-sales');
  await page.getByRole('radio', {name: /^Expenses \d+/}).click();
  await captureState('reports-day-expenses');
});

test('reports by event', async ({demoPage: page, captureState}) => {
  await openTab(page, 'Reports');
  await getChoice(page, '12 months').click();
  await getChoice(page, 'By event').click();
  await captureState('reports-by-event');
  await getChoice(page, 'Most profitable').click();
  await scrollToHeading(page, 'Best markets');
  await captureState('reports-rankings');
  await scrollToHeading(page, 'Event by event');
  await captureState('reports-event-rows');

  for (const kind of ['events', 'markets', 'products']) {
    await getButton(page, `See all: Best ${kind}`).click();
    await getButton(page, 'Back').waitFor();
    await captureState(`reports-ranking-${kind}`);
    await getButton(page, 'Back').click();
  }
});

test('records with no event', async ({demoPage: page, captureState}) => {
  await openTab(page, 'Reports');
  await getChoice(page, '7 days').click();
  await getChoice(page, 'By event').click();
  await scrollToHeading(page, 'Event by event');
  await page.getByRole('button', {name: /^No event/}).click();
  await page.getByRole('radio', {name: /^Sales \d+/}).waitFor();
  await captureState('reports-daily-log-sales');
  await page.getByRole('radio', {name: /^Expenses \d+/}).click();
  await captureState('reports-daily-log-expenses');
});

test('a day that loses its records', async ({page, captureState}) => {
  await openApp(page);
  const date = await getPageDate(page);
  const expenseId = await seedExpenseOnDate(page, {date, amountMinor: 450});
  await openTab(page, 'Reports');
  await getChoice(page, 'By event').click();
  await expect(getText(page, /^No events in this range/)).toBeVisible();
  await captureState('reports-no-events');

  await getChoice(page, 'By day').click();
  await page.getByRole('button', {name: /No sales, revenue/}).click();
  await getChoice(page, 'Expenses 1').waitFor();

  await runQuery(page, 'deleteExpense', expenseId);
  await expect(getText(page, 'No expenses')).toBeVisible();
  await captureState('reports-day-no-expenses');
  await getChoice(page, 'Sales 0').click();
  await expect(getText(page, 'No sales')).toBeVisible();
  await captureState('reports-day-no-sales');

  await failStatements(page, /counted_expenses/);
  await seedSaleOnDate(page, {date, unitPriceMinor: 800});
  await getButton(page, 'Try again').waitFor();
  await captureState('reports-day-error');
});

test('a ranking that loses its records', async ({page, captureState}) => {
  await openApp(page);
  const eventId = await seedActiveEvent(page, {
    date: await getPageDate(page),
    boothFeeMinor: 3000,
  });
  await openTab(page, 'Reports');
  await getButton(page, 'See all: Best events').click();
  await getButton(page, 'Back').waitFor();

  await runQuery(page, 'deleteEvent', eventId);
  await expect(getText(page, 'Nothing to rank yet')).toBeVisible();
  await captureState('reports-ranking-empty');

  await failStatements(page, /counted_expenses/);
  await seedActiveEvent(page);
  await getButton(page, 'Try again').waitFor();
  await captureState('reports-ranking-error');
});

test('reports with nothing to show', async ({page, captureState}) => {
  await openApp(page);
  await openTab(page, 'Reports');
  await expect(getText(page, 'No sales in this range')).toBeVisible();
  await captureState('reports-empty');

  await getChoice(page, '12 months').click();
  await expect(getButton(page, 'Show 12 months')).toBeHidden();
  await captureState('reports-empty-year');

  await chooseCustomRange(page, '2026-06-12', '2026-06-01');
  await page.getByText('The last day can’t be').waitFor();
  await captureState('reports-custom-range-invalid');
  await closeSheet(page);

  await failStatements(page, /daily_product_sales/);
  await getChoice(page, '7 days').click();
  await getButton(page, 'Try again').waitFor();
  await captureState('reports-error');
});
