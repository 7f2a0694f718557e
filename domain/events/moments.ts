import {
  type DateTime,
  dateTimeAt,
  type Day,
  dayOf,
  localDateTime,
  timeOf,
} from '../dates/days';
import type { LifeEvent } from '../entities/event';

const HALF_DAY_MS = 12 * 3_600_000;

const offsetOf = (moment: DateTime): string =>
  moment.endsWith('Z') ? 'Z' : moment.slice(-6);

/** Whether the device's clock showed this time, so that its daylight saving applies too. */
const isLocal = (moment: DateTime): boolean =>
  localDateTime(Date.parse(moment)).startsWith(moment.slice(0, 16));

/** Another day or time on the clock where `moment` was written, wherever the device is now. */
export const onSameClock = (
  moment: DateTime,
  day: Day,
  time: string,
): DateTime =>
  isLocal(moment)
    ? dateTimeAt(day, time)
    : `${day}T${time}:00${offsetOf(moment)}`;

const later = (moment: DateTime, ms: number): DateTime => {
  if (isLocal(moment)) {
    return localDateTime(Date.parse(moment) + ms);
  }
  const shown = new Date(
    Date.parse(`${moment.slice(0, 19)}Z`) + ms,
  ).toISOString();
  return onSameClock(moment, dayOf(shown), timeOf(shown));
};

/** A new start takes the end of a day or an evening out along, and any end that it would overtake. */
export const endForStart = (
  { kind, startAt, endAt }: Pick<LifeEvent, 'kind' | 'startAt' | 'endAt'>,
  newStart: DateTime,
): DateTime => {
  const length = Date.parse(endAt) - Date.parse(startAt);
  const isStay =
    dayOf(endAt) > dayOf(startAt) && (kind === 'trip' || length > HALF_DAY_MS);
  return length < 0 || (isStay && Date.parse(newStart) <= Date.parse(endAt))
    ? endAt
    : later(endAt, Date.parse(newStart) - Date.parse(startAt));
};
