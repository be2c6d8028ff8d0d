import {useNavigation} from '@react-navigation/native';
import {useFormikContext} from 'formik';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import Form from '../components/forms/Form';
import ChangeCalculator from '../components/payment/ChangeCalculator';
import LinesEditor from '../components/payment/LinesEditor';
import MethodFields from '../components/payment/MethodFields';
import PaymentFooter from '../components/payment/PaymentFooter';
import {usePaymentSchema} from '../components/payment/usePaymentSchema';
import {useCart} from '../context/CartContext';
import {useFormatter} from '../context/FormatterContext';
import {buildSaleDraft, refreshLines} from '../domain/cart';
import {useCheckOut} from '../hooks/useCheckOut';
import {useProducts} from '../hooks/useProducts';
import {useProductsById} from '../hooks/useProductsById';

/** Copies each edit into the cart, so that it survives closing this screen or the app. */
function CartWriter() {
  const navigation = useNavigation();
  const {getState, updateCart} = useCart();
  const {lines, discount, method, cashPart} = useFormikContext().values;

  useEffect(() => {
    // An empty cart has been sold, and a late edit must not refill it.
    if (getState().lines.length > 0) {
      updateCart({lines, discount, method, cashPart});
    }
  }, [getState, updateCart, lines, discount, method, cashPart]);

  const isEmpty = lines.length === 0;
  useEffect(() => {
    if (isEmpty) {
      navigation.goBack();
    }
  }, [isEmpty, navigation]);

  return null;
}

function PaymentForm({products}) {
  const navigation = useNavigation();
  const {parseAmount} = useFormatter();
  const productsById = useProductsById(products);
  const {lines, discount, method, cashPart} = useCart().getState();
  const checkOut = useCheckOut();

  return (
    <Form
      initialValues={{
        lines: refreshLines(lines, productsById),
        discount,
        method,
        cashPart,
        cashReceived: '',
      }}
      validationSchema={usePaymentSchema()}
      onSubmit={values =>
        checkOut(
          buildSaleDraft(
            values,
            values.method,
            parseAmount(values.cashPart).value,
          ),
        )
      }
      onSaved={() => navigation.goBack()}>
      {({values}) => (
        <>
          <CartWriter />
          <ScreenBody>
            <LinesEditor productsById={productsById} />
            <MethodFields />
            {values.method === 'cash' && <ChangeCalculator />}
          </ScreenBody>
          <PaymentFooter />
        </>
      )}
    </Form>
  );
}

export default function PaymentScreen() {
  const {t} = useTranslation('selling');
  // A sync can change the currency, which empties the cart. The form then restarts empty, and closes.
  const {currency} = useFormatter();
  return (
    <Screen title={t('payment.title')} type="close">
      <QueryState hasForm query={useProducts()}>
        {products => <PaymentForm key={currency} products={products} />}
      </QueryState>
    </Screen>
  );
}
