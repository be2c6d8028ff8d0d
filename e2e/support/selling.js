import {getButton} from './app';

/** A product's tile on Today. Its name continues with the price, stock and cart quantity. */
export function getTile(page, productName) {
  return page.getByRole('button', {name: new RegExp(`^${productName}`)});
}

export function getCart(page) {
  return page.getByRole('region', {name: 'Cart'});
}

export async function addToCart(page, productName, quantity = 1) {
  await getTile(page, productName).click({clickCount: quantity});
}

export async function sellForCash(page, productName, quantity) {
  await addToCart(page, productName, quantity);
  await getButton(page, 'Cash').click();
  await page.getByText(/^Saved · /).waitFor();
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
