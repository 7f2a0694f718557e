import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { migrate } from '../server/database/migrate';
import { IN_MEMORY, openSqlite } from '../server/database/sqlite';
import { lookUp } from '../server/products/catalogue';
import { importExport } from '../server/products/importExport';

/** Imports the export, then looks up each row, read apart from the importer. */
export const check = async (dataDir: string): Promise<boolean> => {
  const file = path.join(dataDir, 'products.tsv');
  const [header, ...rows] = (await readFile(file, 'utf8'))
    .split('\n')
    .map(line => line.split('\t'));
  const named = rows
    .map(row => ({
      code: row[header.indexOf('code')],
      name: row[header.indexOf('product_name')]?.trim(),
    }))
    .filter(({ code, name }) => code && name);

  const { db } = openSqlite(IN_MEMORY);
  await migrate(db);
  const report = await importExport(db, createReadStream(file));
  let found = 0;
  for (const { code, name } of named) {
    found += Number((await lookUp(db, code))?.name === name);
  }
  await db.destroy();

  console.log(
    `Products: ${found} of ${named.length} rows with a code and a name found; ` +
      `${report.rows - report.imported} other rows skipped.`,
  );
  return found > 0 && found === named.length;
};
