/**
 * Joins filters with AND. A falsy entry is left out.
 *
 * @param {Array<[condition: string, ...parameters: unknown[]]|null|undefined|false>} filters
 *   Each condition is constant SQL.
 * @returns {{condition: string, parameters: unknown[]}}
 */
export function combineFilters(filters) {
  const activeFilters = filters.filter(Boolean);
  return {
    condition: activeFilters.map(([condition]) => condition).join(' AND '),
    parameters: activeFilters.flatMap(([, ...parameters]) => parameters),
  };
}
