import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import {createFormatter} from '../../domain/formatter';
import translations from '../../i18n/en/products.json';
import {
  BLANK_PRODUCT,
  formatProductValues,
  parseProductValues,
} from './productFormValues';

/** The price stored by the first save, and by a second one after reopening the form. */
function savePriceTwice(price, languageTag, currency) {
  const formatter = createFormatter({languageTag, currency});
  const values = {
    ...formatProductValues(BLANK_PRODUCT, formatter),
    name: 'Honey jar',
    price,
  };
  const first = parseProductValues(values, formatter);
  const second = parseProductValues(
    formatProductValues(first, formatter),
    formatter,
  );
  return [first.priceMinor, second.priceMinor];
}

describe.each(['en-US', 'de-DE', 'fr-FR'])('in %s', languageTag => {
  test.each([
    ['8,50', 'USD', 850],
    ['8.50', 'USD', 850],
    ['8.5', 'USD', 850],
    [' $8.50 ', 'USD', 850],
    ['19.99', 'USD', 1999],
    ['.5', 'USD', 50],
    ['1,234.56', 'USD', 123456],
    ['1.234,56', 'USD', 123456],
    ['1 234,56', 'USD', 123456],
    ['500', 'JPY', 500],
  ])('keeps the price "%s" %s after reopening', (price, currency, expected) => {
    expect(savePriceTwice(price, languageTag, currency)).toEqual([
      expected,
      expected,
    ]);
  });
});

test.each([
  ['1.255', 'en-US'],
  ['1,255', 'de-DE'],
])('keeps the KWD price %s in %s after reopening', (price, languageTag) => {
  expect(savePriceTwice(price, languageTag, 'KWD')).toEqual([1255, 1255]);
});

test('offers only icons that the icon font has', () => {
  const iconNames = Object.keys(translations.icons);

  expect(iconNames.filter(name => !(name in glyphs))).toEqual([]);
});
