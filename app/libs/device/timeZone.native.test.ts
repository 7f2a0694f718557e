import { getTimeZone } from 'react-native-localize';

import { dateTimeAt, localDateTime, localDay } from '@domain/dates/days';

import { followTimeZone } from './timeZone';

const { DateTimeFormat } = Intl;

/** As on Hermes, the system and `Intl` move while `Date` stays. */
const flyTo = (timeZone, settings) => {
  getTimeZone.mockReturnValue(timeZone);
  Intl.DateTimeFormat = function (locale, options) {
    return new DateTimeFormat(locale, { ...options, ...settings, timeZone });
  };
};

beforeEach(() => {
  getTimeZone.mockReturnValue('at launch');
  followTimeZone();
});

it.each(['h12', 'h23'])(
  'has the day and time of each new zone, on a clock of %s',
  hourCycle => {
    const instant = Date.parse('2027-01-06T15:30:45Z');
    flyTo('Asia/Tokyo', { hourCycle });
    expect(localDay(instant)).toBe('2027-01-07');
    expect(localDateTime(instant)).toBe('2027-01-07T00:30:45+09:00');
    flyTo('America/St_Johns', { hourCycle });
    expect(localDateTime(instant)).toBe('2027-01-06T12:00:45-03:30');
    flyTo('Asia/Kathmandu', { hourCycle });
    expect(localDateTime(instant)).toBe('2027-01-06T21:15:45+05:45');
  },
);

it.each([
  ['2027-03-14', '01:30', '2027-03-14T01:30:00-05:00'],
  ['2027-03-14', '02:30', '2027-03-14T03:30:00-04:00'],
  ['2027-03-14', '08:00', '2027-03-14T08:00:00-04:00'],
  ['2027-11-07', '01:30', '2027-11-07T01:30:00-04:00'],
  ['2027-11-07', '02:00', '2027-11-07T02:00:00-05:00'],
])('reads %s %s in New York as %s', (day, time, expected) => {
  flyTo('America/New_York');
  expect(dateTimeAt(day, time)).toBe(expected);
});
