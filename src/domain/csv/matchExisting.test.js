import {findNewCandidates} from './matchExisting';

function findNewPrices(filePrices, existingProducts) {
  const candidates = filePrices.map(priceMinor => ({
    product: {name: 'Gift card', priceMinor},
  }));
  return findNewCandidates(candidates, existingProducts).map(
    ({product}) => product.priceMinor,
  );
}

test('matches a product whose price and letter case have changed', () => {
  expect(findNewPrices([300], [{name: 'GIFT CARD', priceMinor: 400}])).toEqual(
    [],
  );
});

test('of two rows with one name, adds the one whose price is new', () => {
  expect(
    findNewPrices([300, 500], [{name: 'Gift card', priceMinor: 500}]),
  ).toEqual([300]);
});
