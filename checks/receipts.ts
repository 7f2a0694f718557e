import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { localDay } from '@domain/dates/days';

import { ANSWER_MS } from '../server/aiModel';
import { readWithOcr } from '../server/receipts/ocr';

type Label = Record<'file' | 'date' | 'totalMinor' | 'currency', string>;

const count = (pairs: [unknown, unknown][]): Record<string, number> => ({
  right: pairs.filter(([read, label]) => read === label).length,
  empty: pairs.filter(([read]) => read === null).length,
  wrong: pairs.filter(([read, label]) => read !== null && read !== label)
    .length,
});

/** Total and date must each be right on three receipts in four, and the total wrong on one in ten at most. */
export const check = async (dataDir: string): Promise<boolean> => {
  const folder = path.join(dataDir, 'receipts');
  const labels = parse<Label>(await readFile(path.join(folder, 'labels.csv')), {
    columns: true,
  });
  const totals: [unknown, unknown][] = [];
  const dates: [unknown, unknown][] = [];
  const started = Date.now();
  for (const { file, date, totalMinor, currency } of labels) {
    const draft = await readWithOcr(
      await readFile(path.join(folder, file)),
      { currency, today: localDay(started) },
      AbortSignal.timeout(ANSWER_MS),
    );
    totals.push([draft.amount, Number(totalMinor)]);
    dates.push([draft.date, date]);
    if (draft.amount !== Number(totalMinor) || draft.date !== date) {
      console.log(
        `${file}: read ${draft.amount} on ${draft.date}, labelled ${totalMinor} on ${date}`,
      );
    }
  }
  const [total, day] = [count(totals), count(dates)];
  const seconds = (Date.now() - started) / 1000 / labels.length;
  console.log(`${labels.length} receipts, ${seconds.toFixed(1)} s each`);
  console.table({ total, date: day });
  return (
    Math.min(total.right, day.right) >= labels.length * 0.75 &&
    total.wrong <= labels.length * 0.1
  );
};
