import {createNodeDriver} from './createNodeDriver';
import {DRIVER_CONTRACT} from './driverContract';

test.each(DRIVER_CONTRACT)(
  'the Node driver $name',
  async ({statements, expectedRows}) => {
    const driver = createNodeDriver();
    let rows;

    for (const [sql, parameters = []] of statements) {
      rows = await driver.execute(sql, parameters);
    }

    expect(rows).toEqual(expectedRows);
  },
);
