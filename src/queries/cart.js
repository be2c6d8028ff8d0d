import {getDeviceState, setDeviceState} from './deviceState';
import {createSale, deleteSale} from './sales';

const CART_KEY = 'cart';

/** The stored cart, or null if there is none in this currency. */
export async function getStoredCart(connection, currency) {
  const stored = await getDeviceState(connection, CART_KEY);
  return stored?.currency === currency ? stored.cart : null;
}

export function storeCart(connection, cart, currency) {
  return setDeviceState(connection, CART_KEY, {cart, currency});
}

/** Saves the sale and clears the stored cart, so that a restart finds exactly one of them. */
export async function checkOutCart(connection, draft) {
  await setDeviceState(connection, CART_KEY, null);
  return createSale(connection, draft);
}

export async function undoCartCheckOut(connection, {saleId, cart, currency}) {
  await deleteSale(connection, saleId);
  await storeCart(connection, cart, currency);
}
