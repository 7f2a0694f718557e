import { type Wish, WISH_PHASES } from '../entities/wish';

type Phase = Wish['phase'];
type Progress = Pick<Wish, 'phase' | 'approvedBy'>;

/** All that a partner may change of a wish, by approving or rejecting it. */
export const PARTNER_WISH_FIELDS = ['phase', 'approvedBy'] as const;

const isPastProposal = (phase: Phase): boolean =>
  phase !== 'idea' && phase !== 'proposed';

/** The phases that its owner may give a wish, which is null when new. */
export const ownerPhases = (
  wish: Progress | null,
  hasPartner: boolean,
): Phase[] =>
  WISH_PHASES.filter(phase => {
    if (!isPastProposal(phase)) {
      return true;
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
