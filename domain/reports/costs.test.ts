import { addMonths } from '../dates/days';
import { spendingParts } from '../subjects/parts';
import { aRecord, aViewer, ledgerOf, periodRow } from '../testing';
import { columnsOf } from './columns';
import { costSummary, totalsByEvent, totalsByProject } from './costs';
import { paceOf, usualMonth } from './pace';
import { sameDaysOf, shiftPeriod } from './period';

const aCost = (date, amount, fields = {}) =>
  aRecord('costs', { date, amount, ...fields });
const march = { unit: 'month', anchor: '2027-03' };
const viewer = aViewer({ today: '2027-03-10' });

it.each([
  ['month', '2027-03', '2027-03-10', '2027-02-01', '2027-02-10'],
  ['month', '2027-03', '2027-03-31', '2027-02-01', '2027-02-28'],
  ['month', '2027-02', '2027-03-10', '2027-01-01', '2027-01-31'],
  ['month', '2027-01', '2027-01-06', '2026-12-01', '2026-12-06'],
  ['year', '2028-01', '2028-02-29', '2027-01-01', '2027-02-28'],
  ['year', '2026-05', '2027-03-10', '2025-01-01', '2025-12-31'],
])(
  'compares the %s of %s, seen on %s, with %s to %s',
  (unit, anchor, today, from, to) => {
    const period = { unit, anchor };
    expect(sameDaysOf(shiftPeriod(period, -1), period, today)).toEqual({
      from,
      to,
    });
  },
);

describe('a summary of costs', () => {
  it('ranks categories against the same days, with no percentage for a rise from zero', () => {
    const costs = [
      aCost('2027-02-10', 1000, { category: 'food' }),
      aCost('2027-02-11', 9000, { category: 'food' }),
      aCost('2027-02-02', 300, { category: 'gifts' }),
      aCost('2027-03-10', 1500, { category: 'food' }),
      aCost('2027-03-01', 500, { category: 'fun' }),
    ];
    const { categories, previous } = costSummary(
      ledgerOf({ costs }),
      viewer,
      march,
      {},
    );
    expect(previous.change.difference).toBe(700);
    expect(categories).toMatchObject([
      {
        category: 'food',
        amount: 1500,
        share: 0.75,
        change: { difference: 500, ratio: 0.5 },
      },
      {
        category: 'fun',
        amount: 500,
        change: { difference: 500, ratio: null },
      },
      { category: 'gifts', amount: 0, change: { difference: -300, ratio: -1 } },
    ]);
  });

  it('keeps what lies ahead out of "so far", and compares a first month with nothing', () => {
    const costs = [
      aCost('2027-03-01', 3100, {
        splits: [periodRow('2027-03-01', '2027-03-31')],
      }),
    ];
    expect(costSummary(ledgerOf({ costs }), viewer, march, {})).toMatchObject({
      spent: { amount: 1000 },
      ahead: { amount: 2100 },
      previous: null,
    });
  });

  it('ranks events, projects and single costs by what they put into the range', () => {
    const project = aRecord('projects');
    const [small, large] = [
      aRecord('events'),
      aRecord('events', { projectId: project.id }),
    ];
    const costs = [
      aCost('2027-03-01', 100, { eventId: small.id }),
      aCost('2027-03-02', 700, { eventId: large.id }),
      aCost('2027-02-02', 5000, { eventId: small.id }),
      aCost('2027-01-01', 36500, {
        projectId: project.id,
        splits: [periodRow('2027-01-01', '2027-12-31')],
      }),
    ];
    const ledger = ledgerOf({
      costs,
      events: [small, large],
      projects: [project],
    });
    const query = { range: { from: '2027-03-01', to: '2027-03-05' } };
    expect(totalsByEvent(ledger, viewer, query)).toMatchObject([
      [large, { amount: 700 }],
      [small, { amount: 100 }],
    ]);
    expect(totalsByProject(ledger, viewer, query)).toMatchObject([
      [project, { amount: 1200 }],
    ]);
    expect(
      spendingParts(ledger, viewer, 'cost', query)
        .slice(0, 2)
        .map(part => part.total.amount),
    ).toEqual([700, 500]);
  });
});

