import type { Cost } from '../entities/cost';
import { foldLabel, foldSearch } from '../fold';
import { remember, rememberByText } from '../remember';

const keyOf = rememberByText(foldLabel);

/** One key for every spelling of a cost's note. */
export const noteKey = ({ note }: Pick<Cost, 'note'>): string => keyOf(note);

/** The costs' notes, folded for searching in one go and in their order. */
export const searchableNotes = remember((costs: readonly Cost[]) =>
  foldSearch(
    costs.map(({ note }) => note.replace(/\n/g, ' ')).join('\n'),
  ).split('\n'),
);
