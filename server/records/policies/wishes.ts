import type { Wish } from '@domain/entities/wish';
import {
  keepsApproval,
  mayMoveWish,
  moveWish,
  PARTNER_WISH_FIELDS,
} from '@domain/sharing/wishes';

import type { Policy, PolicyContext, Write } from './policy';

/** The wish in the phase that it moves from. A new one starts as an idea. */
const startOf = (wish: Wish, past: Partial<Wish>): Wish => ({
  ...wish,
  phase: past.phase ?? 'idea',
  approvedBy: past.approvedBy ?? null,
});

/** It got to its phase elsewhere: on this server before a restore, or in the account that exported it. */
const isTakenAsItIs = (
  { before, after, isResent }: Write<'wishes'>,
  { partnerId }: PolicyContext,
): boolean =>
  isResent ||
  Boolean(!before && after && keepsApproval(after, partnerId !== null));

export const wishes: Policy<'wishes'> = {
  isShared: () => true,
  partnerFields: PARTNER_WISH_FIELDS,
  refuse: (write, context) => {
    const { after, past } = write;
    const { userId, partnerId } = context;
    return !after ||
      isTakenAsItIs(write, context) ||
      mayMoveWish(userId, startOf(after, past), after.phase, partnerId !== null)
      ? null
      : 'partnerApproves';
  },
  adjust: (wish, write, context) =>
    isTakenAsItIs(write, context)
      ? wish
      : moveWish(context.userId, startOf(wish, write.past), wish.phase),
  remains: ({ phase, approvedBy }) => ({ phase, approvedBy }),
};
