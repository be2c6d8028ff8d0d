import {formatCountdown, readCodeInput} from './signIn';

describe('readCodeInput', () => {
  test.each([
    ['appends a typed digit', '48', '482', '482'],
    ['ignores a typed letter', '48', '48a', '48'],
    ['removes the last digit of a full code', '482913', '48291', '48291'],
    ['accepts a pasted code with a space', '', '482 913', '482913'],
    ['finds the code in a sentence', '', 'For 10 minutes: 482913.', '482913'],
    ['replaces typed digits with a pasted code', '12', '12482913', '482913'],
    [
      'replaces a full code with a pasted one',
      '111111',
      '111111482913',
      '482913',
    ],
    [
      'accepts autofill that begins with the typed digits',
      '48',
      '482913',
      '482913',
    ],
    ['starts again with a digit after a full code', '111111', '1111114', '4'],
    ['keeps a full code after a letter', '482913', '482913a', '482913'],
    ['keeps six digits of a longer number', '', '48291377', '482913'],
  ])('%s', (_, previousCode, text, expected) => {
    expect(readCodeInput(previousCode, text)).toBe(expected);
  });
});

test.each([
  [600, '10:00'],
  [598, '9:58'],
  [7, '0:07'],
])('formats %i seconds as %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
