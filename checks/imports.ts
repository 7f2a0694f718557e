import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { decodeTexts } from '../app/libs/decode';
import { costSchema } from '../domain/entities/cost';
import { openFile } from '../domain/import/layout';
import { candidatesOf } from '../domain/import/match';
import { draftsOf, previewOf } from '../domain/import/preview';
import { type Answers, read } from '../domain/import/read';
import { spellingsOf } from '../domain/import/spellings';
import { ledgerOf } from '../domain/ledger/build';
import { finish } from '../domain/work';

type CsvRow = Record<string, string>;

/** `order=dmy;year=2024;me=Ann Lee`, and the currency. */
const answersOf = ({ answers, currency }: CsvRow): Answers => {
  const { year, ...rest } = Object.fromEntries(
    answers.split(/[;,|&\s]+(?=\w+=)/).map(pair => pair.trim().split('=')),
  );
  return { ...rest, currency, year: year ? Number(year) : undefined };
};

/** What importing a file into an empty account would store, in the words of `expected.csv`. */
const outcomeOf = async (file: string, answers: Answers): Promise<string> => {
  const [{ text }] = spellingsOf(await decodeTexts(await readFile(file)));
  const layout = finish(openFile(text));
  if (typeof layout === 'string') {
    return `refused (${layout})`;
  }
  const { questions, entries } = finish(read(layout, answers));
  const open = questions.filter(question => answers[question] === undefined);
  if (open.length > 0) {
    return `asks for ${open.join(' and ')}`;
  }
  const [ledger, ownerId] = [ledgerOf({}), randomUUID()];
  const { taken, total, range } = previewOf(
    finish(candidatesOf([entries], ledger, ownerId, [])),
    { takesRefunds: false, picked: new Map() },
    answers.currency as string,
  );
  const stamp = { ownerId, updatedAt: new Date().toISOString() };
  const costs = draftsOf(taken, ledger, ownerId).filter(
    ({ entity, draft }) =>
      entity === 'costs' &&
      costSchema.safeParse({ ...draft, ...stamp }).success,
  );
  const sums = [total, ...total.leftOut]
    .map(({ amount, currency }) => `${amount} ${currency}`)
    .join(' and ');
  return `${costs.length} costs, ${sums}, ${range?.from ?? ''} to ${range?.to ?? ''}`;
};

/** Reads exports of banks and apps, and compares each one's count, total and dates with those listed. */
export const check = async (dataDir: string): Promise<boolean> => {
  const folder = path.join(dataDir, 'imports');
  const rows: CsvRow[] = parse(
    await readFile(path.join(folder, 'expected.csv')),
    {
      columns: true,
      bom: true,
    },
  );
  let right = 0;
  for (const row of rows) {
    const found = await outcomeOf(path.join(folder, row.file), answersOf(row));
    const expected = `${row.costs} costs, ${row.total_minor} ${row.currency}, ${row.first_date} to ${row.last_date}`;
    if (found === expected) {
      right += 1;
    } else {
      console.log(`  ${row.file}: ${found}; expected ${expected}`);
    }
  }
  console.log(`Imports: ${right} of ${rows.length} files match`);
  return rows.length > 0 && right === rows.length;
};
