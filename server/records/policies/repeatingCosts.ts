import { changedOn } from '@domain/costs/repeating';
import { type Day, dayOf, daysBetween } from '@domain/dates/days';
import type { RepeatingCost } from '@domain/entities/repeatingCost';

import { isStranger, onlyPeople, peopleOf, withPayer } from './people';
import type { Policy } from './policy';

const lastChangeOf = ({ pastTerms }: RepeatingCost): Day | undefined =>
  pastTerms[pastTerms.length - 1]?.until;

/** The app names the day of a change by its own calendar. For any other caller it is the stamp's. */
const dayOfChange = (
  before: RepeatingCost,
  after: RepeatingCost,
  stamp: number,
): Day => {
  const stamped = dayOf(new Date(stamp).toISOString());
  const named = lastChangeOf(after);
  return named &&
    (named > (lastChangeOf(before) ?? '') ||
      Math.abs(daysBetween(named, stamped)) <= 1)
    ? named
    : stamped;
};

/** The server keeps the past terms itself, so that no change or merge loses one. */
export const repeatingCosts: Policy<'repeating-costs'> = {
  complete: withPayer,
  refuse: ({ after, past, isResent }, context) => {
    const named = [past, ...(past.pastTerms ?? [])].flatMap(peopleOf);
    return [after, ...(after?.pastTerms ?? [])]
      .flatMap(peopleOf)
      .some(person => !isResent && isStranger(person, named, context))
      ? 'notPartner'
      : null;
  },
  adjust: (record, { before, stamp }) =>
    before
      ? changedOn(dayOfChange(before, record, stamp), before, record)
      : record,
  remains: onlyPeople,
};
