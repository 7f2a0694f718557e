import { dayOf } from '../dates/days';
import { allRecords } from '../ledger/table';
import { aRecord, ledgerOf } from '../testing';
import { dueAtOn } from './recurrence';

export const rule = (type, fields = {}) => ({
  type,
  interval: 1,
  weekdays: [],
  monthDay: null,
  ...fields,
});
export const DAILY = rule('daily');
export const MONDAYS = rule('weekly', { weekdays: [1] });

export const aTask = (day, fields = {}) =>
  aRecord('tasks', { dueAt: dueAtOn(day, '09:00'), ...fields });
export const tableOf = (...tasks) => ledgerOf({ tasks }).tasks;
export const noon = day => dueAtOn(day, '12:00');
export const daysOf = tasks => tasks.map(task => dayOf(task.dueAt));

const DERIVED = '1970-01-01T00:00:00.001Z';

/** Applies a change as the store does: a derived write is stamped in 1970, and yields to real work. */
export const applied = (table, { writes }) => {
  const records = new Map(allRecords(table).map(task => [task.id, task]));
  for (const { task, before } of writes) {
    if (before || (records.get(task.id)?.updatedAt ?? DERIVED) === DERIVED) {
      records.set(task.id, {
        ...task,
        updatedAt: before ? '2027-01-01T00:00:00.000Z' : DERIVED,
      });
    }
  }
  return tableOf(...records.values());
};
