import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {PAYMENT_METHODS} from '../../domain/sale';
import Card from '../common/Card';
import SegmentedControl from '../common/SegmentedControl';
import AmountField from '../forms/AmountField';
import {METHOD_ICONS} from '../sales/saleLabels';
import CardPartRow from './CardPartRow';
import {useIsResultInFooter} from './useIsResultInFooter';

/** The `method` and `cashPart` of a Form whose values are a Cart. */
export default function MethodFields() {
  const {t} = useTranslation('selling');
  const {values, setFieldValue} = useFormikContext();
  const isResultInFooter = useIsResultInFooter();

  return (
    <>
      <SegmentedControl
        label={t('payment.method')}
        options={PAYMENT_METHODS.map(method => ({
          value: method,
          label: t(`common:methods.${method}`),
          icon: METHOD_ICONS[method],
        }))}
        value={values.method}
        onChange={method => setFieldValue('method', method)}
      />
      {values.method === 'mixed' && (
        <Card>
          <AmountField
            name="cashPart"
            label={t('payment.cashPart')}
            autoFocus={values.cashPart === ''}
            validatesWhileTyping
            isLast
          />
          {!isResultInFooter && <CardPartRow variant="headline" />}
        </Card>
      )}
    </>
  );
}
