import {getButton, getField, openTab} from './app';

/** The row or tile of a product on the focused screen. */
export function getProductButton(page, name) {
  const escapedName = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return page.getByRole('button', {name: new RegExp(`^${escapedName}`)});
}

export async function openProduct(page, name) {
  await openTab(page, 'Products');
  await getProductButton(page, name).click();
}

export async function openNewProduct(page) {
  await openTab(page, 'Products');
  await getButton(page, 'New product').click();
}

/** @param {Record<string, string>} textsByLabel */
export async function fillFields(page, textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await getField(page, label).fill(text);
  }
}

/** Saves the product form and waits until it has closed. */
export async function saveProduct(page) {
  await getButton(page, 'Save product').click();
  await page.getByText('Save product').waitFor({state: 'detached'});
}

export async function openStockCount(page) {
  await openTab(page, 'Products');
  await getButton(page, 'More options').click();
  await getButton(page, 'Count stock').click();
}

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await page.getByRole('button', {name: new RegExp(`^${name}`)}).click();
}

/** Picks and confirms a currency on the Currency screen, and waits until that has closed. */
export async function chooseCurrency(page, code) {
  await page.getByRole('searchbox', {name: 'Search by currency'}).fill(code);
  await page.getByRole('radio', {name: code}).click();
  await getButton(page.getByRole('alertdialog'), 'Change currency').click();
  await page
    .getByPlaceholder('Search by currency')
    .waitFor({state: 'detached'});
}
