import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {getProfitColor} from './Amount';
import Figure from './Figure';
import FigureGrid from './FigureGrid';

/**
 * The profit of `totals` over the figures that make it up. `extraAmounts` follow the margin.
 *
 * @param {{totals: import('../../queries/totals').Totals,
 *   extraAmounts: Array<{label: string, amountMinor: number|null}>}} props
 */
export default function TotalsFigures({totals, extraAmounts}) {
  const {t} = useTranslation('common', {keyPrefix: 'figures'});
  const {formatAmount, formatMargin} = useFormatter();

  return (
    <>
      <Figure
        label={t('profit')}
        value={formatAmount(totals.profitMinor)}
        variant="display"
        color={getProfitColor(totals.profitMinor)}
      />
      <FigureGrid
        figures={[
          {label: t('revenue'), value: formatAmount(totals.revenueMinor)},
          {label: t('cost'), value: formatAmount(totals.costMinor)},
          {label: t('expenses'), value: formatAmount(totals.expensesMinor)},
          {label: t('margin'), value: formatMargin(totals.marginTenths)},
          ...extraAmounts.map(({label, amountMinor}) => ({
            label,
            value: formatAmount(amountMinor),
          })),
        ]}
      />
    </>
  );
}
