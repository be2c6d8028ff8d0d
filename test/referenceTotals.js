// A second calculation of the figures, from the base tables. It shares no code with src/.

function sumValues(rows, getValue) {
  return rows.reduce((sum, row) => sum + getValue(row), 0);
}

/** The sales that are not deleted, with their lines and local day, and the expenses that count. */
export async function readBaseRecords(connection) {
  const sales = await connection.query('SELECT * FROM sales');
  const lines = await connection.query('SELECT * FROM sale_lines');
  const expenses = await connection.query('SELECT * FROM expenses');
  return {
    sales: sales
      .filter(sale => !sale.deletedAt)
      .map(sale => ({
        ...sale,
        day: new Date(Date.parse(sale.soldAt) + sale.utcOffsetMinutes * 60_000)
          .toISOString()
          .slice(0, 10),
        lines: lines.filter(line => line.saleId === sale.id),
      })),
    expenses: expenses
      .filter(expense => !expense.deletedAt && !expense.includedInUnitCost)
      .map(expense => ({...expense, day: expense.date})),
  };
}

/** `isInScope` receives each sale and expense, both of which have `day` and `eventId`. */
export function filterRecords({sales, expenses}, isInScope) {
  return {sales: sales.filter(isInScope), expenses: expenses.filter(isInScope)};
}

export function calculateReferenceTotals({sales, expenses}) {
  const lines = sales.flatMap(sale => sale.lines);
  const revenueMinor =
    sumValues(lines, line => line.qty * line.unitPriceMinor) -
    sumValues(sales, sale => sale.discountMinor);
  const costMinor = sumValues(lines, line => line.qty * line.unitCostMinor);
  const expensesMinor =
    sumValues(expenses, expense => expense.amountMinor) +
    sumValues(sales, sale => sale.cardFeeMinor);
  const profitMinor = revenueMinor - costMinor - expensesMinor;
  const marginSize = Math.round((Math.abs(profitMinor) * 1000) / revenueMinor);
  return {
    saleCount: sales.length,
    revenueMinor,
    cashMinor: sumValues(sales, sale => sale.cashMinor),
    cardMinor: sumValues(sales, sale => sale.cardMinor),
    costMinor,
    expensesMinor,
    profitMinor,
    marginTenths:
      revenueMinor === 0 ? null : profitMinor < 0 ? 0 - marginSize : marginSize,
  };
}

/** @returns {Record<string, {quantity: number, profitMinor: number}>} By product id. */
export function calculateReferenceProducts({sales}) {
  const products = {};
  for (const line of sales.flatMap(sale => sale.lines)) {
    if (line.productId) {
      products[line.productId] ??= {quantity: 0, profitMinor: 0};
      products[line.productId].quantity += line.qty;
      products[line.productId].profitMinor +=
        (line.unitPriceMinor - line.unitCostMinor) * line.qty;
    }
  }
  return products;
}

/** @returns {Record<string, number>} The amount of each category that has one. */
export function calculateReferenceCategories({sales, expenses}) {
  const cardFees = sales
    .filter(sale => sale.cardFeeMinor > 0)
    .map(sale => ({category: 'card_fees', amountMinor: sale.cardFeeMinor}));
  const amounts = {};
  for (const {category, amountMinor} of [...expenses, ...cardFees]) {
    amounts[category] = (amounts[category] ?? 0) + amountMinor;
  }
  return amounts;
}
