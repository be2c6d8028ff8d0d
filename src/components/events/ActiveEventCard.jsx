import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useFormatter} from '../../context/FormatterContext';
import {formatCalendarDate} from '../../domain/dates';
import {useCurrentDate} from '../../hooks/useCurrentDate';
import {ROUTES} from '../../navigation/routes';
import {RADII} from '../../theme/tokens';
import Badge from '../common/Badge';
import Button from '../common/Button';
import Figure from '../common/Figure';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';

export default function ActiveEventCard({event}) {
  const {t} = useTranslation('events');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {formatAmount, formatShortDate, formatTime} = useFormatter();
  const startedAt = event.startedAt ?? event.createdAt;
  const startDate = formatCalendarDate(new Date(startedAt));
  const isStartedToday = startDate === useCurrentDate();
  const params = {eventId: event.id};

  return (
    <View style={[styles.card, {backgroundColor: colors.header}]}>
      <Touchable
        style={styles.heading}
        onPress={() => navigation.navigate(ROUTES.eventDetail, params)}>
        <View style={styles.row}>
          <Badge
            tone="inverse"
            icon="circle-medium"
            label={t('status.active')}
          />
          <Text variant="captionStrong" color="onHeader">
            {t('list.since', {
              time: isStartedToday
                ? formatTime(startedAt)
                : formatShortDate(startDate),
            })}
          </Text>
        </View>
        <View style={styles.row}>
          <Text
            variant="title"
            color="onHeader"
            numberOfLines={2}
            style={styles.fill}>
            {event.name}
          </Text>
          <Icon name="chevron-right" color="onHeader" />
        </View>
      </Touchable>
      <View style={[styles.row, styles.footer]}>
        <Figure
          label={t('list.profitSoFar')}
          value={formatAmount(event.totals.profitMinor)}
          variant="headline"
          color="onHeader"
          labelColor="onHeader"
          labelVariant="captionMedium"
          style={styles.fill}
        />
        <Button
          variant="surface"
          isCompact
          label={t('endEvent')}
          onPress={() => navigation.navigate(ROUTES.eventEnd, params)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {marginBottom: 4, borderRadius: RADII.card},
  heading: {padding: 16, paddingBottom: 6, gap: 10},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
  },
  footer: {paddingHorizontal: 16, paddingBottom: 14},
  fill: {flex: 1},
});
