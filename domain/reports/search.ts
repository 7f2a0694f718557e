import { searchableNotes } from '../costs/notes';
import type { Cost } from '../entities/cost';
import type { LifeEvent } from '../entities/event';
import { foldSearch } from '../fold';
import { type Linked, projectOf } from '../ledger/links';
import { allRecords, type Ledger } from '../ledger/table';
import { readAmount } from '../money/typed';
import { remember, rememberByText } from '../remember';
import type { Line, MonthLines } from './lines';
import type { Conditions } from './query';

/** Each is true of a record in which every word of a search is found. */
type Search = {
  event: (event: LifeEvent) => boolean;
  /** A caller that has folded the note already passes it. */
  cost: (line: Line, note?: string) => boolean;
  /** Any other record, by its folded text and its project. */
  other: (text: string, record?: Linked) => boolean;
};

export const wordsOf = (text: string = ''): string[] =>
  foldSearch(text)
    .split(/\s+/)
    .map(word => word.replace(/^#(?=.)/, ''))
    .filter(Boolean);

const eventText = remember((event: LifeEvent) =>
  foldSearch(
    [
      event.title,
      event.place,
      event.note,
      ...event.tags,
      ...event.dimensions.flatMap(({ key, value }) => [key, value]),
    ].join('\n'),
  ),
);

const noteText = remember(({ note }: Cost) => foldSearch(note));

/** What a word reads as in a currency, with either decimal mark. A sum or a date is no amount. */
const amountsIn = (word: string, currency: string): number[] =>
  ['.', ','].flatMap(mark => {
    const read = /[-+*×]/.test(word) ? null : readAmount(word, currency, mark);
    return read?.ok ? read.value : [];
  });

const wordSearch = (
  ledger: Pick<Ledger, 'events' | 'projects'>,
  word: string,
  shownAs: Conditions['shownAs'],
): Search => {
  const projects = allRecords(ledger.projects).filter(({ name }) =>
    foldSearch(name).includes(word),
  );
  const isProject = (record?: Linked): boolean => {
    const project = record && projects.length > 0 && projectOf(ledger, record);
    return Boolean(project && projects.includes(project));
  };
  const isCategory = rememberByText(key =>
    foldSearch(`${key}\n${shownAs?.[key] ?? ''}`).includes(word),
  );
  const amounts = /\p{Nd}/u.test(word)
    ? rememberByText(currency => amountsIn(word, currency))
    : null;
  return {
    event: event => eventText(event).includes(word) || isProject(event),
    cost: ({ cost, category, event, currency, mine }, note = noteText(cost)) =>
      note.includes(word) ||
      isCategory(category) ||
      (event !== undefined && eventText(event).includes(word)) ||
      isProject(cost) ||
      (amounts !== null &&
        (amounts(cost.currency).includes(cost.amount) ||
          (!cost.splits.some(({ mode }) => mode === 'period') &&
            amounts(currency).includes(Math.abs(mine))))),
    other: (text, record) => text.includes(word) || isProject(record),
  };
};

/** What a query's text finds, or null if it has no words. */
export const searchOf = (
  ledger: Pick<Ledger, 'events' | 'projects'>,
  { text, shownAs }: Pick<Conditions, 'text' | 'shownAs'>,
): Search | null => {
  const words = text
    ? wordsOf(text).map(word => wordSearch(ledger, word, shownAs))
    : [];
  return words.length <= 1
    ? (words[0] ?? null)
    : {
        event: event => words.every(word => word.event(event)),
        cost: (line, note) => words.every(word => word.cost(line, note)),
        other: (said, record) => words.every(word => word.other(said, record)),
      };
};

/** The lines that a search finds among all of a month's. */
export const linesFound = (
  search: Search,
  { costs, lines }: MonthLines,
): Line[] => {
  const notes = lines[0]?.days ? [] : searchableNotes(costs);
  return lines.filter((line, index) => search.cost(line, notes[index]));
};
