import type { Wish } from '@domain/entities/wish';
import {
  exceeds,
  keepsApproval,
  mayMoveWish,
  moveWish,
  needsNewApproval,
  outgrowsApproval,
  PARTNER_WISH_FIELDS,
  restoredWish,
} from '@domain/sharing/wishes';

import type { Policy, PolicyContext, Write } from './policy';

/** The wish in the phase that it moves from. A new one starts as an idea. */
const startOf = (wish: Wish, past: Partial<Wish>): Wish => ({
  ...wish,
  phase: past.phase ?? 'idea',
  approvedBy: past.approvedBy ?? null,
});

/** It got to its phase in the account that exported it. */
const isImported = (
  { before, after }: Write<'wishes'>,
  { partnerId }: PolicyContext,
): boolean =>
  Boolean(!before && after && keepsApproval(after, partnerId !== null));

/** Only its owner says that a restore lost an approval, so the partner is asked again. */
const takenBack = (
  wish: Wish,
  { past }: Write<'wishes'>,
  { userId, partnerId }: PolicyContext,
): Wish => {
  if (!partnerId) {
    return wish;
  }
  const start = startOf(wish, past);
  return mayMoveWish(userId, start, wish.phase, true) &&
    !outgrowsApproval({ ...start, ...past }, wish, partnerId)
    ? moveWish(userId, start, wish.phase)
    : { ...restoredWish(wish, true), approvedBy: null };
};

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
    if (!after || write.isResent || isImported(write, context)) {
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
    isImported(write, context)
      ? wish
      : (write.isResent ? takenBack : movedBy)(wish, write, context),
  remains: ({ phase, approvedBy, rejected, estCost, currency }) => ({
    phase,
    approvedBy,
    rejected,
    ...(approvedBy && { estCost, currency }),
  }),
};
