import {getTileColumnCount} from './tileLayout';

const SHORT_NAMES = [{name: 'Honey jar'}];
const LONG_NAMES = [{name: 'Sticker sheet, woodland animals, matte'}];

test.each([
  ['a phone', 3, SHORT_NAMES, 366, 1],
  ['a small phone', 2, SHORT_NAMES, 296, 1],
  ['a tablet', 4, SHORT_NAMES, 796, 1],
  ['long names', 2, LONG_NAMES, 366, 1],
  ['the largest text', 2, SHORT_NAMES, 366, 3],
])('gives %s %i columns', (_, expected, products, gridWidth, fontScale) => {
  expect(getTileColumnCount(products, gridWidth, fontScale)).toBe(expected);
});
