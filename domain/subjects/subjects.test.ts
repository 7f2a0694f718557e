import { addDays, addMonths, monthRange } from '../dates/days';
import { daysOf } from '../reports/period';
import { recordsOf } from '../reports/records';
import { aRecord, aViewer, ledgerOf } from '../testing';
import { rangeBetween } from '../timeline/filter';
import { timelineOf } from '../timeline/timeline';
import { costHistoryOf } from './costs';
import {
  eventHistoryOf,
  favouritesOf,
  GROUP_ORDERS,
  groupsOf,
  rankedBy,
  ratingsOverTime,
} from './events';
import { spendingParts } from './parts';
import { conditionsOf, narrowed, sidesOf, SUBSCRIPTIONS } from './subject';
import { subjectsOf, suggestSubjects } from './suggest';

const viewer = aViewer();
const pastYear = { unit: 'pastYear' };
const all = { unit: 'all', anchor: '2027-03' };
const cost = fields => aRecord('costs', fields);
const event = (day, fields) =>
  aRecord('events', { startAt: `${day}T10:00:00+09:00`, ...fields });
const monthAgo = count => addMonths('2027-03', -count);

/** A bus fare every other day, so that the months count as logged. */
const logging = from =>
  daysOf({ from, to: viewer.today })
    .filter((_, index) => index % 2 === 0)
    .map(date => cost({ date, amount: 200, note: 'Bus' }));

/** One coffee in each month before this one, oldest first. */
const coffees = amounts =>
  amounts.flatMap((amount, index) =>
    amount
      ? cost({
          note: 'Coffee',
          amount,
          date: `${monthAgo(amounts.length - index)}-10`,
        })
      : [],
  );
const coffeeOf = (costs, from = '2026-03-01') =>
  costHistoryOf(
    ledgerOf({ costs: [...logging(from), ...costs] }),
    viewer,
    { note: 'COFFEE ' },
    pastYear,
  );

describe('the trend of some spending', () => {
  const level = Array(12).fill(1000);
  it.each([
    ['rising', level.map((amount, index) => amount + 100 * index)],
    ['falling', level.map((amount, index) => amount - 50 * index)],
    ['steady', level],
    ['unclear', level.map((amount, index) => (index === 8 ? 9000 : amount))],
  ])('is %s', (direction, amounts) => {
    expect(coffeeOf(coffees(amounts)).monthly.trend.direction).toBe(direction);
  });

  it('averages only the months that were logged, and needs six for a trend', () => {
    expect(
      coffeeOf(coffees([900, 1000, 1400]), '2026-12-01').monthly,
    ).toMatchObject({ average: 1100, isRegular: true, trend: null });
  });

  it('does not call one purchase a monthly cost', () => {
    expect(coffeeOf(coffees([6000, 0, 0])).monthly).toMatchObject({
      isRegular: false,
      trend: null,
    });
  });

  it('averages what began lately from its first month', () => {
    expect(coffeeOf(coffees([900, 1000, 1400])).sinceFirst).toMatchObject({
      months: ['2026-12', '2027-01', '2027-02'],
      average: 1100,
    });
    expect(coffeeOf(coffees([6000, 0, 0])).sinceFirst).toBeNull();
    const resumed = coffees([500, ...Array(12).fill(0), 900, 1000]);
    expect(coffeeOf(resumed).sinceFirst).toBeNull();
  });

  it('waits for a missing rate', () => {
    const euros = cost({ note: 'Coffee', currency: 'EUR', date: '2026-07-01' });
    expect(coffeeOf([...coffees(level), euros])).toMatchObject({
      monthly: null,
      doubt: { reason: 'noRate', range: monthRange('2026-07') },
    });
  });

  it('stands against last year where that was logged', () => {
    const { columns, previous } = coffeeOf(
      coffees([...Array(12).fill(800), ...level]),
      '2025-03-01',
    );
    expect(columns.map(({ lastYear }) => lastYear.amount)).toEqual([
      ...Array(12).fill(800),
      1000,
    ]);
    expect(previous.change.difference).toBe(11_000 - 9800);
    expect(coffeeOf(coffees(level)).columns[5].lastYear).toBeNull();
  });

  it('takes a refund off its month, and counts it as no time', () => {
    const refund = cost({
      note: 'Coffee',
      amount: 1500,
      refund: true,
      date: '2027-02-20',
    });
    const { columns, count, rhythm } = coffeeOf([
      ...coffees([1000, 1000, 1000]),
      refund,
    ]);
    expect(columns[11].spent.amount).toBe(-500);
    expect([count, rhythm.last]).toEqual([3, '2027-02-10']);
  });

  it('is drawn by days in its first weeks', () => {
    const { columns } = coffeeOf([
      cost({ note: 'Coffee', date: addDays(viewer.today, -2) }),
    ]);
    expect(columns.map(({ spent }) => spent.amount)).toEqual([
      0, 0, 0, 0, 1000, 0, 0,
    ]);
  });
});

