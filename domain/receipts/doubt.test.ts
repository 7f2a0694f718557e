import { doubtAboutDate } from './doubt';

it.each([
  ['2026-11-03', 'GBP', { reason: 'ambiguous', other: '2026-03-11' }],
  ['2027-05-01', 'USD', { reason: 'ambiguous', other: '2027-01-05' }],
  ['2031-01-20', 'USD', { reason: 'toCome' }],
  ['2027-01-07', 'JPY', { reason: 'toCome' }],
  ['2021-11-23', 'EUR', { reason: 'longAgo' }],
  ['2026-11-03', 'JPY', null],
  ['2026-11-23', 'GBP', null],
  ['2026-11-11', 'GBP', null],
  ['2027-01-05', 'GBP', null],
])('%s in %s, read on 6 January 2027', (date, currency, doubt) => {
  expect(doubtAboutDate(date, { currency, today: '2027-01-06' })).toEqual(
    doubt,
  );
});
