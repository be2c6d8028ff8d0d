import {calculateCost, calculateSubtotal, countItems} from '../sale';

// Headers and labels are part of the file format, so they are not translated.
const LABELS = {
  cash: 'Cash',
  card: 'Card',
  mixed: 'Mixed',
  planned: 'Planned',
  active: 'Active',
  ended: 'Ended',
  booth_fee: 'Booth fee',
  materials: 'Materials',
  supplies: 'Supplies',
  travel: 'Travel',
  other: 'Other',
  card_fees: 'Card fees',
};

const CURRENCY_COLUMN = ['Currency', 'currency'];

const TOTALS_COLUMNS = [
  ['Sales', 'integer', ({totals}) => totals.saleCount],
  ['Revenue', 'amount', ({totals}) => totals.revenueMinor],
  ['Cost of goods', 'amount', ({totals}) => totals.costMinor],
  ['Expenses', 'amount', ({totals}) => totals.expensesMinor],
  ['Profit', 'amount', ({totals}) => totals.profitMinor],
  ['Margin %', 'tenths', ({totals}) => totals.marginTenths],
  ['Cash revenue', 'amount', ({totals}) => totals.cashMinor],
  ['Card revenue', 'amount', ({totals}) => totals.cardMinor],
  ['Card fees (in expenses)', 'amount', ({totals}) => totals.cardFeeMinor],
  CURRENCY_COLUMN,
];

function getLineName({productId, name, description}) {
  return productId
    ? (name ?? 'Unknown product')
    : (description ?? 'Custom amount');
}

/** @type {Record<string, import('./formatCsv').ExportColumn[]>} The columns of each kind of file. */
export const EXPORT_COLUMNS = {
  summary: [['Month', 'text', row => row.month ?? 'Total'], ...TOTALS_COLUMNS],
  sales: [
    ['Date', 'text', sale => sale.date],
    ['Time', 'text', sale => sale.time],
    ['Event', 'text', sale => sale.eventName],
    ['Payment', 'text', sale => LABELS[sale.method]],
    ['Items', 'integer', sale => countItems(sale.lines)],
    ['Subtotal', 'amount', sale => calculateSubtotal(sale.lines)],
    ['Discount', 'amount', sale => sale.discountMinor],
    ['Total', 'amount', sale => sale.totalMinor],
    ['Cash', 'amount', sale => sale.cashMinor],
    ['Card', 'amount', sale => sale.cardMinor],
    ['Card fee', 'amount', sale => sale.cardFeeMinor],
    ['Cost of goods', 'amount', sale => calculateCost(sale.lines)],
    CURRENCY_COLUMN,
    ['Sale ID', 'text', sale => sale.id],
  ],
  saleLines: [
    ['Date', 'text', ({sale}) => sale.date],
    ['Time', 'text', ({sale}) => sale.time],
    ['Event', 'text', ({sale}) => sale.eventName],
    ['Product', 'text', ({line}) => getLineName(line)],
    ['Quantity', 'integer', ({line}) => line.qty],
    ['Unit price', 'amount', ({line}) => line.unitPriceMinor],
    ['Total before discount', 'amount', ({line}) => calculateSubtotal([line])],
    ['Unit cost', 'amount', ({line}) => line.unitCostMinor],
    ['Cost of goods', 'amount', ({line}) => calculateCost([line])],
    CURRENCY_COLUMN,
    ['Sale ID', 'text', ({sale}) => sale.id],
  ],
  expenses: [
    ['Date', 'text', expense => expense.date],
    ['Category', 'text', expense => LABELS[expense.category]],
    ['Event', 'text', expense => expense.eventName],
    ['Note', 'text', expense => expense.note],
    ['Amount', 'amount', expense => expense.amountMinor],
    ['Included in unit cost', 'flag', expense => expense.includedInUnitCost],
    [
      'Counted in expenses',
      'amount',
      expense => (expense.includedInUnitCost ? 0 : expense.amountMinor),
    ],
    CURRENCY_COLUMN,
  ],
  events: [
    ['Event', 'text', event => event.name ?? 'No event'],
    ['Date', 'text', event => event.date],
    ['End date', 'text', event => event.endDate],
    ['Location', 'text', event => event.location],
    ['Status', 'text', event => LABELS[event.status]],
    ...TOTALS_COLUMNS,
    ['Notes', 'text', event => event.notes],
  ],
  // The importer reads these headers; see columns.js.
  products: [
    ['Name', 'text', product => product.name],
    ['Category', 'text', product => product.category],
    ['Price', 'amount', product => product.priceMinor],
    ['Unit cost', 'amount', product => product.unitCostMinor],
    CURRENCY_COLUMN,
    [
      'Stock',
      'integer',
      product => (product.trackStock ? product.stock : null),
    ],
    ['Low stock at', 'integer', product => product.lowStockAt],
    ['Active', 'flag', product => product.active],
    ['Archived in Awning', 'flag', product => product.archived],
    ['Awning icon', 'text', product => product.iconName],
  ],
};

export const EXPORT_KINDS = Object.keys(EXPORT_COLUMNS);

/** "awning-sale-lines-2026-01-01-to-2026-12-31.csv". Products are as of `today`, not of the range. */
export function getExportFileName(kind, {startDate, endDate}, today) {
  const period = kind === 'products' ? today : `${startDate}-to-${endDate}`;
  return `awning-${kind.replace(/[A-Z]/g, '-$&').toLowerCase()}-${period}.csv`;
}
