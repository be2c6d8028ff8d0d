import {getButton, openTab, runQuery} from './app';

/** Opens Event detail from the first row or card of the Events tab that matches `name`. */
export async function openEvent(page, name) {
  await openTab(page, 'Events');
  await page.getByRole('button', {name}).first().click();
  await getButton(page, 'Add expense').waitFor();
}

export async function openEventOption(page, label) {
  await getButton(page, 'More options').click();
  await getButton(page.getByRole('dialog'), label).click();
}

/** @returns {Promise<string>} The id of a planned event. */
export function seedEvent(page, fields) {
  return runQuery(page, 'createEvent', {
    name: 'Riverside',
    date: '2024-06-08',
    ...fields,
  });
}

/** @returns {Promise<string>} The id of an active event. */
export function seedActiveEvent(page, fields) {
  return runQuery(page, 'saveEvent', {
    name: 'Riverside',
    date: '2024-06-08',
    startsNow: true,
    ...fields,
  });
}

/** Sells a product from `seedProduct` for cash, unless `fields` say otherwise. */
export function seedHoneySale(page, productId, {qty = 1, ...fields} = {}) {
  return runQuery(page, 'createSale', {
    method: 'cash',
    lines: [{productId, qty, unitPriceMinor: 800, unitCostMinor: 300}],
    ...fields,
  });
}

export async function openExpenses(page) {
  await openTab(page, 'Reports');
  await page
    .getByRole('button', {name: /^See (expenses|all: Expenses)$/})
    .click();
  await getButton(page, 'New expense').waitFor();
}
