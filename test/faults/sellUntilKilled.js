// The child process of processKilled.test.js. It sells and syncs, and prints each confirmed sale's id.
import fs from 'node:fs';
import {setImmediate} from 'node:timers/promises';
import axios from 'axios';
import {createNodeDriver} from '../createNodeDriver';
import {createTestPhone} from '../createTestPhone';
import {addSale} from '../factories';
import {createFakeSessionStore} from '../fakeServices';

async function sellUntilKilled({baseUrl, databasePath, product, token}) {
  const {database} = await createTestPhone(
    {baseUrl, adapter: axios.getAdapter('http')},
    {
      driver: createNodeDriver(databasePath),
      sessionStore: createFakeSessionStore(token),
    },
  );
  for (;;) {
    const sale = await addSale(database, product);
    fs.writeSync(process.stdout.fd, `${sale.id}\n`);
    await setImmediate();
  }
}

process.once('message', sellUntilKilled);
process.once('disconnect', () => process.exit(1));