describe("a month's pace", () => {
  /** Rent on the 1st, and the given amount on the 20th, of each month before March. */
  const paceAfter = (lates, spent = 80_000, month = '2027-03') => {
    const costs = lates.flatMap((late, index) => {
      const earlier = addMonths('2027-03', -1 - index);
      return [aCost(`${earlier}-01`, 80_000), aCost(`${earlier}-20`, late)];
    });
    return paceOf(
      ledgerOf({ costs: [...costs, aCost('2027-03-01', spent)] }),
      viewer,
      month,
      {},
    );
  };

  it('projects what the remaining days usually cost, whatever the rent', () => {
    const pace = paceAfter([10_000, 20_000, 900_000]);
    expect(pace.projection).toBe(100_000);
    expect(pace.running).toEqual(Array(10).fill(80_000));
    expect([pace.usual[18], pace.usual[19], pace.usual[30]]).toEqual([
      80_000, 100_000, 100_000,
    ]);
  });

  it.each([[[]], [[1]], [[1, 2]]])('has no projection after %j', lates => {
    expect(paceAfter(lates)).toMatchObject({
      projection: null,
      course: [],
      months: lates.length,
    });
  });

  it('takes the median of six months at most', () => {
    expect(paceAfter([10, 20, 30, 40, 50, 60, 9000, 9000]).usual[30]).toBe(
      80_035,
    );
  });

  it.each([
    [80_000, 'usual'],
    [88_000, 'usual'],
    [88_001, 'above'],
    [71_999, 'below'],
  ])('calls %i by the 10th %s', (spent, verdict) => {
    expect(paceAfter([1, 2, 3], spent).standing.verdict).toBe(verdict);
  });

  it('judges a finished month by the ones before it, and projects nothing', () => {
    expect(paceAfter([50_000, 10, 10, 10], 1, '2027-02')).toMatchObject({
      projection: null,
      standing: { verdict: 'above', difference: 49_990 },
    });
  });

  it("counts a longer month's last days in a shorter one", () => {
    const ledger = ledgerOf({
      costs: [aCost('2027-01-01', 100), aCost('2027-01-31', 500)],
    });
    expect(paceOf(ledger, viewer, '2027-02', {}).usual.slice(-2)).toEqual([
      100, 600,
    ]);
  });

  it('counts a month without a category as zero for it, and passes over one with nothing logged', () => {
    const costs = [
      aCost('2026-10-05', 900, { category: 'fun' }),
      aCost('2026-11-05', 300, { category: 'fun' }),
      aCost('2027-02-05', 5000, { category: 'home' }),
      aCost('2027-02-20', 5000, { category: 'home' }),
    ];
    expect(
      usualMonth(ledgerOf({ costs }), viewer, '2027-03', { category: 'fun' }),
    ).toBe(300);
  });
});

it.each([
  ['a month among twelve', 'month', [], ['2026-04', '2027-03', 12]],
  [
    'the shares just ahead',
    'month',
    ['2027-04', '2028-01'],
    ['2026-05', '2027-04', 12],
  ],
  ['a year', 'year', ['2027-03'], ['2027-01', '2027-12', 12]],
  [
    'all time with its empty months',
    'all',
    ['2025-03'],
    ['2025-03', '2027-03', 25],
  ],
  ['a long history by years', 'all', ['1999-12'], ['1999', '2027', 29]],
  ['a mistyped century by decades', 'all', ['1900-01'], ['1900', '2020', 13]],
])('draws %s', (_, unit, filled, expected) => {
  const keys = columnsOf({ ...march, unit }, viewer.today, filled).map(
    ({ key }) => key,
  );
  expect([keys[0], keys.at(-1), keys.length]).toEqual(expected);
});
