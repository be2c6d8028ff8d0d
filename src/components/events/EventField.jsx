import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {useEventNames} from '../../hooks/useEvents';
import SelectField from '../forms/SelectField';

/** A field of a Form whose value is an event id, or null for no event. Other props go to SelectField. */
export default function EventField(props) {
  const {t} = useTranslation('events');
  const {formatDate} = useFormatter();
  const {data: events = []} = useEventNames();

  const options = [
    {value: null, label: t('common:noEvent')},
    ...events.map(event => ({
      value: event.id,
      label: event.name,
      subtitle: `${formatDate(event.date)} · ${t(`status.${event.status}`)}`,
    })),
  ];

  return <SelectField label={t('eventField')} options={options} {...props} />;
}
