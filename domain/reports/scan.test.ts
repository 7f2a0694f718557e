import { aRecord, aViewer, ledgerOf, periodRow } from '../testing';
import { countedMonths } from './scan';
import { spendingByDay, spendingOf } from './spending';

const viewer = aViewer();
const cost = (date, amount, fields = {}) =>
  aRecord('costs', { date, amount, ...fields });

/** The same costs, with one other table replaced. */
const withTable = (ledger, entity, records) => ({
  ...ledger,
  [entity]: ledgerOf({ [entity]: records })[entity],
});

describe('what a query has counted of a month', () => {
  it('outlives an edit in another month', () => {
    const query = {
      note: 'tea',
      range: { from: '2027-01-05', to: '2027-03-31' },
    };
    const before = ledgerOf({
      costs: [cost('2027-01-10', 5, { note: 'Tea' })],
    });
    const added = ledgerOf({ costs: [cost('2027-03-10', 7, { note: 'Tea' })] });
    const after = { ...before, costs: { ...before.costs, ...added.costs } };
    const [january] = countedMonths(before, viewer, query);
    expect(countedMonths(after, viewer, query)[0]).toBe(january);
    expect(spendingOf(after, viewer, query).amount).toBe(12);
  });

  it('follows a change of the tables that the query reads', () => {
    const project = aRecord('projects', { name: 'Garden' });
    const event = aRecord('events', { tags: ['sea'] });
    const ledger = ledgerOf({
      projects: [project],
      events: [event],
      costs: [
        cost('2027-01-10', 1, { projectId: project.id }),
        cost('2027-01-10', 10, { eventId: event.id }),
        cost('2027-01-10', 100, { note: 'Rent' }),
      ],
    });
    const changes = [
      [{ text: 'shed' }, 'projects', { ...project, name: 'Shed' }, 1],
      [{ tag: 'hill' }, 'events', { ...event, tags: ['hill'] }, 10],
      [
        { fixed: true },
        'repeating-costs',
        aRecord('repeating-costs', { note: 'rent' }),
        100,
      ],
    ] as const;
    for (const [query, entity, record, amount] of changes) {
      expect(spendingOf(ledger, viewer, query).amount).toBe(0);
      const changed = withTable(ledger, entity, [record]);
      expect(spendingOf(changed, viewer, query).amount).toBe(amount);
    }
  });

  it('is kept apart for each range and choice of days', () => {
    const splits = [periodRow('2027-01-01', '2027-01-31')];
    const ledger = ledgerOf({ costs: [cost('2026-12-20', 310, { splits })] });
    const range = { from: '2027-01-01', to: '2027-01-10' };
    const queries = [
      { range },
      { range: { ...range, to: '2027-01-03' } },
      { range, exceptDays: [{ from: '2027-01-02', to: '2027-01-05' }] },
    ];
    expect(
      queries.map(query => [
        spendingOf(ledger, viewer, query).amount,
        spendingByDay(ledger, viewer, query).size,
      ]),
    ).toEqual([
      [100, 10],
      [30, 3],
      [60, 6],
    ]);
  });
});
