/** @jest-environment ./test/TimeZoneEnvironment.js */
import {
  addCalendarDays,
  createSaleTime,
  formatCalendarDate,
  getNextTimestamp,
  getSaleLocalTime,
  moveSaleTime,
  parseCalendarDate,
} from './dates';

const {setTimeZone} = globalThis;

describe('calendar dates', () => {
  test.each([
    ['America/Los_Angeles', '2027-06-13T06:59:59.999Z', '2027-06-12'],
    ['America/Los_Angeles', '2027-06-13T07:00:00.000Z', '2027-06-13'],
    ['Asia/Tokyo', '2027-06-12T14:59:59.999Z', '2027-06-12'],
    ['Asia/Tokyo', '2027-06-12T15:00:00.000Z', '2027-06-13'],
  ])('in %s, %s is on %s', (timeZone, timestamp, expected) => {
    setTimeZone(timeZone);
    expect(formatCalendarDate(Date.parse(timestamp))).toBe(expected);
  });

  test.each([
    ['America/Los_Angeles', '2027-06-12T07:00:00.000Z'],
    ['Asia/Tokyo', '2027-06-11T15:00:00.000Z'],
  ])('parses a date as midnight in %s', (timeZone, expected) => {
    setTimeZone(timeZone);
    expect(parseCalendarDate('2027-06-12').toISOString()).toBe(expected);
  });

  test.each([
    ['a 23-hour day', 'America/Los_Angeles', '2027-03-15', -1, '2027-03-14'],
    ['a 25-hour day', 'America/Los_Angeles', '2027-11-07', 1, '2027-11-08'],
    [
      'a day with no midnight',
      'America/Santiago',
      '2023-09-02',
      1,
      '2023-09-03',
    ],
    ['a leap day', 'Asia/Tokyo', '2028-02-28', 2, '2028-03-01'],
  ])('adds days across %s', (_, timeZone, date, dayCount, expected) => {
    setTimeZone(timeZone);
    expect(addCalendarDays(date, dayCount)).toBe(expected);
  });
});

describe('createSaleTime', () => {
  test.each([
    ['UTC', '2027-06-12T12:00:00.000Z', 0],
    ['Asia/Kathmandu', '2027-06-12T12:00:00.000Z', 345],
    ['America/Los_Angeles', '2027-03-14T09:59:00.000Z', -480],
    ['America/Los_Angeles', '2027-03-14T10:00:00.000Z', -420],
  ])('in %s at %s has the offset %d', (timeZone, soldAt, utcOffsetMinutes) => {
    setTimeZone(timeZone);
    expect(createSaleTime(Date.parse(soldAt))).toEqual({
      soldAt,
      utcOffsetMinutes,
    });
  });
});

describe('a sale at 19:30 on June 12 in Los Angeles', () => {
  const saleTime = {soldAt: '2027-06-13T02:30:00.000Z', utcOffsetMinutes: -420};

  test('has the same local time when viewed in Tokyo', () => {
    setTimeZone('Asia/Tokyo');
    expect(getSaleLocalTime(saleTime)).toEqual({
      date: '2027-06-12',
      time: '19:30',
    });
  });

  test('takes the winter offset when moved to January in Los Angeles', () => {
    setTimeZone('America/Los_Angeles');
    expect(moveSaleTime(saleTime, {date: '2027-01-10', time: '23:30'})).toEqual(
      {
        soldAt: '2027-01-11T07:30:00.000Z',
        utcOffsetMinutes: -480,
      },
    );
  });

  test('keeps its offset when moved in Tokyo', () => {
    setTimeZone('Asia/Tokyo');
    expect(moveSaleTime(saleTime, {date: '2027-06-11', time: '09:00'})).toEqual(
      {
        soldAt: '2027-06-11T16:00:00.000Z',
        utcOffsetMinutes: -420,
      },
    );
  });
});

describe('getNextTimestamp', () => {
  const time = Date.parse('2027-06-12T12:00:00.000Z');

  test('uses the clock when it is past the previous timestamp', () => {
    expect(getNextTimestamp(time, '2027-06-12T11:00:00.000Z')).toBe(
      '2027-06-12T12:00:00.000Z',
    );
  });

  test('follows the previous timestamp when the clock is behind it', () => {
    expect(getNextTimestamp(time, '2027-06-12T13:00:00.000Z')).toBe(
      '2027-06-12T13:00:00.001Z',
    );
  });
});
