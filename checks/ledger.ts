import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { monthRange } from '../domain/dates/days';
import { costSchema } from '../domain/entities/cost';
import { ledgerOf } from '../domain/ledger/build';
import { costPartsOf } from '../domain/reports/records';
import { spendingOf } from '../domain/reports/spending';

type CsvRow = Record<string, string>;

/** Compares one home's gas and electricity bills, month by month, with the totals listed beside them. */
export const check = async (dataDir: string): Promise<boolean> => {
  const read = async (name: string): Promise<CsvRow[]> =>
    parse(await readFile(path.join(dataDir, 'ledger', name)), {
      columns: true,
    });
  const userId = randomUUID();
  const viewer = { userId, today: '2027-01-01', currency: 'USD', weekStart: 0 };
  const costs = (await read('utilities.csv')).map(
    ({ amountMinor, ...fields }) =>
      costSchema.parse({
        ...fields,
        id: randomUUID(),
        ownerId: userId,
        payerId: userId,
        updatedAt: '2026-01-01T00:00:00Z',
        amount: Number(amountMinor),
      }),
  );
  const ledger = ledgerOf({ costs });
  const { byMonth } = spendingOf(ledger, viewer, {});

  const months = await read('utilities-monthly.csv');
  const right = months.filter(({ month, rows, totalMinor }) => {
    const parts = costPartsOf(ledger, viewer, { range: monthRange(month) });
    const found = `${byMonth.get(month) ?? 0} in ${parts.length} rows`;
    const expected = `${totalMinor} in ${rows} rows`;
    if (found !== expected) {
      console.log(`  ${month}: ${found}, expected ${expected}`);
    }
    return found === expected;
  }).length;
  console.log(`Ledger: ${right} of ${months.length} monthly totals match`);
  return months.length > 0 && right === months.length && byMonth.size === right;
};
