import {getBarFraction} from './ranking';
import {
  calculateMarginChange,
  calculatePercentChange,
  rankMarkets,
} from './report';

function buildEvent(name, profitMinor) {
  return {name, totals: {profitMinor}};
}

describe('the change from the previous period', () => {
  test.each([
    [11_800, 10_000, 18],
    [-5000, 10_000, -150],
    [10_000, 10_000, 0],
    [5000, 0, null],
    [5000, -1000, null],
  ])('of %d from %d is %p percent', (current, previous, expected) => {
    expect(calculatePercentChange(current, previous)).toBe(expected);
  });

  test.each([
    [464, 400, 64],
    [null, 400, null],
    [464, null, null],
    [464, -100, null],
  ])('of a margin of %p from %p is %p', (current, previous, expected) => {
    expect(calculateMarginChange(current, previous)).toBe(expected);
  });
});

describe('rankMarkets', () => {
  test('joins events whose names differ only in case and spacing', () => {
    const events = [
      buildEvent('night  market', 4000),
      buildEvent('Night Market', -1001),
    ];
    expect(rankMarkets(events)).toMatchObject([
      {
        name: 'Night Market',
        eventCount: 2,
        totalProfitMinor: 2999,
        averageProfitMinor: 1500,
      },
    ]);
  });

  test('ranks by average profit, not by total', () => {
    const events = [
      buildEvent('Riverside', 6000),
      buildEvent('Riverside', 6000),
      buildEvent('Old Town', 9000),
    ];
    expect(rankMarkets(events).map(market => market.name)).toEqual([
      'Old Town',
      'Riverside',
    ]);
  });
});

describe('getBarFraction', () => {
  test.each([
    ['the best row', [400, 100], 0.25],
    ['a loss greater than any gain', [100, 50, -200], 0.25],
    ['nothing when every row is zero', [0, 0], 0],
  ])('is relative to %s', (_, values, expected) => {
    expect(getBarFraction(values, 1, value => value)).toBe(expected);
  });
});
