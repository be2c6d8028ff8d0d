import {detectColumns} from '../src/domain/csv/columns';
import {mapProducts} from '../src/domain/csv/mapProducts';
import {parseTable} from '../src/domain/csv/table';

/** Maps CSV text with the detected columns. `products` are the drafts of the candidates. */
export async function mapText(text, options) {
  const table = await parseTable(text);
  const mapping = await mapProducts(table, {
    columns: detectColumns(table.headers),
    currency: 'USD',
    ...options,
  });
  return {
    ...mapping,
    products: mapping.candidates.map(candidate => candidate.product),
  };
}

export function buildCatalogText(productCount) {
  const lines = Array.from(
    {length: productCount},
    (_, index) => `Product ${index},8.50,5`,
  );
  return ['Name,Price,Stock', ...lines].join('\n');
}
