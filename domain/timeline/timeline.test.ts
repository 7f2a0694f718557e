import { generateLife } from '../demo/generate';
import { spendingOf } from '../reports/spending';
import { aRecord, aViewer, ledgerOf, ME, PARTNER, periodRow } from '../testing';
import { calendarOf, SHADES } from './calendar';
import { leadingMemory, onThisDay } from './onThisDay';
import { timelineOf } from './timeline';

const at = day => `${day}T10:00:00+09:00`;
const viewer = aViewer();
const project = aRecord('projects');
const trip = aRecord('events', {
  title: 'New Year',
  startAt: at('2026-12-30'),
  endAt: at('2027-01-02'),
  place: 'Kyōto',
  tags: ['Food'],
  dimensions: [{ key: 'weather', value: 'snow' }],
  projectId: project.id,
  sharedWith: [PARTNER],
});
const running = aRecord('goals', {
  title: 'Running',
  kind: 'checkIn',
  targets: [{ from: '2027-03-01', value: 5 }],
});
const cost = (note, date, amount, fields = {}) =>
  aRecord('costs', { note, date, amount, ...fields });
const ledger = ledgerOf({
  projects: [project],
  goals: [running],
  events: [trip, aRecord('events', { startAt: at('2027-04-10') })],
  costs: [
    cost('Ryokan', '2026-12-31', 30_000, { eventId: trip.id }),
    cost('Café\nlatte', '2027-03-02', 500, { category: 'eating out' }),
    cost('CAFE', '2027-03-03', 340, { currency: 'EUR' }),
    cost('Pass', '2027-01-10', 3_100, {
      splits: [periodRow('2027-01-10', '2027-02-09')],
    }),
    cost('Rent', '2027-03-25', 80_000),
  ],
  tasks: [
    aRecord('tasks', {
      title: 'Pack',
      dueAt: at('2026-12-29'),
      doneAt: at('2027-03-02'),
      eventId: trip.id,
    }),
    aRecord('tasks', { title: 'Open' }),
    aRecord('tasks', { title: 'Skipped', skipped: true }),
  ],
  'goal-entries': [
    aRecord('goal-entries', {
      goalId: running.id,
      date: '2027-03-02',
      value: 5,
      note: 'River',
    }),
    aRecord('goal-entries', { note: 'Of a deleted goal' }),
  ],
});

const nameOf = item =>
  item.event?.title ??
  item.line?.cost.note.split('\n')[0] ??
  item.task?.title ??
  item.entry?.note ??
  `${item.reached.goal.title} reached`;
const names = filter =>
  timelineOf(ledger, viewer, filter).days.flatMap(day => day.items.map(nameOf));

describe('the timeline', () => {
  it('lists what has been done by day, each thing once', () => {
    const { days } = timelineOf(ledger, viewer, {});
    expect(days.map(({ day, items }) => [day, ...items.map(nameOf)])).toEqual([
      ['2027-03-03', 'CAFE'],
      ['2027-03-02', 'Running reached', 'Café', 'River', 'Pack'],
      ['2027-01-10', 'Pass'],
      ['2026-12-31', 'Ryokan'],
      ['2026-12-30', 'New Year'],
    ]);
    expect(days[2].spent.amount).toBe(3_100);
  });

  it.each([
    [{ text: 'cafe' }, ['CAFE', 'Café']],
    [{ text: ' ＬＡＴＴＥ　café ' }, ['Café']],
    [{ text: 'kyoto' }, ['Ryokan', 'New Year']],
    [{ text: 'snow ryokan' }, ['Ryokan']],
    [{ text: '#food' }, ['Ryokan', 'New Year']],
    [{ text: 'river' }, ['River']],
    [{ text: 'running' }, ['Running reached', 'River']],
    [{ text: '.*' }, []],
    [{ text: '外食', shownAs: { 'eating out': '外食' } }, ['Café']],
    [{ types: ['tasks', 'events'] }, ['Pack', 'New Year']],
    [{ category: 'Eating Out' }, ['Café']],
    [{ tag: 'ＦＯＯＤ' }, ['Pack', 'Ryokan', 'New Year']],
    [{ projectId: project.id, types: ['costs'] }, ['Ryokan']],
    [{ range: { from: '2027-01-01', to: '2027-01-01' } }, ['New Year']],
  ])('finds by %j', (filter, expected) => {
    expect(names(filter)).toEqual(expected);
  });

  it('totals my share of every match, listed or not, currency by currency', () => {
    const found = timelineOf(ledger, viewer, { types: ['costs'] }, 1);
    expect(found.days).toHaveLength(2);
    expect(found.hasMore).toBe(true);
    expect(found.summary).toMatchObject({
      count: 4,
      spent: { amount: 18_600, leftOut: [{ amount: 340, currency: 'EUR' }] },
    });
  });

  it('is empty for a fresh account', () => {
    expect(timelineOf(ledgerOf({}), viewer, {}).days).toEqual([]);
  });
});

describe('the calendar', () => {
  it('marks four days for a trip that counts once, and none for a planned one', () => {
    const years = [2026, 2027].map(year =>
      calendarOf(ledger, viewer, {}, year, 'events'),
    );
    expect(years.map(({ events }) => events)).toEqual([1, 0]);
    expect(years.flatMap(({ values }) => [...values.keys()])).toEqual([
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
    ]);
  });

  it.each(SHADES)('by %s agrees with the day that it opens', shade => {
    const { today } = viewer;
    const life = ledgerOf(
      generateLife({ seed: 3, today, userId: ME, partnerId: PARTNER }),
    );
    const { values, spent } = calendarOf(life, viewer, {}, 2026, shade);
    expect(values.size).toBeGreaterThan(20);
    for (const [day, value] of values) {
      const range = { from: day, to: day };
      const [opened] = timelineOf(life, viewer, { range }).days;
      expect(value).toBe(
        {
          spending: opened.spent.amount,
          events: opened.items.filter(item => item.event).length,
          activity: opened.items.length,
        }[shade],
      );
    }
    const range = { from: '2026-01-01', to: '2026-12-31' };
    const report = spendingOf(life, viewer, { range, onDate: true });
    expect(spent.amount).toBe(shade === 'events' ? 0 : report.amount);
  });
});

describe('on this day', () => {
  it.each([
    ['2029-01-01', { yearsAgo: 2, event: trip }],
    ['2028-03-02', { yearsAgo: 1, event: null, spent: { amount: 500 } }],
  ])('leads on %s with what there is', (today, expected) => {
    expect(leadingMemory(ledger, aViewer({ today }))).toMatchObject(expected);
  });

  it.each(['2027-03-02', '2028-06-01'])('has nothing on %s', today => {
    expect(leadingMemory(ledger, aViewer({ today }))).toBeNull();
    expect(onThisDay(ledger, aViewer({ today }))).toEqual([]);
  });

  it('remembers a leap day on 28 February', () => {
    const leap = ledgerOf({ costs: [cost('Leap', '2024-02-29', 1)] });
    const days = onThisDay(leap, aViewer({ today: '2027-02-28' }));
    expect(days.map(({ day }) => day)).toEqual(['2024-02-29']);
  });
});
