import { addDays, dayOf } from '../dates/days';
import type { Task } from '../entities/task';
import type { Ledger } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { outcomeOf, routinesOf } from '../tasks/outcome';
import { DAYS } from './everyday';
import type { Search, Trial } from './pattern';
import { fewerHits } from './statistics';

const RECENT_DAYS = 13 * 7;
const MOST_RECENT = 40;
const LEAST_DUE = 6;
const LEAST_DROP = 0.25;

/** Running routines that are done on their day less often than they were. */
export const searchRoutines = (ledger: Ledger, { today }: Viewer): Search => {
  const [from, recentFrom] = [
    addDays(today, -DAYS),
    addDays(today, -RECENT_DAYS),
  ];
  const keptOf = (tasks: readonly Task[]): number =>
    tasks.filter(task => outcomeOf(task, today) === 'onTime').length;

  const trials = routinesOf(ledger.tasks).flatMap(
    ({ occurrences, latest, ended }): Trial[] => {
      const past = occurrences.filter(
        task => task.dueAt >= from && task.dueAt < today,
      );
      const recent = past
        .filter(task => task.dueAt >= recentFrom)
        .slice(-MOST_RECENT);
      const [due, dueBefore] = [recent.length, past.length - recent.length];
      if (ended || Math.min(due, dueBefore) < LEAST_DUE) {
        return [];
      }
      const kept = keptOf(recent);
      const keptBefore = keptOf(past) - kept;
      const query = {
        of: 'tasks' as const,
        ids: recent.map(task => task.id),
        range: { from: dayOf(recent[0].dueAt), to: today },
      };
      return [
        {
          p: fewerHits(kept, due, keptBefore, dueBefore),
          confirm: () =>
            keptBefore / dueBefore - kept / due < LEAST_DROP
              ? null
              : {
                  kind: 'routine',
                  title: latest.title,
                  kept,
                  due,
                  keptBefore,
                  dueBefore,
                  query,
                },
        },
      ];
    },
  );
  return { trials };
};
