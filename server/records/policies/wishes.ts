import type { Wish } from '@domain/entities/wish';
import {
  exceeds,
  keepsApproval,
  mayMoveWish,
  moveWish,
  needsNewApproval,
  outgrowsApproval,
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

/** A partner approves the estimate that they saw, which an offline phone shows out of date. */
const approvesLess = (
  { before, after, sent }: Write<'wishes'>,
  { userId }: PolicyContext,
): boolean =>
  before?.phase === 'proposed' &&
  after?.phase === 'approved' &&
  after.ownerId !== userId &&
  exceeds(after, { ...after, ...sent });

const movedBy = (
  wish: Wish,
  { past }: Write<'wishes'>,
  { userId, partnerId }: PolicyContext,
): Wish => {
  const start = startOf(wish, past);
  const agreed = { ...start, ...past };
  const phase = needsNewApproval(agreed, wish, partnerId)
    ? 'proposed'
    : wish.phase;
  const isRejection =
    phase === start.phase ? Boolean(past.rejected) : userId !== wish.ownerId;
  return {
    ...moveWish(userId, start, phase),
    ...(outgrowsApproval(agreed, wish, partnerId) && { approvedBy: null }),
    rejected: phase === 'idea' && isRejection,
  };
};

export const wishes: Policy<'wishes'> = {
  isShared: () => true,
  partnerFields: PARTNER_WISH_FIELDS,
  refuse: (write, context) => {
    const { after, past } = write;
    const { userId, partnerId } = context;
    if (!after || isTakenAsItIs(write, context)) {
      return null;
    }
    if (approvesLess(write, context)) {
      return 'estimateChanged';
    }
    return mayMoveWish(
      userId,
      startOf(after, past),
      after.phase,
      partnerId !== null,
    )
      ? null
      : 'partnerApproves';
  },
  adjust: (wish, write, context) =>
    isTakenAsItIs(write, context) ? wish : movedBy(wish, write, context),
  remains: ({ phase, approvedBy, rejected, estCost, currency }) => ({
    phase,
    approvedBy,
    rejected,
    ...(approvedBy && { estCost, currency }),
  }),
};
