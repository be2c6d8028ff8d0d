import {useField} from 'formik';
import {useFormatter} from '../../context/FormatterContext';
import {useServices} from '../../context/ServicesContext';
import {formatCalendarDate, parseCalendarDate} from '../../domain/dates';
import PickerField from './PickerField';

/**
 * A YYYY-MM-DD field of a Form, set with the phone's date picker. With `emptyText` the date is
 * optional, and its value may be null. `minimumDate` and `maximumDate` are YYYY-MM-DD.
 */
export default function DateField({
  name,
  emptyText,
  minimumDate,
  maximumDate,
  ...props
}) {
  const [{value}, {error}, {setValue}] = useField(name);
  const {datePicker} = useServices();
  const {formatDate} = useFormatter();

  async function handlePress() {
    const initialDate = value ?? minimumDate;
    const date = await datePicker.pickDateTime({
      mode: 'date',
      value: initialDate ? parseCalendarDate(initialDate) : new Date(),
      minimumDate: minimumDate && parseCalendarDate(minimumDate),
      maximumDate: maximumDate && parseCalendarDate(maximumDate),
    });
    if (date) {
      setValue(formatCalendarDate(date));
    }
  }

  return (
    <PickerField
      icon="calendar-blank-outline"
      text={value ? formatDate(value) : emptyText}
      error={error}
      onPress={handlePress}
      onClear={emptyText && value ? () => setValue(null) : undefined}
      {...props}
    />
  );
}
