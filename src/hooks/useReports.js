import {keepPreviousData} from '@tanstack/react-query';
import {getReport, listRangeEvents} from '../queries/report';
import {getDailyLogTotals, getRangeTotals} from '../queries/totals';
import {useDatabaseQuery} from './useDatabase';

/** The previous range's report stays on screen until the new one is read. */
export function useReport(range) {
  return useDatabaseQuery(
    ['report', range],
    connection => getReport(connection, range),
    {placeholderData: keepPreviousData},
  );
}

export function useRangeEvents(range) {
  return useDatabaseQuery(['rangeEvents', range], connection =>
    listRangeEvents(connection, range),
  );
}

/** The totals of a range or, with `isDailyLog`, of its sales and expenses that have no event. */
export function usePeriodTotals({range, isDailyLog = false}) {
  const getTotals = isDailyLog ? getDailyLogTotals : getRangeTotals;
  return useDatabaseQuery(['periodTotals', range, isDailyLog], connection =>
    getTotals(connection, range),
  );
}
