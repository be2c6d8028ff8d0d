import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../components/common/Button';
import Columns from '../components/common/Columns';
import OptionsSheet from '../components/common/OptionsSheet';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import ScreenFooter from '../components/common/ScreenFooter';
import DeletedEventState from '../components/events/DeletedEventState';
import EventPlan from '../components/events/EventPlan';
import EventResults from '../components/events/EventResults';
import {useConfirmEventDelete} from '../components/events/useConfirmEventDelete';
import {useSnackbar} from '../context/SnackbarContext';
import {useShowError} from '../hooks/useErrorMessage';
import {useDeleteEvent, useEvent, useStartEvent} from '../hooks/useEvents';
import {useExpenses} from '../hooks/useExpenses';
import {ROUTES} from '../navigation/routes';

export default function EventDetailScreen({navigation, route}) {
  const {t} = useTranslation('events');
  const {eventId} = route.params;
  const {showSnackbar} = useSnackbar();
  const showError = useShowError();
  const eventQuery = useEvent(eventId);
  const expensesQuery = useExpenses({eventId});
  const startEvent = useStartEvent();
  const deleteEvent = useDeleteEvent();
  const confirmDelete = useConfirmEventDelete();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const event = eventQuery.data;
  const isEnded = event?.status === 'ended';
  const isDeleting = deleteEvent.isPending || deleteEvent.isSuccess;

  async function handleStart() {
    if (await startEvent(event)) {
      navigation.popTo(ROUTES.tabs, {screen: ROUTES.today});
    }
  }

  function handleRepeat() {
    navigation.navigate(ROUTES.eventEdit, {repeatOfId: eventId});
  }

  function handleAddExpense() {
    // A cost that is added after the event usually arose on its day.
    const date = isEnded ? event.date : undefined;
    navigation.navigate(ROUTES.expenseEdit, {eventId, date});
  }

  async function handleDelete() {
    if (await confirmDelete(event, expensesQuery.data)) {
      deleteEvent.mutate(eventId, {
        onError: showError,
        onSuccess: () => {
          showSnackbar({message: t('delete.done')});
          navigation.goBack();
        },
      });
    }
  }

  const mainActions = {
    planned: {label: t('startEvent'), onPress: handleStart},
    active: {
      label: t('endEvent'),
      onPress: () => navigation.navigate(ROUTES.eventEnd, {eventId}),
    },
    ended: {label: t('repeatEvent'), onPress: handleRepeat},
  };
  const menuOptions = [
    {
      icon: 'pencil-outline',
      label: t('editEvent'),
      onPress: () => navigation.navigate(ROUTES.eventEdit, {eventId}),
    },
    isEnded
      ? {icon: 'play-outline', label: t('startAgain'), onPress: handleStart}
      : {icon: 'repeat', label: t('repeatEvent'), onPress: handleRepeat},
    {
      icon: 'trash-can-outline',
      label: t('delete.action'),
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  function renderEvent(expenses) {
    if (!event) {
      return !isDeleting && <DeletedEventState />;
    }
    // A sale can be moved to a planned event, and must then be visible here.
    const isPlan = event.status === 'planned' && event.totals.saleCount === 0;
    const Content = isPlan ? EventPlan : EventResults;
    return (
      <>
        <ScreenBody isScrollable={false}>
          <Content event={event} expenses={expenses} />
        </ScreenBody>
        <ScreenFooter>
          <Columns>
            <Button
              variant="tonal"
              label={t('addExpense')}
              onPress={handleAddExpense}
            />
            <Button {...mainActions[event.status]} />
          </Columns>
        </ScreenFooter>
        {isMenuOpen && (
          <OptionsSheet
            title={event.name}
            options={menuOptions}
            onClose={() => setIsMenuOpen(false)}
          />
        )}
      </>
    );
  }

  return (
    <Screen
      title={event?.name}
      actions={[
        event && {
          icon: 'dots-vertical',
          label: t('common:moreOptions'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}>
      <QueryState query={eventQuery}>
        {() => <QueryState query={expensesQuery}>{renderEvent}</QueryState>}
      </QueryState>
    </Screen>
  );
}
