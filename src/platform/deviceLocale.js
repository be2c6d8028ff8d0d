import {
  getCurrencies,
  getLocales,
  uses24HourClock,
} from 'react-native-localize';

// Both lists are in the user's order of preference and are never empty.
export const deviceLocale = {
  languageTag: getLocales()[0].languageTag,
  currencyCode: getCurrencies()[0],
  uses24HourClock: uses24HourClock(),
};
