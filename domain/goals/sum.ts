import { groupBy } from '../group';
import { tidy } from './counting';
import type { GoalPeriod } from './history';

export type Sum = Pick<GoalPeriod, 'value' | 'approximate' | 'leftOut'>;

/** All that some periods counted. */
export const sumOf = (periods: readonly Sum[]): Sum => ({
  value: tidy(periods.reduce((sum, { value }) => sum + value, 0)),
  approximate: periods.some(({ approximate }) => approximate),
  leftOut: Array.from(
    groupBy(
      periods.flatMap(({ leftOut }) => leftOut),
      ({ currency }) => currency,
    ),
    ([currency, parts]) => ({
      currency,
      amount: parts.reduce((sum, { amount }) => sum + amount, 0),
    }),
  ),
});
