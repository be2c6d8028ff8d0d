/** @jest-environment ./test/TimeZoneEnvironment.js */
import {countRangeDays, getPresetRange, getPreviousRange} from './dateRange';

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'in %s',
  timeZone => {
    beforeEach(() => globalThis.setTimeZone(timeZone));

    test.each([
      ['last7Days', '2027-03-16', '2027-03-10'],
      ['last30Days', '2027-04-10', '2027-03-12'],
      ['last12Months', '2027-03-31', '2026-04-01'],
    ])('%s on %s starts on %s', (preset, today, startDate) => {
      expect(getPresetRange(preset, today)).toEqual({
        startDate,
        endDate: today,
      });
    });

    test('counts both ends of a range with a daylight-saving change', () => {
      expect(
        countRangeDays({startDate: '2027-03-01', endDate: '2027-04-30'}),
      ).toBe(61);
    });

    test('compares a range with as many days just before it', () => {
      expect(
        getPreviousRange({startDate: '2027-03-15', endDate: '2027-03-21'}),
      ).toEqual({startDate: '2027-03-08', endDate: '2027-03-14'});
    });

    test('compares twelve months with the same dates a year earlier', () => {
      expect(
        getPreviousRange({startDate: '2026-07-01', endDate: '2027-06-12'}),
      ).toEqual({startDate: '2025-07-01', endDate: '2026-06-12'});
    });
  },
);
