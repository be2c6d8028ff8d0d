import {cleanText} from '../../domain/text';

/** The expense form's values for an expense, or for some of its fields. */
export function formatExpenseValues(expense, {formatAmountInput}) {
  return {
    amount: formatAmountInput(expense.amountMinor ?? null),
    category: expense.category ?? 'other',
    includedInUnitCost: expense.includedInUnitCost ?? false,
    date: expense.date,
    eventId: expense.eventId ?? null,
    note: expense.note ?? '',
    photoId: expense.photoId ?? null,
  };
}

/** The expense fields for valid form values. */
export function parseExpenseValues({amount, note, ...values}, {parseAmount}) {
  return {
    ...values,
    amountMinor: parseAmount(amount).value,
    note: cleanText(note),
  };
}
