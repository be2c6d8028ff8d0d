import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import Button from '../common/Button';
import RowCard from '../common/RowCard';
import Sheet from '../common/Sheet';
import SwitchRow from '../common/SwitchRow';
import ValueRow from '../common/ValueRow';

/** Offers to record the cost of a stock count's missing units as an expense. */
export default function ShortageSheet({
  shortage: {unitCount, costMinor},
  recordsExpense,
  onChangeRecordsExpense,
  onSave,
  onClose,
}) {
  const {t} = useTranslation('products', {keyPrefix: 'count'});
  const {formatAmount, formatInteger} = useFormatter();

  function handleSave() {
    onClose();
    onSave();
  }

  return (
    <Sheet
      title={t('missingTitle', {
        count: unitCount,
        unitCount: formatInteger(unitCount),
      })}
      subtitle={t('missingSubtitle')}
      onClose={onClose}>
      <RowCard>
        <ValueRow label={t('missingCost')} value={formatAmount(costMinor)} />
        <SwitchRow
          title={t('recordExpense')}
          subtitle={t('recordExpenseHint')}
          value={recordsExpense}
          onChange={onChangeRecordsExpense}
        />
      </RowCard>
      <Button label={t('confirm')} onPress={handleSave} />
    </Sheet>
  );
}
