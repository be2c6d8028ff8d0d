import {v5 as createUuidV5} from 'uuid';

export const EXPENSE_CATEGORIES = [
  'booth_fee',
  'materials',
  'supplies',
  'travel',
  'other',
];

/** Stands for card fees wherever expenses are broken down by category. No expense record has it. */
export const CARD_FEES_CATEGORY = 'card_fees';

/** Derived from the event's id, so that two offline phones edit the same expense. */
export function getBoothFeeId(eventId) {
  return createUuidV5('booth_fee', eventId);
}

export function isEventBoothFee({category, eventId}) {
  return category === 'booth_fee' && Boolean(eventId);
}
