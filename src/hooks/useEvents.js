import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/ConfirmContext';
import {useFormatter} from '../context/FormatterContext';
import {useServices} from '../context/ServicesContext';
import {getPresetRange} from '../domain/dateRange';
import {
  getEventPlan,
  getEventRestockList,
  getEventTiming,
} from '../queries/eventAnalysis';
import {
  getEvent,
  getOpenEvents,
  listEndedEvents,
  listEventNames,
  listLatestMarketEvents,
  listPlannedEvents,
} from '../queries/eventLists';
import {
  deleteEvent,
  endEvent,
  getActiveEvent,
  saveEvent,
  startEvent,
} from '../queries/events';
import {useCurrentDate} from './useCurrentDate';
import {
  useDatabaseMutation,
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from './useDatabase';
import {useShowError} from './useErrorMessage';

export function useEvent(id) {
  return useDatabaseQuery(['event', id], connection =>
    getEvent(connection, id),
  );
}

/** The event as it was when its form opened, or null. A later delete does not remove the form. */
export function useEventSnapshot(id) {
  return useDatabaseQuery(
    ['eventSnapshot', id],
    connection => (id ? getEvent(connection, id) : null),
    {staleTime: 'static'},
  );
}

export function useEventNames() {
  return useDatabaseQuery(['eventNames'], listEventNames);
}

export function useLatestMarketEvents() {
  return useDatabaseQuery(['latestMarketEvents'], listLatestMarketEvents);
}

export function usePlannedEvents() {
  return useDatabaseQuery(['plannedEvents'], listPlannedEvents);
}

export function useOpenEvents() {
  return useDatabaseQuery(['openEvents'], getOpenEvents);
}

export function useEndedEvents() {
  return usePagedDatabaseQuery(['endedEvents'], listEndedEvents);
}

export function useEventPlan({id, name}) {
  const marginRange = getPresetRange('last12Months', useCurrentDate());
  return useDatabaseQuery(['eventPlan', id, name, marginRange], connection =>
    getEventPlan(connection, {id, name}, marginRange),
  );
}

export function useEventTiming(id) {
  return useDatabaseQuery(['eventTiming', id], connection =>
    getEventTiming(connection, id),
  );
}

export function useEventRestockList(id) {
  return useDatabaseQuery(['eventRestockList', id], connection =>
    getEventRestockList(connection, id),
  );
}

export function useSaveEvent() {
  return useDatabaseMutation(saveEvent);
}

export function useEndEvent() {
  return useDatabaseMutation(endEvent);
}

export function useDeleteEvent() {
  return useDatabaseMutation(deleteEvent);
}

/**
 * Returns `confirmStart(event)`, which resolves to true if the event may start. It asks only if
 * another event would end or a cash count would be cleared.
 */
export function useConfirmStart() {
  const {t} = useTranslation('events', {keyPrefix: 'switch'});
  const {database} = useServices();
  const confirm = useConfirm();
  const {formatShortDate} = useFormatter();

  return async event => {
    const activeEvent = await database.read(getActiveEvent);
    const endsOtherEvent = activeEvent !== null && activeEvent.id !== event.id;
    const consequences = [
      endsOtherEvent &&
        t('endsOther', {
          name: activeEvent.name,
          date: formatShortDate(activeEvent.date),
        }),
      Number.isInteger(event.countedCashMinor) &&
        t('clearsCount', {name: event.name}),
    ].filter(Boolean);
    return (
      consequences.length === 0 ||
      confirm({
        title: t('title', {name: event.name}),
        message: consequences.join('\n\n'),
        confirmLabel: t(endsOtherEvent ? 'confirm' : 'confirmAgain'),
      })
    );
  };
}

/**
 * Returns `startEvent(event)`, which resolves to true once the event is active. It asks first if
 * another event would end, and shows a failure in the snackbar.
 */
export function useStartEvent() {
  const confirmStart = useConfirmStart();
  const showError = useShowError();
  const mutation = useDatabaseMutation(startEvent);

  return async event => {
    try {
      const isConfirmed = await confirmStart(event);
      if (isConfirmed) {
        await mutation.mutateAsync(event.id);
      }
      return isConfirmed;
    } catch (error) {
      showError(error);
      return false;
    }
  };
}
