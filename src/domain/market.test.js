import {
  calculateAverageProfit,
  getMarketKey,
  listLatestPerMarket,
  suggestMarkets,
} from './market';

const MARKETS = [{name: 'Old Town Fair'}, {name: 'Marché du Port'}];

test.each([
  'Old Town Fair',
  'old town fair',
  ' OLD  TOWN\tFAIR ',
  'OldTown Fair',
])('gives %j the key of its market', name => {
  expect(getMarketKey(name)).toBe('oldtownfair');
});

test('keeps the first event of each market', () => {
  const events = [
    {id: 3, name: 'Night market'},
    {id: 2, name: 'Old Town'},
    {id: 1, name: 'NIGHT MARKET'},
  ];

  expect(listLatestPerMarket(events).map(({id}) => id)).toEqual([3, 2]);
});

test('suggests the markets that contain the typed text', () => {
  expect(suggestMarkets(MARKETS, 'marche')).toEqual([{name: 'Marché du Port'}]);
});

test('does not suggest a name that is typed in full', () => {
  expect(suggestMarkets(MARKETS, 'Old Town Fair')).toEqual([]);
});

test.each([
  [[4000, 9000], 6500],
  [[-100, -201], -151],
  [[], null],
])('averages the profits %j to %j', (profits, expected) => {
  const events = profits.map(profitMinor => ({totals: {profitMinor}}));

  expect(calculateAverageProfit(events)).toBe(expected);
});
