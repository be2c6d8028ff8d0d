import fc from 'fast-check';
import {formatDecimal} from './money';
import {parseDecimal} from './parseNumber';

const RUN_OPTIONS = {seed: 7, numRuns: 1000};
const amountMinor = fc.nat(100_000_000_000);
const separator = fc.constantFrom('.', ',');

test('reads back every plain decimal', () => {
  fc.assert(
    fc.property(
      amountMinor,
      fc.constantFrom(0, 2, 3),
      separator,
      (value, fractionDigits, decimalSeparator) => {
        const text = formatDecimal(value, fractionDigits, decimalSeparator);

        expect(parseDecimal(text, {fractionDigits, decimalSeparator})).toEqual({
          value,
        });
      },
    ),
    RUN_OPTIONS,
  );
});

test('reads a price as any locale writes it, whatever the phone’s separator', () => {
  fc.assert(
    fc.property(
      amountMinor,
      fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'pt-BR'),
      fc.constantFrom('USD', 'EUR', 'GBP', 'CHF', 'INR'),
      separator,
      (value, locale, currency, decimalSeparator) => {
        const text = (value / 100).toLocaleString(locale, {
          style: 'currency',
          currency,
        });

        expect(
          parseDecimal(text, {fractionDigits: 2, decimalSeparator}),
        ).toEqual({value});
      },
    ),
    RUN_OPTIONS,
  );
});

test('never drops or invents a significant digit', () => {
  const trimZeros = digits => digits.replace(/^0+|0+$/g, '');
  fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom(...'001259.,- $e')}),
      separator,
      (text, decimalSeparator) => {
        const {value} = parseDecimal(text, {
          fractionDigits: 2,
          decimalSeparator,
        });
        fc.pre(value !== undefined);

        expect(trimZeros(String(value))).toBe(
          trimZeros(text.replace(/\D/g, '')),
        );
      },
    ),
    RUN_OPTIONS,
  );
});
