import {useFormatter} from '../../context/FormatterContext';
import {calculateValueAxis, formatCompactAmount} from '../../domain/chartAxis';
import {convertToMinor} from '../../domain/money';

/** A value axis in whole units of the vendor's currency, with its `tickLabels`. */
export function useAmountAxis(amountsMinor) {
  const formatter = useFormatter();
  const axis = calculateValueAxis(
    amountsMinor,
    convertToMinor(1, formatter.currency),
  );
  return {
    ...axis,
    tickLabels: axis.ticks.map(tick => formatCompactAmount(tick, formatter)),
  };
}
