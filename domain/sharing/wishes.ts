import { type Wish, WISH_PHASES } from '../entities/wish';
import { DELETED_PARTNER } from './unlinking';

type Phase = Wish['phase'];
type Progress = Pick<Wish, 'phase' | 'approvedBy'>;

/** All that a partner may change of a wish, by approving or rejecting it. */
export const PARTNER_WISH_FIELDS = ['phase', 'approvedBy'] as const;

const isPastProposal = (phase: Phase): boolean =>
  phase !== 'idea' && phase !== 'proposed';

/** A done wish may have come from an export or grown dearer, so it reopens only on a standing approval. */
const staysDone = (wish: Progress | null, hasPartner: boolean): boolean =>
  hasPartner &&
  wish?.phase === 'done' &&
  [null, DELETED_PARTNER].includes(wish.approvedBy);

/** The phases that its owner may give a wish, which is null when new. */
export const ownerPhases = (
  wish: Progress | null,
  hasPartner: boolean,
): Phase[] =>
  WISH_PHASES.filter(phase => {
    if (!isPastProposal(phase)) {
      return true;
    }
    if (staysDone(wish, hasPartner)) {
      return phase === 'done';
    }
    return phase === 'approved'
      ? Boolean(wish?.approvedBy)
      : !hasPartner || isPastProposal(wish?.phase ?? 'idea');
  });

export const awaitsDecisionBy = (userId: string, wish: Wish): boolean =>
  wish.ownerId !== userId && wish.phase === 'proposed';

/** Whether a user may move a wish to a phase. A partner approves, or rejects back to Idea. */
export const mayMoveWish = (
  userId: string,
  wish: Wish,
  phase: Phase,
  hasPartner: boolean,
): boolean =>
  phase === wish.phase ||
  (wish.ownerId === userId
    ? ownerPhases(wish, hasPartner).includes(phase)
    : awaitsDecisionBy(userId, wish) &&
      (phase === 'approved' || phase === 'idea'));

/** A wish as a user's move leaves it: the approval is the partner's, and lapses on going back. */
export const moveWish = (userId: string, wish: Wish, phase: Phase): Wish => {
  const approver = awaitsDecisionBy(userId, wish) ? userId : wish.approvedBy;
  return {
    ...wish,
    phase,
    approvedBy: isPastProposal(phase) ? approver : null,
  };
};

/**
 * A wish from an export, as an account takes it in. An old approval does not bind today's partner,
 * who is asked again unless the wish is done.
 */
export const restoredWish = (wish: Wish, hasPartner: boolean): Wish => {
  if (!hasPartner || !isPastProposal(wish.phase)) {
    return wish;
  }
  return wish.phase === 'done'
    ? { ...wish, approvedBy: DELETED_PARTNER }
    : { ...wish, phase: 'proposed', approvedBy: null };
};

/** Whether a new wish may bring along the approval of a partner who is gone. */
export const keepsApproval = (wish: Wish, hasPartner: boolean): boolean =>
  wish.approvedBy === DELETED_PARTNER &&
  isPastProposal(wish.phase) &&
  restoredWish(wish, hasPartner).phase === wish.phase;

export const isRejected = (wish: Wish): boolean =>
  wish.rejected && wish.phase === 'idea';

export type Estimate = Pick<Wish, 'estCost' | 'currency'>;

/** Whether a wish may now cost more than was agreed. Adding or removing the estimate counts. */
export const exceeds = (now: Estimate, agreed: Estimate): boolean =>
  now.estCost === null || agreed.estCost === null
    ? now.estCost !== agreed.estCost
    : now.estCost > agreed.estCost ||
      (agreed.currency !== null && now.currency !== agreed.currency);

/** Whether a new estimate is more than a wish's approval covers. */
export const outgrowsApproval = (
  wish: Wish,
  estimate: Estimate,
  partnerId: string | null,
): boolean =>
  partnerId !== null && wish.approvedBy !== null && exceeds(estimate, wish);

/** Whether an edit sends an approved wish back to Proposed. One that is done may stay done. */
export const needsNewApproval = (
  wish: Wish,
  edited: Estimate & Pick<Wish, 'phase'>,
  partnerId: string | null,
): boolean =>
  outgrowsApproval(wish, edited, partnerId) &&
  edited.phase !== 'idea' &&
  !(wish.phase === 'done' && edited.phase === 'done');
