import { ENTITIES } from './entities';

export { ledgerOf } from './ledger/build';

let count = 0;

/** A valid id that differs on each call. */
export const anId = () =>
  `00000000-0000-4000-8000-${String((count += 1)).padStart(12, '0')}`;

export const ME = anId();
export const PARTNER = anId();

const BASES = {
  projects: { name: 'Project' },
  events: { title: 'Event', startAt: '2027-03-01T10:00:00+09:00' },
  costs: { amount: 1000, currency: 'JPY', date: '2027-03-01' },
  tasks: { title: 'Task', dueAt: '2027-03-01T09:00:00+09:00' },
  goals: {
    title: 'Goal',
    kind: 'events',
    period: 'week',
    startsOn: '2027-03-01',
    targets: [{ from: '2027-03-01', value: 1 }],
  },
  'goal-entries': { goalId: anId(), date: '2027-03-01', value: 1 },
  wishes: { title: 'Wish' },
  products: { code: '4901234567894', codeType: 'ean13', name: 'Product' },
  'expiry-items': { name: 'Item', expiresOn: '2027-03-01' },
  'shopping-items': { name: 'Item' },
  insights: {
    createdAt: '2027-03-01T10:00:00+09:00',
    rangeStart: '2027-02-01',
    rangeEnd: '2027-02-28',
    text: 'Insight',
  },
  categories: { name: 'Pets' },
  rates: { from: 'EUR', to: 'JPY', rate: 160, date: '2027-03-01' },
  'repeating-costs': {
    amount: 1000,
    currency: 'JPY',
    recurrence: { type: 'monthly', monthDay: 1 },
    startsOn: '2027-03-01',
  },
  preferences: {},
};

/** A whole, valid record of an entity, with the given fields. */
export const aRecord = (entity, fields = {}) => {
  const base = { ownerId: ME, ...BASES[entity], ...fields };
  return ENTITIES[entity].schema.parse({
    id: anId(),
    updatedAt: '2026-01-01T00:00:00.000Z',
    payerId: base.ownerId,
    endAt: base.startAt,
    ...base,
  });
};

export const aViewer = (fields = {}) => ({
  userId: ME,
  today: '2027-03-15',
  currency: 'JPY',
  weekStart: 1,
  ...fields,
});

export const percentRow = (percent, userId = null) => ({
  mode: 'percent',
  userId,
  percent,
});

export const periodRow = (periodStart, periodEnd) => ({
  mode: 'period',
  periodStart,
  periodEnd,
});
