import { newestFirst } from '../costs/recent';
import type { Day } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import type { ExpiryItem } from '../entities/pantry';
import type { Task } from '../entities/task';
import type { Ref, Wish } from '../entities/wish';
import { latestEvents } from '../events/list';
import { costsByEvent, type Linked, projectOf } from './links';
import { allRecords, type Ledger, recordsIn } from './table';
import { listedTasks } from '../tasks/lists';
import { byDue } from '../tasks/outcome';

export type Contents = {
  events: LifeEvent[];
  costs: Cost[];
  tasks: Task[];
  wishes: Wish[];
  expiryItems: ExpiryItem[];
};

/** Everything that is linked to an event, or to a project and its events. */
export const contentsOf = (
  ledger: Ledger,
  { type, id }: Ref,
  today: Day,
): Contents => {
  const isEvent = type === 'event';
  const isLinked = (record: Linked): boolean =>
    (isEvent ? record.eventId : projectOf(ledger, record)?.id) === id;
  const costs = isEvent
    ? [...(costsByEvent(ledger.costs).get(id) ?? [])]
    : allRecords(ledger.costs).filter(isLinked);
  return {
    events: isEvent ? [] : latestEvents(ledger.events).filter(isLinked),
    costs: costs.sort(newestFirst),
    tasks: listedTasks(ledger.tasks, today)
      .filter(isLinked)
      .sort((a, b) => byDue(b, a)),
    wishes: allRecords(ledger.wishes).filter(
      wish => wish.sourceRef?.id === id || wish.destRef?.id === id,
    ),
    expiryItems: recordsIn(ledger['expiry-items'], { kinds: ['open'] }).filter(
      isLinked,
    ),
  };
};
