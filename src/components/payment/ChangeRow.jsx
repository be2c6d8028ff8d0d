import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {calculateCartTotals} from '../../domain/cart';
import ValueRow from '../common/ValueRow';

/** The difference between the Form's `cashReceived` and the total, or a dash while that is invalid. */
export default function ChangeRow({variant}) {
  const {t} = useTranslation('selling', {keyPrefix: 'change'});
  const {formatAmount, parseAmount} = useFormatter();
  const {values} = useFormikContext();
  const totalMinor = Math.max(calculateCartTotals(values).totalMinor, 0);
  const {value: receivedMinor, error} = parseAmount(values.cashReceived);
  const isShort = receivedMinor < totalMinor;

  return (
    <ValueRow
      label={t(isShort ? 'stillToPay' : 'toGive')}
      value={formatAmount(error ? null : Math.abs(receivedMinor - totalMinor))}
      color={isShort ? 'loss' : 'text'}
      variant={variant}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: {minHeight: 0, paddingHorizontal: 0},
});
