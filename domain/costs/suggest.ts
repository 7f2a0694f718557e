import { type Day, daysBetween } from '../dates/days';
import type { Draft } from '../entities';
import type { Cost } from '../entities/cost';
import { eventsUnderWay, tripOn } from '../events/list';
import { foldLabel } from '../fold';
import { costsByEvent, eventOf } from '../ledger/links';
import { findRecord, type Ledger, recordsIn, summarize } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { type Couple, householdIdFor } from '../sharing/household';
import { peopleAgain } from '../sharing/reach';
import {
  categoriesOf,
  categoryNamed,
  nameToday,
  resolveCategory,
} from './categories';
import { newestFirst, recentMonths } from './recent';
import { repeatedOf } from './repeating';

/** How many of the latest costs the habits are read from, so that a long ledger is no slower. */
const CATEGORY_SAMPLE = 300;
const NOTE_SAMPLE = 2_000;

/** The user's categories and any others used lately, by today's names and most used first. Rent that logs itself is no use of one. */
export const rankCategories = (ledger: Ledger): string[] => {
  const { costs } = ledger;
  const uses = new Map(
    categoriesOf(ledger).map(({ key, name }) => [key, { name, count: 0 }]),
  );
  for (const { category, repeatingId } of recordsIn(
    costs,
    recentMonths(costs, CATEGORY_SAMPLE),
  ).reverse()) {
    const key = resolveCategory(ledger, category);
    const use = uses.get(key) ?? {
      name: nameToday(ledger, category),
      count: 0,
    };
    uses.set(key, use);
    use.count += repeatingId ? 0 : 1;
  }
  return [...uses.values()]
    .sort((a, b) => b.count - a.count)
    .map(use => use.name);
};

/** Those of them that are not hidden. */
export const offeredCategories = (ledger: Ledger): string[] =>
  rankCategories(ledger).filter(name => !categoryNamed(ledger, name).hidden);

const byNote = summarize((costs: readonly Cost[]) => {
  const latest = new Map<string, Cost>();
  for (const cost of costs) {
    const key = foldLabel(cost.note);
    const other = latest.get(key);
    if (key && (!other || newestFirst(cost, other) < 0)) {
      latest.set(key, cost);
    }
  }
  return latest;
});

/** The category that a note had when it was last used, or else that its first words had. */
export const categoryOfNote = (
  costs: Ledger['costs'],
  note: string,
): string | undefined => {
  const recent = byNote(costs, recentMonths(costs, NOTE_SAMPLE));
  const words = foldLabel(note).split(' ');
  for (let count = words.length; count > 0; count -= 1) {
    const key = words.slice(0, count).join(' ');
    const [latest] = recent
      .flatMap(notes => notes.get(key) ?? [])
      .sort(newestFirst);
    if (latest) {
      return latest.category;
    }
  }
  return undefined;
};

/** Recent notes that begin with what was typed. */
export const notesLike = (
  costs: Ledger['costs'],
  typed: string,
  count: number,
): string[] => {
  const start = foldLabel(typed);
  const notes = new Map<string, string>();
  const recent = start ? byNote(costs, recentMonths(costs, NOTE_SAMPLE)) : [];
  for (const latest of recent.reverse()) {
    for (const [key, { note }] of latest) {
      if (
        key !== start &&
        key.startsWith(start) &&
        !notes.has(key) &&
        notes.size < count
      ) {
        notes.set(key, note);
      }
    }
  }
  return [...notes.values()];
};

/** The currency of the cost that was last logged on an event. */
export const lastCurrencyOf = (
  costs: Ledger['costs'],
  eventId: string | null | undefined,
): string | undefined =>
  eventId
    ? [...(costsByEvent(costs).get(eventId) ?? [])].sort(newestFirst)[0]
        ?.currency
    : undefined;

/** More than a year away, as a mistyped year would be. */
export const isFarOff = (date: Day, today: Day): boolean =>
  Math.abs(daysBetween(today, date)) > 366;

/** "Log again": the same cost today, less what belonged to its own time or its own owner. */
export const repeatOf = (
  ledger: Ledger,
  viewer: Viewer,
  couple: Couple,
  cost: Cost,
): Partial<Draft<'costs'>> => {
  const event = eventOf(ledger, cost);
  const project = findRecord(ledger.projects, cost.projectId);
  const trip = project ? undefined : tripOn(ledger.events, viewer.today);
  return {
    amount: cost.amount,
    currency: cost.currency,
    category: nameToday(ledger, cost.category),
    note: cost.note,
    refund: cost.refund,
    ...peopleAgain(ledger, couple, cost),
    eventId:
      event && eventsUnderWay(ledger.events, viewer.today).includes(event)
        ? event.id
        : (householdIdFor(ledger, couple, cost, viewer.today) ??
          trip?.id ??
          null),
    projectId: project && !project.archived ? project.id : null,
  };
};

/** A refund of all of a cost, which undoes it in every total, share and balance. */
export const refundOf = (cost: Cost): Partial<Draft<'costs'>> => ({
  ...repeatedOf(cost),
  refund: true,
  eventId: cost.eventId,
  rate: cost.rate,
});
