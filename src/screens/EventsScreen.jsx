import {useTranslation} from 'react-i18next';
import CardList from '../components/common/CardList';
import EmptyState from '../components/common/EmptyState';
import FloatingButton from '../components/common/FloatingButton';
import QueryState from '../components/common/QueryState';
import Screen from '../components/common/Screen';
import ScreenBody from '../components/common/ScreenBody';
import Text from '../components/common/Text';
import ActiveEventCard from '../components/events/ActiveEventCard';
import EventRow from '../components/events/EventRow';
import {useCurrentDate} from '../hooks/useCurrentDate';
import {useEndedEvents, useOpenEvents, useStartEvent} from '../hooks/useEvents';
import {ROUTES} from '../navigation/routes';

const PLANNED_SECTION = 'planned';

/** Ended events are grouped by year, because a row shows only the month and day. */
function getSection({status, date}) {
  return status === 'ended' ? date.slice(0, 4) : PLANNED_SECTION;
}

// The two queries reload one after the other, so an event can briefly be in both lists.
function getKey({status, id}) {
  return `${status}:${id}`;
}

export default function EventsScreen({navigation}) {
  const {t} = useTranslation('events');
  const today = useCurrentDate();
  const openQuery = useOpenEvents();
  const endedQuery = useEndedEvents();
  const startEvent = useStartEvent();

  const {activeEvent, plannedEvents = []} = openQuery.data ?? {};
  const events = [...plannedEvents, ...(endedQuery.data ?? [])];
  const hasEvents = Boolean(activeEvent) || events.length > 0;
  const addAction = {
    label: t('newEvent'),
    onPress: () => navigation.navigate(ROUTES.eventEdit),
  };

  async function handleStart(event) {
    if (await startEvent(event)) {
      navigation.navigate(ROUTES.today);
    }
  }

  function getSectionTitle(section) {
    if (section === PLANNED_SECTION) {
      return t('status.planned');
    }
    return today.startsWith(section)
      ? t('status.ended')
      : t('list.endedIn', {year: section});
  }

  const content = hasEvents ? (
    <CardList
      items={events}
      getKey={getKey}
      getSection={getSection}
      renderSectionHeader={section => (
        <Text role="heading" variant="title">
          {getSectionTitle(section)}
        </Text>
      )}
      renderRow={event => <EventRow event={event} onStart={handleStart} />}
      ListHeaderComponent={
        activeEvent ? <ActiveEventCard event={activeEvent} /> : null
      }
      onEndReached={endedQuery.loadMore}
    />
  ) : (
    <EmptyState
      title={t('list.emptyTitle')}
      message={t('list.emptyMessage')}
      action={{icon: 'plus', ...addAction}}
    />
  );

  return (
    <Screen type="tab" title={t('common:tabs.Events')}>
      <ScreenBody
        isScrollable={false}
        overlay={hasEvents && <FloatingButton {...addAction} />}>
        <QueryState query={openQuery}>
          {() => <QueryState query={endedQuery}>{() => content}</QueryState>}
        </QueryState>
      </ScreenBody>
    </Screen>
  );
}
