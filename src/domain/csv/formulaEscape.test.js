import {escapeFormulas} from './formulaEscape';

test.each([
  ['=1+1', "'=1+1"],
  ['+1', "'+1"],
  ['-1', "'-1"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ["'=1+1", "''=1+1"],
  ['Jam;=1+1', "Jam;'=1+1"],
  ['Jam\n=1+1', "Jam\n'=1+1"],
  ['Jam - large', 'Jam - large'],
])('writes %j as %j', (text, expected) => {
  expect(escapeFormulas(text)).toBe(expected);
});
