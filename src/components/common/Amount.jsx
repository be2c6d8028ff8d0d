import {StyleSheet} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import Text from './Text';

/** The theme colour for a profit, a loss or zero. */
export function getProfitColor(profitMinor) {
  if (profitMinor === 0) {
    return 'text';
  }
  return profitMinor > 0 ? 'profit' : 'loss';
}

/** An amount at its natural width, for the end of a row. In a fixed width, use Figure or FittedText. */
export default function Amount({
  amountMinor,
  isProfit = false,
  style,
  ...props
}) {
  const {formatAmount} = useFormatter();
  return (
    <Text
      variant="bodyStrong"
      color={isProfit ? getProfitColor(amountMinor) : 'text'}
      style={[styles.amount, style]}
      {...props}>
      {formatAmount(amountMinor)}
    </Text>
  );
}

const styles = StyleSheet.create({
  amount: {flexShrink: 0, fontVariant: ['tabular-nums']},
});
