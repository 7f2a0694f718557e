import isEqual from 'fast-deep-equal';

import { dayOf } from '@domain/dates/days';
import { pastFiltersBefore } from '@domain/goals/terms';

import type { Policy } from './policy';

/** The app keeps a goal's past filters itself. For any other caller the server does. */
export const goals: Policy<'goals'> = {
  adjust: (goal, { before, listed, isResent }) => {
    if (!before || isResent || listed?.includes('pastFilters')) {
      return goal;
    }
    const { pastFilters } = goal;
    if (pastFilters.length > 0 && !isEqual(pastFilters, before.pastFilters)) {
      return goal;
    }
    // Any day may begin the user's week.
    const period = before.period === 'week' ? 'day' : before.period;
    return {
      ...goal,
      pastFilters: pastFiltersBefore({ ...before, period }, goal.filter, {
        today: dayOf(goal.updatedAt),
        weekStart: 0,
      }),
    };
  },
};
