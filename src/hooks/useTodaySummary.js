import {keepPreviousData} from '@tanstack/react-query';
import {getTodaySummary} from '../queries/today';
import {useDatabaseQuery} from './useDatabase';

export function useTodaySummary(day) {
  return useDatabaseQuery(
    ['today', day],
    connection => getTodaySummary(connection, day),
    {
      placeholderData: keepPreviousData,
    },
  );
}
