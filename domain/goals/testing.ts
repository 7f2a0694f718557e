import { aRecord, aViewer, ledgerOf } from '../testing';
import { periodsWithin } from './history';

export const aGoal = (kind, period, startsOn, value, fields = {}) =>
  aRecord('goals', {
    kind,
    period,
    startsOn,
    targets: [{ from: startsOn, value }],
    ...fields,
  });
export const costs = (...rows) =>
  rows.map(([date, amount, fields]) =>
    aRecord('costs', { date, amount, ...fields }),
  );
export const events = (...days) =>
  days.map(day => aRecord('events', { startAt: `${day}T10:00:00+09:00` }));
export const entries = (goal, ...rows) => ({
  'goal-entries': rows.map(([date, value]) =>
    aRecord('goal-entries', { goalId: goal.id, date, value }),
  ),
});
export const history = (goal, records, viewer = {}) =>
  periodsWithin(ledgerOf(records), goal, aViewer(viewer));
export const outcomes = (...args) => history(...args).map(row => row.outcome);
