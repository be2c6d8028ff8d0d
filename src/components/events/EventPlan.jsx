import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {useEventPlan} from '../../hooks/useEvents';
import {getProfitColor} from '../common/Amount';
import Card from '../common/Card';
import CardList from '../common/CardList';
import EmptyState from '../common/EmptyState';
import FigureGrid from '../common/FigureGrid';
import QueryState from '../common/QueryState';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';
import Text from '../common/Text';
import ExpenseRow from '../expenses/ExpenseRow';
import RestockSheet from '../stock/RestockSheet';
import EventNotes from './EventNotes';
import EventSummaryCard from './EventSummaryCard';
import PackListRow from './PackListRow';

function PlanHeader({event, plan}) {
  const {t} = useTranslation('events', {keyPrefix: 'plan'});
  const {formatAmount} = useFormatter();
  const sourceText = t(plan.isSameMarket ? 'sameMarket' : 'anyMarket', {
    count: plan.sourceEventCount,
  });

  return (
    <View style={styles.header}>
      <EventSummaryCard event={event}>
        <FigureGrid
          figures={[
            {
              label: t('costs'),
              value: formatAmount(event.totals.expensesMinor),
            },
            {
              label: t('salesNeeded'),
              value: formatAmount(plan.salesNeededMinor),
            },
            {
              label: t('usualProfit'),
              value: formatAmount(plan.averageProfitMinor),
              color: getProfitColor(plan.averageProfitMinor ?? 0),
            },
          ]}
        />
        {plan.salesNeededMinor === null && (
          <Text variant="caption" color="textSecondary">
            {t('noMargin')}
          </Text>
        )}
      </EventSummaryCard>
      <EventNotes notes={event.notes} />
      <SectionHeader
        title={t('title')}
        caption={plan.packList.length > 0 && sourceText}
      />
    </View>
  );
}

function PlanExpenses({expenses}) {
  const {t} = useTranslation();
  return (
    expenses.length > 0 && (
      <View style={styles.footer}>
        <SectionHeader title={t('figures.expenses')} />
        <RowCard>
          {expenses.map(expense => (
            <ExpenseRow key={expense.id} expense={expense} showsEvent={false} />
          ))}
        </RowCard>
      </View>
    )
  );
}

function getProductId(item) {
  return item.product.id;
}

function PackList({event, plan, expenses}) {
  const {t} = useTranslation('events', {keyPrefix: 'plan'});
  const [restockId, setRestockId] = useState(null);
  const itemToRestock = plan.packList.find(
    item => getProductId(item) === restockId,
  );
  return (
    <>
      <CardList
        items={plan.packList}
        getKey={getProductId}
        renderRow={item => <PackListRow item={item} onRestock={setRestockId} />}
        ListHeaderComponent={<PlanHeader event={event} plan={plan} />}
        ListEmptyComponent={
          <Card>
            <EmptyState
              isInline
              icon="package-variant"
              title={t('emptyTitle')}
              message={t('emptyMessage')}
            />
          </Card>
        }
        ListFooterComponent={<PlanExpenses expenses={expenses} />}
      />
      {itemToRestock && (
        <RestockSheet
          product={itemToRestock.product}
          onClose={() => setRestockId(null)}
        />
      )}
    </>
  );
}

/** The body of Event detail for a planned event. */
export default function EventPlan({event, expenses}) {
  return (
    <QueryState query={useEventPlan(event)}>
      {plan => <PackList event={event} plan={plan} expenses={expenses} />}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  header: {paddingBottom: 12, gap: 12},
  footer: {paddingTop: 12, gap: 12},
});
