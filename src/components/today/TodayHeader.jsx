import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useFormatter} from '../../context/FormatterContext';
import {ROUTES} from '../../navigation/routes';
import {SCREEN_MARGIN, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import SyncStatusButton from '../account/SyncStatusButton';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import BreakEvenStatus from './BreakEvenStatus';
import ScallopedEdge from './ScallopedEdge';
import StartEventButton from './StartEventButton';

const MIN_WIDTH_FOR_LARGE_NO_EVENT_TITLE = 360;

export default function TodayHeader({day, event, totals}) {
  const {t} = useTranslation('selling');
  const {colors} = useTheme();
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const {width} = useWindowDimensions();
  const hasLargeTitle =
    event !== null || width >= MIN_WIDTH_FOR_LARGE_NO_EVENT_TITLE;

  function handleOpenDetail() {
    if (event) {
      navigation.navigate(ROUTES.eventDetail, {eventId: event.id});
    } else {
      navigation.navigate(ROUTES.dayDetail, {day});
    }
  }

  return (
    <View>
      <View style={[styles.header, {backgroundColor: colors.header}]}>
        <View style={styles.titleRow}>
          <Touchable style={styles.title} onPress={handleOpenDetail}>
            <Text
              variant={hasLargeTitle ? 'label' : 'captionStrong'}
              color="onHeader"
              numberOfLines={event ? 1 : 2}
              style={styles.titleText}>
              {event?.name ?? t('today.noEvent')}
            </Text>
            <Icon name="chevron-right" color="onHeader" />
          </Touchable>
          <SyncStatusButton color="onHeader" />
        </View>
        <View style={styles.profitRow}>
          <Figure
            label={t('common:figures.profit')}
            value={formatAmount(totals.profitMinor)}
            variant="display"
            color="onHeader"
            labelColor="onHeader"
            style={styles.profit}
          />
          <View style={styles.status}>
            {event ? <BreakEvenStatus totals={totals} /> : <StartEventButton />}
          </View>
        </View>
        <FigureRow
          color="onHeader"
          labelColor="onHeader"
          figures={[
            {
              label: t('common:figures.revenue'),
              value: formatAmount(totals.revenueMinor),
            },
            {
              label: t('common:figures.cost'),
              value: formatAmount(totals.costMinor),
            },
            {
              label: t('common:figures.expenses'),
              value: formatAmount(totals.expensesMinor),
            },
          ]}
        />
      </View>
      <ScallopedEdge />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: 10},
  titleRow: {flexDirection: 'row', alignItems: 'center', marginRight: -10},
  title: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
  titleText: {flexShrink: 1},
  profitRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 8,
    marginTop: -4,
    marginBottom: 4,
  },
  profit: {flex: 1},
  status: {
    minHeight: TOUCH_TARGET_SIZE,
    maxWidth: '55%',
    justifyContent: 'center',
  },
});
