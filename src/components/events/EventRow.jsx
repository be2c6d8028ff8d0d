import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {ROUTES} from '../../navigation/routes';
import Amount from '../common/Amount';
import Button from '../common/Button';
import ListRow from '../common/ListRow';
import DateTile from './DateTile';

/** A planned event with its Start button, or an ended one with its profit. It opens Event detail. */
export default function EventRow({event, onStart}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const rowProps = {
    left: <DateTile date={event.date} />,
    title: event.name,
    onPress: () => navigation.navigate(ROUTES.eventDetail, {eventId: event.id}),
  };

  if (event.status === 'ended') {
    const {saleCount, revenueMinor, profitMinor} = event.totals;
    return (
      <ListRow
        {...rowProps}
        subtitle={`${t('common:saleCount', {count: saleCount})} · ${formatAmount(revenueMinor)}`}
        right={<Amount amountMinor={profitMinor} isProfit />}
      />
    );
  }

  return (
    <View style={styles.planned}>
      <ListRow
        {...rowProps}
        subtitle={
          event.boothFeeMinor > 0
            ? t('list.boothFee', {amount: formatAmount(event.boothFeeMinor)})
            : event.location
        }
        style={styles.plannedRow}
      />
      <Button
        variant="tonal"
        isCompact
        label={t('list.start')}
        aria-label={t('list.startNamed', {name: event.name})}
        onPress={() => onStart(event)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  planned: {paddingRight: 16, flexDirection: 'row', alignItems: 'center'},
  plannedRow: {flex: 1, paddingRight: 8},
});
