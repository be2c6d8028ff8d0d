import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {calculateCartTotals} from '../../domain/cart';
import {suggestCashAmounts} from '../../domain/cashSuggestions';
import Card from '../common/Card';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import Text from '../common/Text';
import AmountField from '../forms/AmountField';
import ChangeRow from './ChangeRow';
import {useIsResultInFooter} from './useIsResultInFooter';

/** Works out the change from the Form's `cashReceived`. It is not saved, and never blocks the sale. */
export default function ChangeCalculator() {
  const {t} = useTranslation('selling', {keyPrefix: 'change'});
  const {currency, formatShortAmount, formatAmountInput, parseAmount} =
    useFormatter();
  const {values, setFieldValue} = useFormikContext();
  const [isTyping, setIsTyping] = useState(false);
  const isResultInFooter = useIsResultInFooter();

  const totalMinor = Math.max(calculateCartTotals(values).totalMinor, 0);
  const {value: receivedMinor, error} = parseAmount(values.cashReceived);
  const amounts = [totalMinor, ...suggestCashAmounts(totalMinor, currency)];
  // The typed field also shows an amount whose chip went away when the total changed.
  const isOther = isTyping || (!error && !amounts.includes(receivedMinor));

  function selectAmount(amountMinor) {
    setIsTyping(amountMinor === null);
    setFieldValue('cashReceived', formatAmountInput(amountMinor));
  }

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="textSecondary">
        {t('receivedOptional')}
      </Text>
      <ChipRow>
        {amounts.map(amountMinor => (
          <Chip
            key={amountMinor}
            label={
              amountMinor === totalMinor
                ? t('exact')
                : formatShortAmount(amountMinor)
            }
            isSelected={!isOther && amountMinor === receivedMinor}
            onPress={() => selectAmount(amountMinor)}
          />
        ))}
        <Chip
          label={t('other')}
          isSelected={isOther}
          onPress={() => selectAmount(null)}
        />
      </ChipRow>
      {isOther && (
        <AmountField
          name="cashReceived"
          label={t('received')}
          hint={error && error !== 'empty' ? t('unreadable') : undefined}
          autoFocus={isTyping}
          onFocus={() => setIsTyping(true)}
          isLast
        />
      )}
      {!isResultInFooter && <ChangeRow variant="headline" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: 8},
});
