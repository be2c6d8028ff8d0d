import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../context/ConfirmContext';
import {useFormatter} from '../../context/FormatterContext';
import {EXPENSE_CATEGORIES, isEventBoothFee} from '../../domain/expense';
import {useShowError} from '../../hooks/useErrorMessage';
import {useEventNames} from '../../hooks/useEvents';
import {useFindBoothFee} from '../../hooks/useExpenses';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import RowCard from '../common/RowCard';
import SectionHeader from '../common/SectionHeader';
import EventField from '../events/EventField';
import AmountField from '../forms/AmountField';
import DateField from '../forms/DateField';
import PickerField from '../forms/PickerField';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import ReceiptPhotoField from '../photos/ReceiptPhotoField';
import {CATEGORY_ICONS} from './categoryIcons';

function BoothFeeDate({eventId}) {
  const {t} = useTranslation('expenses', {keyPrefix: 'form'});
  const {formatDate} = useFormatter();
  const event = useEventNames().data?.find(({id}) => id === eventId);
  return (
    <PickerField
      disabled
      label={t('date')}
      text={event ? formatDate(event.date) : ''}
      hint={t('boothFeeDate')}
    />
  );
}

/**
 * `isLocked` fixes the category and event of a stored booth fee. `onOpenBoothFee(id)` is called
 * when the chosen category and event are those of an existing booth fee.
 */
export default function ExpenseFields({isLocked, onOpenBoothFee}) {
  const {t} = useTranslation('expenses');
  const {formatAmount} = useFormatter();
  const {values, initialValues, setFieldValue} = useFormikContext();
  const confirm = useConfirm();
  const findBoothFee = useFindBoothFee();
  const showError = useShowError();

  async function openExistingBoothFee(field, value) {
    const nextValues = {...values, [field]: value};
    const boothFee =
      isEventBoothFee(nextValues) && (await findBoothFee(nextValues.eventId));
    if (!boothFee) {
      return;
    }
    setFieldValue(field, values[field]);
    const isBlank = !values.amount && !values.note && !values.photoId;
    const isConfirmed =
      isBlank ||
      (await confirm({
        title: t('existingBoothFee.title'),
        message: t('existingBoothFee.message', {
          amount: formatAmount(boothFee.amountMinor),
        }),
        confirmLabel: t('existingBoothFee.confirm'),
      }));
    if (isConfirmed) {
      onOpenBoothFee(boothFee.id);
    }
  }

  function handleSelect(field, value) {
    setFieldValue(field, value);
    openExistingBoothFee(field, value).catch(showError);
  }

  return (
    <>
      <AmountField
        name="amount"
        label={t('form.amount')}
        isLarge
        isLast
        autoFocus={initialValues.amount === ''}
      />
      {isLocked ? (
        <PickerField
          disabled
          label={t('form.category')}
          text={t('categories.booth_fee')}
        />
      ) : (
        <>
          <SectionHeader title={t('form.category')} />
          <ChipRow>
            {EXPENSE_CATEGORIES.map(category => (
              <Chip
                key={category}
                icon={CATEGORY_ICONS[category]}
                label={t(`categories.${category}`)}
                isSelected={category === values.category}
                onPress={() => handleSelect('category', category)}
              />
            ))}
          </ChipRow>
        </>
      )}
      {values.category === 'materials' && (
        <RowCard>
          <SwitchField
            name="includedInUnitCost"
            title={t('form.includedInUnitCost')}
            subtitle={t('form.includedInUnitCostCaption')}
          />
        </RowCard>
      )}
      {isEventBoothFee(values) ? (
        <BoothFeeDate eventId={values.eventId} />
      ) : (
        <DateField name="date" label={t('form.date')} />
      )}
      <EventField
        name="eventId"
        label={isLocked ? t('form.event') : t('events:eventField')}
        disabled={isLocked}
        onSelect={eventId => handleSelect('eventId', eventId)}
      />
      <TextField name="note" label={t('form.note')} isLast />
      <ReceiptPhotoField />
    </>
  );
}
