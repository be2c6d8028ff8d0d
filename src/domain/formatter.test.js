import {createFormatter} from './formatter';

function createTestFormatter(options) {
  return createFormatter({
    languageTag: 'en-US',
    currency: 'USD',
    uses24HourClock: false,
    ...options,
  });
}

test.each([
  [-1450, 'USD', 'en-US', '−$14.50'],
  [500, 'JPY', 'en-US', '¥500'],
  [123_456, 'EUR', 'de-DE', '1.234,56\u00a0€'],
  [1255, 'KWD', 'en-US', 'KWD\u00a01.255'],
  [150, 'HUF', 'en-US', 'HUF\u00a01.50'],
])(
  'formats %i %s in %s as %s',
  (amountMinor, currency, languageTag, expectedText) => {
    expect(
      createTestFormatter({currency, languageTag}).formatAmount(amountMinor),
    ).toBe(expectedText);
  },
);

test.each([
  [-1250, '−125.0%'],
  [null, '—'],
])('formats a margin of %s tenths as %s', (marginTenths, expectedText) => {
  expect(createTestFormatter().formatMargin(marginTenths)).toBe(expectedText);
});

test.each([
  ['en-US', 'Mon, Jun 12, 2000'],
  ['en-GB', 'Mon, 12 Jun 2000'],
])('orders the day and month for %s', (languageTag, expectedText) => {
  expect(createTestFormatter({languageTag}).formatDate('2000-06-12')).toBe(
    expectedText,
  );
});

test('shows a sale at the time on the clock where it was made', () => {
  const sale = {soldAt: '2027-06-13T02:30:00.000Z', utcOffsetMinutes: -420};

  expect(
    createTestFormatter({uses24HourClock: true}).formatSaleTime(sale),
  ).toBe('19:30');
});
