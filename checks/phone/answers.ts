import { generateLife } from '@domain/demo/generate';
import { ENTITY_PATHS } from '@domain/entities';
import { toCsv } from '@domain/export/csv';
import { openFiles, readFiles } from '@domain/import/files';
import { ledgerOf } from '@domain/ledger/build';
import { findPatterns } from '@domain/patterns/find';
import { reviewOf } from '@domain/review/review';
import { finish } from '@domain/work';
import { decodeTexts } from '@libs/decode';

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

/** A statement in Shift_JIS. */
const STATEMENT =
  '93fa95742c93e097652c8be08a7a8169897e816a0a338c8e3293fa2c8358815b8370815b837d815b8350836283672c222d312c323830220a';

/** The rows of a statement, decoded and read as an import does. */
const importedRows = async (): Promise<unknown> => {
  const bytes = Uint8Array.from(STATEMENT.match(/../g) ?? [], pair =>
    parseInt(pair, 16),
  );
  const [text] = await decodeTexts(bytes);
  const { files } = finish(openFiles([{ name: 'statement.csv', text }]));
  const account = { ledger: ledgerOf({}), userId: USER_ID, history: [] };
  const { candidates } = finish(readFiles(files, [{ year: 2026 }], account));
  return candidates;
};

/** What the rules say of a generated life, as text by name. Reviews reach most reports. */
export const answers = async (): Promise<Record<string, string>> => {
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
    import: await importedRows(),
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
