import {
  getButton,
  getField,
  getFigure,
  getText,
  holdStatement,
  openApp,
  openTab,
  runQuery,
  seedProduct,
} from './support/app';
import {
  openEvent,
  seedActiveEvent,
  seedEvent,
  seedHoneySale,
} from './support/events';
import {expect, test} from './support/test';

const MARKET = {
  location: 'Riverside Park',
  boothFeeMinor: 3000,
  openingCashMinor: 10_000,
};

let productId;

test.beforeEach(async ({page}) => {
  await openApp(page);
  productId = await seedProduct(page, {stock: 20});
});

async function seedPastEvent(page, qty, fields) {
  const id = await seedActiveEvent(page, {...MARKET, ...fields});
  await seedHoneySale(page, productId, {qty});
  await runQuery(page, 'endEvent', {id});
}

test('repeats an event on the next date with the same weekday', async ({
  page,
}) => {
  await seedPastEvent(page, 1, {date: '2099-06-06'});
  await openEvent(page, /Riverside/);

  await getButton(page, 'Repeat event').click();
  await getButton(page, 'Save event').click();

  await expect(
    getText(page, 'Sat, Jun 13, 2099 · Riverside Park'),
  ).toBeVisible();
  await expect(getFigure(page, 'Costs so far $30.00')).toBeVisible();
});

test('suggests a past market for a typed name', async ({page}) => {
  await seedPastEvent(page, 1);
  await openTab(page, 'Events');
  await getButton(page, 'New event').click();

  await getField(page, 'Name').fill('riv');
  await getButton(page, 'Riverside').click();

  await expect(getField(page, 'Name')).toHaveValue('Riverside');
  await expect(getField(page, 'Booth fee')).toHaveValue('30.00');
  await expect(getField(page, 'Starting cash')).toHaveValue('100.00');
});

test('shows the sales needed and the usual profit of a planned event', async ({
  page,
}) => {
  await seedPastEvent(page, 8);
  await seedPastEvent(page, 10);
  await seedEvent(page, MARKET);

  await openEvent(page, /Riverside.*Booth fee/);

  await expect(getFigure(page, 'Sales needed $48.00')).toBeVisible();
  await expect(getFigure(page, 'Usual profit $15.00')).toBeVisible();
});

test('says why a first event has no sales needed', async ({page}) => {
  await seedEvent(page, MARKET);

  await openEvent(page, /Riverside.*Booth fee/);

  await expect(
    getText(page, /^After your first profitable sales/),
  ).toBeVisible();
});

test('lists what to bring and how many are short', async ({page}) => {
  await seedPastEvent(page, 6);
  await seedPastEvent(page, 11);
  await seedEvent(page, MARKET);

  await openEvent(page, /Riverside.*Booth fee/);

  await expect(
    getText(page, 'From your last 2 times at this market'),
  ).toBeVisible();
  await expect(
    getButton(page, 'Honey jar, Bring 11, Sold 6–11, 8 short'),
  ).toBeVisible();
});

test('restocks a short product from the pack list', async ({page}) => {
  await seedPastEvent(page, 12);
  await seedEvent(page, MARKET);
  await openEvent(page, /Riverside.*Booth fee/);

  await getButton(page, 'Honey jar, Bring 12, Sold 12, 4 short').click();
  await getButton(page, '+5').click();
  await getButton(page, 'Add 5 to stock').click();

  await expect(getFigure(page, 'Honey jar, Bring 12, Sold 12')).toBeVisible();
});

test('keeps the cash count on the ended event', async ({page}) => {
  await seedActiveEvent(page, MARKET);
  await seedHoneySale(page, productId, {qty: 10});
  await seedHoneySale(page, productId, {method: 'card'});
  await openEvent(page, /Active/);

  await getButton(page, 'End event').click();
  await getButton(page, 'Cash paid out, Add').click();
  await getField(page, 'Cash paid out').fill('6');
  await getField(page, 'Cash counted (optional)').fill('172');
  await expect(getFigure(page, 'Should be in the box $174.00')).toBeVisible();
  await getButton(page, 'End event').click();

  await expect(
    page.getByRole('button', {name: '$172.00 counted'}),
  ).toContainText('$2.00 short');
  await expect(getFigure(page, 'Profit $25.00')).toBeVisible();
});

test('lists what to restock when an event ends', async ({page}) => {
  await seedActiveEvent(page);
  await seedHoneySale(page, productId, {qty: 18});
  await openTab(page, 'Events');

  await getButton(page, 'End event').click();

  await expect(getText(page, '18 sold here')).toBeVisible();
  await expect(getText(page, 'Low · 2 left')).toBeVisible();
});

test('shows the busiest hour, average sale and profit per hour', async ({
  page,
}) => {
  await seedActiveEvent(page);
  for (const [time, qty] of [
    ['10:00', 1],
    ['12:00', 3],
  ]) {
    const saleTime = {
      soldAt: `2024-06-08T${time}:00.000Z`,
      utcOffsetMinutes: 60,
    };
    await seedHoneySale(page, productId, {qty, saleTime});
  }

  await openEvent(page, /Active/);

  await expect(getText(page, 'Busiest at 1 PM')).toBeVisible();
  await expect(getFigure(page, 'Average sale $16.00')).toBeVisible();
  await expect(getFigure(page, 'Profit per hour $10.00')).toBeVisible();
});

test('dates a recent sale from an earlier day of the event', async ({page}) => {
  await seedActiveEvent(page);

  await seedHoneySale(page, productId, {
    saleTime: {soldAt: '2024-06-08T18:00:00.000Z', utcOffsetMinutes: -420},
  });

  await expect(
    getButton(page, 'Sale of $8.00, Cash, Jun 8, 2024'),
  ).toBeVisible();
});

test('offers a planned event that is still loading', async ({page}) => {
  const id = await seedActiveEvent(page);
  await seedEvent(page, {name: 'Spring Fair'});
  await getButton(page, 'Riverside').waitFor();
  const releaseStatement = await holdStatement(page, /status = 'planned'/);
  await runQuery(page, 'endEvent', {id});

  await getButton(page, 'Start an event').click();
  await releaseStatement();

  await expect(page.getByRole('radio', {name: /^Spring Fair/})).toBeVisible();
});