describe('a subject with events', () => {
  const visits = [
    ['Odeon', 5],
    ['Odeon', 5],
    ['Odeon', 4],
    ['Rex', 5],
    ['Plaza', 2],
    ['Plaza', 1],
    ['Roxy', null],
  ].map(([place, rating], index) =>
    event(`${monthAgo(7 - index)}-05`, {
      place,
      rating,
      tags: index < 2 ? ['Cinema', 'late'] : ['cinema'],
    }),
  );
  const costs = visits.flatMap(({ id, startAt }) =>
    ['Tickets', 'Popcorn'].map(note =>
      cost({ note, eventId: id, date: startAt.slice(0, 10) }),
    ),
  );
  const ledger = ledgerOf({
    events: [...visits, event('2027-01-01', { tags: ['late'] })],
    costs,
  });
  const record = eventHistoryOf(ledger, viewer, { tag: 'cinema' }, all);

  it('names the places worth going back to', () => {
    expect(favouritesOf(record, viewer)).toEqual(['Odeon', 'Rex']);
  });

  it('counts an event and its costs once', () => {
    expect(sidesOf(ledger, viewer, { text: 'cinema' })).toEqual(['events']);
    expect(record).toMatchObject({ count: 7, total: { amount: 14_000 } });
    expect(costHistoryOf(ledger, viewer, { text: 'cinema' }, all).count).toBe(
      7,
    );
    expect(
      timelineOf(ledger, viewer, { text: 'cinema' }).summary,
    ).toMatchObject({ events: 7, others: 0 });
  });

  it('ranks several good visits above a single one, and the unrated last', () => {
    expect(
      rankedBy(
        groupsOf(record, viewer, { by: 'place' }),
        GROUP_ORDERS.rating,
      ).map(({ label }) => label),
    ).toEqual(['Odeon', 'Rex', 'Plaza', 'Roxy']);
  });

  it('tells that the ratings have fallen, by points that open their events', () => {
    expect(record.liking.direction).toBe('falling');
    expect(
      ratingsOverTime(record, 3).columns.map(({ rating, ids }) => [
        rating,
        ids.length,
      ]),
    ).toEqual([
      [5, 2],
      [11 / 3, 3],
      [1, 1],
    ]);
  });

  it('keeps a tag within a tag to the events of both', () => {
    const part = narrowed(
      { tag: 'cinema' },
      { tag: 'late' },
      visits.slice(0, 2),
    );
    expect(eventHistoryOf(ledger, viewer, part, all).count).toBe(2);
  });
});

it('finds subscriptions that are logged by hand', () => {
  const ledger = ledgerOf({
    costs: [...logging('2026-10-01'), ...coffees([900, 900, 900, 900])],
  });
  const conditions = conditionsOf(ledger, viewer, { regular: true });
  expect(spendingParts(ledger, viewer, 'shop', conditions)).toMatchObject([
    { label: 'Coffee', total: { amount: 3600 }, share: 1 },
  ]);
});

