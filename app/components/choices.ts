import { alphabetically } from '@domain/alphabet';
import { distinctLabels, foldLabel } from '@domain/fold';
import { allRecords, type Ledger } from '@domain/ledger/table';

import type { Option } from './option';

type Choice = Option<string | null>;

/** Labels as choices. The chosen one is among them in its own spelling, even if no record has it now. */
export const labelChoices = (
  labels: readonly string[],
  chosen: string | null | undefined,
  nameOf: (label: string) => string = label => label,
): Choice[] =>
  distinctLabels([...labels, chosen ?? '']).map(label => ({
    value: chosen && foldLabel(chosen) === foldLabel(label) ? chosen : label,
    label: nameOf(label),
  }));

export const projectChoices = (projects: Ledger['projects']): Choice[] =>
  [...allRecords(projects)]
    .sort(
      (a, b) =>
        Number(a.archived) - Number(b.archived) ||
        alphabetically(a.name, b.name),
    )
    .map(({ id, name }) => ({ value: id, label: name }));
