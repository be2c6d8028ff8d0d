// Rows that are skipped for these reasons need no fix.
const NON_PRODUCT_REASONS = ['totals', 'detail'];

function getNameKey(product) {
  return product.name.normalize('NFC').replace(/\s+/g, ' ').toLowerCase();
}

function getNameAndPriceKey(product) {
  return `${product.priceMinor} ${getNameKey(product)}`;
}

/** Pairs candidates with products one to one, and returns those of each that are left over. */
function removePairs({candidates, products}, getKey) {
  const productsByKey = new Map();
  for (const product of products) {
    const key = getKey(product);
    if (!productsByKey.has(key)) {
      productsByKey.set(key, []);
    }
    productsByKey.get(key).push(product);
  }
  return {
    candidates: candidates.filter(
      ({product}) => !productsByKey.get(getKey(product))?.pop(),
    ),
    products: [...productsByKey.values()].flat(),
  };
}

/**
 * The candidates that the vendor does not have yet. Each existing product accounts for one row with
 * its name, by preference the one with its price.
 *
 * @param {import('./mapProducts').Candidate[]} candidates
 */
export function findNewCandidates(candidates, products) {
  const unpaired = removePairs({candidates, products}, getNameAndPriceKey);
  return removePairs(unpaired, getNameKey).candidates;
}

/**
 * Moves the candidates that exist already to the skipped rows. The first `problemCount` skipped
 * rows of the result are those that the user could fix.
 */
export function skipExisting(mapping, products) {
  const candidates = findNewCandidates(mapping.candidates, products);
  const newCandidates = new Set(candidates);
  const existingRows = mapping.candidates
    .filter(candidate => !newCandidates.has(candidate))
    .map(({rowNumber, product}) => ({
      rowNumber,
      name: product.name,
      reason: 'exists',
    }));
  const isProblem = row => !NON_PRODUCT_REASONS.includes(row.reason);
  const problemRows = mapping.skippedRows.filter(isProblem);
  const otherRows = mapping.skippedRows.filter(row => !isProblem(row));
  return {
    ...mapping,
    problemCount: problemRows.length,
    candidates,
    skippedRows: [...problemRows, ...otherRows, ...existingRows],
  };
}
