import {useTranslation} from 'react-i18next';
import {useConfirm} from '../context/ConfirmContext';
import {useServices} from '../context/ServicesContext';
import {listEventNames, listPlannedEvents} from '../queries/eventLists';
import {getActiveEvent, startEvent} from '../queries/events';
import {useDatabaseMutation, useDatabaseQuery} from './useDatabase';
import {useShowError} from './useErrorMessage';

export function useEventNames() {
  return useDatabaseQuery(['eventNames'], listEventNames);
}

export function usePlannedEvents() {
  return useDatabaseQuery(['plannedEvents'], listPlannedEvents);
}

/**
 * Returns `startEvent(event)`, which resolves to true once the event is active. It asks first if
 * another event would end, and shows a failure in the snackbar.
 */
export function useStartEvent() {
  const {t} = useTranslation('events', {keyPrefix: 'switch'});
  const {database} = useServices();
  const confirm = useConfirm();
  const showError = useShowError();
  const mutation = useDatabaseMutation(startEvent);

  return async event => {
    try {
      const activeEvent = await database.read(getActiveEvent);
      const isConfirmed =
        !activeEvent ||
        activeEvent.id === event.id ||
        (await confirm({
          title: t('title', {name: event.name}),
          message: t('message', {name: activeEvent.name}),
          confirmLabel: t('confirm'),
        }));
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
