import {useFormatter} from '../../context/FormatterContext';
import Text from '../common/Text';
import SaleRow from './SaleRow';

function DayHeading({day}) {
  const {formatDate} = useFormatter();
  return (
    <Text role="heading" variant="bodyStrong">
      {formatDate(day)}
    </Text>
  );
}

function getSaleDay(sale) {
  return sale.day;
}

/** CardList props that list the pages of a `useSales` query, under their dates if `showsDays` is set. */
export function getSaleListProps({salesQuery, showsDays}) {
  return {
    items: salesQuery.data ?? [],
    renderRow: sale => <SaleRow sale={sale} />,
    getSection: showsDays ? getSaleDay : undefined,
    renderSectionHeader: day => <DayHeading day={day} />,
    onEndReached: salesQuery.loadMore,
  };
}
