import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {formatCompactAmount} from '../../domain/chartAxis';
import {rankBy} from '../../domain/ranking';
import ColumnChart from '../charts/ColumnChart';
import {useAmountAxis} from '../charts/useAmountAxis';
import Card from '../common/Card';
import Text from '../common/Text';
import {buildDatePoints} from './chartPoints';

function describeColumn({title, valueText}) {
  return `${title}, ${valueText}`;
}

export function ExpenseCategoryChart({report}) {
  const {t} = useTranslation('reports');
  const formatter = useFormatter();
  const columns = report.expenseCategories.map(({category, amountMinor}) => ({
    key: category,
    label: t(`expenses.shortCategories.${category}`),
    title: t(`expenses:categories.${category}`),
    value: amountMinor,
    valueText: formatter.formatAmount(amountMinor),
    valueLabel: formatCompactAmount(amountMinor, formatter),
  }));

  return (
    <Card>
      <Text variant="bodyStrong">{t('expenses.byCategory')}</Text>
      <ColumnChart
        columns={columns}
        summary={t('expenses.categorySummary', {
          categories: columns.map(describeColumn).join('; '),
        })}
        plotHeight={88}
        showsEveryLabel
      />
    </Card>
  );
}

export function ExpenseTimeChart({report}) {
  const {t} = useTranslation('reports');
  const formatter = useFormatter();
  const columns = buildDatePoints(report, formatter).map(
    ({totals, ...point}) => ({
      ...point,
      value: totals.expensesMinor,
      valueText: formatter.formatAmount(totals.expensesMinor),
    }),
  );
  const axis = useAmountAxis(columns.map(column => column.value));
  const [highestColumn] = rankBy(columns, column => column.value);

  return (
    <Card>
      <Text variant="bodyStrong">{t('expenses.overTime')}</Text>
      <ColumnChart
        columns={columns}
        summary={t('expenses.timeSummary', {
          highest: describeColumn(highestColumn),
        })}
        axis={axis}
        plotHeight={100}
      />
    </Card>
  );
}
