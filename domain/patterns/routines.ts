import { addDays, type Day } from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { COUNTED_OUTCOMES } from '../reports/tasks';
import {
  type Routine,
  type RoutineDay,
  routineDays,
  runningRoutines,
} from '../tasks/routines';
import type { Tasks } from '../tasks/stored';
import { DAYS } from './everyday';
import type { OnTimeSample, Pattern, Trial, Trials } from './pattern';
import { fewerHits } from './statistics';

const RECENT_DAYS = 13 * 7;
const MOST_RECENT = 40;
const LEAST_DUE = 6;
const LEAST_DROP = 0.25;
const RECENT_RUNS = 4;
const LEAST_RUN = 3;

const doneOnTime = (days: readonly RoutineDay[]): number =>
  days.filter(({ outcome }) => outcome === 'onTime').length;

/** Cuts days into runs of about `size`. */
const samplesOf = (
  seriesId: string,
  days: readonly RoutineDay[],
  size: number,
  isClaimed: boolean,
): OnTimeSample[] => {
  const count = Math.max(1, Math.round(days.length / size));
  const edge = (index: number): number =>
    Math.round((index * days.length) / count);
  return Array.from({ length: count }, (_, index) => {
    const run = days.slice(edge(index), edge(index + 1));
    const range = { from: run[0].day, to: run[run.length - 1].day };
    const [kept, due] = [doneOnTime(run), run.length];
    return {
      days: range,
      value: kept / due,
      kept,
      due,
      isClaimed,
      query: { of: 'tasks', seriesId, outcomes: COUNTED_OUTCOMES, range },
    };
  });
};

const trialOf = (
  tasks: Tasks,
  today: Day,
  { seriesId, latest }: Routine,
): Trial | null => {
  const range = { from: addDays(today, -DAYS), to: addDays(today, -1) };
  const recentFrom = addDays(today, -RECENT_DAYS);
  const past = routineDays(tasks, today, seriesId, range).filter(
    ({ outcome }) => COUNTED_OUTCOMES.includes(outcome),
  );
  const from = past[past.length - MOST_RECENT]?.day ?? recentFrom;
  const recent = past.filter(({ day }) => day >= from && day >= recentFrom);
  const [due, dueBefore] = [recent.length, past.length - recent.length];
  if (Math.min(due, dueBefore) < LEAST_DUE) {
    return null;
  }
  const earlier = past.slice(0, dueBefore);
  const [kept, keptBefore] = [recent, earlier].map(doneOnTime);
  const size = Math.max(LEAST_RUN, due / RECENT_RUNS);
  const describe = (): Pattern => ({
    kind: 'routine',
    title: latest.title,
    kept,
    due,
    keptBefore,
    dueBefore,
    query: {
      of: 'tasks',
      seriesId,
      outcomes: COUNTED_OUTCOMES,
      range: { ...range, from: recent[0].day },
    },
    samples: [
      ...samplesOf(seriesId, earlier, size, false),
      ...samplesOf(seriesId, recent, size, true),
    ],
  });
  return {
    p: fewerHits(kept, due, keptBefore, dueBefore),
    confirm: () =>
      keptBefore / dueBefore - kept / due < LEAST_DROP ? null : describe(),
  };
};

/** Running routines that are done on their day less often than they were. Skipped days count neither way. */
export const searchRoutines = (
  { tasks }: Ledger,
  { today }: Viewer,
): Trials => ({
  trials: runningRoutines(tasks).flatMap(
    routine => trialOf(tasks, today, routine) ?? [],
  ),
});
