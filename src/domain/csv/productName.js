import {MAX_NAME_LENGTH} from '../limits';
import {countCodePoints} from '../text';

const VARIANT_SEPARATOR = ' – ';
// What a very long variant leaves of the item's name.
const MIN_ITEM_LENGTH = 12;

/** At most `maxLength` code points, the last of them an ellipsis if any were removed. */
export function shortenText(text, maxLength) {
  const codePoints = Array.from(text.slice(0, 2 * maxLength + 1));
  return codePoints.length <= maxLength
    ? text
    : `${codePoints
        .slice(0, maxLength - 1)
        .join('')
        .trimEnd()}…`;
}

function fitName(item, variant, maxLength) {
  if (!variant) {
    return shortenText(item, maxLength);
  }
  const sharedLength = maxLength - VARIANT_SEPARATOR.length;
  const itemPart = shortenText(
    item,
    Math.max(sharedLength - countCodePoints(variant), MIN_ITEM_LENGTH),
  );
  const variantPart = shortenText(
    variant,
    sharedLength - countCodePoints(itemPart),
  );
  return itemPart + VARIANT_SEPARATOR + variantPart;
}

/**
 * Returns a function that builds "Item – Variant" within the name limit. Names that shortening
 * makes equal are numbered, so that their tiles can be told apart.
 */
export function createNameBuilder() {
  const useCounts = new Map();
  return (item, variant) => {
    const name = fitName(item, variant, MAX_NAME_LENGTH);
    if (name === (variant ? item + VARIANT_SEPARATOR + variant : item)) {
      return name;
    }
    const useCount = (useCounts.get(name) ?? 0) + 1;
    useCounts.set(name, useCount);
    const suffix = useCount > 1 ? ` (${useCount})` : '';
    return fitName(item, variant, MAX_NAME_LENGTH - suffix.length) + suffix;
  };
}
