import {createMemoryServer} from './createMemoryServer';
import {createTestPhone} from './createTestPhone';

/**
 * Gives each test of a file a new in-memory server, and stops its phones afterwards.
 * `fixture.server` may be replaced before the first phone is added.
 */
export function setUpPhones() {
  const phones = [];
  const fixture = {
    server: null,
    async addPhone(options) {
      const phone = await createTestPhone(fixture.server, options);
      phones.push(phone);
      return phone;
    },
    async addSignedInPhone({email, ...options} = {}) {
      const phone = await fixture.addPhone(options);
      await phone.signIn(email);
      return phone;
    },
  };
  beforeEach(() => {
    fixture.server = createMemoryServer();
  });
  afterEach(() => Promise.all(phones.splice(0).map(phone => phone.stop())));
  return fixture;
}

/** Brings the phones online and syncs each twice, so that all have every change. */
export async function syncPhones(...phones) {
  for (const phone of [...phones, ...phones]) {
    await phone.setOnline(true);
    await phone.sync.syncNow();
  }
}
