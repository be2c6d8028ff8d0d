import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import * as Yup from 'yup';
import {useFormatter} from '../context/FormatterContext';
import {MAX_AMOUNT} from '../domain/limits';
import {convertToMinor} from '../domain/money';
import {BASIS_POINTS_PER_UNIT} from '../domain/sale';
import {cleanText, countCodePoints} from '../domain/text';

/** A string schema from a function that returns an error message, or null for valid text. */
function createTextSchema(getMessage) {
  return Yup.string().test('valid', (text, {createError}) => {
    const message = getMessage(text ?? '');
    return message ? createError({message: () => message}) : true;
  });
}

function createFieldSchemas(t, formatter) {
  const {currency, fractionDigits} = formatter;

  function text({maxLength, isRequired = false, requiredMessage}) {
    return createTextSchema(input => {
      const value = cleanText(input);
      if (value === null) {
        return isRequired ? (requiredMessage ?? t('required')) : null;
      }
      return countCodePoints(value) > maxLength
        ? t('tooLong', {limit: formatter.formatInteger(maxLength)})
        : null;
    });
  }

  /** `maximum` is in major units. */
  function amount({
    maximum = MAX_AMOUNT,
    isRequired = false,
    isPositive = false,
  } = {}) {
    const maximumMinor = convertToMinor(maximum, currency);
    const example = formatter.formatAmountInput(convertToMinor(12, currency));
    const messages = {
      empty: isRequired ? t('amountRequired') : null,
      invalid: t('amountInvalid', {example}),
      ambiguous: t('amountAmbiguous', {example}),
      negative: t('amountNegative'),
      decimalPlaces:
        fractionDigits === 0
          ? t('amountWhole')
          : t('amountDecimalPlaces', {count: fractionDigits}),
      tooLarge: t('amountTooLarge', {
        limit: formatter.formatAmount(maximumMinor),
      }),
    };
    return createTextSchema(input => {
      const {value, error} = formatter.parseAmount(input);
      if (error) {
        return messages[error];
      }
      if (value > maximumMinor) {
        return messages.tooLarge;
      }
      return isPositive && value === 0 ? t('amountZero') : null;
    });
  }

  function createRangeSchema(parse, {minimum, maximum, isRequired}, message) {
    return createTextSchema(input => {
      const {value, error} = parse(input);
      const isValid =
        error === 'empty' ? !isRequired : value >= minimum && value <= maximum;
      return isValid ? null : message;
    });
  }

  function integer({minimum = 0, maximum, isRequired = false}) {
    return createRangeSchema(
      formatter.parseInteger,
      {minimum, maximum, isRequired},
      t('integerRange', {minimum, maximum: formatter.formatInteger(maximum)}),
    );
  }

  function percent({isRequired = false} = {}) {
    return createRangeSchema(
      formatter.parsePercent,
      {minimum: 0, maximum: BASIS_POINTS_PER_UNIT, isRequired},
      t('percentRange'),
    );
  }

  return {text, amount, integer, percent};
}

/**
 * Yup schemas for typed text, with their messages. Read a valid field's value with `cleanText` or
 * the formatter's `parseAmount`, `parseInteger` or `parsePercent`.
 */
export function useFieldSchemas() {
  const {t} = useTranslation('common', {keyPrefix: 'validation'});
  const formatter = useFormatter();
  return useMemo(() => createFieldSchemas(t, formatter), [t, formatter]);
}
