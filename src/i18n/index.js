import {createInstance} from 'i18next';
import account from './en/account.json';
import common from './en/common.json';
import csv from './en/csv.json';
import errors from './en/errors.json';
import events from './en/events.json';
import expenses from './en/expenses.json';
import photos from './en/photos.json';
import products from './en/products.json';
import reports from './en/reports.json';
import selling from './en/selling.json';
import settings from './en/settings.json';

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then distinguishes only one and other, which suits English.
i18n.init({
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  interpolation: {escapeValue: false},
  resources: {
    en: {
      account,
      common,
      csv,
      errors,
      events,
      expenses,
      photos,
      products,
      reports,
      selling,
      settings,
    },
  },
});
