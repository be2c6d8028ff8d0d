import {useTranslation} from 'react-i18next';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import DeletedEventState from '../components/events/DeletedEventState';
import EventForm from '../components/events/EventForm';
import {
  formatEventValues,
  parseEventValues,
} from '../components/events/eventValues';
import {useFormatter} from '../context/FormatterContext';
import {getChangedFields} from '../domain/changedFields';
import {getRepeatDates} from '../domain/eventPlan';
import {useCurrentDate} from '../hooks/useCurrentDate';
import {useEventSnapshot, useSaveEvent} from '../hooks/useEvents';
import {ROUTES} from '../navigation/routes';

export default function EventEditScreen({navigation, route}) {
  const {t} = useTranslation('events');
  const {eventId, repeatOfId, startsOnSave = false} = route.params ?? {};
  const today = useCurrentDate();
  const formatter = useFormatter();
  const query = useEventSnapshot(eventId ?? repeatOfId);
  const saveEvent = useSaveEvent();

  function getInitialFields(source) {
    if (!source) {
      return {date: today};
    }
    return eventId ? source : {...source, ...getRepeatDates(source, today)};
  }

  async function handleSubmit({startsNow, ...values}) {
    const fields = parseEventValues(values, formatter);
    const id = await saveEvent.mutateAsync({
      id: eventId,
      startsNow,
      ...(eventId ? getChangedFields(query.data, fields) : fields),
    });
    return {id, startsNow};
  }

  function handleSaved({id, startsNow}) {
    if (startsNow) {
      navigation.popTo(ROUTES.tabs, {screen: ROUTES.today});
    } else if (eventId) {
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.eventDetail, {eventId: id});
    }
  }

  return (
    <Screen type="close" title={t(eventId ? 'editEvent' : 'newEvent')}>
      <QueryState hasForm query={query}>
        {source =>
          eventId && !source ? (
            <DeletedEventState />
          ) : (
            <EventForm
              event={eventId ? source : null}
              initialValues={{
                ...formatEventValues(getInitialFields(source), formatter),
                startsNow: startsOnSave,
              }}
              onSubmit={handleSubmit}
              onSaved={handleSaved}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
