import {useTranslation} from 'react-i18next';
import {
  calculateAverageSale,
  calculateProfitPerHour,
} from '../../domain/eventResults';
import TotalsFigures from '../common/TotalsFigures';
import PaymentSplit from './PaymentSplit';

export default function EventFigures({totals, sellingDurationMs}) {
  const {t} = useTranslation('events', {keyPrefix: 'detail'});
  return (
    <>
      <TotalsFigures
        totals={totals}
        extraAmounts={[
          {
            label: t('profitPerHour'),
            amountMinor: calculateProfitPerHour(
              totals.profitMinor,
              sellingDurationMs,
            ),
          },
          {label: t('averageSale'), amountMinor: calculateAverageSale(totals)},
        ]}
      />
      <PaymentSplit totals={totals} />
    </>
  );
}
