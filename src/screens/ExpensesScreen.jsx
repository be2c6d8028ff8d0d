import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Chip from '../components/common/Chip';
import ChipRow from '../components/common/ChipRow';
import EmptyState from '../components/common/EmptyState';
import FloatingButton from '../components/common/FloatingButton';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import ExpenseMonthList from '../components/expenses/ExpenseMonthList';
import {CARD_FEES_CATEGORY, EXPENSE_CATEGORIES} from '../domain/expense';
import {useExpenseMonths} from '../hooks/useExpenses';
import {ROUTES} from '../navigation/routes';
import {SCREEN_MARGIN} from '../theme/tokens';

const FILTERS = [null, ...EXPENSE_CATEGORIES, CARD_FEES_CATEGORY];

export default function ExpensesScreen({navigation}) {
  const {t} = useTranslation('expenses');
  const [category, setCategory] = useState(null);
  const query = useExpenseMonths(category);
  const isFirstUse = category === null && query.data?.length === 0;

  const addAction = {
    label: t('new'),
    onPress: () =>
      navigation.navigate(ROUTES.expenseEdit, {
        category: category === CARD_FEES_CATEGORY ? null : category,
      }),
  };

  function renderMonths(months) {
    if (months.length > 0) {
      return <ExpenseMonthList months={months} onEndReached={query.loadMore} />;
    }
    if (category === CARD_FEES_CATEGORY) {
      return (
        <EmptyState
          icon="credit-card-outline"
          title={t('list.noCardFeesTitle')}
          message={t('list.noCardFeesMessage')}
          secondaryAction={{
            label: t('list.setCardFee'),
            onPress: () => navigation.navigate(ROUTES.cardFee),
          }}
        />
      );
    }
    return isFirstUse ? (
      <EmptyState
        icon="receipt-text-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{icon: 'plus', ...addAction}}
      />
    ) : (
      <EmptyState
        icon="filter-outline"
        title={t('list.noMatchTitle')}
        secondaryAction={{
          label: t('list.showAll'),
          onPress: () => setCategory(null),
        }}
      />
    );
  }

  return (
    <Screen title={t('list.title')}>
      <ScreenBody
        isScrollable={false}
        hasBottomInset
        overlay={!isFirstUse && <FloatingButton {...addAction} />}>
        {!isFirstUse && (
          <View style={styles.filters}>
            <ChipRow isScrollable>
              {FILTERS.map(filter => (
                <Chip
                  key={filter}
                  label={filter ? t(`categories.${filter}`) : t('list.all')}
                  isSelected={filter === category}
                  onPress={() => setCategory(filter)}
                />
              ))}
            </ChipRow>
          </View>
        )}
        <QueryState query={query}>{renderMonths}</QueryState>
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingHorizontal: SCREEN_MARGIN},
});
