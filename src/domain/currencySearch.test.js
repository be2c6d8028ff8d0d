import {searchCurrencies} from './currencySearch';

function searchCodes(searchText) {
  return searchCurrencies(searchText, 'USD').map(({code}) => code);
}

test('lists the selected currency first', () => {
  expect(searchCurrencies('', 'JPY')[0].code).toBe('JPY');
});

test('lists common currencies before the alphabetical rest', () => {
  expect(searchCodes('').slice(0, 8)).toEqual([
    'USD',
    'EUR',
    'GBP',
    'CAD',
    'AUD',
    'NZD',
    'AED',
    'AFN',
  ]);
});

test('lists an exactly typed code before other matches', () => {
  expect(searchCodes('mad')[0]).toBe('MAD');
});

test('finds a currency by country', () => {
  expect(searchCodes('japan')).toEqual(['JPY']);
});

test('omits codes that are not currencies', () => {
  expect(searchCodes('XAU')).toEqual([]);
});
