import {WriteSource} from '../database/createDatabase';
import {addLine, EMPTY_CART, mergeCarts, setLineQuantity} from '../domain/cart';
import {validateLines} from '../domain/sale';
import {
  checkOutCart,
  getStoredCart,
  storeCart,
  undoCartCheckOut,
} from '../queries/cart';
import {createStore} from './createStore';

/**
 * The cart. It changes in memory at once and is then stored, so a tap never waits for SQLite.
 * Its state is a Cart plus `savingCart`, the cart whose sale is being written, or null.
 *
 * @param {import('../database/createDatabase').Database} database
 * @param {string} currency
 */
export function createCartService(database, currency) {
  const {getState, setState, subscribe} = createStore({
    ...EMPTY_CART,
    savingCart: null,
  });

  function getCart() {
    const {savingCart, ...cart} = getState();
    return cart;
  }

  function patchState(changes) {
    setState({...getState(), ...changes});
  }

  /** @param {Partial<import('../domain/cart').Cart>} changes */
  function updateCart(changes) {
    patchState(changes.lines?.length === 0 ? EMPTY_CART : changes);
    // If this fails, the cart is still in memory, and saving the sale reports the storage problem.
    database
      .writeAs(WriteSource.DEVICE, storeCart, getCart(), currency)
      .catch(() => {});
  }

  async function loadCart() {
    const cart = await database.read(getStoredCart, currency);
    if (cart && getCart().lines.length === 0) {
      patchState(cart);
    }
  }

  function addCartLine(line) {
    updateCart({lines: addLine(getCart().lines, line)});
  }

  function setCartLineQuantity(line, qty) {
    const lines = setLineQuantity(getCart().lines, line, qty);
    if (qty > 0) {
      validateLines(lines);
    }
    updateCart({lines});
  }

  function restoreCart(cart) {
    updateCart(mergeCarts(cart, getCart()));
  }

  /** @returns {import('../domain/cart').Cart} The removed cart, for `restoreCart`. */
  function clearCart() {
    const cart = getCart();
    updateCart(EMPTY_CART);
    return cart;
  }

  /**
   * Saves the cart as a sale. The cart empties before the write starts, so a second tap finds
   * nothing to save and a tile tap starts the next sale. If the write fails, the cart comes back.
   *
   * @param {import('../domain/sale').SaleDraft} draft
   * @returns {Promise<{sale: object, cart: object}|null>} Null if the cart is empty.
   */
  async function checkOut(draft) {
    const cart = getCart();
    if (cart.lines.length === 0) {
      return null;
    }
    patchState({...EMPTY_CART, savingCart: cart});
    try {
      return {sale: await database.write(checkOutCart, draft), cart};
    } catch (error) {
      restoreCart(cart);
      throw error;
    } finally {
      patchState({savingCart: null});
    }
  }

  /** Deletes the sale of a `checkOut` result and refills the cart. */
  async function undoCheckOut({sale, cart}) {
    await database.write(undoCartCheckOut, {
      saleId: sale.id,
      cart: mergeCarts(cart, getCart()),
      currency,
    });
    restoreCart(cart);
  }

  return {
    getState,
    subscribe,
    loadCart,
    updateCart,
    addCartLine,
    setCartLineQuantity,
    clearCart,
    restoreCart,
    checkOut,
    undoCheckOut,
  };
}
