import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';
import {useFormatter} from '../../context/FormatterContext';
import {getChangedFields} from '../../domain/changedFields';
import {MAX_PRICE} from '../../domain/limits';
import {calculateCardFee} from '../../domain/sale';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import Columns from '../common/Columns';
import RowCard from '../common/RowCard';
import ScreenBody from '../common/ScreenBody';
import ScreenFooter from '../common/ScreenFooter';
import SectionHeader from '../common/SectionHeader';
import Text from '../common/Text';
import ValueRow from '../common/ValueRow';
import AmountField from '../forms/AmountField';
import Form from '../forms/Form';
import PercentField from '../forms/PercentField';
import SubmitButton from '../forms/SubmitButton';

// In minor units, so that it is a plausible sale in dollars and in yen.
const EXAMPLE_SALE_MINOR = 2000;

function parseCardFee(values, {parseAmount, parsePercent}) {
  return {
    cardFeeBasisPoints: parsePercent(values.percent).value ?? 0,
    cardFeeFixedMinor: parseAmount(values.fixed).value ?? 0,
  };
}

function FeeExample() {
  const {t} = useTranslation('products', {keyPrefix: 'cardFee'});
  const formatter = useFormatter();
  const {values, isValid} = useFormikContext();
  if (!isValid) {
    return null;
  }
  const {formatAmount} = formatter;
  const feeMinor = calculateCardFee(
    EXAMPLE_SALE_MINOR,
    parseCardFee(values, formatter),
  );
  return (
    <>
      <SectionHeader title={t('exampleTitle')} />
      <RowCard>
        <ValueRow
          label={t('exampleSale')}
          value={formatAmount(EXAMPLE_SALE_MINOR)}
        />
        <ValueRow label={t('exampleFee')} value={formatAmount(-feeMinor)} />
        <ValueRow
          label={t('exampleNet')}
          value={formatAmount(EXAMPLE_SALE_MINOR - feeMinor)}
        />
      </RowCard>
    </>
  );
}

/** `onSubmit` gets those of `cardFeeBasisPoints` and `cardFeeFixedMinor` that the user changed. */
export default function CardFeeForm({settings, onSubmit, onSaved}) {
  const {t} = useTranslation('products', {keyPrefix: 'cardFee'});
  const formatter = useFormatter();
  const {amount, percent} = useFieldSchemas();

  function handleSubmit(values, {initialValues}) {
    return onSubmit(
      getChangedFields(
        parseCardFee(initialValues, formatter),
        parseCardFee(values, formatter),
      ),
    );
  }

  return (
    <Form
      initialValues={{
        percent: formatter.formatPercentInput(settings.cardFeeBasisPoints),
        fixed: formatter.formatAmountInput(settings.cardFeeFixedMinor),
      }}
      validationSchema={Yup.object({
        percent: percent(),
        fixed: amount({maximum: MAX_PRICE}),
      })}
      confirmsDiscard
      onSubmit={handleSubmit}
      onSaved={onSaved}>
      <ScreenBody>
        <Text color="textSecondary">{t('explanation')}</Text>
        <Columns>
          <PercentField name="percent" label={t('percent')} />
          <AmountField name="fixed" label={t('fixed')} isLast />
        </Columns>
        <FeeExample />
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton label={t('save')} />
      </ScreenFooter>
    </Form>
  );
}
