import {getStockLevel, needsRestock, searchProducts} from './product';

const PRODUCT = {
  stock: 3,
  lowStockAt: 3,
  trackStock: true,
  active: true,
  archived: false,
};

test.each([
  [{stock: 4}, 'ok'],
  [{stock: 3}, 'low'],
  [{stock: 0}, 'out'],
  [{stock: -2}, 'out'],
  [{trackStock: false}, 'untracked'],
])('getStockLevel of %j is %s', (fields, expectedLevel) => {
  expect(getStockLevel({...PRODUCT, ...fields})).toBe(expectedLevel);
});

test.each([
  [{stock: 3}, true],
  [{stock: 4}, false],
  [{active: false}, false],
  [{archived: true}, false],
  [{trackStock: false}, false],
])('needsRestock of %j is %s', (fields, expected) => {
  expect(needsRestock({...PRODUCT, ...fields})).toBe(expected);
});

test.each([
  ['creme', ['Crème 🍯']],
  ['🍯', ['Crème 🍯']],
  ['_', ['50% off_']],
  ['raw HONEY', ['Honey, "raw"']],
  ['pantry', ['Crème 🍯']],
  ['.*', []],
])('searchProducts for %s finds %j', (searchText, expectedNames) => {
  const products = [
    {name: 'Honey, "raw"', category: null},
    {name: '50% off_', category: null},
    {name: 'Crème 🍯', category: 'Pantry'},
  ];

  expect(searchProducts(products, searchText).map(({name}) => name)).toEqual(
    expectedNames,
  );
});
