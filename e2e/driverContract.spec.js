import {DRIVER_CONTRACT} from '../test/driverContract';
import {expect, test} from './support/test';

for (const {name, statements, expectedRows} of DRIVER_CONTRACT) {
  test(`the browser driver ${name}`, async ({page}) => {
    await page.goto('/');
    await page.waitForFunction(() => globalThis.createBrowserDriver);

    const rows = await page.evaluate(async pageStatements => {
      const driver = globalThis.createBrowserDriver('contract');
      const results = pageStatements.map(([sql, parameters = []]) =>
        driver.execute(sql, parameters),
      );
      return (await Promise.all(results)).at(-1);
    }, statements);

    expect(rows).toEqual(expectedRows);
  });
}
