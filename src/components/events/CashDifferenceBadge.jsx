import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import Badge from '../common/Badge';

/** How far the counted cash is over or short of the expected amount. */
export default function CashDifferenceBadge({differenceMinor, style}) {
  const {t} = useTranslation('events', {keyPrefix: 'cash'});
  const amount = useFormatter().formatAmount(Math.abs(differenceMinor));

  if (differenceMinor === 0) {
    return (
      <Badge tone="positive" icon="check" label={t('exact')} style={style} />
    );
  }
  return differenceMinor > 0 ? (
    <Badge tone="highlight" label={t('over', {amount})} style={style} />
  ) : (
    <Badge tone="negative" label={t('short', {amount})} style={style} />
  );
}
