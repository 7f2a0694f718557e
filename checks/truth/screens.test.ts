import { monthRange, monthsOf } from '@domain/dates/days';
import { periodQuery, periodsWithin } from '@domain/goals/history';
import { allRecords } from '@domain/ledger/table';
import { findPatterns } from '@domain/patterns/find';
import { changesOf, comparisonOf } from '@domain/reports/comparison';
import { phasesOf, slicesOf } from '@domain/reports/eventCost';
import { figuresOf } from '@domain/reports/events';
import { fixedSplitOf } from '@domain/reports/fixed';
import { paceOf, usualMonth } from '@domain/reports/pace';
import { pastEvents, recordsOf } from '@domain/reports/records';
import { eventTotal, spendingOf } from '@domain/reports/spending';
import { ratesOf, tallyOf } from '@domain/reports/tasks';
import { runningYear, stepOf } from '@domain/reports/years';
import { pictureOf } from '@domain/review/picture';
import { costHistoryOf } from '@domain/subjects/costs';
import { eventHistoryOf, groupsOf } from '@domain/subjects/events';
import { spendingParts } from '@domain/subjects/parts';
import { calendarOf } from '@domain/timeline/calendar';
import { timelineOf } from '@domain/timeline/timeline';

import { lives } from './testing/lives';
import { screensOf } from './testing/readings';

const sum = rows => rows.reduce((total, row) => total + (row.amount ?? row), 0);
const listed = ({ ledger, viewer }, query) =>
  recordsOf(ledger, viewer, query).records;

