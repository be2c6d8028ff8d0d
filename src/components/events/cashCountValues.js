const CASH_FIELDS = {
  openingCash: 'openingCashMinor',
  paidOutCash: 'paidOutCashMinor',
  countedCash: 'countedCashMinor',
};

/** The cash count form's values for an event. */
export function formatCashCountValues(event, {formatAmountInput}) {
  return Object.fromEntries(
    Object.entries(CASH_FIELDS).map(([name, field]) => [
      name,
      formatAmountInput(event[field]),
    ]),
  );
}

/** The event's cash fields for the form's values. Blank or invalid text gives null. */
export function parseCashCountValues(values, {parseAmount}) {
  return Object.fromEntries(
    Object.entries(CASH_FIELDS).map(([name, field]) => [
      field,
      parseAmount(values[name]).value ?? null,
    ]),
  );
}
