import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {getSaleLocalTime} from '../../domain/dates';
import {useSyncState} from '../../hooks/useSessionState';
import {ROUTES} from '../../navigation/routes';
import ListRow from '../common/ListRow';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';

const MAX_ROW_COUNT = 5;

/** For each record type: what identifies a record to the vendor, and the route that shows it. */
const DESCRIBERS = {
  product: ({id, name}) => ({
    title: name,
    route: [ROUTES.productEdit, {productId: id}],
  }),
  event: ({id, name, date}) => ({
    title: name,
    date,
    route: [ROUTES.eventEdit, {eventId: id}],
  }),
  sale: (sale, formatter) => ({
    title: formatter.formatAmount(sale.totalMinor),
    date: getSaleLocalTime(sale).date,
    route: [ROUTES.saleDetail, {saleId: sale.id}],
  }),
  expense: ({id, amountMinor, date}, formatter) => ({
    title: formatter.formatAmount(amountMinor),
    date,
    route: [ROUTES.expenseEdit, {expenseId: id}],
  }),
  stockMove: ({productId, countedQuantity, delta}, formatter) => ({
    title: formatter.formatInteger(countedQuantity ?? delta),
    route: [ROUTES.stockHistory, {productId}],
  }),
};

function RejectedRecordRow({recordType, record}) {
  const {t} = useTranslation('settings', {keyPrefix: 'rejected'});
  const navigation = useNavigation();
  const formatter = useFormatter();
  const {title, date, route} = DESCRIBERS[recordType](record, formatter);
  const type = t(recordType);

  if (record.deletedAt) {
    return <ListRow title={title} subtitle={t('deleted', {type})} />;
  }
  return (
    <ListRow
      title={title}
      subtitle={
        date ? t('dated', {type, date: formatter.formatShortDate(date)}) : type
      }
      hasChevron
      onPress={() => navigation.navigate(...route)}
    />
  );
}

/** The records that the server refused in the last sync, if any. */
export default function RejectedRecords() {
  const {t} = useTranslation('settings', {keyPrefix: 'rejected'});
  const formatter = useFormatter();
  const rejections = useSyncState(state => state.rejectedRecords);
  const hiddenCount = rejections.length - MAX_ROW_COUNT;

  if (rejections.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('title')} caption={t('caption')} />
      <RowCard>
        {rejections.slice(0, MAX_ROW_COUNT).map(({id, recordType, record}) => (
          <RejectedRecordRow key={id} recordType={recordType} record={record} />
        ))}
        {hiddenCount > 0 && (
          <ListRow
            title={t('more', {
              formattedCount: formatter.formatInteger(hiddenCount),
            })}
            color="textSecondary"
          />
        )}
      </RowCard>
    </>
  );
}
