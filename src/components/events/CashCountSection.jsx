import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {calculateCashCount} from '../../domain/eventResults';
import {ROUTES} from '../../navigation/routes';
import ListRow from '../common/ListRow';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';
import CashDifferenceBadge from './CashDifferenceBadge';

/** The cash count of an ended event. It opens the count for editing. */
export default function CashCountSection({event}) {
  const {t} = useTranslation('events', {keyPrefix: 'cash'});
  const navigation = useNavigation();
  const {formatAmount} = useFormatter();
  const {expectedMinor, differenceMinor} = calculateCashCount(
    event,
    event.totals.cashMinor,
  );
  const isCounted = differenceMinor !== null;

  return (
    <>
      <SectionHeader title={t('title')} />
      <RowCard>
        <ListRow
          hasChevron
          title={
            isCounted
              ? t('counted', {amount: formatAmount(event.countedCashMinor)})
              : t('heading')
          }
          subtitle={t('expectedAmount', {amount: formatAmount(expectedMinor)})}
          right={
            isCounted && (
              <CashDifferenceBadge
                differenceMinor={differenceMinor}
                style={styles.badge}
              />
            )
          }
          onPress={() =>
            navigation.navigate(ROUTES.eventEnd, {
              eventId: event.id,
              isRecount: true,
            })
          }
        />
      </RowCard>
    </>
  );
}

const styles = StyleSheet.create({
  badge: {maxWidth: '50%'},
});
