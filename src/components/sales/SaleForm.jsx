import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {buildSaleDraft} from '../../domain/cart';
import {getSaleLocalTime, moveSaleTime} from '../../domain/dates';
import {useProductsById} from '../../hooks/useProductsById';
import ScreenBody from '../common/ScreenBody';
import SectionHeader from '../common/SectionHeader';
import EventField from '../events/EventField';
import Form from '../forms/Form';
import LinesEditor from '../payment/LinesEditor';
import MethodFields from '../payment/MethodFields';
import PaymentFooter from '../payment/PaymentFooter';
import {usePaymentSchema} from '../payment/usePaymentSchema';
import AddLineButtons from './AddLineButtons';
import SaleTimeFields from './SaleTimeFields';

/** Edits a saved sale. `onSubmit` receives the draft for `updateSale`. */
export default function SaleForm({
  sale: latestSale,
  products,
  onSubmit,
  onSaved,
}) {
  const {t} = useTranslation('selling');
  const {formatAmountInput, parseAmount} = useFormatter();
  const productsById = useProductsById(products);
  const [sale] = useState(latestSale);

  const initialValues = {
    // Adding a product again raises the quantity of its line, which keeps the copied price and cost.
    lines: sale.lines.map(line => ({...line, key: line.productId ?? line.id})),
    discount: sale.discountMinor > 0 ? {amountMinor: sale.discountMinor} : null,
    method: sale.method,
    cashPart: formatAmountInput(
      sale.method === 'mixed' ? sale.cashMinor : null,
    ),
    eventId: sale.eventId,
    ...getSaleLocalTime(sale),
  };

  function handleSubmit(values) {
    const isMoved =
      values.date !== initialValues.date || values.time !== initialValues.time;
    return onSubmit({
      ...buildSaleDraft(
        values,
        values.method,
        parseAmount(values.cashPart).value,
      ),
      id: sale.id,
      eventId: values.eventId === sale.eventId ? undefined : values.eventId,
      saleTime: isMoved ? moveSaleTime(sale, values) : undefined,
    });
  }

  return (
    <Form
      confirmsDiscard
      initialValues={initialValues}
      validationSchema={usePaymentSchema()}
      onSubmit={handleSubmit}
      onSaved={onSaved}>
      <ScreenBody>
        <LinesEditor
          productsById={productsById}
          savedLines={latestSale.lines}
        />
        <AddLineButtons productsById={productsById} />
        <SectionHeader title={t('payment.title')} />
        <MethodFields />
        <SectionHeader title={t('edit.whenAndWhere')} />
        <EventField name="eventId" />
        <SaleTimeFields />
      </ScreenBody>
      <PaymentFooter />
    </Form>
  );
}
