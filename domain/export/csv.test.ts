import { parse } from 'csv-parse/sync';
import fc from 'fast-check';

import { ENTITY_PATHS } from '../entities';
import { anId, aRecord, ledgerOf, periodRow } from '../testing';
import { fileNameOf, toCsv, unguarded } from './csv';

const ALL = { from: null, to: null };

const csvOf = (entity, records, range = ALL, others = {}) =>
  toCsv(ledgerOf({ [entity]: records, ...others }), entity, range);

const read = (...args) =>
  parse(Buffer.from(csvOf(...args)), {
    bom: true,
    columns: true,
    record_delimiter: '\r\n',
  });

const noteOf = note => read('costs', [aRecord('costs', { note })])[0].note;

it.each([
  [
    'costs',
    'id,ownerId,amount,currency,date,category,note,payerId,eventId,projectId,splits,source,imagePath,locked,amountDecimal,rate,refund,repeatingId,payerName',
  ],
  ['projects', 'id,ownerId,name,color,archived'],
  [
    'goals',
    'id,ownerId,title,kind,period,startsOn,endsOn,filter,currency,unit,targets,archived,pauses,pastFilters',
  ],
  [
    'wishes',
    'id,ownerId,title,note,estCost,phase,sourceRef,destRef,approvedBy,updatedAt,currency,rejected',
  ],
  ['insights', 'id,ownerId,createdAt,rangeStart,rangeEnd,text'],
])('heads %s with one BOM and the field names', (entity, header) => {
  expect(csvOf(entity, [])).toBe(`\ufeff${header}`);
});

it.each(ENTITY_PATHS)('exports a row for each of the %s', entity => {
  const records = [aRecord(entity), aRecord(entity)];
  expect(read(entity, records).map(row => row.id)).toEqual(
    records.map(record => record.id),
  );
});

it('keeps quotes, commas, line breaks and any script in one cell', () => {
  const note = 'tea, "large"\n晚餐 crème 🍜';
  expect(noteOf(note)).toBe(note);
});

it.each(['=1+1', '+81 3', '-5', '@A1', '\tx', '\rx', '=A1\nsecond line'])(
  'marks %j as text',
  note => expect(noteOf(note)).toBe(`'${note}`),
);

it('gives any text back, marked only where it would be a formula', () => {
  const unit = fc.constantFrom(...'a ,"\r\n\t=+-@\'\ufeff晚🍜');
  fc.assert(
    fc.property(fc.string({ unit }), note => {
      const first = [...note].find(letter => letter !== "'");
      const isFormula = first !== undefined && '=+-@\t\r'.includes(first);
      expect(noteOf(note)).toBe(isFormula ? `'${note}` : note);
      expect(unguarded(noteOf(note))).toBe(note);
    }),
    { seed: 4180 },
  );
});

it('leaves a negative number a number', () => {
  const entry = aRecord('goal-entries', { value: -2.5 });
  expect(read('goal-entries', [entry])[0].value).toBe('-2.5');
});

it.each([
  [1999, 'USD', '19.99'],
  [870, 'JPY', '870'],
  [2375, 'KWD', '2.375'],
])('writes %i %s as %s too', (amount, currency, amountDecimal) => {
  expect(read('costs', [aRecord('costs', { amount, currency })])).toMatchObject(
    [{ amount: String(amount), amountDecimal }],
  );
});

it('writes lists as JSON and null as nothing', () => {
  const splits = [periodRow('2027-01-10', '2027-02-09')];
  const cost = aRecord('costs', { splits });
  const [row] = read('costs', [cost]);
  expect(JSON.parse(row.splits)).toEqual(cost.splits);
  expect(row.imagePath).toBe('');
});

it('takes `locked` from the event, and writes a dead link as none', () => {
  const settled = aRecord('events', { settled: true });
  const costs = [
    aRecord('costs', { eventId: settled.id, locked: false }),
    aRecord('costs', { eventId: anId(), locked: true }),
  ];
  expect(read('costs', costs, ALL, { events: [settled] })).toMatchObject([
    { locked: 'true', eventId: settled.id },
    { locked: 'false', eventId: '' },
  ]);
});

it.each([
  ['2027-05-01', '2027-05-31', ['2027-05-01', '2027-05-31']],
  ['2027-05-31', null, ['2027-05-31', '2027-06-01']],
  [null, '2027-05-01', ['2027-04-30', '2027-05-01']],
])('bounds costs from %s to %s, oldest first', (from, to, dates) => {
  const costs = ['2027-06-01', '2027-05-31', '2027-05-01', '2027-04-30'].map(
    date => aRecord('costs', { date }),
  );
  expect(read('costs', costs, { from, to }).map(row => row.date)).toEqual(
    dates,
  );
});

it('files a datetime under the day it was written on', () => {
  const startAt = '2027-05-01T00:30:00+14:00';
  const range = { from: '2027-05-01', to: '2027-05-01' };
  expect(read('events', [aRecord('events', { startAt })], range)).toMatchObject(
    [{ startAt }],
  );
});

it('applies no range to records that have no date', () => {
  const range = { from: '2027-05-01', to: '2027-05-31' };
  expect(read('projects', [aRecord('projects')], range)).toHaveLength(1);
  expect(fileNameOf('projects', range)).toBe('projects.csv');
  expect(fileNameOf('costs', range)).toBe(
    'costs_from-2027-05-01_to-2027-05-31.csv',
  );
});

it.each([ALL, { from: '1900-01-01', to: null }])(
  'leaves out the successors that the app hides, within %j',
  range => {
    const recurrence = { type: 'daily' };
    const open = aRecord('tasks', { recurrence });
    const done = aRecord('tasks', { recurrence, doneAt: open.dueAt });
    const after = ({ id }, fields = {}) =>
      aRecord('tasks', {
        seriesId: id,
        previousId: id,
        dueAt: '2027-03-02T09:00:00+09:00',
        updatedAt: '1970-01-01T00:00:00.001Z',
        ...fields,
      });
    const shown = [open, done, after(done)];
    const hidden = [after(open), after(done, { skipped: true })];
    const ids = rows => rows.map(row => row.id).sort();
    expect(ids(read('tasks', [...shown, ...hidden], range))).toEqual(
      ids(shown),
    );
  },
);
