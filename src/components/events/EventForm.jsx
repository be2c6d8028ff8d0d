import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';
import {
  MAX_LOCATION_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
} from '../../domain/limits';
import {cleanText} from '../../domain/text';
import {useShowError} from '../../hooks/useErrorMessage';
import {useConfirmStart} from '../../hooks/useEvents';
import {useFieldSchemas} from '../../hooks/useFieldSchemas';
import Columns from '../common/Columns';
import RowCard from '../common/RowCard';
import ScreenBody from '../common/ScreenBody';
import ScreenFooter from '../common/ScreenFooter';
import AmountField from '../forms/AmountField';
import DateField from '../forms/DateField';
import Form from '../forms/Form';
import SubmitButton from '../forms/SubmitButton';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';
import MarketSuggestions from './MarketSuggestions';

function createEventSchema(fields, t) {
  return Yup.object({
    name: fields.text({
      maxLength: MAX_NAME_LENGTH,
      isRequired: true,
      requiredMessage: t('form.nameRequired'),
    }),
    endDate: Yup.string()
      .nullable()
      .test(
        'notBeforeDate',
        t('form.endDateTooEarly'),
        (endDate, {parent}) => !endDate || endDate >= parent.date,
      ),
    location: fields.text({maxLength: MAX_LOCATION_LENGTH}),
    boothFee: fields.amount(),
    openingCash: fields.amount(),
    notes: fields.text({maxLength: MAX_NOTE_LENGTH}),
  });
}

function SaveButton({eventId}) {
  const {t} = useTranslation('events');
  const {values, validateForm, submitForm} = useFormikContext();
  const confirmStart = useConfirmStart();
  const showError = useShowError();

  // An invalid form is submitted without the question, which shows its errors.
  async function handleStart() {
    const isInvalid = Object.keys(await validateForm()).length > 0;
    const event = {id: eventId, name: cleanText(values.name)};
    if (isInvalid || (await confirmStart(event))) {
      await submitForm();
    }
  }

  return values.startsNow ? (
    <SubmitButton
      label={t('startEvent')}
      onPress={() => handleStart().catch(showError)}
    />
  ) : (
    <SubmitButton label={t('form.save')} />
  );
}

/** `event` is the stored event, or null for a new one. Other props go to Form. */
export default function EventForm({event, ...props}) {
  const {t} = useTranslation('events');
  const fields = useFieldSchemas();

  return (
    <Form
      confirmsDiscard
      validationSchema={createEventSchema(fields, t)}
      {...props}>
      {({values, initialValues}) => (
        <>
          <ScreenBody>
            <TextField
              name="name"
              label={t('form.name')}
              autoCapitalize="words"
              autoFocus={initialValues.name === ''}
            />
            {!event && <MarketSuggestions />}
            <DateField name="date" label={t('form.date')} />
            <DateField
              name="endDate"
              label={t('form.endDate')}
              emptyText={t('form.oneDay')}
              minimumDate={values.date}
            />
            <TextField
              name="location"
              label={t('form.location')}
              autoCapitalize="words"
            />
            <Columns>
              <AmountField name="boothFee" label={t('form.boothFee')} />
              <AmountField name="openingCash" label={t('cash.opening')} />
            </Columns>
            <TextField name="notes" label={t('form.notes')} multiline />
            {(!event || event.status === 'planned') && (
              <RowCard>
                <SwitchField
                  name="startsNow"
                  title={t('form.startsNow')}
                  subtitle={t('form.startsNowCaption')}
                />
              </RowCard>
            )}
          </ScreenBody>
          <ScreenFooter>
            <SaveButton eventId={event?.id} />
          </ScreenFooter>
        </>
      )}
    </Form>
  );
}
