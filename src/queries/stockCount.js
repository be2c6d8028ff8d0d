import {formatCalendarDate} from '../domain/dates';
import {MAX_AMOUNT} from '../domain/limits';
import {convertToMinor} from '../domain/money';
import {RuleError} from '../domain/RuleError';
import {calculateShortage} from '../domain/stock';
import {saveExpense} from './expenses';
import {listProducts} from './products';
import {recordStockCounts} from './stock';
import {getUserSettings} from './userSettings';

async function saveShortageExpense(connection, amountMinor, note) {
  const {currency} = await getUserSettings(connection);
  if (amountMinor > convertToMinor(MAX_AMOUNT, currency)) {
    throw new RuleError(
      'shortageTooLarge',
      `amountMinor ${amountMinor} exceeds ${MAX_AMOUNT} ${currency}`,
    );
  }
  await saveExpense(connection, {
    amountMinor,
    category: 'other',
    date: formatCalendarDate(connection.getTime()),
    note,
  });
}

/**
 * Stores the counts of many products, skipping deleted ones. With `expenseNote`, the cost of the
 * missing units becomes an expense dated today.
 *
 * @param {{quantities: Map<string, number>, expenseNote?: string|null}} stockCount
 *   `quantities` holds the counted quantity by product id.
 * @returns {Promise<number>} The number of products counted.
 */
export async function saveStockCount(connection, {quantities, expenseNote}) {
  const counts = (await listProducts(connection))
    .filter(({id}) => quantities.has(id))
    .map(({id, stock, unitCostMinor}) => ({
      productId: id,
      countedQuantity: quantities.get(id),
      stock,
      unitCostMinor,
    }));
  await recordStockCounts(connection, counts);
  const {costMinor} = calculateShortage(counts);
  if (expenseNote && costMinor > 0) {
    await saveShortageExpense(connection, costMinor, expenseNote);
  }
  return counts.length;
}
