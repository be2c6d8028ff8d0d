import {useNavigation} from '@react-navigation/native';
import {useFormatter} from '../../context/FormatterContext';
import {getBarFraction} from '../../domain/ranking';
import {ROUTES} from '../../navigation/routes';
import RankingRow from '../common/RankingRow';

/** Row `index` of events that are ordered by profit. It opens Event detail. */
export default function EventRankingRow({events, index}) {
  const navigation = useNavigation();
  const {formatAmount, formatShortDate} = useFormatter();
  const {id, name, date, totals} = events[index];
  const isLoss = totals.profitMinor < 0;

  return (
    <RankingRow
      rank={index + 1}
      title={name}
      caption={formatShortDate(date)}
      value={formatAmount(totals.profitMinor)}
      valueColor={isLoss ? 'loss' : 'text'}
      fraction={getBarFraction(events, index, row => row.totals.profitMinor)}
      barColor={isLoss ? 'loss' : 'profit'}
      onPress={() => navigation.navigate(ROUTES.eventDetail, {eventId: id})}
    />
  );
}
