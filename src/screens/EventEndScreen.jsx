import {useTranslation} from 'react-i18next';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import {parseCashCountValues} from '../components/events/cashCountValues';
import DeletedEventState from '../components/events/DeletedEventState';
import EventEndForm from '../components/events/EventEndForm';
import {useFormatter} from '../context/FormatterContext';
import {useSnackbar} from '../context/SnackbarContext';
import {getChangedFields} from '../domain/changedFields';
import {useEndEvent, useEvent, useSaveEvent} from '../hooks/useEvents';

export default function EventEndScreen({navigation, route}) {
  const {t} = useTranslation('events');
  const {eventId, isRecount = false} = route.params;
  const formatter = useFormatter();
  const {showSnackbar} = useSnackbar();
  const query = useEvent(eventId);
  const endEvent = useEndEvent();
  const saveEvent = useSaveEvent();

  function handleSubmit(values, {initialValues}) {
    const changes = getChangedFields(
      parseCashCountValues(initialValues, formatter),
      parseCashCountValues(values, formatter),
    );
    const mutation = isRecount ? saveEvent : endEvent;
    return mutation.mutateAsync({id: eventId, ...changes});
  }

  function handleSaved() {
    showSnackbar({
      message: t(isRecount ? 'cash.saved' : 'end.done', {
        name: query.data.name,
      }),
    });
    navigation.goBack();
  }

  return (
    <Screen type="close" title={t(isRecount ? 'cash.title' : 'endEvent')}>
      <QueryState hasForm query={query}>
        {event =>
          event ? (
            <EventEndForm
              event={event}
              isRecount={isRecount}
              onSubmit={handleSubmit}
              onSaved={handleSaved}
            />
          ) : (
            <DeletedEventState />
          )
        }
      </QueryState>
    </Screen>
  );
}
