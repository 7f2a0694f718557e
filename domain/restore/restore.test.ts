import { owedBy } from '../costs/shares';
import { toCsv } from '../export/csv';
import { everythingFile } from '../export/everything';
import { DELETED_PARTNER } from '../sharing/unlinking';
import { anId, aRecord, ledgerOf, ME, PARTNER } from '../testing';
import { finish } from '../work';
import { isOwnExport } from './read';
import { restoreOf } from './restore';

const NEWCOMER = { id: anId(), partnerId: null, linkedAt: null };

const csvOf = (records, entity) => ({
  name: `${entity}.csv`,
  text: toCsv(ledgerOf(records), entity, { from: null, to: null }),
});
const fileOf = records => everythingFile(ledgerOf(records), ME, '2027-03-15');

const planOf = (files, held = {}, user = NEWCOMER) =>
  finish(restoreOf(files, ledgerOf(held), user));

const recordsOf = ({ records }) => records.map(({ record }) => record);

it('reads the CSV files of 1.1.0, also saved again by a spreadsheet', () => {
  const [cost, event] = [anId(), anId()];
  const costs = [
    '\ufeffid,ownerId,amount,currency,date,category,note,payerId,eventId,projectId,splits,source,imagePath,locked,amountDecimal',
    `${cost},${ME},1999,USD,2026-04-30,fun,"'=1+1",${ME},${event},,"[{""mode"":""percent"",""userId"":""${ME}"",""percent"":60,""periodStart"":null,""periodEnd"":null},{""mode"":""percent"",""userId"":""${PARTNER}"",""percent"":40,""periodStart"":null,""periodEnd"":null}]",photo,${ME}_${cost},false,19.99`,
  ];
  const events = [
    'id;ownerId;sharedWith;title;kind;startAt;endAt;place;rating;tags;dimensions;projectId;settled',
    `${event};${ME};[];2026;trip;2026-04-30T09:00:00+09:00;2026-05-01T09:00:00+09:00;'tis here;;"[""sea""]";[];;TRUE`,
  ];
  const plan = planOf(
    [costs, events].map(lines => ({ name: 'old', text: lines.join('\r\n') })),
  );
  const [paid, trip] = recordsOf(plan);
  expect(trip).toMatchObject({
    title: '2026',
    place: "'tis here",
    rating: null,
    tags: ['sea'],
    settled: true,
  });
  expect(paid).toMatchObject({
    amount: 1999,
    note: '=1+1',
    eventId: trip.id,
    payerId: NEWCOMER.id,
    imagePath: null,
    splits: [{ userId: NEWCOMER.id }, { userId: DELETED_PARTNER }],
  });
  expect(plan.leftOut.photos).toBe(1);
});

it.each([
  ['costs', 'events'],
  ['events', 'costs'],
])('joins %s to the %s that come later, at the same shares', (...order) => {
  const event = aRecord('events', { ownerId: PARTNER, sharedWith: [ME] });
  const records = {
    events: [event, aRecord('events')],
    costs: [
      aRecord('costs', { eventId: event.id }),
      aRecord('costs', { eventId: event.id, ownerId: PARTNER, note: 'Theirs' }),
      aRecord('costs'),
    ],
  };
  const held = {};
  for (const entity of order) {
    held[entity] = recordsOf(planOf([csvOf(records, entity)], held));
  }
  const kept = held.events.find(({ formerPartnerId }) => formerPartnerId);
  expect(
    held.costs
      .filter(({ eventId }) => eventId === kept.id)
      .map(cost => [owedBy(NEWCOMER.id, cost, kept), cost.note]),
  ).toEqual([
    [500, ''],
    [500, ''],
  ]);
  expect(planOf([fileOf(records)], held).records).toEqual([]);
});

it('brings back only what its own account has lost, and nothing of the partner’s', () => {
  const shared = aRecord('events', { sharedWith: [PARTNER] });
  const settled = aRecord('events', { settled: true });
  const lost = aRecord('costs', { eventId: shared.id });
  const events = [shared, settled];
  const costs = [
    lost,
    aRecord('costs', { eventId: shared.id, ownerId: PARTNER }),
    aRecord('costs', { eventId: settled.id }),
  ];
  const me = { id: ME, partnerId: PARTNER, linkedAt: null };
  expect(planOf([fileOf({ events, costs })], { events }, me)).toMatchObject({
    records: [{ record: lost }],
    leftOut: { held: 2, partners: 1, settled: 1 },
  });
});

it('asks a new partner again about a wish that is not done', () => {
  const wishes = ['planned', 'done'].map(phase =>
    aRecord('wishes', { phase, approvedBy: PARTNER }),
  );
  const linked = { ...NEWCOMER, partnerId: anId() };
  expect(recordsOf(planOf([fileOf({ wishes })], {}, linked))).toMatchObject([
    { phase: 'proposed', approvedBy: null },
    { phase: 'done' },
  ]);
});

it('names what it cannot read', () => {
  const costs = [aRecord('costs'), { ...aRecord('costs'), amount: -1 }];
  const { name, text } = fileOf({ costs });
  expect(planOf([{ name, text }])).toMatchObject({
    records: [{ entity: 'costs' }],
    unreadable: [{ row: 2, problem: { field: 'amount' } }],
  });
  const refusalOf = other => planOf([{ name, text: other }]).refusal;
  expect(refusalOf(text.slice(0, -20))).toBe('damaged');
  expect(refusalOf(text.replace('"version":1', '"version":2'))).toBe('newer');
  expect(isOwnExport('id,date,amount,currency,note\n1,2027-01-01,5,USD,')).toBe(
    false,
  );
});
