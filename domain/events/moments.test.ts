import { dateTimeAt } from '../dates/days';
import { endForStart, onSameClock } from './moments';

// No device that runs this is nine and a half hours west of Greenwich.
const abroad = (day, time) => `2027-02-${day}T${time}:00-09:30`;
const here = (day, time) => dateTimeAt(`2027-02-${day}`, time);

it('changes a time on the clock where the event was saved', () => {
  expect(onSameClock(abroad('06', '20:00'), '2027-02-06', '21:00')).toBe(
    abroad('06', '21:00'),
  );
  expect(onSameClock(here('06', '20:00'), '2027-07-06', '21:00')).toBe(
    dateTimeAt('2027-07-06', '21:00'),
  );
});

describe.each([
  ['here', here],
  ['abroad', abroad],
])('moving the start of an event %s', (_, at) => {
  it.each([
    ['trip', '06 14:00', '07 11:00', '05 14:00', '07 11:00'],
    ['other', '06 14:00', '07 11:00', '05 14:00', '07 11:00'],
    ['trip', '06 22:00', '07 07:00', '05 22:00', '07 07:00'],
    ['trip', '06 14:00', '07 11:00', '09 14:00', '10 11:00'],
    ['date', '06 18:00', '06 20:00', '05 18:30', '05 20:30'],
    ['date', '06 22:00', '07 01:00', '05 22:00', '06 01:00'],
  ])('a %s of %s to %s, from %s, ends %s', (kind, ...moments) => {
    const [startAt, endAt, moved, end] = moments.map(text =>
      at(...text.split(' ')),
    );
    expect(endForStart({ kind, startAt, endAt }, moved)).toBe(end);
  });
});
