import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {ROUTES} from '../../navigation/routes';
import Amount from '../common/Amount';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';
import {CATEGORY_ICONS} from './categoryIcons';

/** An expense from `listExpenses`. It opens Expense edit. */
export default function ExpenseRow({expense, showsEvent = true}) {
  const {t} = useTranslation('expenses');
  const navigation = useNavigation();
  const {formatMonthDay} = useFormatter();
  const category = t(`categories.${expense.category}`);
  const details = [
    formatMonthDay(expense.date),
    expense.includedInUnitCost ? t('inUnitCosts') : expense.note && category,
    showsEvent && expense.eventName,
  ];

  return (
    <ListRow
      left={<IconTile icon={CATEGORY_ICONS[expense.category]} tone="neutral" />}
      title={expense.note ?? category}
      subtitle={details.filter(Boolean).join(' · ')}
      right={
        <Amount
          amountMinor={expense.amountMinor}
          color={expense.includedInUnitCost ? 'textSecondary' : 'text'}
        />
      }
      onPress={() =>
        navigation.navigate(ROUTES.expenseEdit, {expenseId: expense.id})
      }
    />
  );
}
