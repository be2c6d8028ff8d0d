import {createRequiredContext} from './createRequiredContext';

/** `useFormatter()` returns the Formatter of domain/formatter.js for the vendor's currency. */
export const [FormatterContext, useFormatter] =
  createRequiredContext('FormatterContext');
