import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {
  calculateAverageSale,
  calculateProfitPerHour,
} from '../../domain/eventResults';
import {getProfitColor} from '../common/Amount';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';
import PaymentSplit from './PaymentSplit';

export default function EventFigures({totals, sellingDurationMs}) {
  const {t} = useTranslation('events');
  const {formatAmount, formatMargin} = useFormatter();
  const buildFigure = (labelKey, amountMinor) => ({
    label: t(labelKey),
    value: formatAmount(amountMinor),
  });

  return (
    <>
      <Figure
        {...buildFigure('common:figures.profit', totals.profitMinor)}
        variant="display"
        color={getProfitColor(totals.profitMinor)}
      />
      <FigureRow
        figures={[
          buildFigure('common:figures.revenue', totals.revenueMinor),
          buildFigure('common:figures.cost', totals.costMinor),
          buildFigure('common:figures.expenses', totals.expensesMinor),
        ]}
      />
      <FigureRow
        figures={[
          {
            label: t('common:figures.margin'),
            value: formatMargin(totals.marginTenths),
          },
          buildFigure(
            'detail.profitPerHour',
            calculateProfitPerHour(totals.profitMinor, sellingDurationMs),
          ),
          buildFigure('detail.averageSale', calculateAverageSale(totals)),
        ]}
      />
      <PaymentSplit totals={totals} />
    </>
  );
}