/** For a period: a figure, as each screen that shows it has it. A new chart adds its line. */
const FIGURES = {
  'what was spent': screens => {
    const { ledger, viewer, summary, review } = screens;
    const { range } = summary;
    return {
      overview: summary.spent.amount,
      review: review.spending?.spent.amount ?? 0,
      picture: sum(
        pictureOf(ledger, viewer, review).stretches.map(each => each.spent),
      ),
      donut: sum(summary.categories),
      records: sum(listed(screens, { of: 'costs', range })),
      runningTotals: sum(
        monthsOf(range).map(month =>
          paceOf(ledger, viewer, month, {}).running.pop(),
        ),
      ),
    };
  },
  'the bars of a period': ({ ledger, viewer, summary, range }) => ({
    headline: summary.spent.amount + summary.ahead.amount,
    bars: sum(
      monthsOf(range).map(month =>
        spendingOf(ledger, viewer, { range: monthRange(month) }),
      ),
    ),
  }),
  'the change': ({ summary, review }) =>
    review.spending && {
      overview: summary.previous?.change.difference,
      review: review.spending.previous?.change.difference,
      categories: summary.previous
        ? sum(summary.categories.map(row => row.change.difference))
        : undefined,
    },
  'what each shop, category and cost took': screens => {
    const { ledger, viewer, summary } = screens;
    const { range } = summary;
    const totals = ['shop', 'category', 'cost'].flatMap(facet => {
      const parts = spendingParts(ledger, viewer, facet, { range });
      const records = parts
        .slice(0, 5)
        .map(({ conditions }) =>
          sum(listed(screens, { of: 'costs', range, ...conditions })),
        );
      const rows = parts.map(({ total }) => total.amount);
      return [
        [facet, sum(rows)],
        [`records by ${facet}`, sum([...records, ...rows.slice(5)])],
      ];
    });
    return { overview: summary.spent.amount, ...Object.fromEntries(totals) };
  },
  'the bars of a search': screens => {
    const { ledger, viewer, period } = screens;
    const { columns } = costHistoryOf(ledger, viewer, { text: 'e' }, period);
    return {
      bars: columns.map(({ spent }) => spent.amount),
      records: columns.map(({ range }) =>
        sum(listed(screens, { of: 'costs', text: 'e', range })),
      ),
    };
  },
  'the change against last year': ({ ledger, viewer, period }) => {
    const comparison = comparisonOf(ledger, viewer, period, {}, 'lastYear');
    const { named, rest } = changesOf(comparison, 3);
    return (
      comparison.total && {
        headline: comparison.total.difference,
        bars: sum(
          [...named, ...(rest ? [rest] : [])].map(row => row.difference),
        ),
      }
    );
  },
  'the running total of the year': screens => {
    const { ledger, viewer, summary } = screens;
    const year = summary.range.to.slice(0, 4);
    const { running } = runningYear(ledger, viewer, year, {});
    const range = { from: `${year}-01-01`, to: summary.range.to };
    return {
      line: running[stepOf(range.to)] ?? running.pop(),
      records: sum(listed(screens, { of: 'costs', range })),
    };
  },
  'fixed and flexible spending': screens => {
    const { ledger, viewer, summary } = screens;
    const { range } = summary;
    const { fixed, flexible } = fixedSplitOf(ledger, viewer, { range });
    const recordsIf = isFixed =>
      sum(listed(screens, { of: 'costs', range, fixed: isFixed }));
    return {
      bar: [fixed.amount, flexible.amount],
      records: [recordsIf(true), recordsIf(false)],
      headline: [summary.spent.amount - flexible.amount, flexible.amount],
    };
  },
  'the whole of the percents': ({ summary: { categories } }) =>
    categories[0]?.share && {
      whole: 100,
      parts: sum(categories.map(row => Math.round(row.share * 100))),
    },
  'the usual month': ({ ledger, viewer, period }) => ({
    runningTotal: paceOf(ledger, viewer, period.anchor, {}).usual.pop() ?? null,
    history: usualMonth(ledger, viewer, period.anchor, {}),
  }),
  'what was paid on its days': ({
    ledger,
    viewer,
    period,
    summary: { range },
  }) => ({
    timeline: timelineOf(ledger, viewer, { range }).summary.spent.amount,
    calendar: sum(
      [
        ...calendarOf(
          ledger,
          viewer,
          {},
          Number(period.anchor.slice(0, 4)),
          'spending',
        ).values,
      ]
        .filter(([day]) => day >= range.from && day <= range.to)
        .map(([, amount]) => amount),
    ),
    records: spendingOf(ledger, viewer, { range, onDate: true }).amount,
  }),
  'the number of events': screens => {
    const { ledger, viewer, period, range, review, costed } = screens;
    return {
      overview: pastEvents(ledger, viewer, { range }).length,
      report: costed.length,
      review: review.events?.count ?? 0,
      byKind: sum(
        groupsOf(eventHistoryOf(ledger, viewer, {}, period), viewer, {
          by: 'kind',
        }).map(group => group.count),
      ),
      records: listed(screens, { of: 'events', range, done: true }).length,
    };
  },
  'the days of events': ({ viewer, range, review, costed }) => ({
    report: figuresOf(costed, viewer, range).days,
    review: review.events?.days ?? 0,
  }),
  'what each event cost': screens => {
    const { ledger, viewer, costed } = screens;
    return {
      report: costed.map(({ cost }) => cost.amount),
      page: costed.map(({ event }) => eventTotal(ledger, viewer, event).amount),
      perDay: costed.map(({ event }) => {
        const { before, after } = phasesOf(ledger, viewer, event, {});
        return sum([before, ...slicesOf(ledger, viewer, event, {}), after]);
      }),
      whenPaid: costed.map(({ event }) =>
        sum(Object.values(phasesOf(ledger, viewer, event, {}))),
      ),
      records: costed.map(({ event }) =>
        sum(listed(screens, { of: 'costs', eventId: event.id })),
      ),
    };
  },
  'the marks of the picture': screens => {
    const { ledger, viewer, review } = screens;
    const { stretches, eventDays, streaks } = pictureOf(ledger, viewer, review);
    const added = ({ query }) =>
      sum(listed(screens, query).map(row => row.amount ?? row.value ?? 1));
    return {
      marks: [
        ...stretches.map(({ spent }) => spent.amount),
        ...eventDays.map(({ events }) => events.length),
        ...streaks.map(streak => streak.added.value),
      ].map(Math.round),
      records: [...stretches, ...eventDays, ...streaks]
        .map(added)
        .map(Math.round),
    };
  },
  'the tasks done': screens => {
    const { ledger, viewer, review } = screens;
    const { range } = review;
    return {
      review: review.tasksDone,
      timeline: timelineOf(ledger, viewer, { range, types: ['tasks'] }).summary
        .count,
      records: listed(screens, { of: 'tasks', range, done: true }).length,
    };
  },
  'the progress of each goal': screens => {
    const { ledger, viewer, range } = screens;
    const periods = allRecords(ledger.goals).flatMap(goal =>
      periodsWithin(ledger, goal, viewer, range).map(period => ({
        goal,
        period,
      })),
    );
    return {
      goal: periods.map(({ period }) => period.value),
      records: periods.map(({ goal, period }) =>
        sum(
          listed(screens, periodQuery(goal, viewer, period)).map(
            row => row.amount ?? row.value ?? 1,
          ),
        ),
      ),
    };
  },
};

