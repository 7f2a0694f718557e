import { remember } from '../remember';
import { resolveCategory } from '../costs/categories';
import type { Day, DayRange } from '../dates/days';
import type { LifeEvent } from '../entities/event';
import type { Goal, GoalEntry } from '../entities/goal';
import type { Task } from '../entities/task';
import { eventOf } from '../ledger/links';
import { type Ledger } from '../ledger/table';
import type { Line, MonthLines } from '../reports/lines';
import { categoryOf, costTest, eventTest, projectTest } from '../reports/match';
import { ALL_TIME } from '../reports/period';
import type { Conditions } from '../reports/query';
import { linesFound, searchOf, wordsOf } from '../reports/search';
import { foldLabel, foldSearch } from '../fold';

export const TIMELINE_TYPES = ['events', 'costs', 'tasks', 'goals'] as const;

export type TimelineType = (typeof TIMELINE_TYPES)[number];

/** Every condition given must hold, and every word of `text`. */
export type TimelineFilter = {
  text?: string;
  /** None means all. */
  types?: TimelineType[];
  projectId?: string;
  category?: string;
  tag?: string;
  range?: DayRange;
  shownAs?: Conditions['shownAs'];
};

/** What a filter lets through. A null leaves a whole type out. */
type Predicates = {
  event: ((event: LifeEvent) => boolean) | null;
  costs: ((month: MonthLines) => Line[]) | null;
  task: ((task: Task) => boolean) | null;
  goal: ((goal: Goal, entry?: GoalEntry) => boolean) | null;
};

/** The days between two, in either order. With no first it has no start, and with no last it ends today. */
export const rangeBetween = (
  first: Day | undefined,
  last: Day | undefined,
  today: Day,
): DayRange | undefined => {
  const [from, to] = [first ?? ALL_TIME.from, last ?? today].sort();
  return first || last ? { from, to } : undefined;
};

export const isNarrowed = (filter: TimelineFilter): boolean =>
  Boolean(
    wordsOf(filter.text).length ||
    filter.types?.length ||
    filter.projectId ||
    filter.category ||
    filter.tag ||
    filter.range,
  );

const titleText = remember(({ title }: { title: string }) => foldSearch(title));

const entryText = remember(({ note }: GoalEntry) => foldSearch(note));

export const predicatesOf = (
  ledger: Ledger,
  filter: TimelineFilter,
): Predicates => {
  const { types = [], projectId, tag } = filter;
  const search = searchOf(ledger, filter);
  const category = categoryOf(ledger, filter);
  const wants = (type: TimelineType): boolean =>
    types.length === 0 || types.includes(type);
  const isTagged = eventTest({ tag });
  const inProject = projectId ? projectTest(ledger, projectId) : null;
  const hasTag = (event?: LifeEvent): boolean =>
    !isTagged || (event !== undefined && isTagged(event));

  const passes = costTest(ledger, { category, tag, projectId });

  const costs: Predicates['costs'] = month => {
    const found = search ? linesFound(search, month) : month.lines;
    return passes ? found.filter(passes) : found;
  };
  const event: Predicates['event'] = record =>
    (!search || search.event(record)) &&
    hasTag(record) &&
    (!inProject || inProject(record));
  const task: Predicates['task'] = record =>
    (!search || search.other(titleText(record), record)) &&
    (!tag || hasTag(eventOf(ledger, record))) &&
    (!inProject || inProject(record));
  const goal: Predicates['goal'] = (record, entry) =>
    (!search ||
      search.other(`${titleText(record)}\n${entry ? entryText(entry) : ''}`, {
        projectId: record.filter.projectId ?? null,
      })) &&
    (!projectId || record.filter.projectId === projectId) &&
    (!tag || foldLabel(record.filter.tag ?? '') === foldLabel(tag)) &&
    (!category ||
      Boolean(
        record.filter.category &&
        resolveCategory(ledger, record.filter.category) === category,
      ));

  return {
    event: wants('events') && !category ? event : null,
    costs: wants('costs') ? costs : null,
    task: wants('tasks') && !category ? task : null,
    goal: wants('goals') ? goal : null,
  };
};
