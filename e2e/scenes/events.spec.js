import {
  closeSheet,
  failStatements,
  getButton,
  getChoice,
  getField,
  getText,
  openApp,
  openTab,
  pickDateTime,
  runQuery,
} from '../support/app';
import {openEvent, openEventOption, seedActiveEvent} from '../support/events';
import {expect, test} from '../support/scene';

test('events list and the active event', async ({
  demoPage: page,
  captureState,
}) => {
  await openTab(page, 'Events');
  await expect(getButton(page, 'End event')).toBeVisible();
  await captureState('events-list');

  await page.getByRole('button', {name: /^Start Riverside/}).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureState('events-switch');
  await getButton(page, 'Cancel').click();

  await openEvent(page, /Active/);
  await captureState('event-active');

  await getButton(page, 'End event').click();
  await getField(page, 'Cash counted (optional)').fill('112');
  await captureState('event-end');

  await page.getByRole('button', {name: /^Cash paid out/}).click();
  await getField(page, 'Cash paid out').fill('5');
  await captureState('event-end-paid-out');

  await getField(page, 'Cash paid out').fill('abc');
  await getButton(page, 'End event').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('event-end-invalid');
});

test('ended event', async ({demoPage: page, captureState}) => {
  await openEvent(page, /Old Town/);
  await expect(getText(page, 'Best products')).toBeVisible();
  await captureState('event-ended');

  await getButton(page, 'See all: Best products').click();
  await expect(getText(page, /^This event/)).toBeVisible();
  await captureState('event-ranking');
  await getButton(page, 'Back').click();

  await page.getByRole('button', {name: /counted/}).scrollIntoViewIfNeeded();
  await captureState('event-ended-cash-count');

  await page.getByRole('radio', {name: /^Sales/}).click();
  await captureState('event-sales');

  await page.getByRole('radio', {name: /^Expenses/}).click();
  await captureState('event-expenses');

  await getButton(page, 'More options').click();
  await captureState('event-menu');

  await getButton(page, 'Delete event').click();
  await captureState('event-delete-refused');
  await getButton(page, 'OK').click();

  await getButton(page, 'Repeat event').click();
  await expect(getField(page, 'Name')).toBeVisible();
  await captureState('event-repeat');
});

test('changing an ended event', async ({demoPage: page, captureState}) => {
  await openEvent(page, /Old Town/);

  await page.getByRole('button', {name: /counted/}).click();
  await getButton(page, 'Save count').waitFor();
  await captureState('event-recount');
  await getButton(page, 'Close').click();

  await openEventOption(page, 'Start again');
  await getButton(page, 'End it and start').waitFor();
  await captureState('event-start-again');
  await getButton(page, 'Cancel').click();

  await openEventOption(page, 'Edit event');
  await getField(page, 'Name').waitFor();
  await captureState('event-edit');
});

test('planned event', async ({demoPage: page, captureState}) => {
  await openEvent(page, /Riverside.*Booth fee/);
  await expect(getText(page, 'What to bring')).toBeVisible();
  await captureState('event-planned');

  await page
    .getByRole('button', {name: /short$/})
    .first()
    .click();
  await getField(page, 'Quantity to add').waitFor();
  await captureState('event-planned-restock');
  await closeSheet(page);

  await openEventOption(page, 'Delete event');
  await captureState('event-delete');
  await getButton(page, 'Delete').click();

  await getButton(page, 'New event').click();
  await expect(getField(page, 'Name')).toBeVisible();
  await captureState('event-new');
});

test('first event', async ({page, captureState}) => {
  await openApp(page);
  await openTab(page, 'Events');
  await expect(getText(page, 'Add your first market')).toBeVisible();
  await captureState('events-empty');

  await getButton(page, 'New event').click();
  await getField(page, 'Booth fee').fill('-1');
  await getButton(page, 'Save event').click();
  await expect(getText(page, 'Give the event a name')).toBeVisible();
  await captureState('event-invalid');

  await getField(page, 'Name').fill('Harvest Fair');
  await getField(page, 'Booth fee').fill('30');
  await getButton(page, 'Save event').click();
  await expect(getText(page, 'Nothing to go on yet')).toBeVisible();
  await captureState('event-planned-empty');

  const [{id}] = await runQuery(page, 'listPlannedEvents');
  await runQuery(page, 'startEvent', id);
  await expect(getText(page, 'No sales yet')).toBeVisible();
  await captureState('event-no-sales');

  await runQuery(page, 'updateEvent', {id, boothFeeMinor: 0});
  await getChoice(page, 'Expenses 0').click();
  await captureState('event-no-expenses');

  await runQuery(page, 'deleteEvent', id);
  await expect(getText(page, 'This event was deleted')).toBeVisible();
  await captureState('event-deleted');
});

test('event of several days without sales', async ({page, captureState}) => {
  await openApp(page);
  await seedActiveEvent(page, {endDate: '2024-06-10'});
  await openEvent(page, /Active/);

  await getButton(page, 'End event').click();
  await expect(getText(page, 'Nothing is running low.')).toBeVisible();
  await captureState('event-end-empty');

  await getButton(page, 'End event').click();
  await getButton(page, 'Repeat event').waitFor();
  await captureState('event-ended-no-sales');

  await openEventOption(page, 'Edit event');
  await page.getByRole('button', {name: /^Date/}).click();
  await pickDateTime(page, '2024-06-12');
  await getButton(page, 'Save event').click();
  await expect(getText(page, /^The last day can’t be/)).toBeVisible();
  await captureState('event-invalid-last-day');

  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').waitFor();
  await captureState('event-discard');
});

test('event detail failure', async ({page, captureState}) => {
  await openApp(page);
  await seedActiveEvent(page);
  await openTab(page, 'Events');
  await getButton(page, 'End event').waitFor();

  await failStatements(page, /FROM expenses/);
  await page.getByRole('button', {name: /Active/}).click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('event-error');
});

test('event failures', async ({page, captureState}) => {
  await openApp(page);
  await failStatements(page, /status = 'ended'/);
  await openTab(page, 'Events');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureState('events-error');

  await failStatements(page, /INTO events/);
  await getButton(page, 'Try again').click();
  await getButton(page, 'New event').click();
  await getField(page, 'Name').fill('Harvest Fair');
  await getButton(page, 'Save event').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState('event-save-failed');
});
