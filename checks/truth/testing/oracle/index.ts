// The figures that the app should show, worked out the slow way from plain lists of records.
// Nothing in this folder may import the app's code.
import { events } from './events';
import { habits, tasksOf, verdictsOf } from './habits';
import { loggedTest } from './logging';
import { byDay, sharesOf, totalOf, within } from './money';
import { spending } from './spending';
import { subjects } from './subjects';

export { netsOf } from './money';
export { evidenceFor } from './patterns';

export const worldOf = (life, viewer) => {
  const shares = sharesOf(life, viewer);
  const parts = shares.flatMap(byDay);
  const total = some => totalOf(some, viewer.currency);
  const world = {
    ...viewer,
    // A Household's costs count, but it is no outing.
    life: { ...life, events: life.events.filter(event => !event.household) },
    shares,
    parts,
    total,
    spent: range => total(within(parts, range)),
    isLogged: loggedTest(shares, viewer.today),
    tasks: tasksOf(life, viewer.today),
  };
  return { ...world, verdicts: verdictsOf(world) };
};

/** By the names in ../readings.ts. Each takes a world and a period. */
export const EXPECTED = { ...spending, ...events, ...habits, ...subjects };
