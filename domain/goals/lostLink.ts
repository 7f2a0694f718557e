import type { Goal } from '../entities/goal';
import { findRecord, type Ledger } from '../ledger/table';
import { routinesOf } from '../tasks/routines';

type LostLink = 'routineGone' | 'routineEnded' | 'eventGone' | 'projectGone';

/** Why nothing new can count toward a goal, if that is so. */
export const lostLinkOf = (
  ledger: Ledger,
  { filter }: Goal,
): LostLink | null => {
  const { seriesId, eventId, projectId } = filter;
  if (seriesId) {
    const routine = routinesOf(ledger.tasks).find(
      each => each.seriesId === seriesId,
    );
    if (!routine || routine.ended) {
      return routine ? 'routineEnded' : 'routineGone';
    }
  }
  if (eventId && !findRecord(ledger.events, eventId)) {
    return 'eventGone';
  }
  return projectId && !findRecord(ledger.projects, projectId)
    ? 'projectGone'
    : null;
};
