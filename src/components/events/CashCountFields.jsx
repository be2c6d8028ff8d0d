import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useFormatter} from '../../context/FormatterContext';
import {calculateCashCount} from '../../domain/eventResults';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';
import Touchable from '../common/Touchable';
import ValueRow from '../common/ValueRow';
import AmountField from '../forms/AmountField';
import {parseCashCountValues} from './cashCountValues';
import CashDifferenceBadge from './CashDifferenceBadge';

/** Shows an amount of the Form, and becomes its input when pressed. */
function EditableAmountRow({amountMinor, label, ...fieldProps}) {
  const {t} = useTranslation('events');
  const {formatAmount} = useFormatter();
  const [isEditing, setIsEditing] = useState(false);
  const value =
    amountMinor === null ? t('cash.add') : formatAmount(amountMinor);

  return isEditing ? (
    <View style={styles.input}>
      <AmountField autoFocus isLast label={label} {...fieldProps} />
    </View>
  ) : (
    <Touchable
      aria-label={`${label}, ${value}`}
      onPress={() => setIsEditing(true)}>
      <ValueRow label={label} value={value} color="link" />
    </Touchable>
  );
}

export default function CashCountFields({cashSalesMinor}) {
  const {t} = useTranslation('events', {keyPrefix: 'cash'});
  const formatter = useFormatter();
  const {values, isValid} = useFormikContext();
  const cashFields = parseCashCountValues(values, formatter);
  const {expectedMinor, differenceMinor} = calculateCashCount(
    cashFields,
    cashSalesMinor,
  );

  return (
    <>
      <SectionHeader title={t('heading')} />
      <RowCard>
        <EditableAmountRow
          name="openingCash"
          label={t('opening')}
          amountMinor={cashFields.openingCashMinor}
        />
        <ValueRow
          label={t('sales')}
          value={formatter.formatAmount(cashSalesMinor)}
        />
        <EditableAmountRow
          name="paidOutCash"
          label={t('paidOut')}
          hint={t('paidOutHint')}
          amountMinor={cashFields.paidOutCashMinor}
        />
        <ValueRow
          label={t('expected')}
          value={formatter.formatAmount(expectedMinor)}
        />
      </RowCard>
      <AmountField
        name="countedCash"
        label={t('countedField')}
        isLast
        right={
          isValid &&
          differenceMinor !== null && (
            <CashDifferenceBadge
              differenceMinor={differenceMinor}
              style={styles.badge}
            />
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  input: {paddingHorizontal: 16, paddingTop: 8, paddingBottom: 12},
  badge: {maxWidth: '60%'},
});
