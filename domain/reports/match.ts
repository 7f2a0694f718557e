import { remember } from '../remember';
import { categoryKey, resolveCategory } from '../costs/categories';
import { noteKey } from '../costs/notes';
import { isRepeating } from '../costs/startRepeating';
import { type Day, isWithin, weekdayOf } from '../dates/days';
import { isOuting, type LifeEvent } from '../entities/event';
import { type Linked, projectOf } from '../ledger/links';
import { type Ledger } from '../ledger/table';
import { foldLabel } from '../fold';
import type { Line } from './lines';
import type { Conditions } from './query';
import { searchOf } from './search';

export type Test<T> = (subject: T) => boolean;

export const allOf = <T>(
  tests: (Test<T> | false | undefined | '')[],
): Test<T> | null => {
  const given = tests.filter(test => typeof test === 'function');
  if (given.length <= 1) {
    return given[0] ?? null;
  }
  return subject => given.every(test => test(subject));
};

export const among = (ids: readonly string[]): Test<{ id: string }> => {
  const set = new Set(ids);
  return ({ id }) => set.has(id);
};

/** An event's labels, folded so that every spelling of one is the same. */
export const labelsOf = remember((event: LifeEvent) => ({
  place: foldLabel(event.place),
  tags: event.tags.map(foldLabel),
  dimensions: event.dimensions.map(({ key, value }) => ({
    key: foldLabel(key),
    value: foldLabel(value),
  })),
}));

/** What a query asks of an event, or null if it asks nothing. */
export const eventTest = (query: Conditions): Test<LifeEvent> | null => {
  const { eventId, eventIds, eventKind, dimension } = query;
  const [tag, place, key, value] = [
    query.tag,
    query.place,
    dimension?.key,
    dimension?.value,
  ].map(label => label && foldLabel(label));
  return allOf<LifeEvent>([
    eventId && (event => event.id === eventId),
    query.anyEvent && isOuting,
    eventIds && among(eventIds),
    eventKind && (event => event.kind === eventKind && isOuting(event)),
    tag && (event => labelsOf(event).tags.includes(tag)),
    place && (event => labelsOf(event).place === place),
    key &&
      (event =>
        labelsOf(event).dimensions.some(
          held => held.key === key && (!value || held.value === value),
        )),
  ]);
};

export const projectTest = (
  ledger: Pick<Ledger, 'events' | 'projects'>,
  projectId: string,
): Test<Linked> => {
  return record =>
    Boolean(record.projectId || record.eventId) &&
    projectOf(ledger, record)?.id === projectId;
};

/** The category that a query asks for, as costs are grouped. */
export const categoryOf = (
  ledger: Pick<Ledger, 'categories'>,
  { category }: Conditions,
): string | undefined =>
  category ? resolveCategory(ledger, category) : undefined;

/** What a query asks of a category's key, or null if it asks nothing. */
export const categoryTest = (
  ledger: Pick<Ledger, 'categories'>,
  query: Conditions,
): Test<string> | null => {
  const only = categoryOf(ledger, query);
  const except = query.exceptCategories?.map(name =>
    resolveCategory(ledger, name),
  );
  return allOf<string>([
    only && (key => key === only),
    except && (key => !except.includes(key)),
  ]);
};

/** What a query asks of a day, its range aside, or null if it asks nothing. */
export const dayTest = ({
  weekday,
  exceptDays,
}: Conditions): Test<Day> | null =>
  allOf<Day>([
    weekday !== undefined && (day => weekdayOf(day) === weekday),
    exceptDays && (day => !exceptDays.some(days => isWithin(day, days))),
  ]);

/** What a query asks of a cost, its range aside, or null if it asks nothing. */
export const costTest = (
  ledger: Ledger,
  query: Conditions,
): Test<Line> | null => {
  const { ids, projectId, fixed } = query;
  const names = query.categoryNames?.map(categoryKey);
  const isDay = dayTest(query) ?? undefined;
  const isCategory = categoryTest(ledger, query) ?? undefined;
  const isEvent = eventTest(query) ?? undefined;
  const isListed = ids && among(ids);
  const isProject = projectId && projectTest(ledger, projectId);
  const note = query.note && foldLabel(query.note);
  return allOf<Line>([
    isCategory && (line => isCategory(line.category)),
    isEvent && (line => Boolean(line.event && isEvent(line.event))),
    isListed && (line => isListed(line.cost)),
    isProject && (line => isProject(line.cost)),
    fixed !== undefined && (line => isRepeating(ledger, line.cost) === fixed),
    names && (line => names.includes(categoryKey(line.cost.category))),
    note !== undefined && (line => noteKey(line.cost) === note),
    searchOf(ledger, query)?.cost,
    isDay && (line => Boolean(line.days) || isDay(line.cost.date)),
  ]);
};
