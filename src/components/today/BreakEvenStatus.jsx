import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useFormatter} from '../../context/FormatterContext';
import Badge from '../common/Badge';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';

const TRACK_OPACITY_HEX = '33';

export default function BreakEvenStatus({totals}) {
  const {t} = useTranslation('selling', {keyPrefix: 'today'});
  const {colors} = useTheme();
  const {formatAmount} = useFormatter();
  const {profitMinor, expensesMinor, recordedExpensesMinor} = totals;

  if (profitMinor >= 0) {
    return (
      recordedExpensesMinor > 0 && (
        <Badge tone="positive" icon="check" label={t('costsCovered')} />
      )
    );
  }
  return (
    <View style={styles.progress}>
      <Text
        variant="captionStrong"
        color="onHeader"
        align="right"
        numberOfLines={2}>
        {t('toBreakEven', {amount: formatAmount(-profitMinor)})}
      </Text>
      <ProgressBar
        fraction={expensesMinor > 0 ? 1 + profitMinor / expensesMinor : 0}
        color="onHeader"
        trackColor={colors.onHeader + TRACK_OPACITY_HEX}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {width: 150, gap: 6},
});
