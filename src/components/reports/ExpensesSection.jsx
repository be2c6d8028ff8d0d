import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {ROUTES} from '../../navigation/routes';
import {ExpenseCategoryChart, ExpenseTimeChart} from './ExpenseCharts';
import SeeAllHeader from './SeeAllHeader';

export default function ExpensesSection({report}) {
  const {t} = useTranslation('reports');
  const {formatAmount} = useFormatter();
  const {expensesMinor} = report.totals;
  const hasExpenses = expensesMinor > 0;

  return (
    <>
      <SeeAllHeader
        title={t('expenses.title', {amount: formatAmount(expensesMinor)})}
        listName={t('common:figures.expenses')}
        caption={!hasExpenses && t('expenses.none')}
        route={ROUTES.expenses}
      />
      {hasExpenses && (
        <>
          <ExpenseCategoryChart report={report} />
          <ExpenseTimeChart report={report} />
        </>
      )}
    </>
  );
}
