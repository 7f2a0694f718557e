import type { Readable } from 'node:stream';

import type { Db } from '../database/tables';
import { storeEntries } from './catalogue';
import { type CatalogueEntry, entryOf, type SkipReason } from './entry';
import { readExport } from './readExport';

/** Each batch is a transaction of its own, so a running server waits for one at most. */
const BATCH_SIZE = 1_000;
const LINES_NAMED = 10;

export type ImportReport = {
  rows: number;
  imported: number;
  /** By reason: how many rows, and the lines of the first few. */
  skipped: Map<SkipReason, { count: number; lines: number[] }>;
};

/** Adds an export's products to the catalogue. A later row replaces one with the same code. */
export const importExport = async (
  db: Db,
  file: Readable,
  onProgress?: (report: ImportReport) => void,
): Promise<ImportReport> => {
  const report: ImportReport = { rows: 0, imported: 0, skipped: new Map() };
  const batch = new Map<string, CatalogueEntry>();

  const flush = async (): Promise<void> => {
    if (batch.size > 0) {
      await storeEntries(db, [...batch.values()]);
      batch.clear();
    }
  };

  for await (const row of readExport(file)) {
    const entry = entryOf(row);
    if (typeof entry === 'string') {
      const { count = 0, lines = [] } = report.skipped.get(entry) ?? {};
      report.skipped.set(entry, {
        count: count + 1,
        lines: count < LINES_NAMED ? [...lines, row.line] : lines,
      });
    } else {
      batch.set(entry.code, entry);
      report.imported += 1;
    }
    report.rows += 1;
    if (report.rows % BATCH_SIZE === 0) {
      await flush();
      onProgress?.(report);
    }
  }
  await flush();
  return report;
};
