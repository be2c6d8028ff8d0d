import {getDefaultCurrency} from '../../src/domain/currencies';
import {markWelcomePassed} from '../../src/queries/account';
import {
  getUserSettings,
  initializeUserSettings,
} from '../../src/queries/userSettings';
import {DEMO_CATALOG} from './demoCatalog';
import {stretchToLimits} from './stretchToLimits';
import {writeDemoSeason} from './writeDemoSeason';

/** Fills a new database with sample data. `variant` 'limits' has the longest names and largest prices. */
export function loadDemoData({database, deviceLocale}, variant) {
  return database.write(async connection => {
    if (await getUserSettings(connection)) {
      return;
    }
    const currency = getDefaultCurrency(deviceLocale);
    await initializeUserSettings(connection, currency);
    await markWelcomePassed(connection);
    await writeDemoSeason(
      connection,
      variant === 'limits'
        ? stretchToLimits(DEMO_CATALOG, currency)
        : DEMO_CATALOG,
    );
  });
}
