import { addDays } from '../dates/days';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { chargePatterns, chargesWithin } from './charges';
import { DAYS, everydayOf } from './everyday';
import { searchOutliers, setAside } from './outliers';
import type { Pattern, Trials } from './pattern';
import { searchRatings } from './ratings';
import { searchRoutines } from './routines';
import { searchShifts } from './shifts';
import { searchWeekdays } from './weekdays';

/** The chance of a false finding that each kind is allowed: 4% in all. */
const RISKS = {
  outlier: 0.004,
  weekday: 0.005,
  shift: 0.016,
  rating: 0.008,
  routine: 0.007,
};

const MOST_OF_A_KIND = 3;

export type Findings = {
  patterns: Pattern[];
  /** False when there was too little data to try any comparison. */
  hasEnoughData: boolean;
};

/** Bonferroni's rule: a kind's risk is shared among all the comparisons that it tried. */
const supported = (
  { trials, tried = trials.length }: Trials,
  risk: number,
): Pattern[] =>
  trials
    .filter(trial => trial.p * tried <= risk)
    .sort((a, b) => a.p - b.p)
    .reduce<Pattern[]>(
      (found, trial) =>
        found.length < MOST_OF_A_KIND
          ? found.concat(trial.confirm() ?? [])
          : found,
      [],
    );

/** What the records up to the viewer's `today` support. */
export const findPatterns = (ledger: Ledger, viewer: Viewer): Findings => {
  const charges = chargesWithin(ledger, viewer, {
    from: addDays(viewer.today, 1 - DAYS),
    to: viewer.today,
  });
  const everyday = everydayOf(
    ledger,
    viewer,
    new Set(charges.flatMap(charge => charge.costs)),
  );
  let hasEnoughData = false;
  const judge = (kind: keyof typeof RISKS, search: Trials): Pattern[] => {
    hasEnoughData ||= Boolean(search.tried ?? search.trials.length);
    return supported(search, RISKS[kind]);
  };

  const outliers = judge('outlier', searchOutliers(everyday));
  for (const outlier of outliers) {
    if (outlier.kind === 'outlier') {
      setAside(everyday, outlier.category, outlier.query.ids?.[0]);
    }
  }
  const patterns = [
    ...judge('shift', searchShifts(everyday)),
    ...judge('weekday', searchWeekdays(everyday)),
    ...outliers,
    ...judge('rating', searchRatings(ledger, viewer)),
    ...judge('routine', searchRoutines(ledger, viewer)),
    ...charges.flatMap(charge => chargePatterns(charge, viewer.today)),
  ];
  return { patterns, hasEnoughData };
};
