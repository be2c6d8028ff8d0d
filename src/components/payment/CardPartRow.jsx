import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {calculateCartTotals} from '../../domain/cart';
import ValueRow from '../common/ValueRow';

/** The rest of the total after the typed cash part, or a dash while that is invalid. */
export default function CardPartRow({variant}) {
  const {t} = useTranslation('selling');
  const {formatAmount, parseAmount} = useFormatter();
  const {values} = useFormikContext();
  const cashMinor = parseAmount(values.cashPart).value;
  const cardMinor = calculateCartTotals(values).totalMinor - cashMinor;

  return (
    <ValueRow
      label={t('payment.cardPart')}
      value={formatAmount(cashMinor > 0 && cardMinor > 0 ? cardMinor : null)}
      variant={variant}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 0, paddingHorizontal: 0},
});
