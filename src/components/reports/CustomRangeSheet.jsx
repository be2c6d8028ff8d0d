import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';
import Sheet from '../common/Sheet';
import DateField from '../forms/DateField';
import Form from '../forms/Form';
import SubmitButton from '../forms/SubmitButton';

function createRangeSchema(t) {
  return Yup.object({
    endDate: Yup.string().test(
      'order',
      t('endBeforeStart'),
      (endDate, {parent}) => endDate >= parent.startDate,
    ),
  });
}

/** Asks for a first and a last day, starting from `range`. It calls `onSelect(range)`, then `onClose`. */
export default function CustomRangeSheet({range, onSelect, onClose}) {
  const {t} = useTranslation('reports', {keyPrefix: 'customRange'});
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Form
        initialValues={range}
        validationSchema={createRangeSchema(t)}
        onSubmit={({startDate, endDate}) => onSelect({startDate, endDate})}
        onSaved={() => onClose()}>
        <DateField name="startDate" label={t('startDate')} />
        <DateField name="endDate" label={t('endDate')} />
        <SubmitButton label={t('apply')} />
      </Form>
    </Sheet>
  );
}
