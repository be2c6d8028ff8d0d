import {listExpenses} from '../queries/expenseLists';
import {useDatabaseQuery} from './useDatabase';

/** The expenses dated on a YYYY-MM-DD day. */
export function useDayExpenses(day) {
  return useDatabaseQuery(['dayExpenses', day], connection =>
    listExpenses(connection, {day}),
  );
}