/** What a pattern says, and what the records that it opens add up to. */
const EVIDENCE = {
  weekday: ({ average, weeks }, records) => [
    average,
    Math.round(sum(records) / weeks),
  ],
  shift: ({ now, weeks }, records) => [now, Math.round(sum(records) / weeks)],
  outlier: ({ amount }, records) => [amount, sum(records)],
  rating: ({ count }, records) => [count, records.length],
  routine: ({ kept, due }, records, today) => {
    const tally = tallyOf(records, today);
    return [
      `${kept} of ${due}`,
      `${tally.onTime} of ${ratesOf(tally).counted}`,
    ];
  },
  charge: ({ charge }, records) => [charge.costs.length, records.length],
  price: ({ charge }, records) => [charge.amount, records[0].amount],
};

const all = lives();
const cases = all.flatMap(({ seed, ledger, viewer, periods }) =>
  periods.map(period => ({
    seed,
    period,
    screens: screensOf(ledger, viewer, period),
  })),
);

it.each(Object.keys(FIGURES))('shows %s alike on every screen', name => {
  for (const { seed, period, screens } of cases) {
    const shown = FIGURES[name](screens) || {};
    const [first] = Object.values(shown);
    const alike = Object.fromEntries(
      Object.keys(shown).map(screen => [screen, first]),
    );
    expect({ seed, period, ...shown }).toEqual({ seed, period, ...alike });
  }
});

it('opens, from a pattern, the records that show it', () => {
  for (const { seed, ledger, viewer } of all) {
    for (const pattern of findPatterns(ledger, viewer).patterns) {
      const { kind, query } = pattern;
      const [said, shown] = EVIDENCE[kind](
        pattern,
        listed({ ledger, viewer }, query),
        viewer.today,
      );
      expect({ seed, kind, figure: shown }).toEqual({
        seed,
        kind,
        figure: said,
      });
    }
  }
});

it('opens, from each bar of a pattern, the records that make its height', () => {
  const kinds = new Set();
  for (const { seed, ledger, viewer } of all) {
    for (const { kind, weeks, samples = [] } of findPatterns(ledger, viewer)
      .patterns) {
      const heights = samples.map(({ query }) => {
        const records = listed({ ledger, viewer }, query);
        kinds.add(kind);
        return kind === 'routine'
          ? tallyOf(records, viewer.today).onTime / records.length
          : Math.round(sum(records) / (kind === 'weekday' ? weeks : 1));
      });
      expect([seed, kind, heights]).toEqual([
        seed,
        kind,
        samples.map(({ value }) => value),
      ]);
    }
  }
  expect([...kinds]).toEqual(
    expect.arrayContaining(['weekday', 'shift', 'routine']),
  );
});
