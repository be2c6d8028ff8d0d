import {
  getButton,
  getField,
  getFigure,
  getText,
  openApp,
  openTab,
  pickDateTime,
  runQuery,
  seedProduct,
} from './support/app';
import {
  openEvent,
  openEventOption,
  seedActiveEvent,
  seedEvent,
} from './support/events';
import {sellForCash} from './support/selling';
import {expect, test} from './support/test';

test.beforeEach(({page}) => openApp(page));

test('acceptance 4: a booth fee of 30.00 gives a profit of −20.00 and a margin of −125.0%', async ({
  page,
}) => {
  await seedProduct(page);
  await openTab(page, 'Events');
  await getButton(page, 'New event').click();
  await getField(page, 'Name').fill('Riverside');
  await getField(page, 'Booth fee').fill('30.00');
  await getButton(page, 'Save event').click();
  await getButton(page, 'Start event').click();

  await sellForCash(page, 'Honey jar', 2);

  await openEvent(page, /Active/);
  await expect(getFigure(page, 'Profit −$20.00')).toBeVisible();
  await expect(getFigure(page, 'Margin −125.0%')).toBeVisible();
});

test('starts a new event from Today and returns there', async ({page}) => {
  await seedProduct(page);
  await getButton(page, 'Start an event').click();
  await getField(page, 'Name').fill('Night Market');
  await getField(page, 'Booth fee').fill('12');

  await getButton(page, 'Start event').dblclick();

  await expect(getButton(page, 'Night Market')).toBeVisible();
  await expect(getFigure(page, 'Expenses $12.00')).toBeVisible();
  expect(await runQuery(page, 'listEventNames')).toHaveLength(1);
});

test('says that the active event ends before starting another', async ({
  page,
}) => {
  await seedActiveEvent(page);
  await seedEvent(page, {name: 'Old Town'});
  await openTab(page, 'Events');

  await getButton(page, 'Start Old Town').click();
  await expect(page.getByRole('alertdialog')).toContainText(
    'This ends Riverside (Jun 8, 2024)',
  );
  await getButton(page, 'End it and start').click();
  await getButton(page, 'Old Town').waitFor();

  await openEvent(page, /Riverside/);
  await expect(getText(page, 'Ended')).toBeVisible();
});

test('refuses a date after the last day', async ({page}) => {
  await seedEvent(page, {endDate: '2024-06-09'});
  await openEvent(page, /Riverside/);
  await openEventOption(page, 'Edit event');

  await page.getByRole('button', {name: /^Date/}).click();
  await pickDateTime(page, '2024-06-10');
  await getButton(page, 'Save event').click();

  await expect(page.getByRole('alert')).toHaveText(
    'The last day can’t be before the date',
  );
});

test('keeps the input when the event is deleted under its form', async ({
  page,
}) => {
  const id = await seedEvent(page);
  await openEvent(page, /Riverside/);
  await openEventOption(page, 'Edit event');
  await getField(page, 'Notes (optional)').fill('Pitch 14');

  await runQuery(page, 'deleteEvent', id);
  await getButton(page, 'Save event').click();

  await expect(page.getByRole('alert')).toContainText('This was deleted');
  await expect(getField(page, 'Notes (optional)')).toHaveValue('Pitch 14');
});

test('lists the expenses that are deleted with an event', async ({page}) => {
  await seedEvent(page, {boothFeeMinor: 3000});
  await openEvent(page, /Riverside/);

  await openEventOption(page, 'Delete event');
  await expect(page.getByRole('alertdialog')).toContainText(
    'Booth fee, $30.00',
  );
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Add your first market')).toBeVisible();
});

test('leads from an active event without sales to Today', async ({page}) => {
  await seedActiveEvent(page);
  await openEvent(page, /Active/);

  await getButton(page, 'Go to Today').click();

  await expect(getText(page, 'Add your first product')).toBeVisible();
});
