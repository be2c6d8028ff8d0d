// The server enforces the same limits; see server/openapi.yaml.

/** In major units. Applies to prices and unit costs. */
export const MAX_PRICE = 1_000_000;
/** In major units. Applies to every other amount. */
export const MAX_AMOUNT = 1_000_000_000;

export const MAX_SALE_LINES = 99;
export const MAX_LINE_QUANTITY = 9_999;
export const MAX_RESTOCK_QUANTITY = 9_999;
export const MAX_STOCK_COUNT = 999_999;
export const DEFAULT_LOW_STOCK_AT = 3;

// Lengths count Unicode code points, after trimming.
export const MAX_NAME_LENGTH = 60;
export const MAX_CATEGORY_LENGTH = 40;
export const MAX_DESCRIPTION_LENGTH = 120;
export const MAX_LOCATION_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1_000;
