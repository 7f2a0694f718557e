import type { Day, DayRange, Weekday } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { Query } from '../reports/query';

/** A tag, a place, or one value of a dimension. */
export type Label = Pick<Query, 'tag' | 'place' | 'dimension'>;

/** A cost that comes back on a schedule. */
export type Charge = {
  /** The same for as long as its currency, category and note are. */
  key: string;
  cadence: 'month' | 'week';
  /** Oldest first. */
  costs: readonly Cost[];
  latest: Cost;
  /** A bill whose amount differs each time. */
  varies: boolean;
  /** The price; the average when it varies. */
  amount: number;
  yearly: number;
  dueOn: Day;
};

/** One bar of a finding's chart. Those that `isClaimed` are what it speaks of, the others what it compares them with. */
export type Sample = {
  days: DayRange;
  value: number;
  isClaimed: boolean;
} & Evidence;

/** `kept` of `due` days of a routine. */
export type OnTimeSample = Sample & { kept: number; due: number };

type Finding =
  | {
      kind: 'weekday';
      weekday: Weekday;
      average: number;
      others: number;
      weeks: number;
      /** Each weekday's average, by its latest day. */
      samples: Sample[];
    }
  /** `now` and `before` are amounts per logged week, of which there are `weeks` since then. */
  | {
      kind: 'shift';
      category: string;
      since: Day;
      weeks: number;
      now: number;
      before: number;
      /** Each logged week, oldest first. */
      samples: Sample[];
    }
  | {
      kind: 'outlier';
      category: string;
      note: string;
      date: Day;
      amount: number;
      usual: number;
      among: number;
      /** The cost and those of its category around it, oldest first. */
      samples: Sample[];
    }
  | {
      kind: 'rating';
      label: Label;
      average: number;
      count: number;
      others: number;
      otherCount: number;
      otherQuery: Query;
    }
  | {
      kind: 'routine';
      title: string;
      kept: number;
      due: number;
      keptBefore: number;
      dueBefore: number;
      /** The share kept in each run of days, oldest first. */
      samples: OnTimeSample[];
    }
  | { kind: 'charge'; charge: Charge }
  | { kind: 'price'; charge: Charge; was: number; since: Day };

/** `query` names the records that show a finding. It is `approximate` if a rate went into them. */
export type Evidence = { query: Query; approximate?: boolean };

/** Amounts are in the viewer's currency, a charge's in its own. */
export type Pattern = Finding & Evidence;

/** One comparison that was tried. `confirm` answers null when the difference is too small to care about. */
export type Trial = { p: number; confirm: () => Pattern | null };

export type Trials = {
  trials: Trial[];
  /** How many comparisons the trials were chosen from, if more than themselves. */
  tried?: number;
};
