import {loadDemoData} from '../dev/demo/loadDemoData';
import {createDatabase} from '../src/database/createDatabase';
import {getEventPlan} from '../src/queries/eventAnalysis';
import {listPlannedEvents} from '../src/queries/eventLists';
import {createNodeDriver} from './createNodeDriver';
import {createTestClock, TEST_DATE} from './factories';

const database = createDatabase(async () => createNodeDriver(), {
  getTime: createTestClock().getTime,
});

beforeAll(() => loadDemoData({database, deviceLocale: {currencyCode: 'USD'}}));

test.each([
  ['starting cash', 'events WHERE opening_cash_minor > 0'],
  ['cash paid out', 'events WHERE paid_out_cash_minor > 0'],
  ['a cash count', 'events WHERE counted_cash_minor > 0'],
  ['an event of several days', 'events WHERE end_date > date'],
  ['a card fee', 'sales WHERE card_fee_minor > 0'],
  ['a discount', 'sales WHERE discount_minor > 0'],
  ['a sale with no event', 'sales WHERE event_id IS NULL'],
  ['materials in unit costs', 'expenses WHERE included_in_unit_cost'],
  ['spoilage', `expenses WHERE note = 'Missing at stock count'`],
])('the demo has %s', async (_, source) => {
  const rows = await database.read(connection =>
    connection.query(`SELECT id FROM ${source} LIMIT 1`),
  );

  expect(rows).toHaveLength(1);
});

test('the demo plans one known market and one new market', async () => {
  const marginRange = {startDate: '2027-01-01', endDate: TEST_DATE};
  const events = await database.read(listPlannedEvents);

  const plans = await Promise.all(
    events.map(event => database.read(getEventPlan, event, marginRange)),
  );

  expect(plans).toMatchObject([
    {isSameMarket: true, sourceEventCount: 4},
    {isSameMarket: false, sourceEventCount: 4},
  ]);
});
