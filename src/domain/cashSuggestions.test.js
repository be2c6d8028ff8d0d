import {suggestCashAmounts} from './cashSuggestions';

test.each([
  [2000, 'USD', [4000, 5000, 10_000]],
  [800, 'USD', [1000, 2000, 5000]],
  [2350, 'USD', [3000, 4000, 5000]],
  [0, 'USD', [100, 200, 500]],
  [1600, 'JPY', [2000, 5000, 10_000]],
])(
  'suggests for %i %s the amounts %j',
  (totalMinor, currency, expectedAmounts) => {
    expect(suggestCashAmounts(totalMinor, currency)).toEqual(expectedAmounts);
  },
);
