import { generateLife } from '@domain/demo/generate';
import { ENTITY_PATHS } from '@domain/entities';
import { toCsv } from '@domain/export/csv';
import { ledgerOf } from '@domain/ledger/build';
import { findPatterns } from '@domain/patterns/find';
import { reviewOf } from '@domain/review/review';

export const USER_ID = '00000000-0000-4000-8000-000000000001';
export const PARTNER_ID = '00000000-0000-4000-8000-000000000002';

/** Engines may round the last digits of a logarithm differently. */
const comparable = (_key: string, value: unknown): unknown => {
  if (value instanceof Map || value instanceof Set) {
    return [...value];
  }
  return typeof value === 'number' && !Number.isInteger(value)
    ? value.toPrecision(10)
    : value;
};

/** What the rules say of a generated life, as text by name. Reviews reach most reports. */
export const answers = (): Record<string, string> => {
  const setting = { userId: USER_ID, today: '2026-11-20' };
  const life = generateLife({
    ...setting,
    partnerId: PARTNER_ID,
    seed: 1,
    years: 2,
  });
  const ledger = ledgerOf(life);
  const viewer = { ...setting, currency: 'JPY', weekStart: 1 };
  const all = {
    life,
    month: reviewOf(ledger, viewer, { unit: 'month', anchor: '2026-10' }),
    year: reviewOf(ledger, viewer, { unit: 'year', anchor: '2026-01' }),
    patterns: findPatterns(ledger, viewer),
    exports: ENTITY_PATHS.map(entity =>
      toCsv(ledger, entity, { from: null, to: null }),
    ),
  };
  return Object.fromEntries(
    Object.entries(all).map(([name, answer]) => [
      name,
      JSON.stringify(answer, comparable),
    ]),
  );
};
