import {useTranslation} from 'react-i18next';
import Amount from '../common/Amount';
import IconTile from '../common/IconTile';
import ListRow from '../common/ListRow';

/** The sum of the fees on card sales. It has no expense record, so it cannot be opened. */
export default function CardFeesRow({amountMinor}) {
  const {t} = useTranslation('expenses');
  return (
    <ListRow
      left={<IconTile icon="credit-card-outline" tone="neutral" />}
      title={t('common:figures.cardFees')}
      subtitle={t('cardFeesCaption')}
      right={<Amount amountMinor={amountMinor} />}
    />
  );
}
