import {useField} from 'formik';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {useEventNames} from '../../hooks/useEvents';
import SelectField from '../forms/SelectField';

/** A field of a Form whose value is an event id, or null for no event. Other props go to SelectField. */
export default function EventField({name, ...props}) {
  const {t} = useTranslation('events');
  const {formatDate} = useFormatter();
  const [{value}] = useField(name);
  const {data: events} = useEventNames();

  const options = useMemo(
    () => [
      {value: null, label: t('common:noEvent')},
      ...(events ?? []).map(event => ({
        value: event.id,
        label: event.name,
        subtitle: `${formatDate(event.date)} · ${t(`status.${event.status}`)}`,
      })),
    ],
    [events, formatDate, t],
  );

  // The hint tells apart the events of one market, which share a name.
  return (
    <SelectField
      name={name}
      label={t('eventField')}
      options={options}
      hint={options.find(option => option.value === value)?.subtitle}
      {...props}
    />
  );
}
