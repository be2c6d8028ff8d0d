import {createRequiredContext} from './createRequiredContext';

/** `useCart()` returns the cart service. It does not subscribe; `useCartState` does. */
export const [CartContext, useCart] = createRequiredContext('CartContext');
