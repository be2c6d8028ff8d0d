import fc from 'fast-check';
import {
  calculateLabelScale,
  calculateValueAxis,
  formatCompactAmount,
  getSlotIndex,
  placeAxisLabels,
} from './chartAxis';
import {createFormatter} from './formatter';

const PROPERTY_OPTIONS = {seed: 2027};

describe('calculateValueAxis', () => {
  test.each([
    ['one point', [1600], [2000, 1500, 1000, 500, 0]],
    ['all zeros', [0, 0], [100, 0]],
    ['a value below one step', [5], [100, 0]],
    [
      'a value on a tick',
      [50_000],
      [50_000, 40_000, 30_000, 20_000, 10_000, 0],
    ],
    ['only losses', [-4500, -9000], [5000, 0, -5000, -10_000]],
    [
      'gains and a loss',
      [78_000, -6200],
      [80_000, 60_000, 40_000, 20_000, 0, -20_000],
    ],
    ['amounts at the limit', [1e11, -1e11], [1e11, 5e10, 0, -5e10, -1e11]],
  ])('has round ticks for %s', (_, values, expected) => {
    expect(calculateValueAxis(values, 100).ticks).toEqual(expected);
  });

  test('counts the sections on each side of zero', () => {
    expect(calculateValueAxis([300, -900], 1)).toMatchObject({
      step: 500,
      positiveSectionCount: 1,
      negativeSectionCount: 2,
    });
  });

  test('contains every value', () => {
    const amounts = fc.array(fc.maxSafeInteger(), {minLength: 1});
    fc.assert(
      fc.property(amounts, values => {
        const {ticks} = calculateValueAxis(values, 100);
        expect(ticks[0]).toBeGreaterThanOrEqual(Math.max(...values));
        expect(ticks.at(-1)).toBeLessThanOrEqual(Math.min(...values));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('placeAxisLabels', () => {
  test('labels every slot that is wide enough', () => {
    expect(
      placeAxisLabels({
        slotCount: 2,
        plotWidth: 200,
        labelWidth: 40,
        overhang: 0,
      }),
    ).toEqual([
      {index: 0, left: 30},
      {index: 1, left: 130},
    ]);
  });

  test('skips the labels that would collide or pass an edge', () => {
    const labels = placeAxisLabels({
      slotCount: 24,
      plotWidth: 240,
      labelWidth: 45,
      overhang: 10,
    });
    expect(labels.map(label => label.index)).toEqual([1, 6, 11, 16, 21]);
  });

  test('never lets two labels overlap', () => {
    const layouts = fc.record({
      slotCount: fc.integer({min: 1, max: 400}),
      plotWidth: fc.integer({min: 150, max: 600}),
      labelWidth: fc.integer({min: 10, max: 80}),
      overhang: fc.constant(14),
    });
    fc.assert(
      fc.property(layouts, layout => {
        const labels = placeAxisLabels(layout);
        const gaps = labels
          .slice(1)
          .map(
            ({left}, index) => left - labels[index].left - layout.labelWidth,
          );
        expect(Math.min(...gaps)).toBeGreaterThan(-0.001);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculateLabelScale', () => {
  test('keeps the size of a wide label between narrow ones', () => {
    expect(calculateLabelScale([30, 60, 30], 50)).toBe(1);
  });

  test('shrinks the labels until the widest neighbours fit', () => {
    expect(calculateLabelScale([30, 70, 50], 45)).toBe(0.75);
  });

  test('keeps the size of a single label', () => {
    expect(calculateLabelScale([60], 50)).toBe(1);
  });
});

describe('getSlotIndex', () => {
  test.each([
    [-20, 0],
    [49, 0],
    [50, 1],
    [200, 3],
  ])('maps x = %d to slot %d', (x, expected) => {
    expect(getSlotIndex({slotCount: 4, plotWidth: 200, x})).toBe(expected);
  });
});

describe('formatCompactAmount', () => {
  test.each([
    ['en-US', 'USD', 0, '$0'],
    ['en-US', 'USD', 450, '$4.50'],
    ['en-US', 'USD', 29_049, '$290'],
    ['en-US', 'USD', 99_950, '$1K'],
    ['en-US', 'USD', 150_000, '$1.5K'],
    ['en-US', 'USD', 12_345_600, '$123K'],
    ['en-US', 'USD', 99_999_999, '$1M'],
    ['en-US', 'USD', -2_000_000_000, '−$20M'],
    ['en-US', 'USD', 100_000_000_000, '$1B'],
    ['de-DE', 'EUR', 150_000, '1,5K\u00a0€'],
    ['en-US', 'JPY', 25_000, '¥25K'],
  ])('in %s, %s %d is %s', (languageTag, currency, amountMinor, expected) => {
    const formatter = createFormatter({languageTag, currency});
    expect(formatCompactAmount(amountMinor, formatter)).toBe(expected);
  });
});
