import { newId } from '../ids';
import {
  anId,
  aRecord,
  aViewer,
  ledgerOf,
  ME,
  percentRow,
  periodRow,
} from '../testing';
import { foldLabel } from '../fold';
import { costsByDay, filterCosts } from './list';
import { latestCosts } from './recent';
import {
  categoryOfNote,
  lastCurrencyOf,
  notesLike,
  rankCategories,
  repeatOf,
} from './suggest';

const project = aRecord('projects');
const trip = aRecord('events', { projectId: project.id });
const costs = [
  { date: '2026-12-30', category: 'Food', note: 'Café Blue' },
  { date: '2027-03-01', category: 'food ', note: 'Bread' },
  {
    date: '2027-03-01',
    category: 'ＦＯＯＤ',
    currency: 'EUR',
    eventId: trip.id,
  },
  { date: '2027-03-02', category: 'fun', note: 'café blue' },
].map(fields => aRecord('costs', fields));
const ledger = ledgerOf({ costs, events: [trip], projects: [project] });
const NO_FILTER = {
  month: null,
  category: null,
  eventId: null,
  projectId: null,
};

it('ranks categories by use, in any spelling', () => {
  expect(rankCategories(ledger).slice(0, 3).map(foldLabel)).toEqual([
    'food',
    'fun',
    'groceries',
  ]);
});

it('does not make rent’s category the first for a cost at a till', () => {
  const rent = aRecord('costs', { category: 'home', repeatingId: anId() });
  expect(rankCategories(ledgerOf({ costs: [rent] }))[0]).toBe('groceries');
});

it('brings the category that a note had last', () => {
  expect(categoryOfNote(ledger.costs, ' CAFÉ  blue')).toBe('fun');
  expect(categoryOfNote(ledger.costs, 'Café Blue with Mum')).toBe('fun');
  expect(categoryOfNote(ledger.costs, 'Café Blueberry')).toBeUndefined();
  expect(categoryOfNote(ledger.costs, 'caf')).toBeUndefined();
  expect(notesLike(ledger.costs, 'caf', 5)).toEqual(['café blue']);
});

it('knows the last currency of an event', () => {
  expect(lastCurrencyOf(ledger.costs, trip.id)).toBe('EUR');
});

it('lists the latest costs across months', () => {
  expect(latestCosts(ledger.costs, 5)).toEqual([...costs].reverse());
});

it('puts a cost just logged before those of its day with random ids', () => {
  const imported = aRecord('costs', {
    id: 'f47ac10b-58cc-4372-a567-0e02b2c3d479',
  });
  const logged = aRecord('costs', { id: newId() });
  expect(latestCosts(ledgerOf({ costs: [imported, logged] }).costs, 1)).toEqual(
    [logged],
  );
});

it.each([
  [{ month: '2026-12' }, [0]],
  [{ category: 'FOOD' }, [0, 1, 2]],
  [{ eventId: trip.id }, [2]],
  [{ projectId: project.id }, [2]],
])('filters by %j', (filter, expected) => {
  const found = filterCosts(ledger, aViewer(), { ...NO_FILTER, ...filter });
  expect(found.map(({ cost }) => costs.indexOf(cost)).sort()).toEqual(expected);
});

it('lists costs by day, newest first', () => {
  const days = costsByDay(filterCosts(ledger, aViewer(), NO_FILTER));
  expect([...days.values()].flat().map(line => line.cost)).toEqual(
    [...costs].reverse(),
  );
  expect([...days.values()][1]).toHaveLength(2);
});

const single = { id: ME, partnerId: null, linkedAt: null };

it('logs again in a project only while it is in use', () => {
  const cost = aRecord('costs', { projectId: project.id });
  const archived = ledgerOf({ projects: [{ ...project, archived: true }] });
  expect(repeatOf(ledger, aViewer(), single, cost).projectId).toBe(project.id);
  expect(repeatOf(archived, aViewer(), single, cost).projectId).toBeNull();
});

it('logs again without the old period, a past event or a former partner', () => {
  const former = anId();
  const cost = aRecord('costs', {
    eventId: trip.id,
    payerId: former,
    splits: [
      percentRow(50, ME),
      percentRow(50, former),
      periodRow('2027-03-01', '2027-03-31'),
    ],
  });
  expect(repeatOf(ledger, aViewer(), single, cost)).toMatchObject({
    eventId: null,
    payerId: ME,
    splits: [{ userId: ME }, { userId: null }],
  });
});

it('leaves costs that are dated ahead out of the latest', () => {
  const dated = ['2072-03-01', '2027-03-16', '2027-03-15', '2026-01-01'].map(
    date => aRecord('costs', { date }),
  );
  expect(
    latestCosts(ledgerOf({ costs: dated }).costs, 2, '2027-03-15'),
  ).toEqual(dated.slice(2));
});
