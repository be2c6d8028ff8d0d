import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {formatRange} from '../../domain/dateRange';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Text from '../common/Text';

const STATUS_TONES = {planned: 'neutral', active: 'inverse', ended: 'neutral'};

/** The event's dates, location and status above its figures, which are the children. */
export default function EventSummaryCard({event, children}) {
  const {t} = useTranslation('events');
  const formatter = useFormatter();
  const dates = event.endDate
    ? formatRange({startDate: event.date, endDate: event.endDate}, formatter)
    : formatter.formatDate(event.date);

  return (
    <Card>
      <View style={styles.heading}>
        <Text variant="caption" color="textSecondary" style={styles.details}>
          {[dates, event.location].filter(Boolean).join(' · ')}
        </Text>
        <Badge
          tone={STATUS_TONES[event.status]}
          label={t(`status.${event.status}`)}
        />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {flexDirection: 'row', alignItems: 'center', gap: 8},
  details: {flex: 1},
});
