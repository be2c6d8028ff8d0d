import {createUniqueEmail} from './createTestPhone';
import {setUpPhones, syncPhones} from './setUpPhones';
import {GO_SERVER_START_TIMEOUT_MS, startGoServer} from './startGoServer';
import {expectInvariants} from './syncInvariants';

/** Like setUpPhones, with one Go server for the file and a new `fixture.email` for each test. */
export function setUpGoServer() {
  const fixture = setUpPhones();
  let server;

  beforeAll(async () => {
    server = await startGoServer();
  }, GO_SERVER_START_TIMEOUT_MS);
  beforeEach(() => {
    Object.assign(fixture, {server, email: createUniqueEmail()});
  });
  afterAll(() => server?.stop());

  /** Syncs the phones and a new one, checks the invariants, and returns the ids of the sales. */
  fixture.verifyAccount = async (...phones) => {
    await syncPhones(...phones);
    const newPhone = await fixture.addSignedInPhone({email: fixture.email});
    const sales = await expectInvariants(
      [...phones, newPhone].map(({database}) => database),
    );
    return sales.map(({id}) => id);
  };
  return fixture;
}
