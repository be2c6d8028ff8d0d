import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {MAX_PRICE, MAX_STOCK_COUNT} from '../../domain/limits';
import Text from '../common/Text';

/** Unlike a ListRow, it never truncates: the end of the reason says how to fix the row. */
export default function SkippedRow({row}) {
  const {t} = useTranslation('csv', {keyPrefix: 'import'});
  const {currency, formatInteger, fractionDigits} = useFormatter();
  const {rowNumber, name, reason, field, value} = row;
  const isAmount = field === 'price' || field === 'cost';
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyStrong">
        {t(name ? 'namedRow' : 'row', {rowNumber, name})}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t(`reasons.${reason}`, {
          field: field && t(`fields.${field}`),
          value,
          currency,
          fractionDigits,
          limit: formatInteger(isAmount ? MAX_PRICE : MAX_STOCK_COUNT),
        })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 16, paddingVertical: 10},
});
