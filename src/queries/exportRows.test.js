import {addEvent, addExpense, createTestDatabase} from '../../test/factories';
import {getAllTimeRange} from './exportRows';

const TODAY = '2027-06-12';

describe('getAllTimeRange', () => {
  test('is today without records', async () => {
    const database = await createTestDatabase();

    expect(await database.read(getAllTimeRange, TODAY)).toEqual({
      startDate: TODAY,
      endDate: TODAY,
    });
  });

  test('covers a past expense and a planned event', async () => {
    const database = await createTestDatabase();
    await addExpense(database, {date: '2025-02-03'});
    await addEvent(database, {date: '2027-12-04'});

    expect(await database.read(getAllTimeRange, TODAY)).toEqual({
      startDate: '2025-02-03',
      endDate: '2027-12-04',
    });
  });
});
