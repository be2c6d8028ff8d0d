import {
  addLine,
  calculateCartTotals,
  createProductLine,
  findStockShortages,
  refreshLines,
} from './cart';
import {createDiscount} from './discount';

const HONEY = {
  id: 'honey',
  name: 'Honey jar',
  priceMinor: 800,
  unitCostMinor: 300,
  stock: 2,
  trackStock: true,
};

function indexProduct(changes) {
  return new Map([[HONEY.id, {...HONEY, ...changes}]]);
}

describe('addLine', () => {
  test('raises the quantity of a product that is already in the cart', () => {
    expect(
      addLine([createProductLine(HONEY)], createProductLine(HONEY)),
    ).toMatchObject([{qty: 2}]);
  });

  test('refuses a hundredth line', () => {
    const lines = Array.from({length: 99}, (_, index) =>
      createProductLine({...HONEY, id: `product-${index}`}),
    );

    expect(() => addLine(lines, createProductLine(HONEY))).toThrow(
      'lines.length is 100',
    );
  });

  test('refuses a quantity above 9,999', () => {
    expect(() =>
      addLine([createProductLine(HONEY, 9999)], createProductLine(HONEY)),
    ).toThrow('qty is 10000');
  });
});

describe('refreshLines', () => {
  const changedProducts = indexProduct({priceMinor: 900, unitCostMinor: 350});

  test('takes the current price and cost', () => {
    expect(
      refreshLines([createProductLine(HONEY)], changedProducts),
    ).toMatchObject([{unitPriceMinor: 900, unitCostMinor: 350}]);
  });

  test('keeps a price that the vendor typed', () => {
    const line = {
      ...createProductLine(HONEY),
      unitPriceMinor: 500,
      isPriceEdited: true,
    };

    expect(refreshLines([line], changedProducts)).toMatchObject([
      {unitPriceMinor: 500},
    ]);
  });
});

describe('calculateCartTotals', () => {
  const lines = [createProductLine({...HONEY, priceMinor: 415}, 3)];

  test.each([
    ['amount', 200, 200],
    ['percent', 1000, 125],
    ['percent', 10_000, 1245],
    ['total', 1000, 245],
  ])(
    'takes a discount of kind %s and value %i as %i',
    (kind, value, expectedMinor) => {
      const discount = createDiscount(kind, value, 1245);

      expect(calculateCartTotals({lines, discount}).discountMinor).toBe(
        expectedMinor,
      );
    },
  );
});

describe('findStockShortages', () => {
  test('allows selling exactly the stock', () => {
    expect(
      findStockShortages([createProductLine(HONEY, 2)], indexProduct()),
    ).toEqual([]);
  });

  test('reports a quantity above the stock', () => {
    expect(
      findStockShortages([createProductLine(HONEY, 3)], indexProduct()),
    ).toEqual([{id: 'honey', name: 'Honey jar', availableQuantity: 2}]);
  });

  test('ignores a product whose stock is not tracked', () => {
    expect(
      findStockShortages(
        [createProductLine(HONEY, 3)],
        indexProduct({trackStock: false}),
      ),
    ).toEqual([]);
  });

  test('counts the units of the edited sale as available', () => {
    expect(
      findStockShortages([createProductLine(HONEY, 3)], indexProduct(), [
        createProductLine(HONEY),
      ]),
    ).toEqual([]);
  });
});
