import {calculateMargin, calculateProfit} from './profit';

describe('calculateProfit', () => {
  test('subtracts the cost of goods and the expenses from revenue', () => {
    expect(
      calculateProfit({
        revenueMinor: 1600,
        costMinor: 600,
        recordedExpensesMinor: 3000,
      }),
    ).toEqual({expensesMinor: 3000, profitMinor: -2000, marginTenths: -1250});
  });

  test('counts card fees as expenses', () => {
    expect(
      calculateProfit({
        revenueMinor: 800,
        costMinor: 300,
        cardFeeMinor: 31,
        recordedExpensesMinor: 100,
      }),
    ).toEqual({expensesMinor: 131, profitMinor: 369, marginTenths: 461});
  });
});

describe('calculateMargin', () => {
  test('is null without revenue', () => {
    expect(calculateMargin(-3000, 0)).toBeNull();
  });

  test.each([
    [1, 2000, 1],
    [-1, 2000, -1],
    [1, 2001, 0],
    [-1, 2001, 0],
    [2, 3, 667],
  ])(
    'rounds %d of %d half away from zero to %d tenths',
    (profit, revenue, expected) => {
      expect(calculateMargin(profit, revenue)).toBe(expected);
    },
  );
});
