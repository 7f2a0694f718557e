import { resolveCategory } from '../costs/categories';
import type { DayRange } from '../dates/days';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import type { Goal, GoalEntry } from '../entities/goal';
import type { Task } from '../entities/task';
import { eventOf } from '../ledger/links';
import { type Ledger, remember } from '../ledger/table';
import type { Line, MonthLines } from '../reports/lines';
import { categoryOf, costTest, eventTest, projectTest } from '../reports/match';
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
  /** How the app shows a category, so that a search finds it by that name too. */
  nameOf?: (category: string) => string;
};

/** What a filter lets through. A null leaves a whole type out. */
type Predicates = {
  event: ((event: LifeEvent) => boolean) | null;
  costs: ((month: MonthLines) => Line[]) | null;
  task: ((task: Task) => boolean) | null;
  goal: ((goal: Goal, entry?: GoalEntry) => boolean) | null;
};

const wordsOf = (text: string = ''): string[] =>
  foldSearch(text)
    .split(/\s+/)
    .map(word => word.replace(/^#(?=.)/, ''))
    .filter(Boolean);

export const isNarrowed = (filter: TimelineFilter): boolean =>
  Boolean(
    wordsOf(filter.text).length ||
    filter.types?.length ||
    filter.projectId ||
    filter.category ||
    filter.tag ||
    filter.range,
  );

const eventText = remember((event: LifeEvent) =>
  foldSearch(
    [
      event.title,
      event.place,
      ...event.tags,
      ...event.dimensions.flatMap(({ key, value }) => [key, value]),
    ].join('\n'),
  ),
);

const titleText = remember(({ title }: { title: string }) => foldSearch(title));

const entryText = remember(({ note }: GoalEntry) => foldSearch(note));

/** The costs' notes, folded in one go and in their order. */
export const notesOf = remember((costs: readonly Cost[]) =>
  foldSearch(
    costs.map(({ note }) => note.replace(/\n/g, ' ')).join('\n'),
  ).split('\n'),
);

/** A cost is found by its note, its category, or anything about its event. */
const costSearch = (
  word: string,
  { nameOf }: TimelineFilter,
): ((line: Line, note: string) => boolean) => {
  const categories = new Map<string, boolean>();
  return ({ category, event }, note) => {
    let isNamed = categories.get(category);
    if (isNamed === undefined) {
      const names = `${category}\n${nameOf?.(category) ?? ''}`;
      isNamed = foldSearch(names).includes(word);
      categories.set(category, isNamed);
    }
    return (
      isNamed ||
      note.includes(word) ||
      (event !== undefined && eventText(event).includes(word))
    );
  };
};

export const predicatesOf = (
  ledger: Ledger,
  filter: TimelineFilter,
): Predicates => {
  const { types = [], projectId, tag } = filter;
  const words = wordsOf(filter.text);
  const category = categoryOf(ledger, filter);
  const wants = (type: TimelineType): boolean =>
    types.length === 0 || types.includes(type);
  const says = (text: string): boolean =>
    words.every(word => text.includes(word));
  const isTagged = eventTest({ tag });
  const inProject = projectId ? projectTest(ledger, projectId) : null;
  const hasTag = (event?: LifeEvent): boolean =>
    !isTagged || (event !== undefined && isTagged(event));

  const searches = words.map(word => costSearch(word, filter));
  const search =
    searches.length === 1
      ? searches[0]
      : (line: Line, note: string) => searches.every(test => test(line, note));
  const passes = costTest(ledger, { category, tag, projectId });

  const costs: Predicates['costs'] = ({ costs: all, lines }) => {
    const notes = words.length > 0 && notesOf(all);
    const found = notes
      ? lines.filter((line, index) => search(line, notes[index]))
      : lines;
    return passes ? found.filter(passes) : found;
  };
  const event: Predicates['event'] = record =>
    (words.length === 0 || says(eventText(record))) &&
    hasTag(record) &&
    (!inProject || inProject(record));
  const task: Predicates['task'] = record =>
    (words.length === 0 || says(titleText(record))) &&
    (!tag || hasTag(eventOf(ledger, record))) &&
    (!inProject || inProject(record));
  const goal: Predicates['goal'] = (record, entry) =>
    (words.length === 0 ||
      says(`${titleText(record)}\n${entry ? entryText(entry) : ''}`)) &&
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
