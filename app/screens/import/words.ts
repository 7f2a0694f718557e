import { t } from 'i18next';

import { format } from '@config/format';
import type { RefusedFile } from '@domain/import/files';
import { LIMITS } from '@domain/limits';
import type { ExportRefusal } from '@domain/restore/read';

/** For a plural sentence that also shows its number. */
export const counted = (count: number): { count: number; number: string } => ({
  count,
  number: format.number(count),
});

export const refusedText = ({ name, problem }: RefusedFile): string =>
  t(`dataImport.problems.${problem}`, {
    name,
    megabytes: LIMITS.importBytes / 2 ** 20,
    rows: format.number(LIMITS.importRows),
  });

export const exportRefusalText = ({ refusal, file }: ExportRefusal): string =>
  refusal === 'tooManyRows'
    ? refusedText({ name: file, problem: refusal })
    : t(`dataExport.restore.refusals.${refusal}`, { name: file });
