import { addDays, type Day } from '../dates/days';
import type { Goal } from '../entities/goal';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { pausesOf } from './archive';
import { withDatesOfRecords } from './dates';
import { periodsWithin } from './history';
import { lifeOf } from './periods';
import { pastFiltersBefore, withTarget } from './terms';

/** The days between a goal's end and its being taken up again were no misses. */
const pausesAfter = (
  stored: Goal,
  edited: Goal,
  today: Day,
): Goal['pauses'] => {
  const { to: end } = lifeOf(stored);
  const from = addDays(end, 1);
  return stored.period !== 'once' && from < today && lifeOf(edited).to > end
    ? [...pausesOf(stored), { from, to: today }]
    : pausesOf(stored);
};

/** What to store for an edit of a goal, so that its closed periods read as before. */
export const reviseGoal = (
  ledger: Ledger,
  stored: Goal,
  edited: Goal,
  target: number,
  viewer: Viewer,
): Goal => {
  const lived = withDatesOfRecords(ledger, edited);
  return {
    ...edited,
    targets: withTarget(lived, target, viewer),
    pastFilters: pastFiltersBefore(
      { ...lived, filter: stored.filter },
      edited.filter,
      viewer,
    ),
    pauses: pausesAfter(stored, edited, viewer.today),
  };
};

/** New dates may drop empty periods, as after a mistyped year, but cut no closed one that counted something. */
export const dateThatCutsThePast = (
  ledger: Ledger,
  stored: Goal,
  edited: Goal,
  viewer: Viewer,
): 'startsOn' | 'endsOn' | null => {
  const life = lifeOf(withDatesOfRecords(ledger, edited));
  const closed = periodsWithin(ledger, stored, viewer).filter(
    ({ range, value, outcome }) =>
      range.to < viewer.today && (value !== 0 || outcome === 'met'),
  );
  if (closed.some(({ range }) => range.from < life.from)) {
    return 'startsOn';
  }
  return closed.some(({ range }) => range.to > life.to) ? 'endsOn' : null;
};
