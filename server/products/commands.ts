import { open } from 'node:fs/promises';

import type { Command } from 'commander';

import { withContext } from '../context';
import type { Db } from '../database/tables';
import { catalogueSize } from './catalogue';
import { importExport, type ImportReport } from './importExport';

const PROGRESS_MS = 2_000;

const figure = (count: number): string => count.toLocaleString('en');

const printReport = ({ rows, imported, skipped }: ImportReport): void => {
  console.log(`Imported ${figure(imported)} of ${figure(rows)} rows.`);
  for (const [reason, { count, lines }] of skipped) {
    const where = `${count > 1 ? 'lines' : 'line'} ${lines.join(', ')}`;
    const more = count > lines.length ? ', …' : '';
    console.log(`Skipped ${figure(count)}: ${reason}; ${where}${more}`);
  }
};

const importFile = async (db: Db, path: string): Promise<void> => {
  const handle = await open(path);
  const { size } = await handle.stat();
  const file = handle.createReadStream();
  let shownAt = 0;

  const showProgress = ({ rows }: ImportReport): void => {
    if (Date.now() - shownAt >= PROGRESS_MS) {
      shownAt = Date.now();
      // A pipe has no size.
      const percent = size && Math.floor((file.bytesRead / size) * 100);
      console.error(`Read ${figure(rows)} rows${size ? ` (${percent}%)` : ''}`);
    }
  };

  const report = await importExport(db, file, showProgress).finally(() =>
    file.destroy(),
  );
  printReport(report);
  if (report.imported === 0) {
    throw new Error('no row has both a code and a product name');
  }
  console.log(`Products in the catalogue: ${figure(await catalogueSize(db))}`);
};

export const productCommands = (program: Command): void => {
  program
    .command('import-products')
    .description('add an Open Food Facts export to the product catalogue')
    .argument('<file>', 'the CSV export, gzipped or not')
    .action((path: string) =>
      withContext(({ db }) =>
        importFile(db, path).catch((error: NodeJS.ErrnoException) => {
          const cause = error.code?.startsWith('Z_')
            ? `the gzip file is damaged or cut short (${error.message}). Download it again.`
            : error.message;
          throw new Error(`The import of ${path} stopped: ${cause}`);
        }),
      ),
    );
};
