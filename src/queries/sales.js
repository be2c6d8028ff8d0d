import {createSaleTime, getSaleLocalTime} from '../domain/dates';
import {
  calculateCardFee,
  calculatePayment,
  sumQuantitiesByProduct,
} from '../domain/sale';
import {getActiveEvent} from './events';
import {restoreSoldProducts} from './products';
import {
  buildRecord,
  requireRecord,
  reviseRecord,
  softDeleteRecord,
  storeRecords,
} from './records';
import {appendStockMoves} from './stock';
import {refreshSalesSummaries} from './summaries';
import {EVENTS, SALE_LINES, SALES} from './tables';
import {getUserSettings} from './userSettings';

/** Adds the moves that bring the sum of the sale's moves to minus the quantities in `lines`. */
async function balanceStockMoves(connection, saleId, lines, reason) {
  const rows = await connection.query(
    'SELECT product_id, sum(delta) AS delta FROM stock_moves WHERE ref_id = ? GROUP BY product_id',
    [saleId],
  );
  const deltas = new Map(rows.map(row => [row.productId, -row.delta]));
  for (const [productId, quantity] of sumQuantitiesByProduct(lines)) {
    deltas.set(productId, (deltas.get(productId) ?? 0) - quantity);
  }
  await appendStockMoves(
    connection,
    [...deltas]
      .filter(([, delta]) => delta !== 0)
      .map(([productId, delta]) => ({productId, delta, reason, refId: saleId})),
  );
}

async function storeSale(connection, sale, lines, moveReason) {
  await storeRecords(connection, SALES, [sale]);
  await connection.query('DELETE FROM sale_lines WHERE sale_id = ?', [sale.id]);
  await storeRecords(
    connection,
    SALE_LINES,
    lines.map((line, lineIndex) => ({
      ...line,
      id: line.id ?? connection.createId(),
      saleId: sale.id,
      lineIndex,
    })),
  );
  await balanceStockMoves(connection, sale.id, lines, moveReason);
  await restoreSoldProducts(connection, sumQuantitiesByProduct(lines).keys());
}

/**
 * Records a sale under the active event, by default at the current time.
 *
 * @param {import('../domain/sale').SaleDraft & {saleTime?: import('../domain/dates').SaleTime}} draft
 * @returns {Promise<object>} The stored sale, without its lines.
 */
export async function createSale(connection, draft) {
  const settings = await getUserSettings(connection);
  const payment = calculatePayment(draft, settings.currency);
  const activeEvent = await getActiveEvent(connection);
  const sale = buildRecord(connection, {
    ...payment,
    ...(draft.saleTime ?? createSaleTime(connection.getTime())),
    eventId: activeEvent?.id ?? null,
    cardFeeMinor: calculateCardFee(payment.cardMinor, settings),
  });
  await storeSale(connection, sale, draft.lines, 'sale');
  await refreshSalesSummaries(connection, [getSaleLocalTime(sale).date]);
  return sale;
}

/**
 * Replaces a sale's lines and payment. An omitted `saleTime` or `eventId` is unchanged.
 *
 * @param {import('../domain/sale').SaleDraft & {id: string, eventId?: string|null,
 *   saleTime?: import('../domain/dates').SaleTime}} draft
 */
export async function updateSale(connection, draft) {
  const previousSale = await requireRecord(connection, SALES, draft.id);
  const {eventId = previousSale.eventId} = draft;
  if (eventId && eventId !== previousSale.eventId) {
    await requireRecord(connection, EVENTS, eventId);
  }
  const settings = await getUserSettings(connection);
  const payment = calculatePayment(draft, settings.currency);
  const sale = reviseRecord(connection, previousSale, {
    ...payment,
    ...draft.saleTime,
    eventId,
    cardFeeMinor:
      payment.cardMinor === previousSale.cardMinor
        ? previousSale.cardFeeMinor
        : calculateCardFee(payment.cardMinor, settings),
  });
  await storeSale(connection, sale, draft.lines, 'sale_edit');
  await refreshSalesSummaries(connection, [
    previousSale.day,
    getSaleLocalTime(sale).date,
  ]);
}

/** Soft-deletes a sale and restores its stock. The lines are kept. */
export async function deleteSale(connection, id) {
  const sale = await requireRecord(connection, SALES, id);
  await softDeleteRecord(connection, SALES, sale);
  await balanceStockMoves(connection, id, [], 'sale_edit');
  await refreshSalesSummaries(connection, [sale.day]);
}