it('keeps the rent out of subscriptions', () => {
  const rents = coffees([80_000, 80_000, 80_000]).map(each => ({
    ...each,
    category: 'home',
    note: 'Rent',
  }));
  const ledger = ledgerOf({ costs: [...rents, ...coffees([900, 900, 900])] });
  const shopsOf = subject =>
    spendingParts(
      ledger,
      viewer,
      'shop',
      conditionsOf(ledger, viewer, subject),
    ).map(({ label }) => label);
  expect(shopsOf({ regular: true })).toEqual(['Rent', 'Coffee']);
  expect(shopsOf(SUBSCRIPTIONS)).toEqual(['Coffee']);
});

describe('a search', () => {
  const names = {
    subscriptions: 'Subscriptions',
    regular: 'Bills',
    category: String,
    kind: String,
  };
  const project = aRecord('projects', { name: 'Kitchen' });
  const notes = [
    'Café',
    'Masło',
    'Joe’s',
    'Straße',
    'Smørrebrød',
    'İSTANBUL',
    'Καφές',
    'Ёлка',
    'ラーメン',
    'Phở đặc biệt',
  ];
  const ledger = ledgerOf({
    projects: [project],
    costs: [
      ...notes.map(note => cost({ note, category: 'groceries' })),
      cost({ note: 'Yen', amount: 1043, date: '2027-01-05' }),
      cost({ note: 'Euros', amount: 1250, currency: 'EUR' }),
      cost({ note: 'Tiles', projectId: project.id }),
    ],
  });
  const found = filter =>
    timelineOf(ledger, viewer, filter).days.flatMap(day =>
      day.items.map(item => item.line.cost.note),
    );

  it.each([
    ['cafe', 'Café'],
    ['maslo', 'Masło'],
    ["joe's", 'Joe’s'],
    ['joes', 'Joe’s'],
    ['strasse', 'Straße'],
    ['smorrebrod', 'Smørrebrød'],
    ['ıstanbul', 'İSTANBUL'],
    ['ΚΑΦΕΣ', 'Καφές'],
    ['елка', 'Ёлка'],
    ['らーめん', 'ラーメン'],
    ['pho dac', 'Phở đặc biệt'],
    ['1043', 'Yen'],
    ['1,043', 'Yen'],
    ['¥1.043', 'Yen'],
    ['12.5', 'Euros'],
    ['12,50', 'Euros'],
    ['kitchen', 'Tiles'],
  ])('for %s finds %s, in the timeline and on its page', (text, note) => {
    const currency = note === 'Euros' ? 'EUR' : 'JPY';
    expect(found({ text })).toEqual([note]);
    expect(
      recordsOf(ledger, viewer, { of: 'costs', text, currency }).records,
    ).toMatchObject([{ cost: { note } }]);
  });

  it('takes dates in either order, or only one', () => {
    const between = (from, to) =>
      found({ range: rangeBetween(from, to, viewer.today) });
    expect(between('2027-01-31', '2027-01-01')).toEqual(['Yen']);
    expect(between(undefined, '2027-02-01')).toEqual(['Yen']);
    expect(between('2027-02-01', undefined)).toHaveLength(12);
  });

  it('suggests a goal and a trip by their titles', () => {
    const goal = aRecord('goals', { title: 'Running' });
    const trip = event('2026-04-22', { kind: 'trip', title: 'Kyoto temples' });
    const subjects = subjectsOf(
      ledgerOf({ goals: [goal], events: [trip] }),
      viewer,
      names,
    );
    expect(suggestSubjects(subjects, 'run')).toMatchObject([
      { subject: { goalId: goal.id } },
    ]);
    expect(suggestSubjects(subjects, 'kyoto')).toMatchObject([
      { subject: { tripId: trip.id } },
    ]);
  });

  it('suggests a category for the word in the singular', () => {
    const subjects = subjectsOf(ledger, viewer, names);
    expect(suggestSubjects(subjects, 'grocery')).toMatchObject([
      { subject: { category: 'groceries' } },
    ]);
  });
});
