import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useFormatter} from '../../context/FormatterContext';
import {RADII} from '../../theme/tokens';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';

function LegendItem({label, amountMinor, color}) {
  const value = useFormatter().formatAmount(amountMinor);
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value}`}
      style={styles.item}>
      <View style={[styles.dot, {backgroundColor: color}]} />
      <Text variant="caption">{label}</Text>
      <Text variant="captionStrong">{value}</Text>
    </View>
  );
}

/** The cash and card shares of the revenue in `totals`. */
export default function PaymentSplit({totals}) {
  const {t} = useTranslation('common', {keyPrefix: 'methods'});
  const {colors} = useTheme();
  const {cashMinor, cardMinor, revenueMinor} = totals;

  return (
    <View style={styles.split}>
      <ProgressBar
        fraction={cashMinor / (revenueMinor || 1)}
        trackColor={cardMinor > 0 ? colors.text : undefined}
      />
      <View style={styles.legend}>
        <LegendItem
          label={t('cash')}
          amountMinor={cashMinor}
          color={colors.primary}
        />
        <LegendItem
          label={t('card')}
          amountMinor={cardMinor}
          color={colors.text}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  split: {marginTop: 4, gap: 8},
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  item: {flexDirection: 'row', alignItems: 'center', gap: 4},
  dot: {width: 8, height: 8, marginRight: 2, borderRadius: RADII.pill},
});
