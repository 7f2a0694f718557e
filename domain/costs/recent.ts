import { sum } from 'simple-statistics';

import type { Day } from '../dates/days';
import type { Cost } from '../entities/cost';
import {
  type Ledger,
  monthsWithRecords,
  type Selection,
  summarize,
} from '../ledger/table';
import { ALL_TIME } from '../reports/period';

type Costs = Ledger['costs'];

/** The app's ids, UUIDs of version 7, sort by creation. Those that came by the API may not. */
const isTimed = ({ id }: Cost): number => Number(id[14] === '7');

/** By date, then by when they were logged, so that a cost just saved heads its day. */
export const newestFirst = (a: Cost, b: Cost): number => {
  if (a.date !== b.date) {
    return a.date < b.date ? 1 : -1;
  }
  return isTimed(b) - isTimed(a) || (a.id < b.id ? 1 : -1);
};

const countsOf = summarize((costs: readonly Cost[]) => costs.length);

/** Selects the newest whole months that hold `count` costs between them. */
export const recentMonths = (costs: Costs, count: number): Selection => {
  const months = monthsWithRecords(costs);
  let first = months.length;
  for (let held = 0; held < count && first > 0;) {
    first -= 1;
    held += sum(countsOf(costs, { month: months[first] }));
  }
  return { range: { ...ALL_TIME, from: `${months[first]}-01` } };
};

const sorted = summarize((costs: readonly Cost[]) =>
  [...costs].sort(newestFirst),
);

/** The newest costs that are not dated after `today`. */
export const latestCosts = (
  costs: Costs,
  count: number,
  today: Day = ALL_TIME.to,
): Cost[] => {
  const found: Cost[] = [];
  const range = { ...ALL_TIME, to: today };
  for (const month of monthsWithRecords(costs, { range }).reverse()) {
    if (found.length < count) {
      found.push(
        ...sorted(costs, { month }).flatMap(newest =>
          newest.filter(({ date }) => date <= today).slice(0, count),
        ),
      );
    }
  }
  return found.sort(newestFirst).slice(0, count);
};
