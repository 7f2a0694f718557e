import type { Wish } from '../entities/wish';
import type { User } from '../sync/wire';
import { isRejected } from './wishes';

export type NoticeKind = 'added' | 'proposed' | 'approved' | 'rejected';

/** What a wish that sync brought should tell this user, if anything. */
export const noticeOf = (
  user: Pick<User, 'id' | 'linkedAt'>,
  before: Wish | null,
  after: Wish | null,
): NoticeKind | null => {
  if (!after || !user.linkedAt) {
    return null;
  }
  if (after.ownerId === user.id) {
    if (before && isRejected(after) && !isRejected(before)) {
      return 'rejected';
    }
    return before && after.approvedBy && !before.approvedBy ? 'approved' : null;
  }
  // Linking delivers the partner's older wishes too, and those are no news.
  if (!before && Date.parse(after.updatedAt) < Date.parse(user.linkedAt)) {
    return null;
  }
  if (after.phase === 'proposed' && before?.phase !== 'proposed') {
    return 'proposed';
  }
  return before ? null : 'added';
};
