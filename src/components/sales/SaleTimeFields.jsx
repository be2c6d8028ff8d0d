import {format, parseISO} from 'date-fns';
import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {useServices} from '../../context/ServicesContext';
import {useCurrentDate} from '../../hooks/useCurrentDate';
import DateField from '../forms/DateField';
import PickerField from '../forms/PickerField';

/** The `date` (YYYY-MM-DD) and `time` (HH:mm) values of a Form. */
export default function SaleTimeFields() {
  const {t} = useTranslation('selling');
  const {values, setFieldValue} = useFormikContext();
  const {datePicker} = useServices();
  const {formatClockTime} = useFormatter();
  const today = useCurrentDate();

  async function handlePickTime() {
    const date = await datePicker.pickDateTime({
      mode: 'time',
      value: parseISO(`${values.date}T${values.time}`),
    });
    if (date) {
      setFieldValue('time', format(date, 'HH:mm'));
    }
  }

  return (
    <>
      <DateField name="date" label={t('edit.date')} maximumDate={today} />
      <PickerField
        label={t('edit.time')}
        icon="clock-outline"
        text={formatClockTime(values.time)}
        onPress={handlePickTime}
      />
    </>
  );
}
