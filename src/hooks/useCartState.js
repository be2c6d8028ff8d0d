import {useSyncExternalStore} from 'react';
import {useCart} from '../context/CartContext';

/** Renders again only when the selected value changes, so `select` must not build an object. */
export function useCartState(select) {
  const {subscribe, getState} = useCart();
  return useSyncExternalStore(subscribe, () => select(getState()));
}
