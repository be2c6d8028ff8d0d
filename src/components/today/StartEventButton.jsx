import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../context/FormatterContext';
import {usePlannedEvents, useStartEvent} from '../../hooks/useEvents';
import {ROUTES} from '../../navigation/routes';
import Button from '../common/Button';
import IconTile from '../common/IconTile';
import SelectSheet from '../common/SelectSheet';

/** Offers the planned events, or goes straight to a new one if there are none. */
export default function StartEventButton() {
  const {t} = useTranslation('selling', {keyPrefix: 'today'});
  const navigation = useNavigation();
  const {formatDate} = useFormatter();
  const {data: plannedEvents = [], refetch} = usePlannedEvents();
  const startEvent = useStartEvent();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openNewEvent() {
    navigation.navigate(ROUTES.eventEdit, {startsOnSave: true});
  }

  async function handlePress() {
    // Just after launch, plannedEvents is still empty.
    const {data} = await refetch();
    if (data?.length > 0) {
      setIsSheetOpen(true);
    } else {
      openNewEvent();
    }
  }

  function handleSelect(eventId) {
    if (eventId === null) {
      openNewEvent();
    } else {
      startEvent(plannedEvents.find(event => event.id === eventId));
    }
  }

  return (
    <>
      <Button
        variant="onHeader"
        isCompact
        label={t('startEvent')}
        onPress={handlePress}
      />
      {isSheetOpen && (
        <SelectSheet
          title={t('startEvent')}
          options={[
            ...plannedEvents.map(event => ({
              value: event.id,
              label: event.name,
              subtitle: formatDate(event.date),
              left: <IconTile icon="calendar-blank-outline" tone="neutral" />,
            })),
            {value: null, label: t('newEvent'), left: <IconTile icon="plus" />},
          ]}
          onSelect={handleSelect}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
