import type { Wish } from '@domain/entities/wish';
import {
  mayMoveWish,
  moveWish,
  PARTNER_WISH_FIELDS,
} from '@domain/sharing/wishes';

import type { Policy } from './policy';

/** The wish in the phase that it moves from. A new one starts as an idea. */
const startOf = (wish: Wish, past: Partial<Wish>): Wish => ({
  ...wish,
  phase: past.phase ?? 'idea',
  approvedBy: past.approvedBy ?? null,
});

export const wishes: Policy<'wishes'> = {
  isShared: () => true,
  partnerFields: PARTNER_WISH_FIELDS,
  refuse: ({ after, past, isResent }, { userId, partnerId }) =>
    !after ||
    isResent ||
    mayMoveWish(userId, startOf(after, past), after.phase, partnerId !== null)
      ? null
      : 'partnerApproves',
  adjust: (wish, { past, isResent }, { userId }) =>
    isResent ? wish : moveWish(userId, startOf(wish, past), wish.phase),
  remains: ({ phase, approvedBy }) => ({ phase, approvedBy }),
};
