import {buildPackList, calculateSalesNeeded, getRepeatDates} from './eventPlan';

describe('getRepeatDates', () => {
  test.each([
    ['a later weekday', '2027-06-16', '2027-06-19'],
    ['the same weekday', '2027-06-19', '2027-06-19'],
    ['the day of the event', '2027-06-05', '2027-06-12'],
    ['a day before the event', '2027-05-01', '2027-06-12'],
    ['the next year', '2028-03-13', '2028-03-18'],
  ])('repeats a Saturday event on %s', (_, today, date) => {
    expect(getRepeatDates({date: '2027-06-05', endDate: null}, today)).toEqual({
      date,
      endDate: null,
    });
  });

  test('keeps the length of an event and starts after its last day', () => {
    const event = {date: '2027-06-05', endDate: '2027-06-13'};

    expect(getRepeatDates(event, '2027-06-06')).toEqual({
      date: '2027-06-19',
      endDate: '2027-06-27',
    });
  });
});

describe('calculateSalesNeeded', () => {
  test.each([
    ['divides by the gross margin', 3000, 1600, 600, 4800],
    ['rounds up', 1000, 1000, 250, 1334],
    [
      'is exact at the limit',
      100_000_000_000,
      300_000_000_000,
      100_000_000_000,
      150_000_000_000,
    ],
    ['is zero without costs', 0, 0, 0, 0],
    ['is null without past sales', 3000, 0, 0, null],
    ['is null when goods sell at a loss', 3000, 500, 600, null],
  ])('%s', (_, expensesMinor, revenueMinor, costMinor, expected) => {
    expect(calculateSalesNeeded(expensesMinor, {revenueMinor, costMinor})).toBe(
      expected,
    );
  });
});

describe('buildPackList', () => {
  const HONEY = {
    id: 'honey',
    active: true,
    archived: false,
    trackStock: true,
    stock: 3,
  };
  const SALES = [new Map([['honey', 6]]), new Map([['honey', 11]])];

  test('gives the range sold and the shortfall', () => {
    expect(buildPackList([HONEY], SALES)).toEqual([
      {product: HONEY, minimumSold: 6, maximumSold: 11, shortCount: 8},
    ]);
  });

  test('counts an event where the product did not sell as zero', () => {
    expect(buildPackList([HONEY], [...SALES, new Map()])[0].minimumSold).toBe(
      0,
    );
  });

  test.each([
    ['enough stock', {stock: 11}, 0],
    ['negative stock', {stock: -2}, 11],
    ['untracked stock', {trackStock: false}, 0],
  ])('gives the shortfall with %s', (_, fields, expected) => {
    const [item] = buildPackList([{...HONEY, ...fields}], SALES);

    expect(item.shortCount).toBe(expected);
  });

  test.each([{active: false}, {archived: true}])(
    'leaves out a product with %j',
    fields => {
      expect(buildPackList([{...HONEY, ...fields}], SALES)).toEqual([]);
    },
  );

  test('puts the highest quantity first', () => {
    const items = buildPackList([{...HONEY, id: 'balm'}, HONEY], SALES);

    expect(items.map(({product}) => product.id)).toEqual(['honey', 'balm']);
  });

  test('is empty without past events', () => {
    expect(buildPackList([HONEY], [])).toEqual([]);
  });
});
