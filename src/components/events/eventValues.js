import {cleanText} from '../../domain/text';

/** The event form's values for an event, or for some of its fields. */
export function formatEventValues(event, {formatAmountInput}) {
  return {
    name: event.name ?? '',
    date: event.date,
    endDate: event.endDate ?? null,
    location: event.location ?? '',
    boothFee: formatAmountInput(event.boothFeeMinor || null),
    openingCash: formatAmountInput(event.openingCashMinor ?? null),
    notes: event.notes ?? '',
  };
}

/** The event fields for valid form values. */
export function parseEventValues(values, {parseAmount}) {
  return {
    name: cleanText(values.name),
    date: values.date,
    endDate: values.endDate,
    location: cleanText(values.location),
    boothFeeMinor: parseAmount(values.boothFee).value ?? 0,
    openingCashMinor: parseAmount(values.openingCash).value ?? null,
    notes: cleanText(values.notes),
  };
}
