import {clampDate} from './clampDate';

const bounds = {
  minimumDate: new Date('2026-05-01T08:00:00Z'),
  maximumDate: new Date('2026-05-09T12:00:00Z'),
};

test('keeps a date within the bounds', () => {
  const date = clampDate(new Date('2026-05-02T10:00:00Z'), bounds);

  expect(date).toEqual(new Date('2026-05-02T10:00:00Z'));
});

test('raises an earlier date to minimumDate', () => {
  const date = clampDate(new Date('2026-05-01T07:59:00Z'), bounds);

  expect(date).toEqual(new Date('2026-05-01T08:00:00Z'));
});

test('lowers a later date to maximumDate', () => {
  const date = clampDate(new Date('2026-05-09T18:30:00Z'), bounds);

  expect(date).toEqual(new Date('2026-05-09T12:00:00Z'));
});

test('keeps any date when there are no bounds', () => {
  const date = clampDate(new Date('1999-12-31T23:59:00Z'), {});

  expect(date).toEqual(new Date('1999-12-31T23:59:00Z'));
});
