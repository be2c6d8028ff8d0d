import {useEffect, useMemo} from 'react';
import {CartContext} from '../../context/CartContext';
import {useFormatter} from '../../context/FormatterContext';
import {useServices} from '../../context/ServicesContext';
import {useShowError} from '../../hooks/useErrorMessage';
import {createCartService} from '../../services/createCartService';

/** Restores the stored cart. A change of currency starts an empty one. */
export default function CartProvider({children}) {
  const {database} = useServices();
  const {currency} = useFormatter();
  const showError = useShowError();
  const cart = useMemo(
    () => createCartService(database, currency),
    [database, currency],
  );

  useEffect(() => {
    cart.loadCart().catch(showError);
  }, [cart, showError]);

  return <CartContext value={cart}>{children}</CartContext>;
}
