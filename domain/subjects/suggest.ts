import { noteKey } from '../costs/notes';
import { type Day, dayOf } from '../dates/days';
import type { Cost } from '../entities/cost';
import { foldSearch } from '../fold';
import { isBudget } from '../goals/dates';
import { groupBy } from '../group';
import { allRecords, type Ledger, summarize } from '../ledger/table';
import type { Viewer } from '../ledger/viewer';
import { sumBy } from '../lists';
import { dimensionsOf } from '../reports/dimensions';
import { type Facet, groupByFacet } from '../reports/events';
import { pastEvents } from '../reports/records';
import { wordsOf } from '../reports/search';
import { spendingOf } from '../reports/spending';
import { type Subject, SUBSCRIPTIONS } from './subject';

const TYPES = [
  'subscriptions',
  'regular',
  'goal',
  'category',
  'tag',
  'kind',
  'project',
  'trip',
  'detail',
  'shop',
  'place',
  'value',
] as const;

export type SubjectType = (typeof TYPES)[number];

/** A goal and a trip have pages of their own. */
type Destination = Subject | { goalId: string } | { tripId: string; day: Day };

export type NamedSubject = {
  type: SubjectType;
  name: string;
  subject: Destination;
  /** The name, folded for searching. */
  text: string;
};

/** How the app shows what is not in the user's own words. */
type Names = {
  subscriptions: string;
  regular: string;
  category: (key: string) => string;
  kind: (key: string) => string;
};

const shopsIn = summarize((costs: readonly Cost[]) =>
  Array.from(
    groupBy(costs, cost => noteKey(cost) || null),
    ([key, all]) => ({
      key,
      name: all[0].note.trim(),
      count: all.length,
    }),
  ),
);

/** Everything in a ledger that has a page, the most used of each type first. */
export const subjectsOf = (
  ledger: Ledger,
  viewer: Viewer,
  names: Names,
): NamedSubject[] => {
  const events = pastEvents(ledger, viewer, {});
  const members = events.map(event => ({ event }));
  const details = dimensionsOf(events);
  const valuesOf = (
    facet: Facet,
    nameOf: (label: string) => string = label => label,
  ): [string, Subject][] =>
    groupByFacet(members, facet).map(({ label, conditions }) => [
      nameOf(label),
      conditions,
    ]);
  const categories = [...spendingOf(ledger, viewer, {}).totalByCategory].sort(
    (a, b) => b[1].amount - a[1].amount,
  );
  const found: Record<SubjectType, [string, Destination][]> = {
    subscriptions:
      categories.length > 0 ? [[names.subscriptions, SUBSCRIPTIONS]] : [],
    goal: allRecords(ledger.goals)
      .filter(goal => !isBudget(goal))
      .sort((a, b) => Number(a.archived) - Number(b.archived))
      .map(({ id, title }) => [title, { goalId: id }]),
    trip: events
      .filter(({ kind }) => kind === 'trip')
      .map(({ id, title, startAt }) => [
        title,
        { tripId: id, day: dayOf(startAt) },
      ]),
    regular: categories.length > 0 ? [[names.regular, { regular: true }]] : [],
    category: categories.map(([category]) => [
      names.category(category),
      { category },
    ]),
    tag: valuesOf({ by: 'tag' }),
    kind: valuesOf({ by: 'kind' }, names.kind),
    project: allRecords(ledger.projects).map(({ id, name }) => [
      name,
      { projectId: id },
    ]),
    detail: details.map(({ key, label }) => [label, { dimension: { key } }]),
    shop: Array.from(
      groupBy(shopsIn(ledger.costs, {}).flat(), shop => shop.key).values(),
      all => ({
        ...all[all.length - 1],
        count: sumBy(all, ({ count }) => count),
      }),
    )
      .sort((a, b) => b.count - a.count)
      .map(({ key, name }) => [name, { note: key }]),
    place: valuesOf({ by: 'place' }),
    value: details
      .filter(({ isNumeric }) => !isNumeric)
      .flatMap(({ key, label }) =>
        valuesOf({ by: 'dimension', key }, value => `${label}: ${value}`),
      ),
  };
  return TYPES.flatMap(type =>
    found[type].map(([name, subject]) => ({
      type,
      name,
      subject,
      text: foldSearch(name),
    })),
  );
};

const MOST_SHOWN = 8;
/** The last letters of a longer word may differ, so that `grocery` finds `Groceries`. */
const stemOf = (word: string): string =>
  /^[a-z]{5,}$/.test(word) ? word.replace(/(?:ies|es|[sy])$/, '') : word;

/** The subjects whose names hold what was typed, those that begin with it first. With nothing typed, one of each type. */
export const suggestSubjects = (
  subjects: readonly NamedSubject[],
  typed: string,
): NamedSubject[] => {
  const words = wordsOf(typed).map(stemOf);
  if (words.length === 0) {
    return [...groupBy(subjects, ({ type }) => type).values()].map(
      ([first]) => first,
    );
  }
  const found = subjects.filter(({ text }) =>
    words.every(word => text.includes(word)),
  );
  const begins = ({ text }: NamedSubject): boolean => text.startsWith(words[0]);
  return [
    ...found.filter(begins),
    ...found.filter(each => !begins(each)),
  ].slice(0, MOST_SHOWN);
};
