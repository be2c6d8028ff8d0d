import {useFormikContext} from 'formik';
import {useFormatter} from '../../context/FormatterContext';
import {suggestMarkets} from '../../domain/market';
import {useLatestMarketEvents} from '../../hooks/useEvents';
import Chip from '../common/Chip';
import ChipRow from '../common/ChipRow';
import {formatEventValues} from './eventValues';

/** Past markets that match the typed name. Choosing one also fills the fields that are still blank. */
export default function MarketSuggestions() {
  const formatter = useFormatter();
  const {values, setValues} = useFormikContext();
  const {data: latestEvents = []} = useLatestMarketEvents();
  const suggestions = suggestMarkets(latestEvents, values.name);

  function handleChoose(event) {
    const pastValues = formatEventValues(event, formatter);
    setValues({
      ...values,
      name: pastValues.name,
      location: values.location || pastValues.location,
      boothFee: values.boothFee || pastValues.boothFee,
      openingCash: values.openingCash || pastValues.openingCash,
    });
  }

  return (
    suggestions.length > 0 && (
      <ChipRow isScrollable>
        {suggestions.map(event => (
          <Chip
            key={event.id}
            icon="history"
            label={event.name}
            onPress={() => handleChoose(event)}
          />
        ))}
      </ChipRow>
    )
  );
}
