import {keepPreviousData} from '@tanstack/react-query';
import {getReport, listRangeEvents} from '../queries/report';
import {getRangeTotals} from '../queries/totals';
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

/** The totals of a YYYY-MM-DD day. */
export function useDayTotals(day) {
  return useDatabaseQuery(['dayTotals', day], connection =>
    getRangeTotals(connection, {startDate: day, endDate: day}),
  );
}
