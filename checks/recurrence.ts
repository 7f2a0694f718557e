import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { localDateTime } from '../domain/dates/days';
import { type Task, taskSchema } from '../domain/entities/task';
import { successorOf } from '../domain/tasks/occurrence';
import { dueAtOn } from '../domain/tasks/recurrence';

type CsvRow = Record<string, string>;

const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const ID = '00000000-0000-4000-8000-000000000001';

const taskOf = (row: CsvRow): Task =>
  taskSchema.parse({
    id: ID,
    ownerId: ID,
    updatedAt: '2026-01-01T00:00:00Z',
    title: 'Routine',
    dueAt: dueAtOn(row.due.slice(0, 10), row.due.slice(11)),
    recurrence: {
      type: row.type,
      interval: Number(row.interval),
      weekdays: (row.weekdays.match(/\w+/g) ?? []).map(name =>
        WEEKDAYS.indexOf(name),
      ),
      monthDay: row.monthDay ? Number(row.monthDay) : null,
    },
  });

const isRight = (row: CsvRow): boolean => {
  process.env.TZ = row.zone;
  let task: Task | null = taskOf(row);
  return ['next1', 'next2', 'next3'].every(column => {
    task = task && successorOf(task);
    const due = new Date(task?.dueAt ?? 0);
    const found = `${localDateTime(due).slice(0, 16)} ${due.toISOString().slice(0, 16)}Z`;
    const expected = `${row[column]} ${row[`${column}Utc`]}`;
    if (found !== expected) {
      console.log(`  ${row.zone} ${row.due}: ${found}, expected ${expected}`);
    }
    return found === expected;
  });
};

/** Compares three occurrences of each routine, on the wall clock and in UTC, with python-dateutil's. */
export const check = async (dataDir: string): Promise<boolean> => {
  const rows: CsvRow[] = parse(
    await readFile(path.join(dataDir, 'recurrence.csv')),
    { columns: true },
  );
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const right = rows.filter(isRight).length;
  process.env.TZ = timeZone;
  console.log(`Recurrence: ${right} of ${rows.length} routines match`);
  return rows.length > 0 && right === rows.length;
};
