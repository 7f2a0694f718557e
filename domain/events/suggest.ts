import { remember } from '../remember';
import { foldLabel, foldSearch } from '../fold';
import { groupBy } from '../group';
import { type Ledger } from '../ledger/table';
import { latestEvents } from './list';

const SHOWN = 8;

/** One spelling of each label, most used first. */
const byUse = (labels: readonly string[]): string[] =>
  [...groupBy(labels, label => foldLabel(label) || null).values()]
    .sort((a, b) => b.length - a.length)
    .map(([first]) => first.trim());

export type Vocabulary = {
  tags: string[];
  places: string[];
  keys: string[];
  valuesOf: (key: string) => string[];
};

/** The words of earlier events, so that new ones stay comparable with them. */
export const vocabularyOf = remember((table: Ledger['events']): Vocabulary => {
  const events = latestEvents(table);
  const dimensions = events.flatMap(event => event.dimensions);
  const byKey = groupBy(dimensions, ({ key }) => foldLabel(key));
  return {
    tags: byUse(events.flatMap(event => event.tags)),
    places: byUse(events.map(event => event.place)),
    keys: byUse(dimensions.map(({ key }) => key)),
    valuesOf: key =>
      byUse(byKey.get(foldLabel(key))?.map(({ value }) => value) ?? []),
  };
});

/** The first few labels that hold what was typed, less those already taken. */
export const suggest = (
  labels: readonly string[],
  typed: string,
  taken: readonly string[] = [],
): string[] => {
  const wanted = foldSearch(typed.trim());
  const passed = new Set([typed, ...taken].map(foldLabel));
  const found: string[] = [];
  for (const label of labels) {
    if (
      found.length < SHOWN &&
      !passed.has(foldLabel(label)) &&
      foldSearch(label).includes(wanted)
    ) {
      found.push(label);
    }
  }
  return found;
};

/** Tags as people type several: with commas, or each with its own `#`. */
export const splitTags = (typed: string): string[] =>
  typed
    .split(/[,，、\n]|(?:^|\s)[#＃]/)
    .map(tag => tag.trim())
    .filter(Boolean);
