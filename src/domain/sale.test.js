import {calculateCardFee, calculatePayment} from './sale';

const LINES = [
  {productId: 'honey', qty: 2, unitPriceMinor: 1000, unitCostMinor: 300},
];

describe('calculatePayment', () => {
  test.each([
    [{method: 'cash'}, 2000, 0],
    [{method: 'card'}, 0, 2000],
    [{method: 'mixed', cashMinor: 500}, 500, 1500],
    [{method: 'cash', discountMinor: 2000}, 0, 0],
  ])('splits %j into cash %i and card %i', (fields, cashMinor, cardMinor) => {
    expect(calculatePayment({lines: LINES, ...fields}, 'USD')).toMatchObject({
      cashMinor,
      cardMinor,
    });
  });

  test.each([
    [{method: 'mixed', cashMinor: 0}, 'cashPartRange'],
    [{method: 'mixed', cashMinor: 2000}, 'cashPartRange'],
    [{method: 'mixed'}, 'cashPartRange'],
    [{discountMinor: 2001}, 'discountRange'],
    [{discountMinor: -1}, 'discountRange'],
    [{lines: []}, 'lineCount'],
    [{lines: [{qty: 1001, unitPriceMinor: 100_000_000}]}, 'saleTooLarge'],
  ])('refuses %j as %s', (fields, code) => {
    expect(() =>
      calculatePayment({lines: LINES, method: 'cash', ...fields}, 'USD'),
    ).toThrow(expect.objectContaining({code}));
  });
});

describe('calculateCardFee at 2.6% + 0.10', () => {
  test.each([
    [800, 31],
    [1500, 49],
    [250, 17],
    [0, 0],
  ])('charges a card part of %i a fee of %i', (cardMinor, expectedMinor) => {
    expect(
      calculateCardFee(cardMinor, {
        cardFeeBasisPoints: 260,
        cardFeeFixedMinor: 10,
      }),
    ).toBe(expectedMinor);
  });
});
