import {createFormatter} from './formatter';

function parseAmount(text, currency = 'USD', languageTag = 'en-US') {
  return createFormatter({languageTag, currency}).parseAmount(text);
}

describe.each(['en-US', 'de-DE', 'fr-FR'])('in %s', languageTag => {
  test.each([
    ['8,50', 850],
    ['8.50', 850],
    ['8.5', 850],
    [' $8.50 ', 850],
    ['8,50 €', 850],
    ['Rs. 8.50', 850],
    ['USD 8.50', 850],
    ['19.99', 1999],
    ['.5', 50],
    ['8.', 800],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ['1 234,56', 123456],
    ["1'234.56", 123456],
    ['1,23,456.78', 12345678],
    ['1.000.000', 100000000],
    ['٨٫٥٠', 850],
  ])('reads %j as %i', (text, value) => {
    expect(parseAmount(text, 'USD', languageTag)).toEqual({value});
  });

  test.each([
    ['USD', 123450],
    ['JPY', 1234],
    ['KWD', 1255],
  ])('reads back its own %s field text', (currency, value) => {
    const formatter = createFormatter({languageTag, currency});

    expect(formatter.parseAmount(formatter.formatAmountInput(value))).toEqual({
      value,
    });
  });
});

test.each([
  ['1,234', 'USD', 'en-US', 123400],
  ['1.234', 'EUR', 'de-DE', 123400],
  ['500', 'JPY', 'en-US', 500],
  ['500.00', 'JPY', 'en-US', 500],
  ['1.255', 'KWD', 'en-US', 1255],
])('reads %j of %s in %s as %i', (text, currency, languageTag, value) => {
  expect(parseAmount(text, currency, languageTag)).toEqual({value});
});

test.each([
  ['', 'USD', 'empty'],
  ['abc', 'USD', 'invalid'],
  ['1e3', 'USD', 'invalid'],
  ['5k', 'USD', 'invalid'],
  ['.', 'USD', 'invalid'],
  ['1.2.3', 'USD', 'invalid'],
  ['8 50', 'USD', 'invalid'],
  ['-1', 'USD', 'negative'],
  ['1.234', 'USD', 'decimalPlaces'],
  ['1.000', 'USD', 'decimalPlaces'],
  ['0,125', 'USD', 'decimalPlaces'],
  ['500.5', 'JPY', 'decimalPlaces'],
  ['1,255', 'KWD', 'ambiguous'],
  ['99999999999999999', 'USD', 'tooLarge'],
])('refuses %j of %s as %s', (text, currency, error) => {
  expect(parseAmount(text, currency)).toEqual({error});
});
