import { LIMITS } from '@domain/limits';
import { cleanCode, codeKey } from '@domain/pantry/barcode';

import type { Tables } from '../database/tables';
import type { ExportRow } from './readExport';

export type CatalogueEntry = Tables['catalogue'];

export type SkipReason =
  | 'more cells than the header'
  | 'no code'
  | 'code rounded by a spreadsheet (format the column as text)'
  | 'code is not a barcode'
  | 'no product name'
  | 'garbled text (save the file as UTF-8)';

/** One line that fits a product's field, never cut inside a character. */
const fit = (text: string, max: number): string =>
  text
    .replace(/\p{Cc}+/gu, ' ')
    .trim()
    .slice(0, max)
    .replace(/\p{Cs}$/u, '');

const listOf = (cell: string): string[] =>
  cell.split(',').filter(part => part.trim());

/** Categories run from broad to narrow, and some start with their language: `en:Soups`. */
const narrowest = (categories: string): string =>
  (listOf(categories).at(-1) ?? '').replace(/^\s*[a-z]{2}:/, '');

/** What the catalogue keeps of a row, or why it keeps nothing. */
export const entryOf = (row: ExportRow): CatalogueEntry | SkipReason => {
  if (row.isShifted) {
    return 'more cells than the header';
  }
  const code = cleanCode(row.code);
  if (!code) {
    return 'no code';
  }
  if (/^\d([.,]\d+)?E\+?\d+$/i.test(code)) {
    return 'code rounded by a spreadsheet (format the column as text)';
  }
  if (
    !/^[\w-]+$/.test(code) ||
    !/\d/.test(code) ||
    code.length > LIMITS.title
  ) {
    return 'code is not a barcode';
  }
  const entry = {
    code: codeKey(code),
    name: fit(row.name, LIMITS.label),
    brand: fit(listOf(row.brands)[0] ?? '', LIMITS.label),
    category: fit(narrowest(row.categories), LIMITS.name),
  };
  if (!entry.name) {
    return 'no product name';
  }
  return Object.values(entry).some(text => text.includes('\ufffd'))
    ? 'garbled text (save the file as UTF-8)'
    : entry;
};
