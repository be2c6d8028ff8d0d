import {getButton, getField} from './app';
import {getProductButton} from './products';

export function getCart(page) {
  return page.getByRole('region', {name: 'Cart'});
}

export async function addToCart(page, productName, quantity = 1) {
  await getProductButton(page, productName).click({clickCount: quantity});
}

/** Holds a tile until its quantity sheet opens, however slow the machine is. */
export async function openQuantitySheet(page, productName) {
  await getProductButton(page, productName).hover();
  await page.mouse.down();
  await getField(page, 'Quantity').waitFor();
  await page.mouse.up();
}

export async function setCartQuantity(page, productName, quantity) {
  await openQuantitySheet(page, productName);
  await getField(page, 'Quantity').fill(String(quantity));
  await getButton(page, 'Set quantity').click();
}

export async function sellForCash(page, productName, quantity) {
  await addToCart(page, productName, quantity);
  await getButton(page, 'Cash').click();
  // The cart bar stays until the sale is committed.
  await getCart(page).waitFor({state: 'detached'});
}

export function openPayment(page) {
  return page.getByRole('button', {name: /^Charge/}).click();
}

export function getSaveSaleButton(page) {
  return page.getByRole('button', {name: /^Save sale/});
}

export function openLatestSale(page) {
  return page
    .getByRole('button', {name: /^Sale of/})
    .first()
    .click();
}
