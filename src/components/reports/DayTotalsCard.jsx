import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {getProfitColor} from '../common/Amount';
import Card from '../common/Card';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';

/** @param {{totals: import('../../queries/totals').Totals}} props */
export default function DayTotalsCard({totals}) {
  const {t} = useTranslation();
  const {formatAmount, formatMargin} = useFormatter();
  const buildFigure = (labelKey, amountMinor) => ({
    label: t(labelKey),
    value: formatAmount(amountMinor),
  });

  return (
    <Card>
      <Figure
        {...buildFigure('figures.profit', totals.profitMinor)}
        variant="display"
        color={getProfitColor(totals.profitMinor)}
      />
      <FigureRow
        figures={[
          buildFigure('figures.revenue', totals.revenueMinor),
          buildFigure('figures.cost', totals.costMinor),
          buildFigure('figures.expenses', totals.expensesMinor),
        ]}
      />
      <FigureRow
        figures={[
          {
            label: t('figures.margin'),
            value: formatMargin(totals.marginTenths),
          },
          buildFigure('methods.cash', totals.cashMinor),
          buildFigure('methods.card', totals.cardMinor),
        ]}
      />
    </Card>
  );
}
