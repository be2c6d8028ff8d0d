import * as Yup from 'yup';
import {
  DEFAULT_LOW_STOCK_AT,
  MAX_CATEGORY_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PRICE,
  MAX_STOCK_COUNT,
} from '../../domain/limits';
import {cleanText} from '../../domain/text';

export const BLANK_PRODUCT = {
  name: '',
  priceMinor: null,
  unitCostMinor: null,
  lowStockAt: DEFAULT_LOW_STOCK_AT,
  category: null,
  // Typing a count turns it on, so that an uncounted product is not flagged as out of stock.
  trackStock: false,
  active: true,
  iconName: null,
  photoId: null,
};

export function createProductSchema({text, amount, integer}, requiredMessage) {
  return Yup.object({
    name: text({maxLength: MAX_NAME_LENGTH, isRequired: true, requiredMessage}),
    price: amount({maximum: MAX_PRICE, isRequired: true}),
    unitCost: amount({maximum: MAX_PRICE}),
    category: text({maxLength: MAX_CATEGORY_LENGTH}),
    stock: integer({maximum: MAX_STOCK_COUNT}).nullable(),
    lowStockAt: integer({maximum: MAX_STOCK_COUNT, isRequired: true}),
  });
}

/** `stock` is null until the user types a count, so that saving keeps a sale made meanwhile. */
export function formatProductValues(product, {formatAmountInput}) {
  return {
    name: product.name,
    price: formatAmountInput(product.priceMinor),
    unitCost: formatAmountInput(product.unitCostMinor),
    category: product.category ?? '',
    stock: null,
    lowStockAt: String(product.lowStockAt),
    trackStock: product.trackStock,
    active: product.active,
    iconName: product.iconName,
    photoId: product.photoId,
  };
}

/** The product fields of valid form values. */
export function parseProductValues(values, {parseAmount, parseInteger}) {
  return {
    name: cleanText(values.name),
    priceMinor: parseAmount(values.price).value,
    unitCostMinor: parseAmount(values.unitCost).value ?? 0,
    category: cleanText(values.category),
    stock: parseInteger(values.stock).value ?? null,
    lowStockAt: parseInteger(values.lowStockAt).value,
    trackStock: values.trackStock,
    active: values.active,
    iconName: values.iconName,
    photoId: values.photoId,
  };
}
