import {
  buildRestockList,
  calculateAverageSale,
  calculateCashCount,
  calculateProfitPerHour,
  fillHourlySales,
} from './eventResults';

const MINUTE_MS = 60_000;

test.each([
  [78_000, 48, 1625],
  [1001, 2, 501],
  [0, 0, null],
])('averages %i over %i sales to %j', (revenueMinor, saleCount, expected) => {
  expect(calculateAverageSale({revenueMinor, saleCount})).toBe(expected);
});

test.each([
  [35_600, 360, 5933],
  [-2000, 90, -1333],
  [1000, 30, 2000],
  [1000, 29, null],
  [1000, 0, null],
])(
  'gives a profit of %i in %i minutes as %j per hour',
  (profitMinor, minutes, expected) => {
    expect(calculateProfitPerHour(profitMinor, minutes * MINUTE_MS)).toBe(
      expected,
    );
  },
);

describe('fillHourlySales', () => {
  const buildRow = hour => ({hour, saleCount: 1, revenueMinor: 800});

  test('fills an hour without sales with zeros', () => {
    expect(fillHourlySales([10, 12].map(buildRow))).toEqual([
      {hour: 10, saleCount: 1, revenueMinor: 800},
      {hour: 11, saleCount: 0, revenueMinor: 0},
      {hour: 12, saleCount: 1, revenueMinor: 800},
    ]);
  });

  test.each([
    ['no sales', [], []],
    ['one hour', [9], [9]],
    ['a night market', [1, 22], [22, 23, 0, 1]],
  ])('lists the hours of %s', (_, hours, expected) => {
    const rows = fillHourlySales(hours.map(buildRow));

    expect(rows.map(({hour}) => hour)).toEqual(expected);
  });
});

describe('calculateCashCount', () => {
  test.each([
    ['short', 10_000, null, 31_200, 31_400, -200],
    ['over', 10_000, 1500, 30_000, 29_900, 100],
    ['exact', null, null, 21_400, 21_400, 0],
    ['empty', null, null, 0, 21_400, -21_400],
    ['not counted', 10_000, null, null, 31_400, null],
  ])(
    'compares a box that is %s',
    (
      _,
      openingCashMinor,
      paidOutCashMinor,
      countedCashMinor,
      expectedMinor,
      differenceMinor,
    ) => {
      const cashFields = {openingCashMinor, paidOutCashMinor, countedCashMinor};

      expect(calculateCashCount(cashFields, 21_400)).toEqual({
        expectedMinor,
        differenceMinor,
      });
    },
  );
});

test('lists low products with the best seller of the event first', () => {
  const fields = {
    active: true,
    archived: false,
    trackStock: true,
    lowStockAt: 3,
  };
  const products = [
    {...fields, id: 'soap', stock: 0},
    {...fields, id: 'honey', stock: 3},
    {...fields, id: 'balm', stock: 4},
  ];

  const items = buildRestockList(products, new Map([['honey', 9]]));

  expect(items.map(({product, soldCount}) => [product.id, soldCount])).toEqual([
    ['honey', 9],
    ['soap', 0],
  ]);
});
