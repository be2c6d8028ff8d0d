import CardFeesRow from './CardFeesRow';
import ExpenseRow from './ExpenseRow';

const CARD_FEES_ITEM = {id: 'cardFees'};

/** CardList props that list expenses, followed by one row for the card fees if there are any. */
export function getExpenseListProps({expenses, cardFeeMinor, showsEvent}) {
  return {
    items: cardFeeMinor > 0 ? [...expenses, CARD_FEES_ITEM] : expenses,
    renderRow: item =>
      item === CARD_FEES_ITEM ? (
        <CardFeesRow amountMinor={cardFeeMinor} />
      ) : (
        <ExpenseRow expense={item} showsEvent={showsEvent} />
      ),
  };
}
