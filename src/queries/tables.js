/**
 * @typedef {object} Table
 * @property {string} name
 * @property {string[]} fields The stored fields, in camelCase.
 * @property {string[]} booleanFields
 */

const ROOT_FIELDS = ['id', 'createdAt', 'updatedAt', 'deletedAt', 'dirty'];

export const PRODUCTS = {
  name: 'products',
  fields: [
    ...ROOT_FIELDS,
    'name',
    'priceMinor',
    'unitCostMinor',
    'lowStockAt',
    'category',
    'active',
    'archived',
    'trackStock',
    'iconName',
    'photoId',
  ],
  booleanFields: ['dirty', 'active', 'archived', 'trackStock'],
};

export const EVENTS = {
  name: 'events',
  fields: [
    ...ROOT_FIELDS,
    'name',
    'date',
    'endDate',
    'location',
    'status',
    'notes',
    'startedAt',
    'endedAt',
    'openingCashMinor',
    'paidOutCashMinor',
    'countedCashMinor',
  ],
  booleanFields: ['dirty'],
};

export const SALES = {
  name: 'sales',
  fields: [
    ...ROOT_FIELDS,
    'eventId',
    'soldAt',
    'utcOffsetMinutes',
    'method',
    'cashMinor',
    'cardMinor',
    'discountMinor',
    'totalMinor',
    'cardFeeMinor',
  ],
  booleanFields: ['dirty'],
};

export const SALE_LINES = {
  name: 'sale_lines',
  fields: [
    'id',
    'saleId',
    'lineIndex',
    'productId',
    'description',
    'qty',
    'unitPriceMinor',
    'unitCostMinor',
  ],
  booleanFields: [],
};

export const EXPENSES = {
  name: 'expenses',
  fields: [
    ...ROOT_FIELDS,
    'amountMinor',
    'category',
    'date',
    'eventId',
    'note',
    'includedInUnitCost',
    'photoId',
  ],
  booleanFields: ['dirty', 'includedInUnitCost'],
};

export const STOCK_MOVES = {
  name: 'stock_moves',
  fields: [
    'id',
    'createdAt',
    'updatedAt',
    'dirty',
    'productId',
    'delta',
    'reason',
    'refId',
    'countedQuantity',
  ],
  booleanFields: ['dirty'],
};

export const USER_SETTINGS = {
  name: 'user_settings',
  fields: [
    'id',
    'currency',
    'cardFeeBasisPoints',
    'cardFeeFixedMinor',
    'updatedAt',
    'dirty',
  ],
  booleanFields: ['dirty'],
};
