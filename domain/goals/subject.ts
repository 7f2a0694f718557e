import type { Goal } from '../entities/goal';
import { findRecord, type Ledger } from '../ledger/table';
import { routinesOf } from '../tasks/routines';

type Loss = 'routineGone' | 'routineEnded' | 'eventGone' | 'projectGone';

/** Why nothing new can count toward a goal, if that is so. */
export const lossOf = (ledger: Ledger, { filter }: Goal): Loss | null => {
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
