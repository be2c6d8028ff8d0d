import {findNewCandidates} from '../domain/csv/matchExisting';
import {RuleError} from '../domain/RuleError';
import {createProducts, listProducts} from './products';
import {getUserSettings} from './userSettings';

const PRODUCTS_PER_BATCH = 250;

/**
 * Adds the candidates that do not exist yet. Products and the currency are checked again here,
 * because a sync may have changed them since the preview.
 *
 * @param {{candidates: import('../domain/csv/mapProducts').Candidate[], currency: string,
 *   onProgress?: (fraction: number) => void}} input
 * @returns {Promise<number>} The number of products added.
 */
export async function importProducts(
  connection,
  {candidates, currency, onProgress},
) {
  const settings = await getUserSettings(connection);
  if (settings.currency !== currency) {
    throw new RuleError(
      'importCurrencyChanged',
      `amounts are in ${currency}, but the currency is now ${settings.currency}`,
    );
  }
  const drafts = findNewCandidates(
    candidates,
    await listProducts(connection),
  ).map(candidate => candidate.product);
  for (let start = 0; start < drafts.length; start += PRODUCTS_PER_BATCH) {
    const batch = drafts.slice(start, start + PRODUCTS_PER_BATCH);
    await createProducts(connection, batch);
    onProgress?.((start + batch.length) / drafts.length);
  }
  return drafts.length;
}
