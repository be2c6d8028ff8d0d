import {useServices} from '../context/ServicesContext';
import {listExpenseMonths, listExpenses} from '../queries/expenseLists';
import {
  deleteExpense,
  getBoothFee,
  getExpense,
  saveExpense,
} from '../queries/expenses';
import {
  useDatabaseMutation,
  useDatabaseQuery,
  usePagedDatabaseQuery,
} from './useDatabase';

const MONTHS_PER_PAGE = 12;

/** `filter` selects the expenses, as in `listExpenses`. */
export function useExpenses(filter) {
  return useDatabaseQuery(['expenses', filter], connection =>
    listExpenses(connection, filter),
  );
}

/** @param {string|null} category Null for all. */
export function useExpenseMonths(category) {
  return usePagedDatabaseQuery(
    ['expenseMonths', category],
    (connection, page) => listExpenseMonths(connection, {category, ...page}),
    MONTHS_PER_PAGE,
  );
}

/** The expense as it was when its form opened, or null. A later delete does not remove the form. */
export function useExpenseSnapshot(id) {
  return useDatabaseQuery(
    ['expenseSnapshot', id],
    connection => (id ? getExpense(connection, id) : null),
    {staleTime: 'static'},
  );
}

/** Returns `findBoothFee(eventId)`, which resolves to the event's booth fee or null. */
export function useFindBoothFee() {
  const {database} = useServices();
  return eventId => database.read(getBoothFee, eventId);
}

export function useSaveExpense() {
  return useDatabaseMutation(saveExpense);
}

export function useDeleteExpense() {
  return useDatabaseMutation(deleteExpense);
}
